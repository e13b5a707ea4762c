import { type KnownRules, withRulesChanged } from "@blackjack/rules";
import type { Thunk } from "../makeStore";
import { set } from "../records/edits";
import { recordsEdited } from "../records/slice";
import { selectActiveSession, selectLatestRules } from "./selectors";

/** Applies to the advice at once, and is not an undo step. */
export const changeRules =
  (fields: Partial<KnownRules>): Thunk =>
  (dispatch, getState) => {
    const rules = selectLatestRules(getState());
    if (!rules || !selectActiveSession(getState())) return;
    const { confirmed } = withRulesChanged(rules, fields);
    dispatch(
      recordsEdited([set("ruleSets", rules.id, { ...fields, confirmed })]),
    );
  };
