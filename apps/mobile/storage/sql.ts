import type {
  SQLiteBindValue,
  SQLiteDatabase,
  SQLiteStatement,
} from "expo-sqlite";
import type { Edit } from "./schema";

// biome-ignore format: one list
const BOOLEAN_COLUMNS = ["vip", "h17", "das", "surrender", "rsa", "missedCards", "creditSpent", "shuffleAfter", "deleted"];
const JSON_COLUMNS = ["confirmed", "doubled", "chosenOutcomes", "payload"];

export type Select = <T>(
  sql: string,
  ...values: SQLiteBindValue[]
) => Promise<T[]>;

export function readerOf(db: SQLiteDatabase): Select {
  return async <T>(sql: string, ...values: SQLiteBindValue[]) => {
    const rows = await db.getAllAsync<Record<string, unknown>>(sql, values);
    const present = (column: string) => column in (rows[0] ?? {});
    for (const column of BOOLEAN_COLUMNS.filter(present))
      for (const row of rows) row[column] = row[column] === 1;
    for (const column of JSON_COLUMNS.filter(present))
      for (const row of rows) row[column] = JSON.parse(String(row[column]));
    return rows as T[];
  };
}

function bindable(value: unknown): SQLiteBindValue {
  if (typeof value === "object" && value !== null) return JSON.stringify(value);
  return value as SQLiteBindValue;
}

/** Only table and column names are written into the text; every value is bound. */
function statementOf(edit: Edit): [sql: string, values: unknown[]] {
  if (edit.op === "drop")
    return [`DELETE FROM ${edit.table} WHERE id = ?`, [edit.id]];
  const fields = edit.op === "put" ? edit.record : edit.fields;
  const columns = Object.keys(fields).map((name) => `"${name}"`);
  const marks = columns.map(() => "?");
  const values = Object.values(fields);
  if (edit.op === "set")
    return [
      `UPDATE ${edit.table} SET (${columns}) = (${marks}) WHERE id = ?`,
      [...values, edit.id],
    ];
  // A commit can land and still report failure, so a retry must be harmless.
  return [
    `INSERT INTO ${edit.table} (${columns}) VALUES (${marks}) ON CONFLICT (id) DO NOTHING`,
    values,
  ];
}

/** Returns a function that writes a list of edits whole or not at all, with the count of all edits so far. */
export function writerOf(db: SQLiteDatabase) {
  const prepared = new Map<string, SQLiteStatement>();

  async function run(sql: string, values: unknown[]) {
    const statement = prepared.get(sql) ?? (await db.prepareAsync(sql));
    // A statement that failed reports its error again when it is next reset.
    prepared.delete(sql);
    try {
      await statement.executeAsync(values.map(bindable));
    } catch (error) {
      await statement.finalizeAsync().catch(() => {});
      throw error;
    }
    prepared.set(sql, statement);
  }

  return (edits: readonly Edit[], editsWritten: number) =>
    db.withTransactionAsync(async () => {
      for (const edit of edits) await run(...statementOf(edit));
      await run("UPDATE progress SET editsWritten = ?", [editsWritten]);
    });
}
