import type { Rank } from "@blackjack/rules";
import { leftToRight } from "@/lib/isolate";

/** Two spaces apart, since League Spartan's one is so narrow that "6 10 9" reads as 6109. */
export const cardsText = (cards: readonly Rank[]) =>
  leftToRight(cards.join("  "));
