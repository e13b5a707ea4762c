import type { Card } from "@blackjack/rules";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAppDispatch } from "@/state/hooks";
import { answerQuestion } from "@/state/table/handThunks";
import { revisionIn } from "@/state/table/roundView";
import { PanelButton } from "../panel/PanelButton";
import { QuestionPanel } from "../panel/QuestionPanel";
import { RoundResult } from "../panel/RoundResult";
import { useRound } from "../roundContext";
import type { OpenSheet } from "../sheets/TableSheet";
import { useEndingWords } from "../useEndingWords";
import { useSave } from "../useSave";

/** What was saved, beside what the cards call for: another amount, or a question before that. */
export function Amounts({ open }: { open: (sheet: OpenSheet) => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [answering, setAnswering] = useState(false);
  const wordsFor = useEndingWords();
  const save = useSave(open);
  const view = useRound((whole) => whole);
  const revision = revisionIn(view);
  const openResult = (secondDeal?: Card) =>
    open({ kind: "result", roundId: view.round.id, secondDeal });

  if (answering && revision?.state === "asking")
    return (
      <QuestionPanel
        deal={view.deal}
        question={revision.question}
        onAnswer={(yes) =>
          dispatch(answerQuestion(view.round.id, revision.question, yes))
        }
        onChart={() => open({ kind: "chart" })}
      />
    );
  return (
    <>
      <RoundResult
        beside={revision ? ["wide"] : []}
        onPress={() => openResult()}
      />
      {revision?.state === "secondDeal" && (
        <PanelButton
          testID="part-deals"
          share="wide"
          label={t("panel.ask.newDeal")}
          onPress={() => openResult(revision.first)}
        />
      )}
      {revision?.state === "asking" && (
        <PanelButton
          testID="settle-question"
          share="wide"
          label={t(`panel.ask.${revision.question.about}`)}
          onPress={() => setAnswering(true)}
        />
      )}
      {revision?.state === "otherAmount" && (
        <PanelButton
          testID="take-cards-amount"
          share="wide"
          label={wordsFor(revision.ending).headline}
          note={t("editor.takeAmount")}
          onPress={() => save({ ending: revision.ending })}
        />
      )}
    </>
  );
}
