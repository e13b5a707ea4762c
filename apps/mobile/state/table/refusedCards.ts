import {
  areBetsClosed,
  type Card,
  insertCard,
  type LateCard,
  latestDealStart,
} from "@blackjack/rules";
import type { Thunk } from "../makeStore";
import type { Attempt } from "../records/commit";
import { lacks } from "./cardThunks";
import { changeDeal } from "./dealEdits";
import { OPEN_ROUND, type RoundView, selectRoundView } from "./roundView";
import { markShuffle, startShoeAt } from "./shoeThunks";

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
  return {
    row,
    rank,
    box: afterRound ? null : (view.deal.hands[view.selected]?.box ?? null),
    chosen: [],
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
      const { row, rank, box, seq, pick, chosen } = card;
      if (lacks(selectRoundView(getState(), roundId), rank)) left.unshift(card);
      else
        dispatch(
          changeDeal(roundId, { type: "add", card }, ({ deal, rules }) =>
            insertCard(
              deal,
              { id: newId(), row, rank, box, seq, pick, chosen },
              rules,
            ),
          ),
        );
    }
    return left;
  };

/** A shuffle comes before the deal of the first card that the old shoe had no room for. */
export const shuffleBefore =
  ({ afterRound, seq }: RefusedCard): Attempt =>
  (dispatch, getState) => {
    if (!afterRound) return dispatch(startShoeAt(OPEN_ROUND));
    const { deal, rules } = selectRoundView(getState(), OPEN_ROUND);
    const cards = deal.cards.filter((card) => card.seq <= seq);
    const first = latestDealStart({ ...deal, cards }, rules);
    return dispatch(markShuffle((first?.seq ?? seq) - 1));
  };
