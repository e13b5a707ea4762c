import {
  areBetsClosed,
  type Card,
  insertCard,
  type LateCard,
} from "@blackjack/rules";
import type { Thunk } from "../makeStore";
import { lacks } from "./cardThunks";
import { changeDeal } from "./dealEdits";
import { OPEN_ROUND, type RoundView, selectRoundView } from "./roundView";

/** A card that the shoe had no room for, with the place that it would have taken. */
export type RefusedCard = Omit<LateCard, "id"> & {
  roundId: string;
  afterRound: boolean;
};

export function refusedAt(
  view: RoundView,
  { row, rank }: Pick<Card, "row" | "rank">,
): RefusedCard {
  const afterRound = areBetsClosed(view.deal, view.rules);
  const handIndex = row === "me" && !afterRound ? view.selected : 0;
  return {
    row,
    rank,
    handIndex,
    seq: view.nextSeq,
    pick: afterRound ? null : view.deal.pick,
    roundId: view.round.id,
    afterRound,
  };
}

/** The round of the open shoe that the card belongs to: its own, or the one after the shuffle that it followed. */
function roundFor(
  { roundId, afterRound }: RefusedCard,
  { shoeRounds, previous, round }: RoundView,
) {
  if (shoeRounds.some(({ id }) => id === roundId)) return roundId;
  if (afterRound && previous?.id === roundId && previous.shuffleAfter)
    return round.id;
}

/** Records the cards that a new shoe has made room for, and returns those that it hasn't. */
export const recordRefused =
  (cards: readonly RefusedCard[]): Thunk<RefusedCard[]> =>
  (dispatch, getState, { newId }) => {
    const left: RefusedCard[] = [];
    // From the last, so that each finds the place that it was tapped in.
    for (const card of [...cards].reverse()) {
      const roundId = roundFor(card, selectRoundView(getState(), OPEN_ROUND));
      if (!roundId) continue;
      const { row, rank, handIndex, seq, pick } = card;
      if (lacks(selectRoundView(getState(), roundId), rank)) left.unshift(card);
      else
        dispatch(
          changeDeal(roundId, { type: "add", card }, ({ deal, rules }) =>
            insertCard(
              deal,
              { id: newId(), row, rank, handIndex, seq, pick },
              rules,
            ),
          ),
        );
    }
    return left;
  };
