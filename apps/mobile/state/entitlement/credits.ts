import { creditsAfter, isWin } from "@blackjack/rules";
import type { Edit } from "@/storage/schema";
import type { State } from "../makeStore";
import { set } from "../records/edits";
import type { ResultChange } from "../records/resultChanges";
import { isVip, selectEntitlement } from "./selectors";

const NO_ROUND = { result: null, creditSpent: false };

const spends = ({ after }: ResultChange) =>
  Number(isWin(after?.result ?? null));

/**
 * What changes of result do to the plan as it stands now, by whatever route
 * they come. Null when one is a win that can't be paid for.
 */
export function creditEdits(
  state: State,
  changes: readonly ResultChange[],
  now: number,
): Edit[] | null {
  if (changes.length === 0) return [];
  const entitlement = selectEntitlement(state);
  const vip = isVip(entitlement, now);
  let { credits, roundsSinceAd } = entitlement;
  const edits: Edit[] = [];
  // Refunds come first, so that they can pay for a win in the same action.
  for (const { before = NO_ROUND, after } of [...changes].sort(
    (a, b) => spends(a) - spends(b),
  )) {
    const paid = creditsAfter({ credits, vip }, before, after?.result ?? null);
    if (!paid) return null;
    credits = paid.credits;
    roundsSinceAd += Number(!!after?.result) - Number(!!before.result);
    if (after)
      edits.push(set("rounds", after.id, { creditSpent: paid.creditSpent }));
  }
  return [
    ...edits,
    set("entitlements", entitlement.id, {
      credits,
      roundsSinceAd: Math.max(0, roundsSinceAd),
      updatedAt: now,
    }),
  ];
}
