import type { Rank } from "../ranks";
import type { TableRules } from "../strategy/tableRules";
import { pairOf, totalOf } from "../totals";

export const MOST_HANDS = 4;

export type Hand = { cards: readonly Rank[]; doubled: boolean };

/**
 * Every hand of split aces holds an ace. Asking all of them keeps the answer
 * right when a correction has changed the order of one hand's cards.
 */
export function areSplitAces(hands: readonly Hand[]): boolean {
  return (
    hands.length > 1 &&
    hands.some(({ cards }) => cards[0] === "A") &&
    hands.every(({ cards }) => cards.length === 0 || cards.includes("A"))
  );
}

/** Whether a split can be recorded, whatever the table's rules say. */
export function canRecordSplit(hand: Hand, handCount: number): boolean {
  return handCount < MOST_HANDS && pairOf(hand.cards) !== null;
}

function takesCards(hand: Hand, hands: readonly Hand[], rules: TableRules) {
  const { cards, doubled } = hand;
  if (totalOf(cards).best >= 21) return false;
  if (doubled) return cards.length < 3;
  if (cards.length < 2 || !areSplitAces(hands)) return true;
  return rules.rsa && hands.length < rules.maxHands && pairOf(cards) !== null;
}

/** The hand to show next: this one, unless it is done and a later one is not. */
export function handToPlay(
  hands: readonly Hand[],
  current: number,
  rules: TableRules,
): number {
  const next = hands.findIndex(
    (hand, index) => index >= current && takesCards(hand, hands, rules),
  );
  return next === -1 ? current : next;
}
