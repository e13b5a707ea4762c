import { PIPS, type Pips, pipsOf, type Rank } from "../ranks";
import type { Decks } from "../strategy/tableRules";

export type Unseen = Record<Pips, number>;

export function shoeSize(decks: Decks): number {
  return 52 * decks;
}

export function unseenIn(decks: Decks, seen: readonly Rank[]): Unseen {
  const unseen = {} as Unseen;
  for (const pips of PIPS) unseen[pips] = (pips === 10 ? 16 : 4) * decks;
  for (const rank of seen) unseen[pipsOf(rank)] -= 1;
  return unseen;
}

/** The first value of which more cards were seen than a shoe of this size holds. */
export function overdrawn(decks: Decks, seen: readonly Rank[]): Pips | null {
  const unseen = unseenIn(decks, seen);
  return PIPS.find((pips) => unseen[pips] < 0) ?? null;
}
