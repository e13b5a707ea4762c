import type { Money, Result } from "./payout";

/** Over a session's finished rounds. */
export type SessionTotals = {
  roundCount: number;
  unresolvedCount: number;
  net: Money;
};

/** Undefined for a round that isn't there. */
type Saved = { result: Result | null; payout: Money | null } | undefined;

export function totalsAfter(
  totals: SessionTotals,
  before: Saved,
  after: Saved,
): SessionTotals {
  const change = (measure: (round: Saved) => number | boolean) =>
    Number(measure(after)) - Number(measure(before));
  return {
    roundCount: totals.roundCount + change((round) => !!round?.result),
    unresolvedCount:
      totals.unresolvedCount +
      change((round) => round?.result === "unresolved"),
    net: totals.net + change((round) => round?.payout ?? 0),
  };
}
