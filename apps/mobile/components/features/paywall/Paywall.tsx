import { FULL_CREDITS } from "@blackjack/rules";
import { useNavigation } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Scroller } from "@/components/layout/Page";
import { Button } from "@/components/ui/Button";
import { FormError, Note } from "@/components/ui/Note";
import { Line, layout } from "@/components/ui/Panel";
import { IconTile } from "@/components/ui/Tile";
import { Txt } from "@/components/ui/Txt";
import { useStrayTapGuard } from "@/components/ui/tap/StrayTapGuard";
import { selectEntitlement } from "@/state/entitlement/selectors";
import { buyPlan, loadPlans, restorePlan } from "@/state/entitlement/thunks";
import { useAppDispatch, useAppSelector } from "@/state/hooks";
import type { PlanId } from "@/storage/schema";
import { RewardedAdButton } from "../ads/RewardedAdButton";
import { goBack } from "../common/goBack";
import { Pending } from "../common/Pending";
import { Screen } from "../common/Screen";
import { useFailure } from "../common/useFailure";
import { useLoaded } from "../common/useLoaded";
import { usePlanStatus } from "./usePlanStatus";

const BENEFITS = [
  { name: "bust", icon: "percent" },
  { name: "wins", icon: "unlock" },
  { name: "ads", icon: "eye-off" },
] as const;

export function Paywall() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const status = usePlanStatus();
  const plans = useLoaded(loadPlans);
  const busy = useAppSelector((state) => state.status.busy.billing);
  const credits = useAppSelector((state) => selectEntitlement(state).credits);
  const [asked, setAsked] = useState<PlanId | "restore" | null>(null);
  const [failure, showFailure] = useFailure();
  const [bought, setBought] = useState(false);
  useStrayTapGuard();

  async function ask(what: PlanId | "restore") {
    if (bought) return;
    setAsked(what);
    showFailure(null);
    const outcome = await dispatch(
      what === "restore" ? restorePlan() : buyPlan(what),
    );
    if (outcome === "busy") return;
    setAsked(null);
    if (outcome === "offline") return showFailure("common.offline");
    if (outcome !== "active") return showFailure(`paywall.outcome.${outcome}`);
    setBought(true);
    if (navigation.isFocused()) goBack();
  }

  const stateOf = (what: PlanId | "restore") => ({
    disabled: busy,
    busy: busy && asked === what,
    onPress: () => ask(what),
  });

  return (
    <Screen title={t("common.vip")}>
      <Scroller
        dock={
          <>
            <FormError text={failure} />
            {plans.value?.map(({ id }) => (
              <Button
                key={id}
                testID={`plan-${id}`}
                look="main"
                label={t(`paywall.plan.${id}`)}
                {...stateOf(id)}
              />
            )) ?? <Pending loaded={plans} />}
            <Button
              testID="restore"
              label={t("paywall.restore")}
              {...stateOf("restore")}
            />
            {!status.vip && credits < FULL_CREDITS && (
              <RewardedAdButton
                testID="refill-credits"
                showFailure={showFailure}
              />
            )}
          </>
        }
      >
        {status.vip ? (
          <Note
            tone="green"
            text={`${status.title} · ${t("paywall.extends")}`}
          />
        ) : (
          <Txt
            testID="paywall-status"
            variant="smallStrong"
            ink="purple"
          >{`${t("settings.plan")}: ${status.title} · ${status.detail}`}</Txt>
        )}
        {BENEFITS.map(({ name, icon }) => (
          <Line key={name}>
            <IconTile icon={icon} tone="purple" />
            <Txt style={layout.fill}>{t(`paywall.${name}`)}</Txt>
          </Line>
        ))}
        <Txt variant="smallStrong">{t("ad.note")}</Txt>
        <Txt variant="small" ink="muted">
          {t("paywall.free")}
        </Txt>
      </Scroller>
    </Screen>
  );
}
