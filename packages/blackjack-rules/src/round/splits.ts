import { pairOf } from "../totals";
import { cardsOfHand, emptyHand, handAt, spotOf, withHand } from "./hands";
import { pickHand } from "./selection";
import type { Card, Deal } from "./types";

const MOST_HANDS_IN_A_BOX = 4;

/** Whether a split of the hand's first two cards can be recorded, whatever the table's rules say. */
export function opensWithPair(deal: Deal, index: number): boolean {
  const { cards, handsInBox } = spotOf(deal, index);
  return handsInBox < MOST_HANDS_IN_A_BOX && pairOf(cards.slice(0, 2)) !== null;
}

const renumbered = ({ cards }: Deal, after: number, by: number): Card[] =>
  cards.map((card) =>
    card.handIndex > after ? { ...card, handIndex: card.handIndex + by } : card,
  );

/** The hand's second card starts the next hand. Any later cards stay, and a double with them. */
export function splitHand(deal: Deal, index: number): Deal {
  const [first, second, third] = cardsOfHand(deal, index);
  if (!first || !second || !opensWithPair(deal, index)) return deal;
  const { box, doubledAfter } = handAt(deal, index);
  const half = ({ id, rank }: Card) => ({
    ...emptyHand(box),
    splitCard: { id, rank },
  });
  const halves = [
    { ...half(first), doubledAfter: third ? doubledAfter : null },
    half(second),
  ];
  return {
    ...pickHand(deal, index),
    hands: deal.hands.flatMap((hand, at) => (at === index ? halves : hand)),
    cards: renumbered(deal, index, 1).map((card) =>
      card.id === second.id ? { ...card, handIndex: index + 1 } : card,
    ),
  };
}

export function canUnsplit(deal: Deal, index: number): boolean {
  const { cards, handsInBox } = spotOf(deal, index);
  return handsInBox > 1 && cards.length === 0;
}

/** Removes a split hand that has no cards, which mends a split that never happened. */
export function unsplitHand(deal: Deal, index: number): Deal {
  if (!canUnsplit(deal, index)) return deal;
  const { box } = handAt(deal, index);
  const hands = deal.hands.filter((_, at) => at !== index);
  const joined = {
    ...deal,
    hands,
    cards: renumbered(deal, index, -1),
    pick: null,
  };
  const first = hands.findIndex((hand) => hand.box === box);
  return spotOf(joined, first).handsInBox > 1
    ? joined
    : withHand(joined, first, { splitCard: null });
}
