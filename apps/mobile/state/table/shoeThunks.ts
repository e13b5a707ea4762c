import {
  type Decks,
  latestDealStart,
  overdrawn,
  pipsLabel,
  type Rank,
  ranksOf,
} from "@blackjack/rules";
import type { Round, Shoe } from "@/storage/schema";
import type { State } from "../makeStore";
import type { Attempt, Refusal } from "../records/commit";
import { changedFields, drop, set, shift } from "../records/edits";
import { applyUndoable } from "../undo/steps";
import {
  cardsOfRounds,
  OPEN_ROUND,
  type RoundView,
  selectRoundView,
} from "./roundView";
import { markLeftBehind, shuffleAfter } from "./shoeEdits";

/** Refuses a shoe that can't hold its own rounds and the added ones. */
function overflowOf(
  { records }: State,
  shoe: Shoe,
  added: readonly Round[] = [],
): Refusal | undefined {
  const rounds = [
    ...records.rounds.filter(({ shoeId }) => shoeId === shoe.id),
    ...added,
  ];
  const pips = overdrawn(
    shoe.decks,
    ranksOf(cardsOfRounds(records.cards, rounds)),
  );
  if (pips) return { code: "overdrawn", rank: pipsLabel(pips) as Rank };
}

export const opensShoe = ({ shoeRounds, round }: RoundView) =>
  shoeRounds[0] === round;

const roundsFrom = ({ round, shoeRounds }: RoundView) =>
  shoeRounds.slice(shoeRounds.indexOf(round));

const movesTo = (shoe: Shoe, rounds: readonly Round[]) =>
  rounds.map(({ id }) => set("rounds", id, { shoeId: shoe.id }));

/** Puts this round, and the later ones of its shoe, in a new shoe. */
export const startShoeAt =
  (roundId: string): Attempt =>
  (dispatch, getState, dependencies) => {
    const view = selectRoundView(getState(), roundId);
    const { round, cards } = view;
    const edits = changedFields("rounds", round, { shuffleAfter: 0 });
    if (round.result === null && cards.length === 0)
      edits.push(...markLeftBehind(view));
    if (!opensShoe(view)) {
      const shuffle = shuffleAfter(dependencies, view.shoe);
      edits.push(...shuffle.edits, ...movesTo(shuffle.shoe, roundsFrom(view)));
    }
    return dispatch(applyUndoable(view, { type: "newShoe", edits }));
  };

/** The open round's shoe ends after the card with this `seq`, once that card's deal is saved. Zero keeps the shoe. */
export const markShuffle =
  (after: number): Attempt =>
  (dispatch, getState) => {
    const view = selectRoundView(getState(), OPEN_ROUND);
    const edits = changedFields("rounds", view.round, { shuffleAfter: after });
    return dispatch(applyUndoable(view, { type: "newShoe", edits }));
  };

/** The cards on the table are the new shoe's. Under "New deal?", the shuffle waits between the two deals until they are parted. */
export const startShoeWithDeal = (): Attempt => (dispatch, getState) => {
  const { deal, rules } = selectRoundView(getState(), OPEN_ROUND);
  const first = latestDealStart(deal, rules);
  return dispatch(first ? markShuffle(first.seq - 1) : startShoeAt(OPEN_ROUND));
};

/** Mends a New shoe that was tapped late: this round, and the later ones of its shoe, join the next. */
export const startNextShoeAt =
  (roundId: string): Attempt =>
  (dispatch, getState) => {
    const view = selectRoundView(getState(), roundId);
    if (!view.shoeAfter || opensShoe(view)) return;
    const rounds = roundsFrom(view);
    return (
      overflowOf(getState(), view.shoeAfter, rounds) ??
      dispatch(
        applyUndoable(view, {
          type: "newShoe",
          edits: movesTo(view.shoeAfter, rounds),
        }),
      )
    );
  };

/** Mends a New shoe that was tapped by mistake: this round's shoe joins the one before it. */
export const removeShuffle =
  (roundId: string): Attempt =>
  (dispatch, getState) => {
    const view = selectRoundView(getState(), roundId);
    const { shoe, shoeBefore, shoeRounds } = view;
    if (!shoeBefore) return;
    const { decks, closedAt } = shoe;
    const edits = [
      ...movesTo(shoeBefore, shoeRounds),
      set("shoes", shoeBefore.id, { decks, closedAt }),
      drop("shoes", shoe.id),
      shift("shoes", shoe.sessionId, shoe.index + 1, -1),
    ];
    return (
      overflowOf(getState(), { ...shoeBefore, decks }, shoeRounds) ??
      dispatch(applyUndoable(view, { type: "removeShoe", edits }))
    );
  };

export const shuffleAfterRound =
  (shuffles: boolean): Attempt =>
  (dispatch, getState) => {
    const { nextSeq } = selectRoundView(getState(), OPEN_ROUND);
    return dispatch(markShuffle(shuffles ? nextSeq - 1 : 0));
  };

export const changeDecks =
  (decks: Decks): Attempt =>
  (dispatch, getState) => {
    const view = selectRoundView(getState(), OPEN_ROUND);
    const edits = [
      ...changedFields("shoes", view.shoe, { decks }),
      ...changedFields("ruleSets", view.rules, { decks }),
    ];
    return (
      overflowOf(getState(), { ...view.shoe, decks }) ??
      dispatch(applyUndoable(view, { type: "decks", edits }))
    );
  };

export const toggleMissedCards = (): Attempt => (dispatch, getState) => {
  const view = selectRoundView(getState(), OPEN_ROUND);
  const marked = view.shoeRounds.filter(({ missedCards }) => missedCards);
  const edits =
    marked.length > 0
      ? marked.map(({ id }) => set("rounds", id, { missedCards: false }))
      : [set("rounds", view.round.id, { missedCards: true })];
  return dispatch(applyUndoable(view, { type: "missedCards", edits }));
};
