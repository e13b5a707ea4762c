import type { Money } from "@blackjack/rules";
import type { Session, UndoAction } from "@/storage/schema";
import type { State } from "../makeStore";
import { latestSession } from "../records/slice";

export const selectLatestSession = (state: State) =>
  latestSession(state.records);

export function selectActiveSession(state: State) {
  const session = selectLatestSession(state);
  return session?.status === "active" ? session : undefined;
}

export function selectLatestRules(state: State) {
  const ruleSetId = selectLatestSession(state)?.ruleSetId;
  return state.records.ruleSets.find(({ id }) => id === ruleSetId);
}

/** Steps are in order within each session. */
export function selectLastStep(
  state: State,
  sessionId: string,
): UndoAction | undefined {
  const steps = state.records.undoActions;
  for (let index = steps.length - 1; index >= 0; index--)
    if (steps[index]?.sessionId === sessionId) return steps[index];
}

export function balanceOf({ startBalance, net }: Session): Money {
  return startBalance + net;
}
