import type { Rank } from "../ranks";
import type { Result } from "./payout";

export const ROWS = ["dealer", "me", "others"] as const;
export type RowName = (typeof ROWS)[number];

/** Where a card lies. `handIndex` is 0 outside my row. */
export type CardPlace = { row: RowName; handIndex: number };

export type Rows = { dealer: Rank[]; hands: Rank[][]; others: Rank[] };

export function rowsOf(
  cards: readonly (CardPlace & { rank: Rank })[],
  handCount: number,
): Rows {
  const rows: Rows = {
    dealer: [],
    hands: Array.from({ length: handCount }, () => []),
    others: [],
  };
  for (const { row, handIndex, rank } of cards)
    (row === "me" ? rows.hands[handIndex] : rows[row])?.push(rank);
  return rows;
}

export type ResultName = Result | "satOut";

/** A Push with cards on the table and none of mine is a round that I sat out. */
export function resultNameOf(
  result: Result,
  { dealer, hands, others }: Rows,
): ResultName {
  const watched =
    dealer.length + others.length > 0 && hands.flat().length === 0;
  return result === "push" && watched ? "satOut" : result;
}
