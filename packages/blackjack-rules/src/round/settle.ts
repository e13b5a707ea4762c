import type { KnownRules } from "../strategy/tableRules";
import { handAt, playedHands } from "./hands";
import {
  insuranceOf,
  outcomeByCards,
  outcomeByPlayer,
  takesOneBetABox,
} from "./outcomes";
import { type Money, payoutOf, type Result } from "./payout";
import { secondDealStart } from "./progress";
import type { Deal, Insurance, Outcome } from "./types";

/** The spec's three figures. They always satisfy its formula. */
export type Figures = { result: Result; stake: Money; payout: Money | null };

export type SettledHand = {
  index: number;
  box: number;
  bet: Money;
  /** What the outcome applies to. */
  stake: Money;
  outcome: Outcome | null;
  amount: Money | null;
};

export type Settlement = Figures & {
  hands: SettledHand[];
  /** Zero when none was taken, and null while it is undecided. */
  insurance: Money | null;
};

/** Insurance costs half of the bets and pays 2 to 1. */
const INSURANCE_IN_BETS: Record<Insurance, number | null> = {
  none: 0,
  taken: null,
  won: 1,
  lost: -0.5,
};

const sum = (amounts: readonly Money[]) =>
  amounts.reduce((total, amount) => total + amount, 0);

/** With no cards of mine there is one hand, at the stake. */
export function handsToSettle(deal: Deal): number[] {
  const played = playedHands(deal);
  return played.length > 0 ? played : [0];
}

function wagerOn(deal: Deal, index: number) {
  const { box, doubledAfter } = handAt(deal, index);
  const bet = deal.bets[box] ?? 0;
  return { index, box, bet, stake: doubledAfter === null ? bet : 2 * bet };
}

function settleHands(deal: Deal, rules: KnownRules): SettledHand[] {
  const mixed = !!secondDealStart(deal, rules);
  const oneBetABox = takesOneBetABox(deal, rules);
  const boxesTaken = new Set<number>();
  return handsToSettle(deal).map((index) => {
    const wager = wagerOn(deal, index);
    const outcome =
      outcomeByPlayer(deal, index) ??
      (mixed ? null : outcomeByCards(deal, index, rules));
    if (oneBetABox && outcome === "loss") {
      wager.stake = boxesTaken.has(wager.box) ? 0 : wager.bet;
      boxesTaken.add(wager.box);
    }
    return {
      ...wager,
      outcome,
      amount: outcome && payoutOf(outcome, wager.stake, rules.bjPayout),
    };
  });
}

/** An unresolved round's stake is all that was bet on its hands. */
export const unresolvedFigures = (deal: Deal): Figures => ({
  result: "unresolved",
  stake: sum(handsToSettle(deal).map((index) => wagerOn(deal, index).stake)),
  payout: null,
});

function netted(payout: Money, firstBet: Money): Figures {
  if (payout === 0) return { result: "push", stake: firstBet, payout };
  return {
    result: payout > 0 ? "win" : "loss",
    stake: Math.abs(payout),
    payout,
  };
}

/** Every amount of a round, and the one result that they come to. It is unresolved while any part is undecided. */
export function settle(deal: Deal, rules: KnownRules): Settlement {
  const hands = settleHands(deal, rules);
  const boxBets = [
    ...new Map(hands.map(({ box, bet }) => [box, bet])).values(),
  ];
  const insured = INSURANCE_IN_BETS[insuranceOf(deal)];
  const insurance = insured === null ? null : insured * sum(boxBets);
  const amounts = [...hands.map(({ amount }) => amount), insurance, deal.extra];
  const [first] = hands;
  const parts = { hands, insurance };

  if (!first?.outcome || !amounts.every((amount) => amount !== null))
    return { ...parts, ...unresolvedFigures(deal) };
  if (hands.length > 1 || insurance !== 0 || deal.extra !== 0)
    return { ...parts, ...netted(sum(amounts), first.bet) };
  return {
    ...parts,
    result: first.outcome,
    stake: first.stake,
    payout: first.amount,
  };
}
