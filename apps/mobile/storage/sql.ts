import type { SQLiteBindValue } from "expo-sqlite";
import {
  type Edit,
  NUMBERED_BY,
  type Shift,
  type TableName,
  type Tables,
} from "./schema";
import { decoded, type encoded } from "./tables";

/** Rows as SQLite gives them. */
export type Select = <T>(
  sql: string,
  ...values: SQLiteBindValue[]
) => Promise<T[]>;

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

export type Statement = [sql: string, values: SQLiteBindValue[]];
export type Encode = typeof encoded;

/** For edits of an earlier format, which name columns that today's tables may lack. */
export const encodedByValue: Encode = (_table, fields) =>
  Object.fromEntries(
    Object.entries(fields).map(([name, value]) => [
      name,
      typeof value === "object" && value !== null
        ? JSON.stringify(value)
        : value,
    ]),
  );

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
function statementOf(edit: Exclude<Edit, Shift>, encode: Encode): Statement {
  if (edit.op === "drop")
    return [`DELETE FROM ${edit.table} WHERE id = ?`, [edit.id]];
  const fields = encode(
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
  return [`INSERT INTO ${edit.table} (${columns}) VALUES (${marks})`, values];
}

export const statementsOf = (edit: Edit, encode: Encode) =>
  edit.op === "shift" ? shiftStatements(edit) : [statementOf(edit, encode)];
