import { type Pips, pipsOf, type Rank } from "./ranks";

export type Total = {
  /** Every ace counted as 1. */
  hard: number;
  best: number;
  soft: boolean;
};

export function totalOf(cards: readonly Rank[]): Total {
  const hard = cards.reduce((sum, rank) => sum + pipsOf(rank), 0);
  const soft = hard <= 11 && cards.includes("A");
  return { hard, best: soft ? hard + 10 : hard, soft };
}

export function isTwoCard21(cards: readonly Rank[]): boolean {
  return cards.length === 2 && totalOf(cards).best === 21;
}

/** The shared value of exactly two equal cards; any two ten-value cards are a pair. */
export function pairOf(cards: readonly Rank[]): Pips | null {
  const [first, second] = cards;
  if (!first || !second || cards.length > 2) return null;
  return pipsOf(first) === pipsOf(second) ? pipsOf(first) : null;
}
