// biome-ignore format: one line reads like the keypad
export const RANKS = ["A", "2", "3", "4", "5", "6", "7", "8", "9", "10", "J", "Q", "K"] as const;
export type Rank = (typeof RANKS)[number];

/** What a card counts for, with an ace as 1. */
export const PIPS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10] as const;
export type Pips = (typeof PIPS)[number];

// biome-ignore format: a table
const PIPS_OF: Record<Rank, Pips> = {
  A: 1, 2: 2, 3: 3, 4: 4, 5: 5, 6: 6, 7: 7, 8: 8, 9: 9, 10: 10, J: 10, Q: 10, K: 10,
};

export function pipsOf(rank: Rank): Pips {
  return PIPS_OF[rank];
}

export function pipsLabel(pips: number): string {
  return pips === 1 ? "A" : String(pips);
}
