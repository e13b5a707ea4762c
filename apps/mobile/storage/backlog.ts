import type { Connection } from "./connection";
import { detailOf, isRefusal } from "./failures";
import type { Journal } from "./journal";
import { lineOf, type Pending, unwritten } from "./journalLines";
import { MIGRATIONS } from "./migrations";
import type { Edit } from "./schema";
import {
  encodedByValue,
  type Select,
  type Statement,
  statementsOf,
} from "./sql";
import { encoded } from "./tables";

export type Backlog = ReturnType<typeof backlogOf>;

/** An action that no retry could write. */
class Unwritable extends Error {
  readonly action: Pending;

  constructor(action: Pending, cause: unknown) {
    super(detailOf(cause));
    this.action = action;
  }
}

export async function readEditsWritten(select: Select) {
  const [progress] = await select<{ editsWritten: number }>(
    "SELECT editsWritten FROM progress",
  );
  if (!progress) throw new Error("The database has lost its count of edits");
  return progress.editsWritten;
}

/** The actions that a database of this `format` doesn't hold yet, starting with those that the last run left. */
export function backlogOf(
  { run, commit, rehearse }: Connection,
  journal: Journal | null,
  { format, written }: { format: number; written: number },
  onLoss: (detail: string) => void,
) {
  const encode = format === MIGRATIONS.length ? encoded : encodedByValue;
  const left = unwritten(journal?.copies ?? [], format, written);
  let { actions } = left;
  let count = actions.at(-1)?.to ?? written;
  let isInDoubt = false;

  function keepOnly(remaining: Pending[]) {
    actions = remaining;
    journal?.replace(actions.map((action) => lineOf(format, action)).join(""));
  }

  function statementsFor(action: Pending): Statement[] {
    try {
      return action.edits.flatMap((edit) => statementsOf(edit, encode));
    } catch (error) {
      throw new Unwritable(action, error);
    }
  }

  async function apply(batch: readonly Pending[]) {
    for (const action of batch)
      for (const [sql, values] of statementsFor(action))
        await run(sql, ...values).catch((error) => {
          throw isRefusal(error) ? new Unwritable(action, error) : error;
        });
  }

  function markWritten(upTo: number) {
    const remaining = actions.filter(({ to }) => to > upTo);
    if (remaining.length < actions.length) keepOnly(remaining);
  }

  /** Later actions were worked out from its outcome, so they go with it. Their numbers are never used again. */
  function giveUp({ action: { from }, message }: Unwritable) {
    const earlier = actions.filter(({ to }) => to <= from);
    keepOnly([...earlier, { from, to: count, edits: [] }]);
    onLoss(message);
  }

  async function withBatch<T>(
    task: (batch: readonly Pending[]) => Promise<T>,
  ): Promise<T> {
    // A commit can land and still report failure, and a `shift` must not be repeated.
    if (isInDoubt) markWritten(await readEditsWritten(run));
    isInDoubt = false;
    try {
      return await task([...actions]);
    } catch (error) {
      isInDoubt = true;
      if (!(error instanceof Unwritable)) throw error;
      giveUp(error);
      return withBatch(task);
    }
  }

  keepOnly(actions);
  if (!left.isWhole) onLoss("The journal of unsaved entries is cut short");

  return {
    isEmpty: () => actions.length === 0,
    /** Of all edits ever made, written or not. */
    count: () => count,

    add(edits: readonly Edit[]) {
      const action = { from: count, to: count + edits.length, edits };
      count = action.to;
      actions.push(action);
      journal?.append(lineOf(format, action));
    },

    /** Writes the actions that are waiting now, all or none. */
    write: () =>
      withBatch(async (batch) => {
        const last = batch.at(-1);
        if (!last) return;
        await commit(async () => {
          await apply(batch);
          await run("UPDATE progress SET editsWritten = ?", last.to);
        });
        markWritten(last.to);
      }),

    /** Reads the records as they will be once the actions are written. */
    readThrough: <T>(query: (select: Select) => Promise<T>) =>
      withBatch((batch) =>
        batch.length === 0
          ? query(run)
          : rehearse(() => apply(batch).then(() => query(run))),
      ),
  };
}
