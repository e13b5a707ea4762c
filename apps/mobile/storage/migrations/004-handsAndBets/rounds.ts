import {
  type Card,
  cardsIn,
  cardsOfHand,
  type Deal,
  emptyDeal,
  emptyHand,
  FIRST_RULES,
  type Hand,
  type KnownRules,
  MAX_STAKE,
  type Money,
  type Outcome,
  payoutOf,
  settle,
  type Terms,
} from "@blackjack/rules";
import type { OldRound } from "./format3";

const CENT = 10;
/** What each result means for a hand that was doubled or split. */
const PLAIN: Record<Outcome, Outcome> = {
  win: "win",
  blackjack: "win",
  push: "push",
  loss: "loss",
  surrender: "loss",
};

const isBet = (amount: Money) =>
  amount > 0 && amount <= MAX_STAKE && amount % CENT === 0;

function handsOf(round: OldRound, deal: Deal): Hand[] {
  const doubled: boolean[] = JSON.parse(round.doubled);
  const chosen: (Outcome | null)[] = JSON.parse(round.chosenOutcomes);
  const hands = doubled.map((_, index) => cardsOfHand(deal, index));
  const aces =
    hands.some(([first]) => first?.rank === "A") &&
    hands.every(
      (cards) => cards.length === 0 || cards.some(({ rank }) => rank === "A"),
    );
  return hands.map((cards, index) => {
    const split =
      hands.length > 1 && cards.find(({ rank }) => (rank === "A") === aces);
    return {
      ...emptyHand(0),
      splitCard: split ? { id: split.id, rank: split.rank } : null,
      doubledAfter: doubled[index] ? (cards.at(-1)?.seq ?? 0) : null,
      outcome: (chosen.length === hands.length && chosen[index]) || null,
    };
  });
}

/** The bet and outcomes that give the saved amount. What no bet explains is the further amount. */
function explained(round: OldRound, deal: Deal, terms: Terms): Deal {
  const result = round.claimed ?? round.result;
  const noted = [
    round.stake / (round.nettedStakes ?? 0),
    round.defaultStake,
  ].filter(isBet);
  const plain = round.doubled === "[false]";
  if (!result || result === "unresolved")
    return plain ? deal : { ...deal, bets: noted.slice(0, 1) };
  if (plain) return { ...deal, hands: [{ ...emptyHand(0), outcome: result }] };

  const rules = { ...FIRST_RULES, ...terms, confirmed: {} } as KnownRules;
  const listed = deal.hands.length > 1 ? settle(deal, rules).hands : [];
  const hands = deal.hands.map((hand, index) =>
    listed[index]?.outcome ? hand : { ...hand, outcome: PLAIN[result] },
  );
  const saved = payoutOf(result, round.stake, terms.bjPayout) ?? 0;
  const payoutAt = (bet: Money) =>
    settle({ ...deal, hands, bets: [bet] }, rules).payout ?? 0;
  const bets = [...noted, (saved / payoutAt(CENT)) * CENT].filter(isBet);
  const bet =
    bets.find((each) => payoutAt(each) === saved) ??
    bets[0] ??
    round.defaultStake;
  return { ...deal, hands, bets: [bet], extra: saved - payoutAt(bet) };
}

/** The fields that format 4 adds to a round. */
export function playOf(round: OldRound, cards: readonly Card[]) {
  const dealt = {
    ...emptyDeal([round.stake]),
    cards,
    oneDeal: round.result !== null,
  };
  const deal = { ...dealt, hands: handsOf(round, dealt) };
  const terms: Terms | null = round.bjPayout && {
    h17: !!round.h17,
    bjPayout: round.bjPayout,
    peek: "never",
  };
  const { hands, bets, extra } = terms ? explained(round, deal, terms) : deal;
  const after = cardsIn(deal, "me").at(-1)?.seq ?? 0;
  return {
    hands,
    bets,
    extra,
    terms,
    pick: hands.length > 1 ? { hand: round.currentHand, after } : null,
  };
}
