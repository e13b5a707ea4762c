import type { ChosenRules } from "../draft/selectors";
import type { Thunk } from "../makeStore";
import { set } from "../records/edits";
import { recordsEdited } from "../records/slice";
import { selectActiveSession } from "./selectors";

/** Applies to the advice at once, and is not an undo step. */
export const changeRules =
  (fields: Partial<Omit<ChosenRules, "decks">>): Thunk =>
  (dispatch, getState) => {
    const session = selectActiveSession(getState());
    if (session)
      dispatch(recordsEdited([set("ruleSets", session.ruleSetId, fields)]));
  };
