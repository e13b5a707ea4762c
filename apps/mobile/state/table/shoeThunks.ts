import { type Decks, overdrawn, pipsLabel, type Rank } from "@blackjack/rules";
import type { Shoe } from "@/storage/schema";
import type { Dependencies } from "../dependencies";
import type { State, Thunk } from "../makeStore";
import { put, set } from "../records/edits";
import { type Attempt, applyUndoable, type Refusal } from "../undo/steps";
import { newShoe } from "./newRecords";
import {
  OPEN_ROUND,
  type RoundView,
  ranksOf,
  selectRoundView,
} from "./roundView";

function refusalOf(decks: Decks, seen: readonly Rank[]): Refusal | undefined {
  const pips = overdrawn(decks, seen);
  if (pips) return { code: "overdrawn", rank: pipsLabel(pips) as Rank };
}

export function nextShoe(
  dependencies: Dependencies,
  { shoe, session }: RoundView,
) {
  const next = newShoe(dependencies, session.id, shoe.index + 1, shoe.decks);
  return {
    next,
    edits: [
      set("shoes", shoe.id, { closedAt: dependencies.now() }),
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

const roundsFrom = ({ round, shoeRounds }: RoundView) =>
  shoeRounds.filter(({ number }) => number >= round.number);

const movesTo = (shoe: Shoe, view: RoundView) =>
  roundsFrom(view).map(({ id }) => set("rounds", id, { shoeId: shoe.id }));

/** Puts this round of the open shoe, and every later one, in a new shoe. */
export const startShoeAt =
  (roundId: string): Thunk =>
  (dispatch, getState, dependencies) => {
    const view = selectRoundView(getState(), roundId);
    const { round, shoe } = view;
    const edits =
      round.result === null && round.shuffleAfter
        ? [set("rounds", round.id, { shuffleAfter: false })]
        : [];
    if (canStartShoeAt(view)) {
      const { next, edits: shuffle } = nextShoe(dependencies, view);
      edits.push(...shuffle, ...movesTo(next, view));
    } else if (round.result === null && shoe.missedCards) {
      // A shoe with no earlier round is new already, but for this mark.
      edits.push(set("shoes", shoe.id, { missedCards: false }));
    }
    if (edits.length > 0) dispatch(applyUndoable("newShoe", view, edits));
  };

/** The open shoe, if it could have begun with this round of the shoe before it. */
export function selectLateShoe(state: State, roundId: string) {
  const { round, shoe, shoeRounds } = selectRoundView(state, roundId);
  if (shoeRounds[0] === round) return;
  return state.records.shoes.find(
    ({ sessionId, index, closedAt }) =>
      sessionId === shoe.sessionId &&
      index === shoe.index + 1 &&
      closedAt === null,
  );
}

/** Puts this round of the previous shoe, and every later one, in the open shoe. */
export const moveShoeStartTo =
  (roundId: string): Attempt =>
  (dispatch, getState) => {
    const state = getState();
    const late = selectLateShoe(state, roundId);
    if (!late) return;
    const view = selectRoundView(state, roundId);
    const moved = new Set(roundsFrom(view).map(({ id }) => id));
    const cards = state.records.cards.filter(
      (card) => moved.has(card.roundId) && !card.deleted,
    );
    return (
      refusalOf(late.decks, [
        ...selectRoundView(state, OPEN_ROUND).seen,
        ...ranksOf(cards),
      ]) ?? dispatch(applyUndoable("newShoe", view, movesTo(late, view)))
    );
  };

export const shuffleAfterRound =
  (shuffleAfter: boolean): Thunk =>
  (dispatch, getState) => {
    const view = selectRoundView(getState(), OPEN_ROUND);
    if (view.round.shuffleAfter !== shuffleAfter)
      dispatch(
        applyUndoable("newShoe", view, [
          set("rounds", view.round.id, { shuffleAfter }),
        ]),
      );
  };

export const changeDecks =
  (decks: Decks): Attempt =>
  (dispatch, getState) => {
    const view = selectRoundView(getState(), OPEN_ROUND);
    if (view.shoe.decks === decks) return;
    return (
      refusalOf(decks, view.seen) ??
      dispatch(
        applyUndoable("decks", view, [
          set("shoes", view.shoe.id, { decks }),
          set("ruleSets", view.rules.id, { decks }),
        ]),
      )
    );
  };

export const toggleMissedCards = (): Thunk => (dispatch, getState) => {
  const view = selectRoundView(getState(), OPEN_ROUND);
  dispatch(
    applyUndoable("missedCards", view, [
      set("shoes", view.shoe.id, { missedCards: !view.shoe.missedCards }),
    ]),
  );
};
