import { within } from "@/lib/within";
import type { Backlog } from "./backlog";
import { type Failure, failureOf } from "./failures";
import { host } from "./host";
import type { Edit } from "./schema";
import type { Select } from "./sql";

const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 60_000;
const RETRY_GROWTH = 1.05;
const LONGEST_WRITE_MS = 3000;
const LONGEST_READ_MS = 15_000;
const LONGEST_STALLED_READ_MS = 5000;
const NO_ANSWER = "The database doesn't answer";

/** The one queue in front of the database. */
export type Database = {
  /** Queues one action's edits, to be written together and in order. */
  save(edits: readonly Edit[]): void;
  /** Resolves once all that was saved is on disk, and rejects if it can't be. */
  flush(): Promise<void>;
  /** Sees every earlier save, whether or not the disk has taken it. */
  read<T>(query: (select: Select) => Promise<T>): Promise<T>;
  /** Tells why saving fails, and null when it works again. */
  watch(listener: (failure: Failure | null) => void): void;
};

export function queuedDatabase(
  backlog: Backlog,
): Database & { stop(): Promise<void> } {
  let turn: Promise<unknown> = Promise.resolve();
  let failure: Failure | null = null;
  let failedWrites = 0;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let stall: typeof retry;
  let listener = (_failure: Failure | null) => {};

  function report(next: Failure | null) {
    if (next?.detail === failure?.detail) return;
    failure = next;
    listener(failure);
  }

  function inTurn<T>(task: () => Promise<T>) {
    const result = turn.then(task);
    turn = result.catch(() => {});
    return result;
  }

  /** A stall is a wait in which nothing is written. Quick taps can keep a healthy queue busy for longer. */
  function watchForStall() {
    stall ??= setTimeout(
      () => report({ kind: "stalled", detail: NO_ANSWER }),
      LONGEST_WRITE_MS,
    );
  }

  function stopWatching() {
    clearTimeout(stall);
    stall = undefined;
  }

  async function writeAll() {
    clearTimeout(retry);
    try {
      if (failedWrites >= host.mostFailedWrites)
        throw new Error("Too many writes have failed");
      while (!backlog.isEmpty()) {
        watchForStall();
        await backlog.write();
        stopWatching();
      }
    } catch (error) {
      const wait = FIRST_RETRY_MS * RETRY_GROWTH ** failedWrites++;
      retry = setTimeout(writeSoon, Math.min(wait, LONGEST_RETRY_MS));
      report(failureOf(error));
      throw error;
    } finally {
      stopWatching();
    }
    report(null);
  }

  function flush() {
    watchForStall();
    return inTurn(writeAll);
  }

  function writeSoon() {
    flush().catch(() => {});
  }

  writeSoon();

  return {
    save(edits) {
      if (edits.length === 0) return;
      backlog.add(edits);
      if (!failure) writeSoon();
    },
    flush,
    async read(query) {
      return within(
        failure?.kind === "stalled" ? LONGEST_STALLED_READ_MS : LONGEST_READ_MS,
        inTurn(() => backlog.readThrough(query)),
      );
    },
    watch(next) {
      listener = next;
      if (failure) listener(failure);
    },
    stop: () => inTurn(async () => clearTimeout(retry)),
  };
}
