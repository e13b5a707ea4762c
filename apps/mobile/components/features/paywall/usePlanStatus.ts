import { useTranslation } from "react-i18next";
import { useFormats } from "@/i18n/LanguageProvider";
import { selectEntitlement, vipDaysLeft } from "@/state/entitlement/selectors";
import { usePlanNow } from "@/state/entitlement/useVip";
import { useAppSelector } from "@/state/hooks";

export function usePlanStatus() {
  const { t } = useTranslation();
  const formats = useFormats();
  const daysLeft = usePlanNow(vipDaysLeft);
  const vip = daysLeft > 0;
  const { expiresAt, credits } = useAppSelector(selectEntitlement);
  if (vip && expiresAt)
    return {
      vip,
      title: t("paywall.activeUntil", { date: formats.date(expiresAt) }),
      detail: t("paywall.daysLeft", { count: daysLeft }),
    };
  return {
    vip,
    title: t("settings.freePlan"),
    detail: t("common.credits", { count: credits }),
  };
}
