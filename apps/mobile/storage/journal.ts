/** The write queue as text that outlives the app. */
export type Journal = {
  /** What the last run left, in each place that it is kept. */
  copies: readonly string[];
  append(line: string): void;
  replace(lines: string): void;
};

/** A phone keeps none: its SQLite runs in the app itself, and writes as each action arrives. */
export async function openJournal(_file: string): Promise<Journal | null> {
  return null;
}
