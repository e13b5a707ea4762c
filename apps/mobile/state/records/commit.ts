import { type Rank, totalsAfter } from "@blackjack/rules";
import type { Edit, Records } from "@/storage/schema";
import { creditEdits } from "../entitlement/credits";
import type { Thunk } from "../makeStore";
import { set } from "./edits";
import { type ResultChange, resultChanges } from "./resultChanges";
import { recordsEdited } from "./slice";

export type Refusal = { code: "overdrawn"; rank: Rank } | { code: "noCredit" };
/** A thunk that either takes effect or says why not. */
export type Attempt = Thunk<Refusal | undefined>;

function totalsEdits(
  { sessions }: Records,
  changes: readonly ResultChange[],
): Edit[] {
  return sessions.flatMap(({ id, roundCount, unresolvedCount, net }) => {
    const own = changes.filter(({ sessionId }) => sessionId === id);
    const totals = own.reduce(
      (sum, { before, after }) => totalsAfter(sum, before, after),
      { roundCount, unresolvedCount, net },
    );
    return own.length > 0 ? set("sessions", id, totals) : [];
  });
}

/** Applies edits together with what follows from any result that they change: the session's totals, and credits. */
export const commit =
  (edits: Edit[]): Attempt =>
  (dispatch, getState, { now }) => {
    const state = getState();
    const changes = resultChanges(state.records, edits);
    const credits = creditEdits(state, changes, now());
    if (!credits) return { code: "noCredit" };
    dispatch(
      recordsEdited([
        ...edits,
        ...totalsEdits(state.records, changes),
        ...credits,
      ]),
    );
  };
