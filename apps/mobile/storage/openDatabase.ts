import {
  deleteDatabaseAsync,
  openDatabaseAsync,
  type SQLiteDatabase,
} from "expo-sqlite";
import { type Database, queuedDatabase } from "./database";
import { journalFor } from "./journal";
import { MIGRATIONS } from "./migrations";
import { openFile } from "./openFile";
import { preferences } from "./preferences";

const FIRST_FILE = "records.db";

export class NewerRecordsError extends Error {}

async function migrate(db: SQLiteDatabase, expectRecords: boolean) {
  const header = await db.getFirstAsync<{ version: number; objects: number }>(
    "SELECT user_version AS version, (SELECT count(*) FROM sqlite_master) AS objects FROM pragma_user_version",
  );
  if (!header) throw new Error("The database has no header");
  if (header.version > MIGRATIONS.length) throw new NewerRecordsError();
  if (header.version < 1 && (expectRecords || header.objects > 0))
    throw new Error("The database has lost its records");
  for (const [index, step] of MIGRATIONS.entries()) {
    if (index < header.version) continue;
    await db.withTransactionAsync(async () => {
      await (typeof step === "string" ? db.execAsync(step) : step(db));
      await db.execAsync(`PRAGMA user_version = ${index + 1}`);
    });
  }
}

/** Throws, with the file untouched, when it is unreadable or from a newer version. */
export async function openDatabase(): Promise<Database> {
  const [chosen, created] = await Promise.all([
    preferences.get("recordsFile"),
    preferences.get("recordsCreated"),
  ]);
  const file = chosen ?? FIRST_FILE;
  const db = await openFile(file);
  await migrate(db, created === file);
  await db.execAsync("PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON;");
  if (created !== file) await preferences.set("recordsCreated", file);
  const progress = await db.getFirstAsync<{ editsWritten: number }>(
    "SELECT editsWritten FROM progress",
  );
  return queuedDatabase(db, progress?.editsWritten, journalFor(file));
}

/**
 * Leaves an unreadable file where it is, and has the next launch use a new one.
 * Throws when no new one can be written: the old file may then be sound and the device full.
 */
export async function setRecordsAside(now: number) {
  const file = `records-${now}.db`;
  const db = await openDatabaseAsync(file);
  try {
    await migrate(db, false);
  } catch (error) {
    await db.closeAsync();
    await deleteDatabaseAsync(file);
    throw error;
  }
  await preferences.remove("profileId");
  await preferences.set("recordsFile", file);
}
