import type { SQLiteBindValue } from "expo-sqlite";

/** How one field is written to its column and read back. */
export type Column<Kind extends string = string> = {
  kind: Kind;
  encode(value: unknown): SQLiteBindValue;
  decode(stored: unknown): unknown;
};

const asItIs = <Kind extends string>(kind: Kind): Column<Kind> => ({
  kind,
  encode: (value) => value as SQLiteBindValue,
  decode: (stored) => stored,
});

export const text = asItIs("text");
export const integer = asItIs("integer");

export const flag: Column<"flag"> = {
  kind: "flag",
  encode: Number,
  decode: Boolean,
};

export const json: Column<"json"> = {
  kind: "json",
  encode: (value) => JSON.stringify(value),
  decode: (stored) => JSON.parse(String(stored)),
};

type KindOf<Value> = Value extends string
  ? "text"
  : Value extends number
    ? "integer"
    : Value extends boolean
      ? "flag"
      : "json";

/** A column for every field, of the kind that the field's type calls for. */
export type Columns<Fields> = {
  [Name in keyof Fields]-?: Column<KindOf<NonNullable<Fields[Name]>>>;
};
