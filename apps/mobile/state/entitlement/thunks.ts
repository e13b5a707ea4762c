import { FULL_CREDITS } from "@blackjack/rules";
import { TimedOut, within } from "@/lib/within";
import type { AdOutcome } from "@/services/ads";
import {
  type BillingService,
  expiryAfter,
  type Plan,
  type Subscription,
} from "@/services/billing";
import type { Entitlement, PlanId } from "@/storage/schema";
import type { State, Thunk } from "../makeStore";
import { oneAtATime } from "../oneAtATime";
import { set } from "../records/edits";
import { recordsEdited } from "../records/slice";
import {
  OPEN_ROUND,
  selectHasRound,
  selectRoundView,
} from "../table/roundView";
import { isVip, selectEntitlement } from "./selectors";

const BILLING_TIMEOUT_MS = 8000;
const ROUNDS_BETWEEN_ADS = 5;
const APP_OPEN_GAP_MS = 4 * 60 * 60 * 1000;

type BillingOutcome = "active" | "inactive" | "offline" | "failed" | "timedOut";

const changePlan =
  ({ id }: Entitlement, fields: Partial<Entitlement>): Thunk =>
  (dispatch, _getState, { now }) => {
    dispatch(
      recordsEdited([set("entitlements", id, { ...fields, updatedAt: now() })]),
    );
  };

/** Only an answer that comes in time is stored, so a call that timed out never succeeds later. */
const askBilling = (call: (billing: BillingService) => Promise<Subscription>) =>
  oneAtATime<BillingOutcome>(
    "billing",
    async (dispatch, getState, { billingFor, isOffline, now }) => {
      const plan = selectEntitlement(getState());
      if (await isOffline()) return "offline";
      const answer = await within(
        BILLING_TIMEOUT_MS,
        call(billingFor(plan.profileId)),
      ).catch((error) =>
        error instanceof TimedOut ? ("timedOut" as const) : ("failed" as const),
      );
      if (typeof answer === "string") return answer;
      dispatch(changePlan(plan, answer));
      return isVip({ ...plan, ...answer }, now()) ? "active" : "inactive";
    },
  );

/** A plan, with the time that it would run to. */
export type Offer = Plan & { until: number };

export const loadOffers =
  (expiresAt: number | null): Thunk<Promise<Offer[]>> =>
  async (_dispatch, getState, { billingFor, now }) => {
    const { profileId } = selectEntitlement(getState());
    const plans = await billingFor(profileId).getPlans();
    return plans.map((plan) => ({
      ...plan,
      until: expiryAfter(plan.months, expiresAt, now()),
    }));
  };

export const buyPlan = (plan: PlanId) =>
  askBilling((billing) => billing.purchase(plan));

export const restorePlan = () => askBilling((billing) => billing.restore());

const sameSubscription = (a: Subscription, b: Subscription) =>
  a.vip === b.vip && a.plan === b.plan && a.expiresAt === b.expiresAt;

/** Learns of renewals and refunds. Nothing waits for it, and without an answer the stored plan stands. */
export const refreshPlan =
  (): Thunk<Promise<void>> =>
  async (dispatch, getState, { billingFor, isOffline }) => {
    const [asked] = getState().records.entitlements;
    if (!asked || (await isOffline())) return;
    const answer = await billingFor(asked.profileId).getEntitlement();
    const [plan] = getState().records.entitlements;
    // A purchase or a sign-out in the meantime makes the answer stale.
    if (plan?.id !== asked.id || !sameSubscription(plan, asked)) return;
    if (!sameSubscription(plan, answer)) dispatch(changePlan(plan, answer));
  };

export const watchRewardedAd = () =>
  oneAtATime<AdOutcome | "offline">(
    "ad",
    async (dispatch, getState, { ads, isOffline }) => {
      const plan = selectEntitlement(getState());
      if (await isOffline()) return "offline";
      const outcome = await ads.showRewarded().catch(() => "failed" as const);
      if (outcome === "completed")
        dispatch(changePlan(plan, { credits: FULL_CREDITS }));
      return outcome;
    },
  );

function midRound(state: State) {
  return (
    selectHasRound(state, OPEN_ROUND) &&
    selectRoundView(state, OPEN_ROUND).cards.length > 0
  );
}

/** The ad that is due on Home, if any. `stillOnHome` keeps a late one off the Table. */
export const showDueAd =
  (
    occasion: "leftTable" | "appOpened",
    stillOnHome: () => boolean,
  ): Thunk<Promise<void>> =>
  async (dispatch, getState, { ads, isOffline, now, preferences }) => {
    const plan = selectEntitlement(getState());
    const mayShow = async () =>
      !isVip(plan, now()) &&
      !midRound(getState()) &&
      !(await isOffline()) &&
      stillOnHome();

    if (occasion === "leftTable") {
      if (plan.roundsSinceAd < ROUNDS_BETWEEN_ADS || !(await mayShow())) return;
      dispatch(changePlan(plan, { roundsSinceAd: 0 }));
      await ads.showInterstitial();
      return;
    }

    const last = await preferences.get("lastAppOpenAdAt");
    const waited = now() - Number(last);
    // The wait starts at the first launch, and again if the clock was set back.
    const startsNow = last === null || !(waited >= 0);
    const due = !startsNow && waited >= APP_OPEN_GAP_MS && (await mayShow());
    if (startsNow || due)
      await preferences.set("lastAppOpenAdAt", String(now()));
    if (due) await ads.showAppOpen();
  };
