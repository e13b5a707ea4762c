import type { Parsed } from "./amount";

export type TextProblem =
  | "nameTooLong"
  | "emailInvalid"
  | "emailTooLong"
  | "passwordTooShort"
  | "passwordTooLong"
  | "passwordsDiffer";
export type ParsedText = Parsed<string, TextProblem>;

const LONGEST_NAME = 80;
const LONGEST_EMAIL = 254;
const SHORTEST_PASSWORD = 8;
const LONGEST_PASSWORD = 256;

/** These would turn round the sentence that quotes a name. */
const DIRECTION_CONTROLS = /[\u202a-\u202e\u2066-\u2069]/g;
const VISIBLE = /[^\s\p{Cf}\p{Default_Ignorable_Code_Point}\u2800]/u;

const characters = (text: string) => [...text].length;

/** A name in which nothing can be seen is empty. */
export function parseName(text: string): ParsedText {
  const value = text
    .replace(DIRECTION_CONTROLS, "")
    .replace(/[\s\p{Cc}]+/gu, " ")
    .trim();
  if (!VISIBLE.test(value)) return { value: "" };
  return characters(value) > LONGEST_NAME
    ? { problem: "nameTooLong" }
    : { value };
}

export function parseEmail(text: string): ParsedText {
  const value = text.normalize("NFKC").trim().toLowerCase();
  if (value.length > LONGEST_EMAIL) return { problem: "emailTooLong" };
  return /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/.test(value)
    ? { value }
    : { problem: "emailInvalid" };
}

export function parsePassword(text: string): ParsedText {
  const value = text.normalize("NFKC");
  if (characters(value) < SHORTEST_PASSWORD)
    return { problem: "passwordTooShort" };
  return characters(value) > LONGEST_PASSWORD
    ? { problem: "passwordTooLong" }
    : { value };
}

export function parseConfirmation(text: string, password: string): ParsedText {
  const value = text.normalize("NFKC");
  return value === password.normalize("NFKC")
    ? { value }
    : { problem: "passwordsDiffer" };
}
