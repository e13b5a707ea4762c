import {
  adviceFor,
  areSplitAces,
  bustChance,
  type Hand,
  type Rank,
  unseenIn,
} from "@blackjack/rules";
import { createSelector } from "@reduxjs/toolkit";
import type { CardEntry, Records, Round } from "@/storage/schema";
import type { State } from "../makeStore";

/** Names the round being played, whichever that is when a tap arrives. */
export const OPEN_ROUND = "open";

export type ShoeGap = { round: Round; reason: "unresolved" | "fewCards" };

export const ranksOf = (cards: readonly CardEntry[]): Rank[] =>
  cards.map(({ rank }) => rank);

export function handsOf(
  cards: readonly CardEntry[],
  doubled: readonly boolean[],
): Hand[] {
  return doubled.map((isDoubled, index) => ({
    cards: ranksOf(
      cards.filter(({ row, handIndex }) => row === "me" && handIndex === index),
    ),
    doubled: isDoubled,
  }));
}

function findRound({ rounds }: Pick<Records, "rounds">, roundId: string) {
  return rounds.find(({ id, result }) =>
    roundId === OPEN_ROUND ? result === null : id === roundId,
  );
}

export const selectHasRound = (state: State, roundId: string) =>
  !!findRound(state.records, roundId);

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
    const round = findRound({ rounds }, roundId);
    const shoe = shoes.find(({ id }) => id === round?.shoeId);
    const session = sessions.find(({ id }) => id === round?.sessionId);
    const rules = ruleSets.find(({ id }) => id === session?.ruleSetId);
    if (!round || !shoe || !session || !rules)
      throw new Error("That round is not loaded");
    const shoeRounds = rounds
      .filter(({ shoeId }) => shoeId === shoe.id)
      .sort((a, b) => a.number - b.number);
    const previous = rounds.find(
      ({ sessionId, number }) =>
        sessionId === session.id && number === round.number - 1,
    );
    return {
      round,
      shoe,
      session,
      rules,
      shoeRounds,
      previous,
      shoeRoundIds: new Set(shoeRounds.map(({ id }) => id)),
    };
  },
);

/** All that the three rows and their panels show, derived from the records. */
export const selectRoundView = createSelector(
  [selectPlace, (state: State) => state.records.cards],
  ({ shoeRoundIds, ...place }, allCards) => {
    const { round, shoe, rules } = place;
    const seen: Rank[] = [];
    const cards: CardEntry[] = [];
    const myCardCounts = new Map<string, number>();
    let nextSeq = 1;
    for (const card of allCards) {
      if (!shoeRoundIds.has(card.roundId)) continue;
      if (card.roundId === round.id) nextSeq = Math.max(nextSeq, card.seq + 1);
      if (card.deleted) continue;
      seen.push(card.rank);
      if (card.roundId === round.id) cards.push(card);
      if (card.row === "me")
        myCardCounts.set(
          card.roundId,
          (myCardCounts.get(card.roundId) ?? 0) + 1,
        );
    }
    cards.sort((a, b) => a.seq - b.seq);

    const gaps: ShoeGap[] = [];
    for (const each of place.shoeRounds) {
      if (each.result === "unresolved")
        gaps.push({ round: each, reason: "unresolved" });
      else if (each.result && (myCardCounts.get(each.id) ?? 0) < 2)
        gaps.push({ round: each, reason: "fewCards" });
    }

    const rows = {
      dealer: cards.filter(({ row }) => row === "dealer"),
      me: cards.filter(
        ({ row, handIndex }) => row === "me" && handIndex === round.currentHand,
      ),
      others: cards.filter(({ row }) => row === "others"),
    };
    const hands = handsOf(cards, round.doubled);
    const upcard = rows.dealer[0]?.rank;
    const spot = {
      cards: ranksOf(rows.me),
      doubled: !!round.doubled[round.currentHand],
      splitAce: areSplitAces(hands),
      handsInBox: hands.length,
      upcard,
    };
    const unseen = unseenIn(shoe.decks, seen);
    return {
      ...place,
      cards,
      rows,
      hands,
      seen,
      unseen,
      nextSeq,
      gaps,
      incomplete: gaps.length > 0 || shoe.missedCards,
      spot,
      advice: adviceFor(spot, rules),
      bust: bustChance(ranksOf(rows.me), upcard, unseen),
    };
  },
);

export type RoundView = ReturnType<typeof selectRoundView>;
