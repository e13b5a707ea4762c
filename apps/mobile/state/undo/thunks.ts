import { isWin, unresolvedEnding } from "@blackjack/rules";
import type { Edit, UndoAction } from "@/storage/schema";
import type { State } from "../makeStore";
import { type Attempt, commit } from "../records/commit";
import { applyEdits, drop, set } from "../records/edits";
import { resultChanges } from "../records/resultChanges";
import { selectLastStep } from "../session/selectors";
import { selectRoundView } from "../table/roundView";

const undoEdits = ({ id, payload }: UndoAction) => [
  ...payload.inverse,
  drop("undoActions", id),
];

/** Applies the inverse of the session's last step. Credits follow from the plan as it is now. */
export const undo =
  (sessionId: string): Attempt =>
  (dispatch, getState) => {
    const step = selectLastStep(getState(), sessionId);
    return step && dispatch(commit(undoEdits(step)));
  };

/** Turns each win that the edits would bring back into an unresolved round that claims it. */
function claimEdits(state: State, edits: readonly Edit[]): Edit[] {
  const undone = { ...state, records: applyEdits(state.records, edits) };
  return resultChanges(state.records, edits).flatMap(({ before, after }) => {
    if (!after || !isWin(after.result) || isWin(before?.result ?? null))
      return [];
    const { result, stake, payout } = unresolvedEnding(
      selectRoundView(undone, after.id).deal,
    );
    return set("rounds", after.id, {
      result,
      stake,
      payout,
      claimed: after.result,
    });
  });
}

/** For an Undo that needs a credit when there is none. */
export const undoAsUnresolved =
  (sessionId: string): Attempt =>
  (dispatch, getState) => {
    const step = selectLastStep(getState(), sessionId);
    if (!step) return;
    const edits = undoEdits(step);
    return dispatch(commit([...edits, ...claimEdits(getState(), edits)]));
  };
