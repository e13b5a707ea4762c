import { type Deal, type Question, spotOf } from "@blackjack/rules";
import { useTranslation } from "react-i18next";
import { leftToRight } from "@/lib/textDirection";
import { Notice } from "./Notice";
import { PanelButton } from "./PanelButton";
import { useSaveNotes } from "./useSaveNotes";

/** Asks what the cards can't tell, before any amount is offered. */
export function QuestionPanel({
  deal,
  question,
  onAnswer,
  onChart,
}: {
  deal: Deal;
  question: Question;
  onAnswer: (yes: boolean) => void;
  onChart: () => void;
}) {
  const { t } = useTranslation();
  const notes = useSaveNotes(null);

  function handText(index: number) {
    const name =
      deal.hands.length > 1
        ? t("row.hand", { number: index + 1 })
        : t("row.me");
    return `${name}: ${leftToRight(spotOf(deal, index).cards.join(", "))}`;
  }

  const lead =
    question.about === "insurance"
      ? t("table.insured")
      : handText(question.hand);
  return (
    <>
      <Notice
        testID="question"
        lead={lead}
        headline={t(`panel.ask.${question.about}`)}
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
        onPress={() => onAnswer(false)}
      />
      <PanelButton
        testID="ask-yes"
        share="wide"
        label={t("panel.yes")}
        onPress={() => onAnswer(true)}
      />
    </>
  );
}
