import type { Edit, StepType, UndoAction } from "@/storage/schema";
import { type Attempt, commit } from "../records/commit";
import { applyEdits, drop, inverseOf, put } from "../records/edits";
import { recordsTrimmed } from "../records/slice";
import type { RoundView } from "../table/roundView";

const UNDO_LIMIT = 200;

/** Something that the player did. With no edits it leaves no undo step. */
export type Step = {
  type: StepType;
  edits: Edit[];
  card?: UndoAction["payload"]["card"];
};

const addedShoes = (edits: readonly Edit[]) =>
  edits.flatMap((edit) =>
    edit.op === "put" && edit.table === "shoes" ? edit.record : [],
  );

/** Applies steps in one transaction, and remembers the inverse of each. */
export const applyUndoable =
  (
    { round, session, shoe, shoeBefore, shoeAfter }: RoundView,
    ...steps: Step[]
  ): Attempt =>
  (dispatch, getState, { newId, now }) => {
    const { records } = getState();
    const log = records.undoActions.filter(
      ({ sessionId }) => sessionId === session.id,
    );
    const all: Edit[] = [];
    for (const { type, edits, card } of steps) {
      if (edits.length === 0) continue;
      const entry: UndoAction = {
        id: newId(),
        sessionId: session.id,
        seq: (log.at(-1)?.seq ?? 0) + 1,
        type,
        payload: {
          inverse: inverseOf(applyEdits(records, all), edits),
          roundId: round.id,
          roundNumber: round.number,
          finished: round.result !== null,
          shoeIds: [shoeBefore, shoe, shoeAfter, ...addedShoes(edits)].flatMap(
            (each) => each?.id ?? [],
          ),
          ...(card && { card: { row: card.row, rank: card.rank } }),
        },
        at: now(),
      };
      log.push(entry);
      all.push(...edits, put("undoActions", entry));
    }
    if (all.length === 0) return;
    const forgotten = log
      .slice(0, -UNDO_LIMIT)
      .map(({ id }) => drop("undoActions", id));
    const refusal = dispatch(commit([...all, ...forgotten]));
    if (round.result === null && addedShoes(all).length > 0)
      dispatch(recordsTrimmed());
    return refusal;
  };
