import type { Rank } from "../ranks";
import type { Spot } from "../strategy/advice";
import type { KnownRules } from "../strategy/tableRules";
import { isTwoCard21, totalOf } from "../totals";
import {
  cardsIn,
  cardsOfHand,
  handAt,
  isShort,
  playedHands,
  ranksOf,
  spotOf,
} from "./hands";
import type { Card, Deal } from "./types";

export const dealerRanks = (deal: Deal) => ranksOf(cardsIn(deal, "dealer"));

export function isDealerDone(dealer: readonly Rank[], h17: boolean): boolean {
  const { best, soft } = totalOf(dealer);
  return best > 17 || (best === 17 && !(soft && h17));
}

export const isBust = ({ cards }: Spot) => totalOf(cards).best > 21;

export const isBlackjack = ({ cards, doubled, handsInBox }: Spot) =>
  handsInBox === 1 && !doubled && isTwoCard21(cards);

/** Whether the dealer's recorded cards rule out a blackjack. */
export function showsNoBlackjack(dealer: readonly Rank[]): boolean {
  if (dealer.length === 1) return totalOf(dealer).best < 10;
  return dealer.length > 1 && !isTwoCard21(dealer);
}

/** The card of a double may lie face down until the dealer has played. */
function dealerCameLast(deal: Deal): boolean {
  const last = cardsIn(deal, "dealer").at(-1)?.seq ?? 0;
  const isDoubleCard = (card: Card) =>
    handAt(deal, card.handIndex).doubledAfter !== null &&
    cardsOfHand(deal, card.handIndex)[2] === card;
  return cardsIn(deal, "me").every(
    (card) => card.seq < last || isDoubleCard(card),
  );
}

/** Whether the round is over, by its cards and the order that they came in. */
export function isDecided(deal: Deal, { h17 }: KnownRules): boolean {
  const dealer = dealerRanks(deal);
  const dealerDone = isDealerDone(dealer, h17);
  const spots = playedHands(deal).map((index) => spotOf(deal, index));
  if (spots.length === 0) return dealerDone;
  if (
    spots.every(
      (spot) => isBust(spot) || (isBlackjack(spot) && showsNoBlackjack(dealer)),
    )
  )
    return true;
  return dealerDone && dealerCameLast(deal) && !spots.some(isShort);
}

function fits(card: Card, before: Deal, rules: KnownRules): boolean {
  const dealer = dealerRanks(before);
  if (card.row === "dealer")
    return !isDealerDone(dealer, rules.h17 || !rules.confirmed.h17);
  const played = playedHands(before);
  // A blackjack entered whole on the first box doesn't close the others.
  const opensBox = !played.includes(card.handIndex) && dealer.length < 2;
  return played.length === 0 || opensBox || !isDecided(before, rules);
}

/** After a round that I sat out, my first cards fit it, until the dealer's next card shows them to be a new deal's. */
function lengthOfRound(deal: Deal): number {
  const dealerEnd = deal.cards.map(({ row }) => row).lastIndexOf("dealer") + 1;
  const satOut =
    deal.cards.findIndex(({ row }) => row === "me") >= dealerEnd &&
    playedHands(deal).every((index) => cardsOfHand(deal, index).length < 2);
  return satOut ? dealerEnd : deal.cards.length;
}

/** Where a second deal seems to begin: right after the last card of mine or the dealer's that fitted. */
export function secondDealStart(
  deal: Deal,
  rules: KnownRules,
): Card | undefined {
  if (deal.oneDeal) return;
  let fitted = 0;
  for (const [place, card] of deal.cards.entries()) {
    if (card.row === "others") continue;
    const before = { ...deal, cards: deal.cards.slice(0, fitted) };
    if (!fits(card, before, rules)) return deal.cards[lengthOfRound(before)];
    fitted = place + 1;
  }
}
