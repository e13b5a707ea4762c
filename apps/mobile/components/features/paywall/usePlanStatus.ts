import { useTranslation } from "react-i18next";
import { useFormats } from "@/i18n/LanguageProvider";
import { selectEntitlement } from "@/state/entitlement/selectors";
import { useVip } from "@/state/entitlement/useVip";
import { useAppSelector } from "@/state/hooks";

export function usePlanStatus() {
  const { t } = useTranslation();
  const formats = useFormats();
  const vip = useVip();
  const { plan, expiresAt, credits } = useAppSelector(selectEntitlement);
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
