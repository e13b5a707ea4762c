import { useNavigation } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { toast } from "@/components/ui/Toasts";
import { useFormats } from "@/i18n/LanguageProvider";
import { selectEntitlement } from "@/state/entitlement/selectors";
import { buyPlan, restorePlan } from "@/state/entitlement/thunks";
import { useAppSelector, useAppStore } from "@/state/hooks";
import { selectProfile } from "@/state/profile/selectors";
import type { PlanId } from "@/storage/schema";
import { goBack } from "../common/goBack";
import type { ShowFailure } from "../common/useFailure";

type Request = PlanId | "restore";

const FAILURES = {
  offline: "common.offline",
  inactive: "paywall.outcome.inactive",
  failed: "paywall.outcome.failed",
  timedOut: "paywall.outcome.timedOut",
} as const;

/** Buys or restores. The answer reaches the player on whichever screen they have gone to meanwhile. */
export function useBilling(showFailure: ShowFailure) {
  const { t } = useTranslation();
  const formats = useFormats();
  const store = useAppStore();
  const navigation = useNavigation();
  const busy = useAppSelector((state) => state.status.busy.billing);
  const [asked, setAsked] = useState<Request | null>(null);
  const [bought, setBought] = useState(false);

  async function ask(request: Request) {
    const before = store.getState();
    if (bought || before.status.busy.billing) return;
    setAsked(request);
    showFailure(null);
    const outcome = await store.dispatch(
      request === "restore" ? restorePlan() : buyPlan(request),
    );
    const state = store.getState();
    if (
      outcome === "busy" ||
      selectProfile(state)?.id !== selectProfile(before)?.id
    )
      return;
    const here = navigation.isFocused();
    if (outcome !== "active")
      return here
        ? showFailure(FAILURES[outcome])
        : toast(t(FAILURES[outcome]));
    setBought(true);
    const date = formats.date(Number(selectEntitlement(state).expiresAt));
    toast(t("paywall.activeUntil", { date }), "neutral");
    if (here) goBack();
  }

  return {
    busy,
    /** A request from an earlier visit is still under way. */
    waiting: busy && asked === null,
    controlFor: (request: Request) => ({
      disabled: busy,
      busy: busy && asked === request,
      onPress: () => ask(request),
    }),
  };
}
