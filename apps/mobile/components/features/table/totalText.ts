import { type Rank, totalOf } from "@blackjack/rules";

/** "16", or "7/17" for a soft hand. */
export function totalText(cards: readonly Rank[]): string {
  if (cards.length === 0) return "–";
  const { hard, best, soft } = totalOf(cards);
  return soft && best < 21 ? `${hard}/${best}` : String(best);
}
