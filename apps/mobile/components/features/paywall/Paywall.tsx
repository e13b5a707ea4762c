import { FULL_CREDITS } from "@blackjack/rules";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { Scroller } from "@/components/layout/Page";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { FormError } from "@/components/ui/Note";
import { Line, layout } from "@/components/ui/Panel";
import { IconTile } from "@/components/ui/Tile";
import { Label, Txt } from "@/components/ui/Txt";
import { useOffersQuery } from "@/state/entitlement/queries";
import { selectEntitlement } from "@/state/entitlement/selectors";
import { useAppSelector } from "@/state/hooks";
import { SPACE } from "@/theme/tokens";
import { useSkin } from "@/theme/useSkin";
import { RewardedAdButton } from "../ads/RewardedAdButton";
import { QueryStatus } from "../common/QueryStatus";
import { Screen } from "../common/Screen";
import { useFailure } from "../common/useFailure";
import { PlanRow } from "./PlanRow";
import { useBilling } from "./useBilling";
import { usePlanStatus } from "./usePlanStatus";

const BENEFITS = [
  { name: "bust", icon: "percent" },
  { name: "wins", icon: "unlock" },
  { name: "ads", icon: "eye-off" },
] as const;

export function Paywall() {
  const { t } = useTranslation();
  const { tones, muted } = useSkin();
  const status = usePlanStatus();
  const { credits, expiresAt } = useAppSelector(selectEntitlement);
  const offers = useOffersQuery(expiresAt);
  const [failure, showFailure] = useFailure();
  const { busy, waiting, controlFor } = useBilling(showFailure);

  return (
    <Screen title={t("common.vip")}>
      <Scroller
        dock={
          <>
            <FormError text={failure} />
            {!status.vip && credits < FULL_CREDITS && (
              <RewardedAdButton
                testID="refill-credits"
                showFailure={showFailure}
                disabled={busy}
              />
            )}
            <Button
              testID="restore"
              label={t("paywall.restore")}
              {...controlFor("restore")}
            />
          </>
        }
      >
        <Line>
          <IconTile icon="star" tone={status.vip ? "purple" : "neutral"} />
          <View testID="paywall-status" style={layout.fill}>
            <Txt variant="strong">{status.title}</Txt>
            <Txt variant="small" ink="muted">
              {status.detail}
            </Txt>
          </View>
          {waiting && (
            <ActivityIndicator aria-label={t("common.loading")} color={muted} />
          )}
        </Line>
        <View style={styles.benefits}>
          <Label>{t("paywall.gives")}</Label>
          {BENEFITS.map(({ name, icon }) => (
            <Line key={name}>
              <Icon name={icon} size={18} color={tones.purple.ink} />
              <Txt variant="small" style={layout.fill}>
                {t(`paywall.${name}`)}
              </Txt>
            </Line>
          ))}
        </View>
        <Txt variant="small" ink="muted">
          {t("ad.note")}
        </Txt>
        <View style={layout.stack}>
          {offers.data?.map((offer) => (
            <PlanRow key={offer.id} offer={offer} {...controlFor(offer.id)} />
          )) ?? <QueryStatus query={offers} />}
        </View>
        <Txt variant="small" ink="muted">
          {t("paywall.free")}
        </Txt>
      </Scroller>
    </Screen>
  );
}

const styles = StyleSheet.create({
  benefits: { gap: 10, paddingVertical: SPACE.s },
});
