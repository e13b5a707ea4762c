import type {
  SQLiteBindValue,
  SQLiteDatabase,
  SQLiteStatement,
} from "expo-sqlite";
import {
  type Edit,
  NUMBERED_BY,
  type Shift,
  type TableName,
  type Tables,
} from "./schema";
import { decoded, encoded } from "./tables";

/** Rows as SQLite gives them. */
export type Select = <T>(
  sql: string,
  ...values: SQLiteBindValue[]
) => Promise<T[]>;

export const readerOf =
  (db: SQLiteDatabase): Select =>
  (sql, ...values) =>
    db.getAllAsync(sql, values);

/** The records of one table. `rest` is what follows the table's name in the query. */
export async function selectRecords<T extends TableName>(
  select: Select,
  table: T,
  rest: string,
  ...values: SQLiteBindValue[]
): Promise<Tables[T][]> {
  const rows = await select<Record<string, unknown>>(
    `SELECT * FROM ${table} ${rest}`,
    ...values,
  );
  return rows.map((row) => decoded(table, row));
}

type Statement = [sql: string, values: SQLiteBindValue[]];

/** SQLite checks a unique number row by row, so the rows pass through the negative numbers. */
function shiftStatements({ table, sessionId, from, by }: Shift): Statement[] {
  const number = `"${NUMBERED_BY[table]}"`;
  return [
    [
      `UPDATE ${table} SET ${number} = -(${number} + ?) WHERE sessionId = ? AND ${number} >= ?`,
      [by, sessionId, from],
    ],
    [
      `UPDATE ${table} SET ${number} = -${number} WHERE sessionId = ? AND ${number} < 0`,
      [sessionId],
    ],
  ];
}

/** Only table and column names are written into the text; every value is bound. */
function statementOf(edit: Exclude<Edit, Shift>): Statement {
  if (edit.op === "drop")
    return [`DELETE FROM ${edit.table} WHERE id = ?`, [edit.id]];
  const fields = encoded(
    edit.table,
    edit.op === "put" ? edit.record : edit.fields,
  );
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

const statementsOf = (edit: Edit) =>
  edit.op === "shift" ? shiftStatements(edit) : [statementOf(edit)];

/** Returns a function that writes a list of edits whole or not at all, with the count of all edits so far. */
export function writerOf(db: SQLiteDatabase) {
  const prepared = new Map<string, SQLiteStatement>();

  async function run(sql: string, values: SQLiteBindValue[]) {
    const statement = prepared.get(sql) ?? (await db.prepareAsync(sql));
    // A statement that failed reports its error again when it is next reset.
    prepared.delete(sql);
    try {
      await statement.executeAsync(values);
    } catch (error) {
      await statement.finalizeAsync().catch(() => {});
      throw error;
    }
    prepared.set(sql, statement);
  }

  return (edits: readonly Edit[], editsWritten: number) =>
    db.withTransactionAsync(async () => {
      for (const statement of edits.flatMap(statementsOf))
        await run(...statement);
      await run("UPDATE progress SET editsWritten = ?", [editsWritten]);
    });
}
