import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { Tag } from "@/components/ui/Tag";
import { Tile } from "@/components/ui/Tile";
import { useFormats } from "@/i18n/LanguageProvider";
import type { Offer } from "@/state/entitlement/thunks";
import { useVip } from "@/state/entitlement/useVip";
import { useSkin } from "@/theme/useSkin";

export function PlanRow({
  offer: { id, months, until },
  busy,
  ...rest
}: {
  offer: Offer;
  busy: boolean;
  disabled: boolean;
  onPress: () => void;
}) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { text } = useSkin();
  const vip = useVip();
  return (
    <Tile
      {...rest}
      testID={`plan-${id}`}
      aria-busy={busy}
      title={t(`paywall.plan.${id}`)}
      detail={t("paywall.runsTo", { count: months, date: formats.date(until) })}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={text} />
      ) : (
        <Tag
          tone="purple"
          label={t(vip ? "paywall.extend" : "paywall.choose")}
        />
      )}
    </Tile>
  );
}
