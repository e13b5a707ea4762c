import {
  MAX_STAKE,
  MAX_START_BALANCE,
  MONEY_UNIT,
  type Money,
} from "@blackjack/rules";

export type AmountProblem =
  | "blank"
  | "notNumber"
  | "negative"
  | "tooPrecise"
  | "ambiguous"
  | "stakeZero"
  | "stakeTooLarge"
  | "balanceTooLarge";

export type Parsed<T, Problem> =
  { value: T; problem?: undefined } | { problem: Problem; value?: undefined };
export type ParsedAmount = Parsed<Money, AmountProblem>;

const LONGEST_AMOUNT = 40;
/** The zero of Arabic-Indic, Persian, Devanagari and Thai digits. */
const ZEROS = [0x660, 0x6f0, 0x966, 0xe50];
/** Thousands in threes, or in twos above the first three as in India. */
const GROUPED = /^[1-9]\d{0,2}([., ])(?:\d{3}\1|\d{2}\1)*\d{3}$/;

/** Plain digits, with "." for any mark that can only be decimal and " " for any that can only group. */
function plain(text: string): string {
  return text
    .normalize("NFKC")
    .replace(/[\u200e\u200f\u061c\u2066-\u2069]/g, "")
    .replace(
      /[\u0660-\u0669\u06f0-\u06f9\u0966-\u096f\u0e50-\u0e59]/g,
      (digit) => {
        const code = digit.charCodeAt(0);
        return String(code - Math.max(...ZEROS.filter((zero) => zero <= code)));
      },
    )
    .replace(/[\u066b\u3002]/g, ".")
    .replace(/[\u060c\u3001]/g, ",")
    .replace(/[\s'’\u066c]+/g, " ")
    .trim()
    .replace(/^\+ ?/, "");
}

function groupMarkOf(locale: string): string | undefined {
  return plain((1_000_000).toLocaleString(locale)).match(/\D/)?.[0];
}

function parseAmount(text: string, locale: string): ParsedAmount {
  if (text.length > LONGEST_AMOUNT) return { problem: "notNumber" };
  const typed = plain(text);
  if (typed === "") return { problem: "blank" };
  if (/^[-−–] ?[\d.,]/.test(typed)) return { problem: "negative" };

  if (GROUPED.test(typed)) {
    const loneMark = typed.match(/^\d+([.,])\d+$/)?.[1];
    if (loneMark && loneMark !== groupMarkOf(locale))
      return { problem: "ambiguous" };
    return { value: Number(typed.replace(/\D/g, "")) * MONEY_UNIT };
  }

  const [, whole = typed, mark, decimals = ""] =
    typed.match(/^(.*)([.,])(\d*)$/) ?? [];
  const wellFormed =
    /^\d*$/.test(whole) ||
    (GROUPED.test(whole) && !(mark && whole.includes(mark)));
  if (!wellFormed || whole + decimals === "") return { problem: "notNumber" };
  if (decimals.length > 2) return { problem: "tooPrecise" };
  return {
    value:
      Number(whole.replace(/\D/g, "")) * MONEY_UNIT +
      Number(decimals.padEnd(3, "0")),
  };
}

export function parseStake(text: string, locale: string): ParsedAmount {
  const parsed = parseAmount(text, locale);
  if (parsed.value === 0) return { problem: "stakeZero" };
  return (parsed.value ?? 0) > MAX_STAKE
    ? { problem: "stakeTooLarge" }
    : parsed;
}

export function parseBalance(text: string, locale: string): ParsedAmount {
  const parsed = parseAmount(text, locale);
  return (parsed.value ?? 0) > MAX_START_BALANCE
    ? { problem: "balanceTooLarge" }
    : parsed;
}
