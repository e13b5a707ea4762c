import { endingByCards } from "@blackjack/rules";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/components/ui/IconButton";
import { Line } from "@/components/ui/Panel";
import { Tag } from "@/components/ui/Tag";
import { recordCard } from "@/state/table/cardThunks";
import { Screen } from "../../common/Screen";
import { Board } from "../Board";
import { DockButton } from "../DockButton";
import { PanelButton } from "../panel/PanelButton";
import { RoundResult } from "../panel/RoundResult";
import { useAttempt, useRound, useRoundId } from "../roundContext";
import {
  type OpenSheet,
  type TableLinks,
  TableSheet,
} from "../sheets/TableSheet";
import { UndoButton } from "../UndoButton";
import { useEndingWords } from "../useEndingWords";
import { useSave } from "../useSave";
import { Balance } from "../Wager";
import { ShoeButtons } from "./ShoeButtons";

/** What was saved, beside what the cards now give where that is another amount. */
function Amounts({
  open,
  onResult,
}: {
  open: (sheet: OpenSheet) => void;
  onResult: () => void;
}) {
  const { t } = useTranslation();
  const wordsFor = useEndingWords();
  const save = useSave(open);
  const { deal, round, rules } = useRound((view) => view);
  const ending = endingByCards(deal, round.payout, rules);
  return (
    <>
      <RoundResult beside={ending ? ["wide"] : []} onPress={onResult} />
      {ending && (
        <PanelButton
          testID="take-cards-amount"
          share="wide"
          label={wordsFor(ending).headline}
          note={t("editor.takeAmount")}
          onPress={() => save({ ending })}
        />
      )}
    </>
  );
}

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
  const openResult = () => open({ kind: "result", roundId });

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
        panels={<Amounts open={open} onResult={openResult} />}
        dock={
          <>
            <UndoButton open={open} />
            <DockButton
              testID="finish-round"
              look="main"
              share={5.6}
              label={t(unresolved ? "history.resolve" : "finish.changeResult")}
              onPress={openResult}
            />
            <ShoeButtons />
          </>
        }
      />
    </Screen>
  );
}
