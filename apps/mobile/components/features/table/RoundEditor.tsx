import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Tag } from "@/components/ui/Tag";
import { Screen } from "../common/Screen";
import { Board } from "./Board";
import { DockButton } from "./DockButton";
import { RoundResult } from "./RoundResult";
import { useRound } from "./roundContext";
import { ShoeStartButton } from "./ShoeStartButton";
import {
  type OpenSheet,
  type TableLinks,
  TableSheet,
} from "./sheets/TableSheet";
import { UndoButton } from "./UndoButton";

/** A finished round in the same three rows. */
export function RoundEditor({
  links,
  resolving,
}: {
  links: TableLinks;
  resolving: boolean;
}) {
  const { t } = useTranslation();
  const [sheet, open] = useState<OpenSheet | null>(
    resolving ? { kind: "result" } : null,
  );
  const { round, shoe } = useRound(({ round, shoe }) => ({ round, shoe }));
  const openResult = () => open({ kind: "result" });

  return (
    <Screen
      title={t("common.round", { number: round.number })}
      trailing={
        <Tag
          testID="round-shoe"
          label={t("common.shoe", { number: shoe.index })}
          tone="purple"
        />
      }
      sheet={sheet && <TableSheet sheet={sheet} open={open} links={links} />}
    >
      <Board
        onCard={(card) => open({ kind: "card", card })}
        panels={<RoundResult round={round} onPress={openResult} />}
        dock={
          <>
            <UndoButton onBlocked={(win) => open({ kind: "blocked", win })} />
            <DockButton
              testID="finish-round"
              look="main"
              share={8}
              label={t(
                round.result === "unresolved"
                  ? "history.resolve"
                  : "finish.changeResult",
              )}
              onPress={openResult}
            />
            <ShoeStartButton />
          </>
        }
      />
    </Screen>
  );
}
