import type { TableRules } from "../strategy/tableRules";

/** Whole thousandths of a unit, so that 3:2, 6:5 and half stakes are exact. */
export type Money = number;
export const MONEY_UNIT = 1000;
export const MAX_STAKE: Money = 1_000_000 * MONEY_UNIT;
export const MAX_START_BALANCE: Money = 1_000_000_000 * MONEY_UNIT;

// biome-ignore format: one list
export const RESULTS = ["win", "blackjack", "loss", "push", "surrender", "unresolved"] as const;
export type Result = (typeof RESULTS)[number];

const TENTHS = {
  win: 10,
  loss: -10,
  push: 0,
  surrender: -5,
  "3:2": 15,
  "6:5": 12,
};

/** Null for an unresolved round, which has no payout yet. */
export function payoutOf(
  result: Result,
  stake: Money,
  bjPayout: TableRules["bjPayout"],
): Money | null {
  if (result === "unresolved") return null;
  // Adding zero turns the -0 of nothing lost into 0.
  return (stake * TENTHS[result === "blackjack" ? bjPayout : result]) / 10 + 0;
}

export function isWin(result: Result | null): boolean {
  return result === "win" || result === "blackjack";
}
