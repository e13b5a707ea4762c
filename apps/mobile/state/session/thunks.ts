import { type Money, withRecentStake } from "@blackjack/rules";
import type { Edit, RuleSet, Session } from "@/storage/schema";
import type { Dependencies } from "../dependencies";
import { selectDraftRules } from "../draft/selectors";
import { draftUsed } from "../draft/slice";
import type { State, Thunk } from "../makeStore";
import { selectProfileId } from "../profile/selectors";
import { commit } from "../records/commit";
import { drop, put, set } from "../records/edits";
import { recordsTrimmed } from "../records/slice";
import { newRound, newShoe } from "../table/newRecords";
import { lastRoundEdits } from "../table/resultThunks";
import { OPEN_ROUND, selectRoundView } from "../table/roundView";
import { selectActiveSession, selectLatestSession } from "./selectors";

/** Ends the active session. Cards still on the table are kept as an unresolved round. */
function closingEdits(state: State, dependencies: Dependencies): Edit[] {
  const session = selectActiveSession(state);
  if (!session) return [];
  return [
    ...lastRoundEdits(dependencies, selectRoundView(state, OPEN_ROUND)),
    set("sessions", session.id, {
      status: "ended",
      endedAt: dependencies.now(),
    }),
    ...state.records.undoActions
      .filter(({ sessionId }) => sessionId === session.id)
      .map(({ id }) => drop("undoActions", id)),
  ];
}

export const closeSession = (): Thunk => (dispatch, getState, dependencies) => {
  dispatch(commit(closingEdits(getState(), dependencies)));
  dispatch(recordsTrimmed());
};

export const startSession =
  (form: { name: string; startBalance: Money; defaultStake: Money }): Thunk =>
  (dispatch, getState, dependencies) => {
    const state = getState();
    const profileId = selectProfileId(state);
    const latest = selectLatestSession(state);
    const rules: RuleSet = {
      ...selectDraftRules(state),
      id: dependencies.newId(),
      profileId,
    };
    const session: Session = {
      ...form,
      id: dependencies.newId(),
      profileId,
      number: (latest?.number ?? 0) + 1,
      boxes: 1,
      recentStakes: withRecentStake(
        latest?.recentStakes ?? [],
        form.defaultStake,
      ),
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
      commit([
        ...closingEdits(state, dependencies),
        put("ruleSets", rules),
        put("sessions", session),
        put("shoes", shoe),
        put("rounds", newRound(dependencies, session, shoe, 1)),
      ]),
    );
    dispatch(recordsTrimmed());
    dispatch(draftUsed());
  };
