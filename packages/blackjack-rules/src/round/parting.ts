import type { KnownRules } from "../strategy/tableRules";
import { placeBets } from "./boxes";
import { cardsIn, emptyDeal, withRoomAt } from "./hands";
import type { Money } from "./payout";
import { replay } from "./play";
import { isDecided, secondDealStart } from "./progress";
import { unsplitHand } from "./splits";
import type { Card, Deal, Hand, TimedMove } from "./types";

/** An outcome set for two deals mixed is that of neither. A surrender is a play, so it stays. */
const unsettled = (hand: Hand): Hand => ({
  ...hand,
  outcome: hand.outcome === "surrender" ? hand.outcome : null,
});

const hasMineBefore = ({ cards }: Deal, first: Card) =>
  cards.some(({ row, seq }) => row === "me" && seq < first.seq);

/** The round as it stood before this card. */
export function dealBefore(deal: Deal, first: Card): Deal {
  const before = (seq: number | null) => seq !== null && seq < first.seq;
  const cards = deal.cards.filter(({ seq }) => before(seq));
  if (!hasMineBefore(deal, first)) return { ...emptyDeal(deal.bets), cards };
  const earlier: Deal = {
    ...deal,
    cards,
    hands: deal.hands.map((hand) => ({
      ...unsettled(hand),
      doubledAfter: before(hand.doubledAfter) ? hand.doubledAfter : null,
    })),
    pick: deal.pick && before(deal.pick.after) ? deal.pick : null,
    heldMoves: deal.heldMoves.filter(({ after }) => before(after)),
    oneDeal: false,
  };
  return [...deal.hands.keys()].reduceRight(unsplitHand, earlier);
}

/** The round that starts with this card, as it would have been entered by itself with these bets. */
export function dealFrom(
  deal: Deal,
  first: Card,
  bets: readonly Money[],
  rules: KnownRules,
): Deal {
  const cards = deal.cards.filter(({ seq }) => seq >= first.seq);
  if (!hasMineBefore(deal, first) && deal.heldMoves.length === 0)
    return placeBets(
      { ...deal, cards, hands: deal.hands.map(unsettled), oneDeal: false },
      bets,
      rules,
    );
  const doubles = deal.hands.flatMap(({ doubledAfter }): TimedMove[] =>
    doubledAfter === null ? [] : [{ kind: "double", after: doubledAfter }],
  );
  const moves = [...doubles, ...deal.heldMoves].filter(
    ({ after }) => after >= first.seq,
  );
  return replay(emptyDeal(bets), cards, moves, rules);
}

/** The first card of the deal now on the table, where earlier deals lie in the same round. */
export function latestDealStart(
  deal: Deal,
  rules: KnownRules,
): Card | undefined {
  const first = secondDealStart(deal, rules);
  if (!first) return;
  return (
    latestDealStart(dealFrom(deal, first, deal.bets, rules), rules) ?? first
  );
}

/** Whether a card of mine that a mend adds would be taken for a second deal, only because it comes after the dealer's. */
export function feignsSecondDeal(
  before: Deal,
  after: Deal,
  rules: KnownRules,
): boolean {
  const holdsTwo = (deal: Deal) =>
    !!secondDealStart({ ...deal, oneDeal: false }, rules);
  return (
    cardsIn(after, "me").length > cardsIn(before, "me").length &&
    holdsTwo(after) &&
    !holdsTwo(before)
  );
}

/** Whether a shuffle that was marked after this `seq` ends the second deal, not the first. */
export const isShuffleAfter = ({ cards }: Deal, markedAfter: number) =>
  cards.some(({ row, seq }) => row !== "others" && seq <= markedAfter);

/**
 * The next round with a second deal's cards put before its own, where those were only its beginning:
 * the round before it was saved a few cards late. Null where the second deal is a round by itself.
 */
export function dealBegunEarly(
  begun: Deal,
  next: Deal,
  rules: KnownRules,
): Deal | null {
  if (isDecided(begun, rules) || secondDealStart(begun, rules)) return null;
  if (next.cards.length === 0)
    return next.oneDeal ? null : placeBets(begun, next.bets, rules);
  if (cardsIn(begun, "me").length > 1 || cardsIn(begun, "dealer").length > 1)
    return null;
  const rest = withRoomAt(next, 0, begun.cards.at(-1)?.seq ?? 0);
  return { ...rest, cards: [...begun.cards, ...rest.cards] };
}
