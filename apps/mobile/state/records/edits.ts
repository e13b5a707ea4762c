import {
  type Edit,
  NUMBERED_BY,
  type Records,
  type Shift,
  type TableName,
  type Tables,
} from "@/storage/schema";

type Identified = { id: string } & Record<string, unknown>;

export const put = <T extends TableName>(table: T, record: Tables[T]) =>
  ({ op: "put", table, record }) as Edit;

export const set = <T extends TableName>(
  table: T,
  id: string,
  fields: Partial<Tables[T]>,
) => ({ op: "set", table, id, fields }) as Edit;

const same = (a: unknown, b: unknown) =>
  a === b || JSON.stringify(a) === JSON.stringify(b);

/** Sets those of the fields that differ from the record's, if any do. */
export function changedFields<T extends TableName>(
  table: T,
  record: Identified,
  fields: Partial<Tables[T]>,
): Edit[] {
  const changed = Object.entries(fields).filter(
    ([name, value]) => !same(record[name], value),
  );
  return changed.length > 0
    ? [set<TableName>(table, record.id, Object.fromEntries(changed))]
    : [];
}

export const drop = (table: TableName, id: string) =>
  ({ op: "drop", table, id }) as Edit;

export const shift = (
  table: Shift["table"],
  sessionId: string,
  from: number,
  by: number,
): Edit => ({ op: "shift", table, sessionId, from, by });

function shifted(record: Identified, { table, sessionId, from, by }: Shift) {
  const number = Number(record[NUMBERED_BY[table]]);
  return record.sessionId === sessionId && number >= from
    ? { ...record, [NUMBERED_BY[table]]: number + by }
    : record;
}

function edited(list: readonly Identified[], edit: Edit): Identified[] {
  if (edit.op === "put") return [...list, edit.record];
  if (edit.op === "shift") return list.map((record) => shifted(record, edit));
  if (edit.op === "drop") return list.filter(({ id }) => id !== edit.id);
  return list.map((record) =>
    record.id === edit.id ? { ...record, ...edit.fields } : record,
  );
}

export function applyEdits(records: Records, edits: readonly Edit[]): Records {
  const next: Record<TableName, Identified[]> = { ...records };
  for (const edit of edits) next[edit.table] = edited(next[edit.table], edit);
  return next as Records;
}

/** The edits that take back the given ones. They name only the fields that were touched. */
export function inverseOf(records: Records, edits: readonly Edit[]): Edit[] {
  return edits
    .map((edit) => {
      if (edit.op === "put") return drop(edit.table, edit.record.id);
      if (edit.op === "shift")
        return shift(edit.table, edit.sessionId, edit.from + edit.by, -edit.by);
      const list: readonly Identified[] = records[edit.table];
      const before = list.find(({ id }) => id === edit.id);
      if (!before) throw new Error(`No such record in ${edit.table}`);
      if (edit.op === "drop")
        return { op: "put", table: edit.table, record: before } as Edit;
      const fields = Object.keys(edit.fields).map((name) => [
        name,
        before[name],
      ]);
      return set(edit.table, edit.id, Object.fromEntries(fields));
    })
    .reverse();
}
