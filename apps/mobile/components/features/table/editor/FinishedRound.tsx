import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Dock } from "@/components/layout/Page";
import { Button } from "@/components/ui/Button";
import { Note } from "@/components/ui/Note";
import { useAppDispatch, useAppSelector } from "@/state/hooks";
import { loadRound } from "@/state/table/loadRound";
import { undo, undoAsUnresolved } from "@/state/undo/thunks";
import { Screen } from "../../common/Screen";
import { RoundContext } from "../roundContext";
import { useRouteLinks } from "../routeLinks";
import { RoundEditor } from "./RoundEditor";

/** Brings a finished round into memory, with the shoes around it, and opens its editor. */
export function FinishedRound({
  id,
  resolving,
}: {
  id: string;
  resolving: boolean;
}) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const links = useRouteLinks();
  const [absence, setAbsence] = useState<"notFound" | "readFailed" | null>(
    null,
  );
  const shoeId = useAppSelector(
    ({ records }) =>
      records.rounds.find((round) => round.id === id && round.result)?.shoeId,
  );

  const removal = useAppSelector(({ records }) => {
    const step = records.undoActions.at(-1);
    if (step?.type === "removeRound" && step.payload.roundId === id)
      return step;
  });

  // A mend can move the round to a shoe with other neighbours.
  useEffect(() => {
    dispatch(loadRound(id)).then(
      () => shoeId || setAbsence("notFound"),
      () => setAbsence("readFailed"),
    );
  }, [dispatch, id, shoeId]);

  if (!shoeId && removal)
    return (
      <Screen
        title={t("undo.removeRound", { number: removal.payload.roundNumber })}
      >
        <Dock>
          <Button
            testID="undo"
            label={t("undo.button")}
            onPress={() =>
              dispatch(undo(removal.sessionId)) &&
              dispatch(undoAsUnresolved(removal.sessionId))
            }
          />
          <Button
            testID="confirm"
            look="main"
            label={t("common.done")}
            onPress={links.back}
          />
        </Dock>
      </Screen>
    );
  if (!shoeId)
    return (
      <Screen title={t("history.title")}>
        <Dock>{absence && <Note text={t(`common.${absence}`)} />}</Dock>
      </Screen>
    );
  return (
    <RoundContext value={id}>
      <RoundEditor links={links} resolving={resolving} />
    </RoundContext>
  );
}
