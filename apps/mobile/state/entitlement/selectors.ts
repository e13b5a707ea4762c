import type { Entitlement } from "@/storage/schema";
import type { State } from "../makeStore";

const DAY_MS = 24 * 60 * 60 * 1000;

export function selectEntitlement(state: State): Entitlement {
  const [plan] = state.records.entitlements;
  if (!plan) throw new Error("Nobody is signed in");
  return plan;
}

/** Decided at the moment of use. Expiry writes nothing, so a wrong clock can't erase a plan. */
export function isVip({ vip, expiresAt }: Entitlement, now: number): boolean {
  return vip && expiresAt !== null && now < expiresAt;
}

/** Whether a win can be saved, or a CSV file exported. */
export function canPay(plan: Entitlement, now: number): boolean {
  return isVip(plan, now) || plan.credits > 0;
}

/** To the nearest day, and at least 1 while the plan lasts. */
export function vipDaysLeft(plan: Entitlement, now: number): number {
  if (!isVip(plan, now)) return 0;
  return Math.max(1, Math.round((Number(plan.expiresAt) - now) / DAY_MS));
}
