import { useTranslation } from "react-i18next";
import { useFormats } from "@/i18n/LanguageProvider";
import { useAppSelector } from "@/state/hooks";
import { selectPlan } from "@/state/plan/selectors";
import { useVip } from "@/state/plan/useVip";

export function usePlanStatus() {
  const { t } = useTranslation();
  const formats = useFormats();
  const vip = useVip();
  const { plan, expiresAt, credits } = useAppSelector(selectPlan);
  if (vip && plan && expiresAt)
    return {
      vip,
      title: t("paywall.activeUntil", { date: formats.date(expiresAt) }),
      detail: t(`paywall.plan.${plan}`),
    };
  return {
    vip,
    title: t("settings.freePlan"),
    detail: t("common.credits", { count: credits }),
  };
}
