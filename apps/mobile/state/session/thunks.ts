import type { Money } from "@blackjack/rules";
import type { Edit, RuleSet, Session } from "@/storage/schema";
import { selectDraftRules } from "../draft/selectors";
import { draftUsed } from "../draft/slice";
import type { State, Thunk } from "../makeStore";
import { selectProfileId } from "../profile/selectors";
import { drop, put, set } from "../records/edits";
import { recordsEdited, recordsTrimmed } from "../records/slice";
import { newRound, newShoe } from "../table/newRecords";
import { resultEdits } from "../table/resultThunks";
import { OPEN_ROUND, selectRoundView } from "../table/roundView";
import { selectActiveSession, selectLatestSession } from "./selectors";

/** Ends the active session. Cards still on the table are kept as an unresolved round. */
function closingEdits(state: State, now: number): Edit[] {
  if (!selectActiveSession(state)) return [];
  const view = selectRoundView(state, OPEN_ROUND);
  const { round, shoe, session } = view;
  return [
    ...(view.cards.length > 0
      ? resultEdits(view, { result: "unresolved", stake: round.stake }, now)
      : [drop("rounds", round.id)]),
    set("shoes", shoe.id, { closedAt: now }),
    set("sessions", session.id, { status: "ended", endedAt: now }),
    ...state.records.undoActions
      .filter(({ sessionId }) => sessionId === session.id)
      .map(({ id }) => drop("undoActions", id)),
  ];
}

export const closeSession =
  (): Thunk =>
  (dispatch, getState, { now }) => {
    dispatch(recordsEdited(closingEdits(getState(), now())));
    dispatch(recordsTrimmed());
  };

export const startSession =
  (form: { name: string; startBalance: Money; defaultStake: Money }): Thunk =>
  (dispatch, getState, dependencies) => {
    const state = getState();
    const profileId = selectProfileId(state);
    const rules: RuleSet = {
      ...selectDraftRules(state),
      id: dependencies.newId(),
      profileId,
    };
    const session: Session = {
      ...form,
      id: dependencies.newId(),
      profileId,
      number: (selectLatestSession(state)?.number ?? 0) + 1,
      ruleSetId: rules.id,
      status: "active",
      roundCount: 0,
      unresolvedCount: 0,
      net: 0,
      createdAt: dependencies.now(),
      endedAt: null,
    };
    const shoe = newShoe(dependencies, session.id, 1, rules.decks);
    dispatch(
      recordsEdited([
        ...closingEdits(state, dependencies.now()),
        put("ruleSets", rules),
        put("sessions", session),
        put("shoes", shoe),
        put("rounds", newRound(dependencies, session, shoe, 1)),
      ]),
    );
    dispatch(recordsTrimmed());
    dispatch(draftUsed());
  };
