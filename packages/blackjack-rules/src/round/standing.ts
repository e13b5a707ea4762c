import type { KnownRules } from "../strategy/tableRules";
import { totalOf } from "../totals";
import { type Ending, endingByCards, endingOf, setOutcome } from "./endings";
import { cardsOfHand, handAt, playedHands, spotOf, withHand } from "./hands";
import { dealerHasBlackjack, insuranceOf } from "./outcomes";
import type { Money } from "./payout";
import { advisedPlay } from "./play";
import {
  dealerRanks,
  isBlackjack,
  isBust,
  isDecided,
  secondDealStart,
} from "./progress";
import { settle } from "./settle";
import type { Card, Deal } from "./types";

export type Question =
  { about: "double" | "surrender"; hand: number } | { about: "insurance" };

/** What ended the round. "myHands" is a bust beside a blackjack. */
export type Cause =
  | "bust"
  | "blackjack"
  | "myHands"
  | "dealerBlackjack"
  | "dealerBust"
  | "dealerStands";

export type Standing =
  | { state: "playing" }
  | { state: "secondDeal"; first: Card }
  | { state: "asking"; question: Question }
  | { state: "decided"; ending: Ending; cause: Cause; dealerTotal: number };

/** For insurance, the question is whether the dealer had blackjack. */
export function answer(deal: Deal, question: Question, yes: boolean): Deal {
  if (question.about === "insurance")
    return { ...deal, insurance: yes ? "won" : "lost" };
  const { about, hand } = question;
  if (!yes) return withHand(deal, hand, { playedPlain: true });
  if (about === "surrender") return setOutcome(deal, hand, "surrender");
  return withHand(deal, hand, {
    doubledAfter: cardsOfHand(deal, hand)[1]?.seq ?? 0,
  });
}

/** The advice that the hand's cards fit, if it is one that has to be marked. */
function unmarkedPlay(deal: Deal, hand: number, rules: KnownRules): Question[] {
  const { playedPlain, outcome } = handAt(deal, hand);
  const spot = spotOf(deal, hand);
  if (playedPlain || outcome || spot.doubled) return [];
  const about = advisedPlay({ ...spot, cards: spot.cards.slice(0, 2) }, rules);
  if (about === "double" && spot.cards.length === 3) return [{ about, hand }];
  if (
    about === "surrender" &&
    spot.cards.length === 2 &&
    !dealerHasBlackjack(deal)
  )
    return [{ about, hand }];
  return [];
}

function questionOf(deal: Deal, rules: KnownRules): Question | undefined {
  if (insuranceOf(deal) === "taken") return { about: "insurance" };
  return playedHands(deal)
    .flatMap((hand) => unmarkedPlay(deal, hand, rules))
    .find(
      (question) =>
        settle(answer(deal, question, true), rules).payout !==
        settle(deal, rules).payout,
    );
}

function causeOf(deal: Deal, dealerTotal: number): Cause {
  const spots = playedHands(deal).map((index) => spotOf(deal, index));
  if (spots.length > 0 && spots.every(isBust)) return "bust";
  if (dealerHasBlackjack(deal)) return "dealerBlackjack";
  if (spots.length > 0 && spots.every(isBlackjack)) return "blackjack";
  if (dealerTotal < 17) return "myHands";
  return dealerTotal > 21 ? "dealerBust" : "dealerStands";
}

/** Where the open round stands. */
export function standingOf(deal: Deal, rules: KnownRules): Standing {
  const first = secondDealStart(deal, rules);
  if (first) return { state: "secondDeal", first };
  if (!isDecided(deal, rules)) return { state: "playing" };
  const question = questionOf(deal, rules);
  if (question) return { state: "asking", question };
  const dealerTotal = totalOf(dealerRanks(deal)).best;
  return {
    state: "decided",
    ending: endingOf(deal, rules),
    cause: causeOf(deal, dealerTotal),
    dealerTotal,
  };
}

/** What the cards of a finished round call for. */
export type Revision =
  | Extract<Standing, { state: "secondDeal" | "asking" }>
  | { state: "otherAmount"; ending: Ending };

/** Null where the cards have nothing against the saved amount. As at the table, a doubt comes before any amount. */
export function revisionOf(
  deal: Deal,
  saved: Money | null,
  rules: KnownRules,
): Revision | null {
  const first = secondDealStart(deal, rules);
  if (first) return { state: "secondDeal", first };
  const ending = endingByCards(deal, saved, rules);
  if (!ending) return null;
  const question = questionOf(ending.deal, rules);
  return question
    ? { state: "asking", question }
    : { state: "otherAmount", ending };
}
