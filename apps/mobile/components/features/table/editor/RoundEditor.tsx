import { useState } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/components/ui/IconButton";
import { Line } from "@/components/ui/Panel";
import { Tag } from "@/components/ui/Tag";
import { recordCard } from "@/state/table/cardThunks";
import { Screen } from "../../common/Screen";
import { Board } from "../Board";
import { DockButton } from "../DockButton";
import { useAttempt, useRound, useRoundId } from "../roundContext";
import {
  type OpenSheet,
  type TableLinks,
  TableSheet,
} from "../sheets/TableSheet";
import { UndoButton } from "../UndoButton";
import { Balance } from "../Wager";
import { Amounts } from "./Amounts";
import { ShoeButtons } from "./ShoeButtons";

/** A finished round in the same three rows. */
export function RoundEditor({
  links,
  resolving,
}: {
  links: TableLinks;
  resolving: boolean;
}) {
  const { t } = useTranslation();
  const roundId = useRoundId();
  const attempt = useAttempt();
  const [sheet, open] = useState<OpenSheet | null>(
    resolving ? { kind: "result", roundId } : null,
  );
  const { number, unresolved, shoe } = useRound(({ round, shoe }) => ({
    number: round.number,
    unresolved: round.result === "unresolved",
    shoe: shoe.index,
  }));

  return (
    <Screen
      title={t("common.round", { number })}
      trailing={
        <Line>
          <Tag
            testID="round-shoe"
            label={t("common.shoe", { number: shoe })}
            tone="purple"
          />
          <IconButton
            testID="remove-round"
            icon="trash-2"
            label={t("editor.remove")}
            onPress={() => open({ kind: "removeRound" })}
          />
        </Line>
      }
      sheet={sheet && <TableSheet sheet={sheet} open={open} links={links} />}
    >
      <Board
        onKey={(row, rank) => attempt(recordCard(roundId, row, rank))}
        onCard={(card) => open({ kind: "card", card })}
        onFelt={<Balance />}
        panels={<Amounts open={open} />}
        dock={
          <>
            <UndoButton open={open} />
            <DockButton
              testID="finish-round"
              look="main"
              share={5.6}
              label={t(unresolved ? "history.resolve" : "finish.changeResult")}
              onPress={() => open({ kind: "result", roundId })}
            />
            <ShoeButtons />
          </>
        }
      />
    </Screen>
  );
}
