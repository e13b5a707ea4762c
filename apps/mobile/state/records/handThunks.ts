import { canRecordSplit, handToPlay } from "@blackjack/rules";
import type { State, Thunk } from "../makeStore";
import { set } from "./edits";
import { handsOf, type RoundView, selectRoundView } from "./roundView";
import { recordsEdited } from "./slice";
import { takeStep } from "./steps";

export function canSplit({ hands, round }: RoundView): boolean {
  const hand = hands[round.currentHand];
  return !!hand && canRecordSplit(hand, hands.length);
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

export const splitHand =
  (roundId: string): Thunk =>
  (dispatch, getState) => {
    const view = selectRoundView(getState(), roundId);
    const second = view.rows.me[1];
    if (!second || !canSplit(view)) return;
    const { id, currentHand } = view.round;
    const doubled = view.round.doubled.flatMap((mark, index) =>
      index === currentHand ? [false, false] : mark,
    );
    dispatch(
      takeStep("split", view, [
        ...shiftLaterHands(getState(), view, 1),
        set("cards", second.id, { handIndex: currentHand + 1 }),
        set("rounds", id, { doubled, currentHand }),
      ]),
    );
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
      takeStep("unsplit", view, [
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
      takeStep("double", view, [
        set("rounds", round.id, { doubled, currentHand }),
      ]),
    );
  };
