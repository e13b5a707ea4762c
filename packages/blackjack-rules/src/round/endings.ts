import type { KnownRules } from "../strategy/tableRules";
import { playedHands, withHand } from "./hands";
import {
  dealerHasBlackjack,
  outcomeByCards,
  outcomeByPlayer,
  outcomesOpenTo,
} from "./outcomes";
import type { Money, Result } from "./payout";
import {
  type Figures,
  handsToSettle,
  settle,
  unresolvedFigures,
} from "./settle";
import type { Deal, Outcome } from "./types";

/** A round as it would be saved. */
export type Ending = Figures & { deal: Deal };

export const setOutcome = (
  deal: Deal,
  index: number,
  outcome: Outcome | null,
) => withHand(deal, index, { outcome });

/** The hands as they are listed. */
export function endingOf(deal: Deal, rules: KnownRules): Ending {
  const { result, stake, payout } = settle(deal, rules);
  return { deal, result, stake, payout };
}

export const unresolvedEnding = (deal: Deal): Ending => ({
  deal,
  ...unresolvedFigures(deal),
});

/**
 * What one of the six results would save: the hands as listed if they net to it,
 * or else every hand set to that outcome. Null when neither gives that result.
 */
export function endingAs(
  deal: Deal,
  result: Result,
  rules: KnownRules,
): Ending | null {
  if (result === "unresolved") return unresolvedEnding(deal);
  const listed = endingOf(deal, rules);
  if (listed.result === result) return listed;
  const hands = handsToSettle(deal);
  if (!hands.every((index) => outcomesOpenTo(deal, index).includes(result)))
    return null;
  const ending = endingOf(
    hands.reduce((each, index) => setOutcome(each, index, result), deal),
    rules,
  );
  return ending.result === result ? ending : null;
}

export const hasPlayersOutcome = (deal: Deal) =>
  handsToSettle(deal).some((index) => outcomeByPlayer(deal, index));

/**
 * What the cards of a finished round give, where that is another amount than the one saved.
 * Cards can't show a surrender, nor a hand of which none was entered, so those stay as the player set them.
 */
export function endingByCards(
  deal: Deal,
  saved: Money | null,
  rules: KnownRules,
): Ending | null {
  const decided = playedHands(deal).filter(
    (index) =>
      (outcomeByPlayer(deal, index) !== "surrender" ||
        dealerHasBlackjack(deal)) &&
      outcomeByCards(deal, index, rules),
  );
  const ending = endingOf(
    decided.reduce((each, index) => setOutcome(each, index, null), deal),
    rules,
  );
  return ending.payout === null || ending.payout === saved ? null : ending;
}
