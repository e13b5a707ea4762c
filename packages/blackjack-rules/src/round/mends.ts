import type { Rank } from "../ranks";
import type { TableRules } from "../strategy/tableRules";
import { totalOf } from "../totals";
import { cardsOfHand, handAt, ranksOf, withHand } from "./hands";
import type { CardPlace } from "./rows";
import { withPickMovedOn } from "./selection";
import { opensWithPair, splitHand, unsplitHand } from "./splits";
import type { Card, Deal } from "./types";

const withCard = (deal: Deal, { id }: Card, fields: Partial<Card>): Deal => ({
  ...deal,
  cards: deal.cards.map((card) =>
    card.id === id ? { ...card, ...fields } : card,
  ),
});

export function changeRank(
  deal: Deal,
  card: Card,
  rank: Rank,
  rules: TableRules,
): Deal {
  const changed = withCard(deal, card, { rank });
  if (card.row !== "me") return changed;
  const hands = deal.hands.map((hand) =>
    hand.splitCard?.id === card.id
      ? { ...hand, splitCard: { id: card.id, rank } }
      : hand,
  );
  return withPickMovedOn({ ...changed, hands }, rules);
}

export function removeCard(deal: Deal, card: Card, rules: TableRules): Deal {
  const left = {
    ...deal,
    cards: deal.cards.filter(({ id }) => id !== card.id),
  };
  return card.row === "me" ? withPickMovedOn(left, rules) : left;
}

/**
 * Whether the hand's double was marked for this card, which proves to be another hand's:
 * right after it, or right before it on two cards that nobody would double.
 */
function carriesDouble(deal: Deal, card: Card): boolean {
  const { doubledAfter } = handAt(deal, card.handIndex);
  if (doubledAfter === null) return false;
  const cards = cardsOfHand(deal, card.handIndex);
  const held = cards.filter(({ seq }) => seq <= doubledAfter);
  if (held.length > 2) return held.at(-1)?.id === card.id;
  const { hard, best } = totalOf(ranksOf(held));
  return cards[2]?.id === card.id && (hard > 11 || best > 19);
}

function moveBetweenHands(deal: Deal, card: Card, to: number): Deal {
  const from = handAt(deal, card.handIndex);
  let moved: Deal = { ...withCard(deal, card, { handIndex: to }), pick: null };
  if (carriesDouble(deal, card)) {
    moved = withHand(moved, card.handIndex, { doubledAfter: null });
    moved = withHand(moved, to, { doubledAfter: from.doubledAfter });
  }
  return from.box === handAt(deal, to).box
    ? unsplitHand(moved, card.handIndex)
    : moved;
}

export function moveCard(
  deal: Deal,
  card: Card,
  to: CardPlace,
  rules: TableRules,
): Deal {
  if (card.row === "me" && to.row === "me")
    return moveBetweenHands(deal, card, to.handIndex);
  const moved = withCard(deal, card, to);
  return card.row === "me" || to.row === "me"
    ? withPickMovedOn(moved, rules)
    : moved;
}

/** Whether the card is one of a pair that opens its hand, with more cards entered since. */
export function canSplitLate(deal: Deal, card: Card): boolean {
  const cards = cardsOfHand(deal, card.handIndex);
  return (
    cards.length > 2 &&
    cards.slice(0, 2).some(({ id }) => id === card.id) &&
    opensWithPair(deal, card.handIndex)
  );
}

/** While more than one card has followed the pair, the hand stays selected, so that the other hand's can be moved. */
export function splitLate(
  deal: Deal,
  { handIndex }: Card,
  rules: TableRules,
): Deal {
  const split = splitHand(deal, handIndex);
  return cardsOfHand(split, handIndex).length > 2
    ? split
    : withPickMovedOn(split, rules);
}
