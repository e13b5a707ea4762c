import { type Decks, overdrawn, pipsLabel, type Rank } from "@blackjack/rules";
import type { Edges } from "../edges";
import type { Thunk } from "../makeStore";
import { put, set } from "./edits";
import { freshShoe } from "./fresh";
import { OPEN_ROUND, type RoundView, selectRoundView } from "./roundView";
import { type Attempt, takeStep } from "./steps";

export function nextShoe(edges: Edges, { shoe, session }: RoundView) {
  const next = freshShoe(edges, session.id, shoe.index + 1, shoe.decks);
  return {
    next,
    edits: [
      set("shoes", shoe.id, { closedAt: edges.now() }),
      put("shoes", next),
    ],
  };
}

export function canStartShoeAt({
  shoe,
  shoeRounds,
  round,
}: RoundView): boolean {
  return shoe.closedAt === null && shoeRounds[0] !== round;
}

/** Puts this round of the open shoe, and every later one, in a new shoe. */
export const startShoeAt =
  (roundId: string): Thunk =>
  (dispatch, getState, edges) => {
    const view = selectRoundView(getState(), roundId);
    const { round, shoe, shoeRounds } = view;
    const edits =
      round.result === null && round.shuffleAfter
        ? [set("rounds", round.id, { shuffleAfter: false })]
        : [];
    if (canStartShoeAt(view)) {
      const { next, edits: shuffle } = nextShoe(edges, view);
      const moved = shoeRounds.filter(({ number }) => number >= round.number);
      edits.push(
        ...shuffle,
        ...moved.map(({ id }) => set("rounds", id, { shoeId: next.id })),
      );
    } else if (round.result === null && shoe.missedCards) {
      // A shoe with no earlier round is new already, but for this mark.
      edits.push(set("shoes", shoe.id, { missedCards: false }));
    }
    if (edits.length > 0) dispatch(takeStep("newShoe", view, edits));
  };

export const shuffleAfterRound =
  (shuffleAfter: boolean): Thunk =>
  (dispatch, getState) => {
    const view = selectRoundView(getState(), OPEN_ROUND);
    if (view.round.shuffleAfter !== shuffleAfter)
      dispatch(
        takeStep("newShoe", view, [
          set("rounds", view.round.id, { shuffleAfter }),
        ]),
      );
  };

export const changeDecks =
  (decks: Decks): Attempt =>
  (dispatch, getState) => {
    const view = selectRoundView(getState(), OPEN_ROUND);
    if (view.shoe.decks === decks) return;
    const pips = overdrawn(decks, view.seen);
    if (pips) return { code: "overdrawn", rank: pipsLabel(pips) as Rank };
    return dispatch(
      takeStep("decks", view, [
        set("shoes", view.shoe.id, { decks }),
        set("ruleSets", view.rules.id, { decks }),
      ]),
    );
  };

export const toggleMissedCards = (): Thunk => (dispatch, getState) => {
  const view = selectRoundView(getState(), OPEN_ROUND);
  dispatch(
    takeStep("missedCards", view, [
      set("shoes", view.shoe.id, { missedCards: !view.shoe.missedCards }),
    ]),
  );
};
