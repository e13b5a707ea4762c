import type { Rank } from "@blackjack/rules";
import type { Edit, StepType, UndoAction } from "@/storage/schema";
import { creditEdits } from "../entitlement/credits";
import type { State, Thunk } from "../makeStore";
import { drop, inverseOf, put } from "../records/edits";
import { recordsEdited, recordsTrimmed } from "../records/slice";
import { selectLastStep } from "../session/selectors";
import { type RoundView, selectRoundView } from "../table/roundView";

const UNDO_LIMIT = 200;

export type Refusal = { code: "overdrawn"; rank: Rank } | { code: "noCredit" };
/** A thunk that either takes effect or says why not. */
export type Attempt = Thunk<Refusal | undefined>;

/** Applies one action and remembers its inverse. Undo never reverses `planEdits`. */
export const applyUndoable =
  (
    type: StepType,
    { round, shoe, session }: RoundView,
    edits: Edit[],
    {
      card,
      planEdits = [],
    }: { card?: UndoAction["payload"]["card"]; planEdits?: Edit[] } = {},
  ): Thunk<undefined> =>
  (dispatch, getState, { newId, now }) => {
    const { records } = getState();
    const steps = records.undoActions.filter(
      ({ sessionId }) => sessionId === session.id,
    );
    const step: UndoAction = {
      id: newId(),
      sessionId: session.id,
      seq: (steps.at(-1)?.seq ?? 0) + 1,
      type,
      payload: {
        inverse: inverseOf(records, edits),
        roundId: round.id,
        roundNumber: round.number,
        shoeIndex: shoe.index,
        result: round.result,
        ...(card && { card: { row: card.row, rank: card.rank } }),
      },
      at: now(),
    };
    const forgotten = steps
      .slice(0, 1 - UNDO_LIMIT)
      .map(({ id }) => drop("undoActions", id));
    dispatch(
      recordsEdited([
        ...edits,
        ...planEdits,
        put("undoActions", step),
        ...forgotten,
      ]),
    );
    if (edits.some(({ op, table }) => op === "put" && table === "shoes"))
      dispatch(recordsTrimmed());
  };

/** The step that Undo would reverse. A finished round's editor reaches only that round's corrections. */
export function selectUndoable(state: State, roundId: string) {
  const { round, session } = selectRoundView(state, roundId);
  const last = selectLastStep(state, session.id);
  if (round.result === null) return last;
  return last?.payload.roundId === round.id && last.payload.result !== null
    ? last
    : undefined;
}

export const undo =
  (roundId: string): Attempt =>
  (dispatch, getState, { now }) => {
    const step = selectUndoable(getState(), roundId);
    if (!step) return;
    const { round } = selectRoundView(getState(), step.payload.roundId);
    const planEdits = creditEdits(
      getState(),
      round,
      step.payload.result,
      now(),
    );
    if (!planEdits) return { code: "noCredit" };
    dispatch(
      recordsEdited([
        ...step.payload.inverse,
        ...planEdits,
        drop("undoActions", step.id),
      ]),
    );
  };
