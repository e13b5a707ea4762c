import { PIPS, type Rank } from "../ranks";
import type { Unseen } from "../shoe/counts";
import { totalOf } from "../totals";

/** The share of unseen cards that would bust this hand, or null where there is no figure. */
export function bustChance(
  cards: readonly Rank[],
  upcard: Rank | undefined,
  unseen: Unseen,
): number | null {
  const { hard } = totalOf(cards);
  if (!upcard || cards.length < 2 || hard > 21) return null;
  let busting = 0;
  let all = 0;
  for (const pips of PIPS) {
    all += unseen[pips];
    if (hard + pips > 21) busting += unseen[pips];
  }
  return all === 0 ? null : busting / all;
}
