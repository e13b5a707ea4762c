import { type Rank, totalOf } from "@blackjack/rules";
import { leftToRight } from "@/lib/textDirection";

export const DOUBLED = leftToRight("×2");

export const bestTotalText = (cards: readonly Rank[]) =>
  cards.length > 0 ? String(totalOf(cards).best) : "–";

/** "16", or "7/17" for a soft hand. */
export function totalText(cards: readonly Rank[]): string {
  const { hard, best, soft } = totalOf(cards);
  return soft && cards.length > 1 && best < 21
    ? `${hard}/${best}`
    : bestTotalText(cards);
}
