import { useTranslation } from "react-i18next";
import { useResultWords } from "../../common/useResultWords";
import { useRound } from "../roundContext";
import { useEndingWords } from "../useEndingWords";
import type { Share } from "./frame";
import { Notice } from "./Notice";

/** What was saved for a finished round. */
export function RoundResult(props: {
  beside: Share[];
  onPress: () => void;
  onChart?: () => void;
}) {
  const { t } = useTranslation();
  const words = useResultWords();
  const wordsFor = useEndingWords();
  const { round, deal } = useRound(({ round, deal }) => ({ round, deal }));
  const { result, payout, number, creditSpent, claimed } = round;
  return (
    result && (
      <Notice
        {...props}
        {...wordsFor({ result, payout, deal })}
        testID="round-result"
        notes={[
          t("panel.saved", { number }),
          creditSpent && t("finish.creditSpent"),
          claimed && words.claim(claimed),
        ]}
      />
    )
  );
}
