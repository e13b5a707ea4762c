import type { TableRules } from "../strategy/tableRules";
import { pairOf, totalOf } from "../totals";
import { myNewestCard, myNewestSeq, playedHands, spotOf } from "./hands";
import type { Deal } from "./types";

function takesCards(deal: Deal, index: number, rules: TableRules): boolean {
  const { cards, doubled, splitAce, handsInBox } = spotOf(deal, index);
  if (totalOf(cards).best >= 21) return false;
  if (doubled) return cards.length < 3;
  if (cards.length < 2 || !splitAce) return true;
  return rules.rsa && handsInBox < rules.maxHands && pairOf(cards) !== null;
}

/** This hand, unless it can take no more cards and a later one can. */
function movedOn(deal: Deal, from: number, rules: TableRules): number {
  const later = playedHands(deal).filter((index) => index > from);
  return (
    [from, ...later].find((index) => takesCards(deal, index, rules)) ?? from
  );
}

/** How many cards a box holds while it is unsplit. */
function dealtTo(deal: Deal, index: number): number {
  const { cards, handsInBox } = spotOf(deal, index);
  return handsInBox === 1 ? cards.length : Infinity;
}

/** A card each, then a second each, then back to the first hand that can take one. */
function nextInTheDeal(deal: Deal, from: number, rules: TableRules): number {
  const all = [...deal.hands.keys()];
  const start = deal.pick?.hand === from ? from : from + 1;
  return (
    [...all.slice(start), ...all].find((index) => dealtTo(deal, index) < 2) ??
    all.find((index) => takesCards(deal, index, rules)) ??
    from
  );
}

/** The player's choice, while no card of mine has followed it. */
export function pickedHand(deal: Deal): number | null {
  return deal.pick && deal.pick.after >= myNewestSeq(deal)
    ? deal.pick.hand
    : null;
}

/** The hand that takes my next card. It follows from the cards, so a mend needs no care for it. */
export function selectedHand(deal: Deal, rules: TableRules): number {
  const picked = pickedHand(deal);
  const newest = myNewestCard(deal);
  if (picked !== null || !newest || deal.hands.length === 1) return picked ?? 0;
  return dealtTo(deal, newest.handIndex) <= 2
    ? nextInTheDeal(deal, newest.handIndex, rules)
    : movedOn(deal, newest.handIndex, rules);
}

/** Where Next hand leads. */
export function handAfter(deal: Deal, rules: TableRules): number | null {
  const later = [...deal.hands.keys()].slice(selectedHand(deal, rules) + 1);
  return later.find((index) => takesCards(deal, index, rules)) ?? null;
}

export const pickHand = (deal: Deal, hand: number): Deal => ({
  ...deal,
  pick: { hand, after: myNewestSeq(deal) },
});

/** After a double or a mend, the hand that the player chose may be done. */
export function withPickMovedOn(deal: Deal, rules: TableRules): Deal {
  const picked = pickedHand(deal);
  return picked === null ? deal : pickHand(deal, movedOn(deal, picked, rules));
}
