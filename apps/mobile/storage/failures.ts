import { TimedOut } from "@/lib/within";

export type FailureKind =
  | "otherTab"
  | "insecure"
  | "privateWindow"
  | "notLoaded"
  | "stalled"
  | "full"
  | "newer"
  | "damaged"
  | "unknown";

/** `detail` is the underlying error, for the user to copy. */
export type Failure = { kind: FailureKind; detail?: string };

export class StorageError extends Error {
  readonly kind: FailureKind;

  constructor(kind: FailureKind, message: string) {
    super(message);
    this.kind = kind;
  }
}

/** expo-sqlite passes on an error's message, and neither its code nor its class. */
const SIGNS: [FailureKind, RegExp][] = [
  ["notLoaded", /wasm|WebAssembly/i],
  // In a browser, a write that finds no room reaches SQLite as an I/O error.
  ["full", /disk is full|disk I\/O error|QuotaExceeded|no space/i],
  ["damaged", /malformed|not a database|no such table|has lost its|JSON/],
];

function kindOf(error: unknown): FailureKind {
  if (error instanceof StorageError) return error.kind;
  if (error instanceof TimedOut) return "stalled";
  return SIGNS.find(([, sign]) => sign.test(String(error)))?.[0] ?? "unknown";
}

/** Each layer that an error crosses puts its own "Error: " in front. */
export const detailOf = (error: unknown) =>
  String(error).replace(/^(Error: )+/, "");

export const failureOf = (error: unknown): Failure => ({
  kind: kindOf(error),
  detail: detailOf(error),
});

/** True when SQLite objects to the statement itself, so that no retry can help. */
export const isRefusal = (error: unknown) =>
  /constraint failed|cannot store|no such (table|column)|has no column|syntax error/.test(
    String(error),
  );
