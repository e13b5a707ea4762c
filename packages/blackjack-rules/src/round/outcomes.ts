import { pipsOf } from "../ranks";
import type { KnownRules, TableRules } from "../strategy/tableRules";
import { isTwoCard21, totalOf } from "../totals";
import { isShort, playedHands, spotOf, upcardOf } from "./hands";
import {
  dealerRanks,
  isBlackjack,
  isBust,
  isDealerDone,
  showsNoBlackjack,
} from "./progress";
import type { Deal, Insurance, Outcome } from "./types";

/** The rules that price a round. A finished round keeps those that it had. */
export type Terms = Pick<TableRules, "h17" | "bjPayout" | "peek">;

/** Only a confirmed check for blackjack spares doubles and splits. */
export const termsOf = ({
  h17,
  bjPayout,
  peek,
  confirmed,
}: KnownRules): Terms => ({
  h17,
  bjPayout,
  peek: confirmed.peek ? peek : "never",
});

export function underTerms<Rules extends KnownRules>(
  rules: Rules,
  terms: Terms | null,
): Rules {
  return terms
    ? { ...rules, ...terms, confirmed: { ...rules.confirmed, peek: true } }
    : rules;
}

export const canInsure = (deal: Deal) => upcardOf(deal) === "A";

export const toggleInsurance = (deal: Deal): Deal => ({
  ...deal,
  insurance: deal.insurance === "none" ? "taken" : "none",
});

/** Where the insurance stands. It is "taken" until the dealer's second card, or the player, decides it. */
export function insuranceOf(deal: Deal): Insurance {
  if (deal.insurance === "none" || !canInsure(deal)) return "none";
  const dealer = dealerRanks(deal);
  if (dealer.length < 2) return deal.insurance;
  return isTwoCard21(dealer.slice(0, 2)) ? "won" : "lost";
}

export const dealerHasBlackjack = (deal: Deal) =>
  isTwoCard21(dealerRanks(deal)) || insuranceOf(deal) === "won";

/** Whether a dealer's blackjack came before anyone played, and so takes one bet a box. */
export function takesOneBetABox(deal: Deal, rules: KnownRules): boolean {
  const upcard = upcardOf(deal);
  const { peek } = termsOf(rules);
  if (!upcard || !dealerHasBlackjack(deal)) return false;
  return peek === "both" || (peek === "ace" && pipsOf(upcard) === 1);
}

/** Null where the recorded cards don't decide it. A round that I sat out is a push. */
export function outcomeByCards(
  deal: Deal,
  index: number,
  { h17 }: TableRules,
): Outcome | null {
  const spot = spotOf(deal, index);
  const dealer = dealerRanks(deal);
  if (playedHands(deal).length === 0)
    return isDealerDone(dealer, h17) ? "push" : null;
  if (isBust(spot)) return "loss";
  if (spot.cards.length < 2 && spot.handsInBox === 1) return null;
  if (dealerHasBlackjack(deal)) return isBlackjack(spot) ? "push" : "loss";
  if (isBlackjack(spot))
    return showsNoBlackjack(dealer) || insuranceOf(deal) === "lost"
      ? "blackjack"
      : null;
  if (isShort(spot) || !isDealerDone(dealer, h17)) return null;
  const mine = totalOf(spot.cards).best;
  const theirs = totalOf(dealer).best;
  if (theirs > 21 || mine > theirs) return "win";
  return mine === theirs ? "push" : "loss";
}

/** The outcomes that the player can give a hand. */
export function outcomesOpenTo(deal: Deal, index: number): Outcome[] {
  const { doubled, handsInBox } = spotOf(deal, index);
  const plain: Outcome[] = ["win", "push", "loss"];
  return doubled || handsInBox > 1
    ? plain
    : [...plain, "blackjack", "surrender"];
}

/** The player's outcome, unless a double or split since then has ruled it out. */
export function outcomeByPlayer(deal: Deal, index: number): Outcome | null {
  return (
    outcomesOpenTo(deal, index).find(
      (outcome) => outcome === deal.hands[index]?.outcome,
    ) ?? null
  );
}
