import type { Rank } from "../ranks";
import type { Spot } from "../strategy/advice";
import type { Money } from "./payout";
import type { RowName } from "./rows";
import type { Card, Deal, Hand, Wager } from "./types";

export const BOX_COUNTS = [1, 2, 3] as const;

export const emptyHand = (box: number): Hand => ({
  box,
  splitCard: null,
  doubledAfter: null,
  outcome: null,
  playedPlain: false,
});

export const betsOf = ({ stake, boxes }: Wager): Money[] =>
  Array(boxes).fill(stake);

export const emptyDeal = (bets: readonly Money[]): Deal => ({
  cards: [],
  hands: bets.map((_, box) => emptyHand(box)),
  bets,
  insurance: "none",
  extra: 0,
  pick: null,
  heldMoves: [],
  oneDeal: false,
});

export const ranksOf = (cards: readonly Card[]): Rank[] =>
  cards.map(({ rank }) => rank);

export const cardsIn = ({ cards }: Deal, row: RowName) =>
  cards.filter((card) => card.row === row);

export const cardsOfHand = ({ cards }: Deal, index: number) =>
  cards.filter(({ row, handIndex }) => row === "me" && handIndex === index);

export const upcardOf = ({ cards }: Deal) =>
  cards.find(({ row }) => row === "dealer")?.rank;

export const myNewestCard = (deal: Deal) => cardsIn(deal, "me").at(-1);

export const myNewestSeq = (deal: Deal) => myNewestCard(deal)?.seq ?? 0;

export function handAt({ hands }: Deal, index: number): Hand {
  const hand = hands[index];
  if (!hand) throw new RangeError(`There is no hand ${index + 1}`);
  return hand;
}

export function spotOf(deal: Deal, index: number): Spot {
  const { box, doubledAfter, splitCard } = handAt(deal, index);
  const cards = ranksOf(cardsOfHand(deal, index));
  return {
    cards,
    doubled: doubledAfter !== null,
    splitAce: splitCard?.rank === "A" && cards.includes("A"),
    handsInBox: deal.hands.filter((hand) => hand.box === box).length,
    upcard: upcardOf(deal),
  };
}

/** The hands of every box that has a card. */
export function playedHands(deal: Deal): number[] {
  const boxes = cardsIn(deal, "me").map(
    ({ handIndex }) => handAt(deal, handIndex).box,
  );
  return [...deal.hands.keys()].filter((index) =>
    boxes.includes(handAt(deal, index).box),
  );
}

export const isShort = ({ cards, doubled }: Spot) =>
  cards.length < (doubled ? 3 : 2);

export const withHand = (
  deal: Deal,
  index: number,
  fields: Partial<Hand>,
): Deal => ({
  ...deal,
  hands: deal.hands.map((hand, at) =>
    at === index ? { ...hand, ...fields } : hand,
  ),
});

/** Moves the cards from `from` on, and all that was marked after them, later in the order. */
export function withRoomAt(deal: Deal, from: number, by: number): Deal {
  const later = (seq: number) => (seq >= from ? seq + by : seq);
  return {
    ...deal,
    cards: deal.cards.map((card) => ({ ...card, seq: later(card.seq) })),
    hands: deal.hands.map((hand) => ({
      ...hand,
      doubledAfter:
        hand.doubledAfter === null ? null : later(hand.doubledAfter),
    })),
    pick: deal.pick && { ...deal.pick, after: later(deal.pick.after) },
    heldMoves: deal.heldMoves.map((move) => ({
      ...move,
      after: later(move.after),
    })),
  };
}
