import type { Rank } from "../ranks";
import type { TableRules } from "../strategy/tableRules";
import { isTwoCard21, totalOf } from "../totals";
import type { Hand } from "./hands";
import { MONEY_UNIT, type Money, type Result } from "./payout";

export const HAND_OUTCOMES = ["win", "push", "loss"] as const;
export type HandOutcome = (typeof HAND_OUTCOMES)[number] | "blackjack";

const CENT = MONEY_UNIT / 100;

const DIRECTION: Record<HandOutcome, number> = {
  win: 1,
  blackjack: 1,
  push: 0,
  loss: -1,
};

function dealerHasFinished(dealer: readonly Rank[], { h17 }: TableRules) {
  const { best, soft } = totalOf(dealer);
  return best > 17 || (best === 17 && !(soft && h17));
}

/** Each hand's outcome, or null where the recorded cards don't decide it. */
export function outcomesOf(
  hands: readonly Hand[],
  dealer: readonly Rank[],
  rules: TableRules,
): (HandOutcome | null)[] {
  const theirs = totalOf(dealer).best;
  return hands.map(({ cards, doubled }) => {
    const mine = totalOf(cards).best;
    if (mine > 21) return "loss";
    if (cards.length < (doubled ? 3 : 2)) return null;
    const natural = hands.length === 1 && isTwoCard21(cards);
    if (isTwoCard21(dealer)) return natural ? "push" : "loss";
    if (natural) {
      const couldTie =
        dealer.length === 0 || (dealer.length === 1 && theirs >= 10);
      return couldTie ? null : "blackjack";
    }
    if (!dealerHasFinished(dealer, rules)) return null;
    if (theirs > 21 || mine > theirs) return "win";
    return mine === theirs ? "push" : "loss";
  });
}

const stakesOn = ({ doubled }: Hand) => (doubled ? 2 : 1);

const stakedOn = (hands: readonly Hand[]) =>
  hands.reduce((sum, hand) => sum + stakesOn(hand), 0);

/**
 * Nets the hands into one result and a multiple of the first stake. While a
 * hand is undecided there is no result, and the multiple is all that was staked.
 */
export function netOf(
  hands: readonly Hand[],
  outcomes: readonly (HandOutcome | null)[],
): { result: Result | null; stakes: number } {
  if (outcomes.includes(null)) return { result: null, stakes: stakedOn(hands) };
  if (outcomes[0] === "blackjack") return { result: "blackjack", stakes: 1 };
  const net = hands.reduce(
    (sum, hand, index) =>
      sum + stakesOn(hand) * DIRECTION[outcomes[index] ?? "push"],
    0,
  );
  if (net === 0) return { result: "push", stakes: 1 };
  return { result: net > 0 ? "win" : "loss", stakes: Math.abs(net) };
}

/**
 * Turns an amount that is `from` first stakes into `to` of them.
 * One that doesn't divide into whole cents tells no first stake, and stays.
 */
export function renetted(amount: Money, from: number, to: number): Money {
  return amount % (from * CENT) === 0 ? (amount / from) * to : amount;
}
