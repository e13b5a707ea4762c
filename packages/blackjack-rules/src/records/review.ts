import type { Money, ResultName } from "../round";
import { runsOf, totalsOf } from "./groups";

export type ReviewedRound = {
  shoe: number;
  result: ResultName;
  payout: Money | null;
  createdAt: number;
};

const COUNTED_AS = {
  win: "wins",
  blackjack: "wins",
  loss: "losses",
  surrender: "losses",
  push: "pushes",
  satOut: "satOut",
  unresolved: "unresolved",
} as const satisfies Record<ResultName, string>;

const asTotals = ({ payout }: ReviewedRound) => ({
  net: payout ?? 0,
  roundCount: 1,
  unresolvedCount: payout === null ? 1 : 0,
});

/** What a session's finished rounds, oldest first, add up to. */
export function reviewOf(
  startBalance: Money,
  rounds: readonly ReviewedRound[],
) {
  const counts = { wins: 0, losses: 0, pushes: 0, satOut: 0, unresolved: 0 };
  let balance = startBalance;
  const balances = [balance];
  for (const { result, payout } of rounds) {
    counts[COUNTED_AS[result]]++;
    if (payout === null) continue;
    balance += payout;
    balances.push(balance);
  }
  return {
    counts,
    /** The confirmed balance at the start and after each confirmed round. */
    balances,
    /** By the shoe's number. */
    shoes: Object.fromEntries(
      runsOf(rounds, ({ shoe }) => shoe).map(({ key, records }) => [
        key,
        totalsOf(records.map(asTotals)),
      ]),
    ),
    lastRoundAt: rounds.at(-1)?.createdAt ?? null,
  };
}

export type Review = ReturnType<typeof reviewOf>;
