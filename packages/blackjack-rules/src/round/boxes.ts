import type { KnownRules } from "../strategy/tableRules";
import { emptyDeal, handAt, playedHands, spotOf } from "./hands";
import type { Money } from "./payout";
import { replay } from "./play";
import { isDecided, secondDealStart } from "./progress";
import type { Deal } from "./types";

const RECENT_STAKES = 8;

/** One bet for each box. A box that has been dealt its cards stays in play, with the bet that it had. */
export function placeBets(
  deal: Deal,
  bets: readonly Money[],
  rules: KnownRules,
): Deal {
  const played = playedHands(deal);
  const boxesInPlay = Math.max(
    0,
    ...played.map((index) => handAt(deal, index).box + 1),
  );
  const halfDealt = played
    .map((index) => spotOf(deal, index))
    .some(({ cards, handsInBox }) => handsInBox === 1 && cards.length === 1);
  // The cards went round more boxes than there are.
  if (boxesInPlay > bets.length && halfDealt)
    return replay(
      { ...emptyDeal(bets), insurance: deal.insurance, extra: deal.extra },
      deal.cards,
      [],
      rules,
    );

  const kept = [...bets, ...deal.bets.slice(bets.length, boxesInPlay)];
  const hands = [
    ...deal.hands.filter(({ box }) => box < kept.length),
    ...emptyDeal(kept).hands.slice(deal.bets.length),
  ];
  const pick = deal.pick && deal.pick.hand < hands.length ? deal.pick : null;
  return { ...deal, bets: kept, hands, pick };
}

/** Whether my hands have been played out, so that a new stake starts with the next round. */
export function areBetsClosed(deal: Deal, rules: KnownRules): boolean {
  return (
    playedHands(deal).length > 0 &&
    (isDecided(deal, rules) || !!secondDealStart(deal, rules))
  );
}

/** The stakes last used, newest first. */
export function withRecentStake(
  recent: readonly Money[],
  stake: Money,
): Money[] {
  return [...new Set([stake, ...recent])].slice(0, RECENT_STAKES);
}
