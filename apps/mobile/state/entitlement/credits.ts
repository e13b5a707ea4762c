import { creditsAfter, type Result } from "@blackjack/rules";
import type { Edit, Round } from "@/storage/schema";
import type { State } from "../makeStore";
import { set } from "../records/edits";
import { isVip, selectEntitlement } from "./selectors";

/**
 * What a change of result does to the plan as it stands now, by whatever route
 * the change comes. Null when it is a win that can't be paid for.
 */
export function creditEdits(
  state: State,
  round: Round,
  next: Result | null,
  now: number,
): Edit[] | null {
  if (round.result === next) return [];
  const plan = selectEntitlement(state);
  const after = creditsAfter(
    { credits: plan.credits, vip: isVip(plan, now) },
    round,
    next,
  );
  if (!after) return null;
  const finished = Number(next !== null) - Number(round.result !== null);
  return [
    set("rounds", round.id, { creditSpent: after.creditSpent }),
    set("entitlements", plan.id, {
      credits: after.credits,
      roundsSinceAd: Math.max(0, plan.roundsSinceAd + finished),
      updatedAt: now,
    }),
  ];
}
