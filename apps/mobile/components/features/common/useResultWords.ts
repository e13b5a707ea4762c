import type { Money, Result, ResultName } from "@blackjack/rules";
import { useTranslation } from "react-i18next";
import { useFormats } from "@/i18n/LanguageProvider";

export function useResultWords() {
  const { t } = useTranslation();
  const formats = useFormats();
  return {
    headline(result: ResultName, payout: Money | null) {
      const word = t(`result.${result}`);
      return payout === null ? word : `${word} ${formats.change(payout)}`;
    },
    claim: (result: Result) =>
      t("finish.claimed", { result: t(`result.${result}`) }),
  };
}
