import { AppState } from "react-native";
import { backlogOf, readEditsWritten } from "./backlog";
import { connectionTo } from "./connection";
import { type Database, queuedDatabase } from "./database";
import { host } from "./host";
import { openJournal } from "./journal";
import { MIGRATIONS } from "./migrations";
import { openFile } from "./openFile";
import { preferences } from "./preferences";
import { recordsFiles } from "./recordsFiles";
import { readFormat, upgrade } from "./upgrade";

const FIRST_FORMAT_WITH_JOURNAL = 2;

export type OpenDatabase = Database & {
  /** Tells of entries that had to be given up, even before anyone listened. */
  watchLosses(listener: (detail: string) => void): void;
};

// Android hands a second opener of a file the first one's native object, and closes it when either is collected.
let opened: Promise<OpenDatabase> | null = null;
const closers: (() => unknown)[] = [];

async function open(): Promise<OpenDatabase> {
  await host.claim();
  const [{ inUse: file }, created] = await Promise.all([
    recordsFiles(),
    preferences.get("recordsCreated"),
  ]);
  const opening = openFile(file);
  closers.push(() => opening.then((db) => db.closeAsync()).catch(() => {}));
  const [db, journal] = await Promise.all([opening, openJournal(file)]);
  const connection = connectionTo(db);

  // Asked for alongside the format, which then says whether the file should have it.
  const progress = readEditsWritten(connection.run);
  const [format] = await Promise.all([
    readFormat(connection.run, created === file),
    progress.catch(() => {}),
    db.execAsync("PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON"),
  ]);
  const written = format < FIRST_FORMAT_WITH_JOURNAL ? 0 : await progress;

  const unheard: string[] = [];
  let onLoss = (detail: string) => void unheard.push(detail);
  const backlogAt = (format: number, written: number) =>
    backlogOf(connection, journal, { format, written }, (detail) =>
      onLoss(detail),
    );
  let backlog = backlogAt(format, written);
  if (format < MIGRATIONS.length) {
    await backlog.write();
    await upgrade(db, connection, format);
    backlog = backlogAt(MIGRATIONS.length, backlog.count());
  }
  // A full disk must not keep sound records shut. The next launch tries again.
  if (created !== file)
    await preferences.set("recordsCreated", file).catch(() => {});

  const { stop, ...database } = queuedDatabase(backlog);
  // Timers stop in the background, so a failed write gets a try on the way out and on the way back.
  const appState = AppState.addEventListener("change", () => {
    if (!backlog.isEmpty()) database.flush().catch(() => {});
  });
  closers.push(stop, () => appState.remove());
  return {
    ...database,
    watchLosses(listener) {
      onLoss = (detail) => void listener(detail);
      const [first] = unheard.splice(0);
      if (first) listener(first);
    },
  };
}

/** Opens the records once, however often it is called. A file that can't be used is left untouched. */
export function openDatabase() {
  opened ??= open();
  return opened;
}

/** Lets go of the file, or of a failed attempt to open it, once what is queued has had its turn. */
export async function closeDatabase() {
  opened = null;
  for (const close of closers.splice(0).reverse()) await close();
}
