import {
  adviceFor,
  bustChance,
  controlsOf,
  type Deal,
  gapsIn,
  ranksOf,
  revisionOf,
  rowsOf,
  selectedHand,
  spotOf,
  standingOf,
  underTerms,
  unseenIn,
} from "@blackjack/rules";
import { createSelector } from "@reduxjs/toolkit";
import type { CardEntry, Round } from "@/storage/schema";
import type { State } from "../makeStore";

/** Names the round being played, whichever that is when a tap arrives. */
export const OPEN_ROUND = "open";

const findRound = (rounds: readonly Round[], roundId: string) =>
  rounds.find(({ id, result }) =>
    roundId === OPEN_ROUND ? result === null : id === roundId,
  );

export const selectHasRound = (state: State, roundId: string) =>
  !!findRound(state.records.rounds, roundId);

/** The records around a round. Most taps change none of them. */
const selectPlace = createSelector(
  [
    (state: State) => state.records.rounds,
    (state: State) => state.records.shoes,
    (state: State) => state.records.sessions,
    (state: State) => state.records.ruleSets,
    (_state: State, roundId: string) => roundId,
  ],
  (rounds, shoes, sessions, ruleSets, roundId) => {
    const round = findRound(rounds, roundId);
    const shoe = shoes.find(({ id }) => id === round?.shoeId);
    const session = sessions.find(({ id }) => id === round?.sessionId);
    const rules = ruleSets.find(({ id }) => id === session?.ruleSetId);
    if (!round || !shoe || !session || !rules)
      throw new Error("That round is not loaded");
    const ownRounds = rounds
      .filter(({ sessionId }) => sessionId === session.id)
      .sort((a, b) => a.number - b.number);
    const ownShoes = shoes.filter(({ sessionId }) => sessionId === session.id);
    return {
      round,
      shoe,
      session,
      rules: underTerms(rules, round.terms),
      shoeRounds: ownRounds.filter(({ shoeId }) => shoeId === shoe.id),
      previous: ownRounds.find(({ number }) => number === round.number - 1),
      next: ownRounds.find(({ number }) => number === round.number + 1),
      shoeBefore: ownShoes.find(({ index }) => index === shoe.index - 1),
      shoeAfter: ownShoes.find(({ index }) => index === shoe.index + 1),
    };
  },
);

/** The cards of these rounds, without the deleted ones. */
export function cardsOfRounds(
  cards: readonly CardEntry[],
  rounds: readonly Round[],
): CardEntry[] {
  const ids = new Set(rounds.map(({ id }) => id));
  return cards.filter(({ roundId, deleted }) => !deleted && ids.has(roundId));
}

function gapsOf(rounds: readonly Round[], cards: readonly CardEntry[]) {
  const dealt = new Map(
    rounds.map(({ id }): [string, CardEntry[]] => [id, []]),
  );
  for (const card of cards) dealt.get(card.roundId)?.push(card);
  return rounds.flatMap((round) =>
    gapsIn(round, rowsOf(dealt.get(round.id) ?? [], round.hands.length)).map(
      (reason) => ({ round, reason }),
    ),
  );
}

/** All that the three rows and their panels show, derived from the records by the engine. */
export const selectRoundView = createSelector(
  [selectPlace, (state: State) => state.records.cards],
  (place, allCards) => {
    const { round, shoe, rules, shoeRounds } = place;
    const { hands, bets, insurance, extra, pick, heldMoves } = round;
    const oneDeal = round.oneDeal || round.result !== null;
    const entered = allCards
      .filter(({ roundId }) => roundId === round.id)
      .sort((a, b) => a.seq - b.seq);
    const cards = entered.filter(({ deleted }) => !deleted);
    const deal: Deal = {
      cards,
      hands,
      bets,
      insurance,
      extra,
      pick,
      heldMoves,
      oneDeal,
    };
    const shoeCards = cardsOfRounds(allCards, shoeRounds);
    const seen = ranksOf(shoeCards);
    const unseen = unseenIn(shoe.decks, seen);
    const selected = selectedHand(deal, rules);
    const spot = spotOf(deal, selected);
    return {
      ...place,
      deal,
      cards,
      nextSeq: (entered.at(-1)?.seq ?? 0) + 1,
      seen,
      unseen,
      gaps: gapsOf(shoeRounds, shoeCards),
      selected,
      spot,
      advice: adviceFor(spot, rules),
      bust: bustChance(spot.cards, spot.upcard, unseen),
      controls: controlsOf(deal, rules),
      standing: standingOf(deal, rules),
    };
  },
);

export type RoundView = ReturnType<typeof selectRoundView>;

/** A finished round is edited as one deal, but its cards are judged as they were entered. */
export const revisionIn = ({ deal, round, rules }: RoundView) =>
  revisionOf({ ...deal, oneDeal: round.oneDeal }, round.payout, rules);
