import type { SQLiteDatabase } from "expo-sqlite";
import type { Connection } from "./connection";
import { StorageError } from "./failures";
import { MIGRATIONS } from "./migrations";
import { preferences } from "./preferences";
import type { Select } from "./sql";

/** The number of migrations that the file has run. */
export async function readFormat(select: Select, expectRecords: boolean) {
  const [header] = await select<{ format: number; objects: number }>(
    "SELECT user_version AS format, (SELECT count(*) FROM sqlite_master) AS objects FROM pragma_user_version",
  );
  if (!header || (header.format < 1 && (expectRecords || header.objects > 0)))
    throw new StorageError("damaged", "The database has lost its records");
  if (header.format > MIGRATIONS.length)
    throw new StorageError("newer", `The records have format ${header.format}`);
  return header.format;
}

/** Runs the missing migrations, all or none. */
export async function upgrade(
  db: SQLiteDatabase,
  { commit, run }: Connection,
  format: number,
) {
  // Up to format 3, who is signed in was a setting of the device.
  const signedIn = await preferences.get("profileId");
  // A step that rebuilds a table would otherwise delete the rows that refer to it.
  await db.execAsync("PRAGMA foreign_keys = OFF");
  await commit(async () => {
    for (const step of MIGRATIONS.slice(format))
      await (typeof step === "string" ? db.execAsync(step) : step(db));
    if (signedIn)
      await run("UPDATE profiles SET signedIn = (id = ?)", signedIn);
    await db.execAsync(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
  await db.execAsync("PRAGMA foreign_keys = ON");
  await preferences.remove("profileId");
}
