import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "@/state/hooks";
import { loadRound } from "@/state/table/loadRound";
import { Pending } from "../common/Pending";
import { Screen } from "../common/Screen";
import { useLoaded } from "../common/useLoaded";
import { RoundEditor } from "./RoundEditor";
import { RoundContext } from "./roundContext";
import { useRouteLinks } from "./routeLinks";

/** Brings a finished round into memory, then opens its editor. */
export function FinishedRound({
  id,
  resolving,
}: {
  id: string;
  resolving: boolean;
}) {
  const { t } = useTranslation();
  const links = useRouteLinks();
  const loaded = useLoaded(useCallback(() => loadRound(id), [id]));
  const finished = useAppSelector(({ records }) =>
    records.rounds.some((round) => round.id === id && round.result !== null),
  );
  if (!finished)
    return (
      <Screen title={t("history.title")}>
        <Pending loaded={loaded} />
      </Screen>
    );
  return (
    <RoundContext value={id}>
      <RoundEditor links={links} resolving={resolving} />
    </RoundContext>
  );
}
