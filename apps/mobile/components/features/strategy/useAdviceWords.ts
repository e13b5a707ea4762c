import { adviceFor, type KnownRules, type Spot } from "@blackjack/rules";
import { useTranslation } from "react-i18next";
import { briefReason, wordKey } from "./adviceWords";

/** The action, or the state that stands in its place, and the line under it. */
export function useAdviceWords(spot: Spot, rules: KnownRules) {
  const { t } = useTranslation();
  const advice = adviceFor(spot, rules);
  return {
    word: t(wordKey(advice)),
    reason: briefReason(t, advice, rules),
  };
}
