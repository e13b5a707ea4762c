import type { Edit } from "./schema";

/** Edits that the database doesn't have yet, after the `from` edits that it had. */
export type Pending = { from: number; edits: readonly Edit[] };

/** A copy of the write queue that outlives the app. */
export type Journal = { read(): Pending | null; keep(pending: Pending): void };

/** A phone keeps no copy: its SQLite runs in the app itself, and writes as each action arrives. */
export function journalFor(_file: string): Journal | undefined {
  return undefined;
}
