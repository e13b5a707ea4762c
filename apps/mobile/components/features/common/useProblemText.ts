import { MAX_STAKE, MAX_START_BALANCE } from "@blackjack/rules";
import { useTranslation } from "react-i18next";
import { useFormats } from "@/i18n/LanguageProvider";
import { type AmountProblem, MAX_EXTRA } from "@/lib/amount";
import type { TextProblem } from "@/lib/formChecks";

const EXAMPLE_AMOUNT = 12_500;

/** Words for what is wrong with a field, or nothing when it is fine. */
export function useProblemText() {
  const { t } = useTranslation();
  const formats = useFormats();
  return ({ problem }: { problem?: AmountProblem | TextProblem }) =>
    problem &&
    t(`problem.${problem}`, {
      example: formats.editable(EXAMPLE_AMOUNT),
      maxStake: formats.money(MAX_STAKE),
      maxBalance: formats.money(MAX_START_BALANCE),
      maxExtra: formats.money(MAX_EXTRA),
    });
}
