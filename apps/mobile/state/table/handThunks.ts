import { canRecordSplit, handToPlay } from "@blackjack/rules";
import type { CardEntry } from "@/storage/schema";
import type { State, Thunk } from "../makeStore";
import { set } from "../records/edits";
import { recordsEdited } from "../records/slice";
import { applyUndoable } from "../undo/steps";
import { handsOf, type RoundView, ranksOf, selectRoundView } from "./roundView";

export function canSplit({ hands, round }: RoundView): boolean {
  const hand = hands[round.currentHand];
  return !!hand && canRecordSplit(hand, hands.length);
}

/** Whether the card is one of a pair that opens the current hand, with more cards entered since. */
export function canSplitLate(
  { rows, hands }: RoundView,
  card: CardEntry,
): boolean {
  const pair = rows.me.slice(0, 2);
  return (
    rows.me.length > 2 &&
    pair.some(({ id }) => id === card.id) &&
    canRecordSplit({ cards: ranksOf(pair), doubled: false }, hands.length)
  );
}

export function canUnsplit({ hands, rows }: RoundView): boolean {
  return hands.length > 1 && rows.me.length === 0;
}

/**
 * The hand that Double would mark: the current one or, when a third card has
 * just moved the tab on to a hand of one card, the hand that took it.
 */
export function handToDouble({
  hands,
  round,
  rows,
  cards,
}: RoundView): number | null {
  if (rows.me.length >= 2 || round.doubled[round.currentHand])
    return round.currentHand;
  const last = cards.filter(({ row }) => row === "me").at(-1);
  const hand = last && hands[last.handIndex];
  return last && hand?.cards.length === 3 && !hand.doubled
    ? last.handIndex
    : null;
}

/** Renumbers the hands after the current one. Deleted cards go along with theirs. */
function shiftLaterHands(state: State, { round }: RoundView, by: number) {
  return state.records.cards
    .filter(
      ({ roundId, row, handIndex }) =>
        roundId === round.id && row === "me" && handIndex > round.currentHand,
    )
    .map(({ id, handIndex }) =>
      set("cards", id, { handIndex: handIndex + by }),
    );
}

export const selectHand =
  (roundId: string, currentHand: number): Thunk =>
  (dispatch, getState) => {
    const { round } = selectRoundView(getState(), roundId);
    if (currentHand < round.doubled.length)
      dispatch(recordsEdited([set("rounds", round.id, { currentHand })]));
  };

/** The current hand's second card starts the next tab. Later cards stay, and a Double with them. */
const splitOffSecond =
  (view: RoundView): Thunk =>
  (dispatch, getState) => {
    const [, second, third] = view.rows.me;
    if (!second) return;
    const { id, currentHand } = view.round;
    const doubled = view.round.doubled.flatMap((mark, index) =>
      index === currentHand ? [mark && !!third, false] : mark,
    );
    dispatch(
      applyUndoable("split", view, [
        ...shiftLaterHands(getState(), view, 1),
        set("cards", second.id, { handIndex: currentHand + 1 }),
        set("rounds", id, { doubled, currentHand }),
      ]),
    );
  };

export const splitHand =
  (roundId: string): Thunk =>
  (dispatch, getState) => {
    const view = selectRoundView(getState(), roundId);
    if (canSplit(view)) dispatch(splitOffSecond(view));
  };

/** Mends a split that was played but not tapped. */
export const splitLate =
  (card: CardEntry): Thunk =>
  (dispatch, getState) => {
    const view = selectRoundView(getState(), card.roundId);
    if (canSplitLate(view, card)) dispatch(splitOffSecond(view));
  };

/** Removes the current tab once it is empty, which mends a split that never happened. */
export const unsplitHand =
  (roundId: string): Thunk =>
  (dispatch, getState) => {
    const view = selectRoundView(getState(), roundId);
    if (!canUnsplit(view)) return;
    const { id, currentHand } = view.round;
    const doubled = view.round.doubled.filter(
      (_, index) => index !== currentHand,
    );
    dispatch(
      applyUndoable("unsplit", view, [
        ...shiftLaterHands(getState(), view, -1),
        set("rounds", id, {
          doubled,
          currentHand: Math.max(0, currentHand - 1),
        }),
      ]),
    );
  };

export const toggleDouble =
  (roundId: string): Thunk =>
  (dispatch, getState) => {
    const view = selectRoundView(getState(), roundId);
    const target = handToDouble(view);
    if (target === null) return;
    const { round, rules } = view;
    const doubled = round.doubled.map((mark, index) =>
      index === target ? !mark : mark,
    );
    const currentHand = handToPlay(
      handsOf(view.cards, doubled),
      round.currentHand,
      rules,
    );
    dispatch(
      applyUndoable("double", view, [
        set("rounds", round.id, { doubled, currentHand }),
      ]),
    );
  };
