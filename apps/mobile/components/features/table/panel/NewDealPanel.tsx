import {
  answer,
  type Card,
  type Deal,
  dealBefore,
  standingOf,
} from "@blackjack/rules";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAppDispatch } from "@/state/hooks";
import { answerQuestion, keepAsOneDeal } from "@/state/table/handThunks";
import type { Saving } from "@/state/table/resultThunks";
import { OPEN_ROUND } from "@/state/table/roundView";
import { useRound } from "../roundContext";
import { useEndingWords } from "../useEndingWords";
import { Notice } from "./Notice";
import { PanelButton } from "./PanelButton";
import { QuestionPanel } from "./QuestionPanel";
import { useSaveNotes } from "./useSaveNotes";

/** A card came that the round can't take. Yes saves the round as it stood before, once all about it is known. */
export function NewDealPanel({
  first,
  onSave,
  onAskShuffle,
  onAskResult,
  onChart,
}: {
  first: Card;
  onSave: (saving: Saving) => void;
  onAskShuffle: () => void;
  onAskResult: () => void;
  onChart: () => void;
}) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const wordsFor = useEndingWords();
  const { deal, rules, round } = useRound((view) => view);
  const [agreed, setAgreed] = useState(false);
  const earlier = dealBefore(deal, first);
  const standing = standingOf(earlier, rules);
  const ending = standing.state === "decided" ? standing.ending : null;
  const notes = useSaveNotes(ending?.result ?? null);

  function carryOn(known: Deal) {
    const now = standingOf(known, rules);
    if (now.state === "asking") setAgreed(true);
    else if (now.state === "decided")
      onSave({ ending: now.ending, secondDeal: first });
    else onAskResult();
  }

  /** A shuffle that was put between the two deals has no place in one. */
  function keepAsOne() {
    dispatch(keepAsOneDeal(OPEN_ROUND));
    if (round.shuffleAfter === first.seq - 1) onAskShuffle();
  }

  if (agreed && standing.state === "asking")
    return (
      <QuestionPanel
        deal={earlier}
        question={standing.question}
        onAnswer={(yes) => {
          dispatch(answerQuestion(OPEN_ROUND, standing.question, yes));
          carryOn(answer(earlier, standing.question, yes));
        }}
        onChart={onChart}
      />
    );
  return (
    <>
      <Notice
        testID="question"
        headline={t("panel.ask.newDeal")}
        tone="gold"
        notes={notes}
        framed
        beside={["narrow", "wide"]}
        onChart={onChart}
      />
      <PanelButton
        testID="ask-no"
        share="narrow"
        label={t("panel.no")}
        note={t("panel.sameRound")}
        onPress={keepAsOne}
      />
      <PanelButton
        testID="ask-yes"
        share="wide"
        label={t("panel.yes")}
        note={
          !!ending && t("panel.saveAs", { result: wordsFor(ending).headline })
        }
        onPress={() => carryOn(earlier)}
      />
    </>
  );
}
