import type { Rank } from "../ranks";
import type { KnownRules } from "../strategy/tableRules";
import { totalOf } from "../totals";
import { placeBets } from "./boxes";
import { cardsOfHand, handAt, ranksOf, withHand } from "./hands";
import { dealerHasBlackjack } from "./outcomes";
import { secondDealStart } from "./progress";
import type { CardPlace } from "./rows";
import { withPickMovedOn } from "./selection";
import { opensWithPair, splitHand, unsplitHand } from "./splits";
import type { Card, Deal, Hand } from "./types";

const withCard = (deal: Deal, { id }: Card, fields: Partial<Card>): Deal => ({
  ...deal,
  cards: deal.cards.map((card) =>
    card.id === id ? { ...card, ...fields } : card,
  ),
});

/** Forgets the answers that a mend has made idle: No to a question that no longer arises, and a surrender to a blackjack. */
function withoutStaleAnswers(deal: Deal, rules: KnownRules): Deal {
  const overruled = ({ outcome }: Hand) =>
    outcome === "surrender" && dealerHasBlackjack(deal);
  return {
    ...deal,
    hands: deal.hands.some(overruled)
      ? deal.hands.map((hand) =>
          overruled(hand) ? { ...hand, outcome: null } : hand,
        )
      : deal.hands,
    oneDeal:
      deal.oneDeal && !!secondDealStart({ ...deal, oneDeal: false }, rules),
  };
}

const mended = (deal: Deal, mine: boolean, rules: KnownRules) =>
  withoutStaleAnswers(mine ? withPickMovedOn(deal, rules) : deal, rules);

export function changeRank(
  deal: Deal,
  card: Card,
  rank: Rank,
  rules: KnownRules,
): Deal {
  const changed = withCard(deal, card, { rank });
  if (card.row !== "me") return mended(changed, false, rules);
  const hands = deal.hands.map((hand) =>
    hand.splitCard?.id === card.id
      ? { ...hand, splitCard: { id: card.id, rank } }
      : hand,
  );
  return mended({ ...changed, hands }, true, rules);
}

export function removeCard(deal: Deal, card: Card, rules: KnownRules): Deal {
  const left = {
    ...deal,
    cards: deal.cards.filter(({ id }) => id !== card.id),
  };
  return mended(left, card.row === "me", rules);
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

/** A hand past the last opens a further box. */
export function moveCard(
  deal: Deal,
  card: Card,
  to: CardPlace,
  rules: KnownRules,
): Deal {
  const { bets, hands } = deal;
  const open =
    to.handIndex < hands.length
      ? deal
      : placeBets(deal, [...bets, ...bets.slice(-1)], rules);
  const moved =
    card.row === "me" && to.row === "me"
      ? moveBetweenHands(open, card, to.handIndex)
      : withCard(open, card, to);
  return mended(moved, card.row === "me" || to.row === "me", rules);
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
  rules: KnownRules,
): Deal {
  const split = splitHand(deal, handIndex);
  return cardsOfHand(split, handIndex).length > 2
    ? split
    : withPickMovedOn(split, rules);
}
