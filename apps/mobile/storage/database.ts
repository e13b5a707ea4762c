import type { SQLiteDatabase } from "expo-sqlite";
import type { Journal } from "./journal";
import type { Edit } from "./schema";
import { readerOf, type Select, writerOf } from "./sql";

const RETRY_MS = 2000;
const AFTER_PAINT_MS = 60;

/** The one queue in front of the database. */
export type Database = {
  /** Queues one action's edits, to be written together and in order. */
  save(edits: readonly Edit[]): void;
  /** Resolves once all that was saved is on disk, and rejects if it can't be. */
  flush(): Promise<void>;
  /** Runs after every earlier save, so it never sees stale records. */
  read<T>(query: (select: Select) => Promise<T>): Promise<T>;
  watch(listener: (failing: boolean) => void): void;
};

export function queuedDatabase(
  db: SQLiteDatabase,
  editsBefore = 0,
  journal?: Journal,
): Database {
  const write = writerOf(db);
  const select = readerOf(db);
  let written = editsBefore;
  const left = journal?.read();
  // The database may have taken some of what the last run left behind.
  const backlog =
    left && left.from <= written ? left.edits.slice(written - left.from) : [];
  const keepBacklog = () => journal?.keep({ from: written, edits: backlog });
  let turn: Promise<unknown> = Promise.resolve();
  let retry: ReturnType<typeof setTimeout> | null = null;
  let report = (_failing: boolean) => {};

  function markWritten(count: number) {
    backlog.splice(0, count);
    written += count;
    keepBacklog();
  }

  /** A commit can land and still report failure, and its edits can't all be repeated. */
  async function dropWhatLanded() {
    const [progress] = await select<{ editsWritten: number }>(
      "SELECT editsWritten FROM progress",
    );
    if (progress) markWritten(progress.editsWritten - written);
  }

  async function writeBacklog() {
    if (backlog.length === 0) return;
    const wasFailing = retry !== null;
    if (retry) clearTimeout(retry);
    try {
      if (wasFailing) await dropWhatLanded();
      const batch = [...backlog];
      await write(batch, written + batch.length);
      markWritten(batch.length);
    } catch (error) {
      retry = setTimeout(writeSoon, RETRY_MS);
      if (!wasFailing) report(true);
      throw error;
    }
    retry = null;
    if (!wasFailing) return;
    report(false);
    writeSoon();
  }

  function read<T>(query: (select: Select) => Promise<T>): Promise<T> {
    const result = turn.then(writeBacklog).then(() => query(select));
    turn = result.catch(() => {});
    return result;
  }

  const flush = () => read(async () => {});

  function writeSoon() {
    flush().catch(() => {});
  }

  keepBacklog();
  writeSoon();

  return {
    save(edits) {
      backlog.push(...edits);
      keepBacklog();
      if (retry) return;
      // With a journal the edits are safe already, so the write can wait for the paint.
      if (journal) setTimeout(writeSoon, AFTER_PAINT_MS);
      else writeSoon();
    },
    flush,
    read,
    watch(listener) {
      report = listener;
    },
  };
}
