import {
  MAX_STAKE,
  MAX_START_BALANCE,
  MONEY_UNIT,
  type Money,
} from "@blackjack/rules";
import { latinDigits } from "./digits";

export type AmountProblem =
  | "blank"
  | "notNumber"
  | "negative"
  | "tooPrecise"
  | "ambiguous"
  | "stakeZero"
  | "stakeTooLarge"
  | "balanceTooLarge"
  | "extraTooLarge";

export type Parsed<T, Problem> =
  { value: T; problem?: undefined } | { problem: Problem; value?: undefined };
export type ParsedAmount = Parsed<Money, AmountProblem>;

export const MAX_EXTRA: Money = 1_000_000_000 * MONEY_UNIT;

const LONGEST_AMOUNT = 40;
/** A list, since other letters can change the amount: "10k", "1万" and "50¢" are not 10, 1 and 50. */
const CURRENCY = [
  "(?:us|ca?|au?|nz|hk|nt|mx|s|r)?\\$|[£¥฿\\u20a0-\\u20c1]",
  "usd|eur|gbp|chf|cad|aud|nzd|brl|mxn|sek|nok|dkk|pln|czk|ron|rub|uah|try|ils|aed|sar|egp|inr|thb|vnd|idr|jpy|krw|cny|rmb|twd|hkd|sgd",
  '(?:kr|fr|rs|rp|руб|грн|रु)\\.?|zł|kč|lei|tl|đ|บาท|円|元|圓|块|塊|원|ر[يی]ال|درهم|دينار|جنيه|ש["״]ח',
].join("|");
const CURRENCY_BEFORE = new RegExp(`^([-−–+]?) ?(?:${CURRENCY}) ?(?=.)`, "i");
const CURRENCY_AFTER = new RegExp(`([\\d.,−–—-]) ?(?:${CURRENCY})$`, "i");
/** Thousands in threes, or in twos above the first three as in India. */
const GROUPED = /^[1-9]\d{0,2}([., ])(?:\d{3}\1|\d{2}\1)*\d{3}$/;

/** Plain digits, with "." for any mark that can only be decimal and " " for any that can only group. */
function plain(text: string): string {
  return latinDigits(text.normalize("NFKC"))
    .replace(/[\u200e\u200f\u061c\u2066-\u2069]/g, "")
    .replace(/[\u066b\u3002]/g, ".")
    .replace(/[\u060c\u3001]/g, ",")
    .replace(/[\s'’\u066c]+/g, " ")
    .trim();
}

/** Without a currency or a plus sign, and with the dash of "10,-", "10:-" or "10/-" read as no decimals. */
function bare(text: string): string {
  return text
    .replace(CURRENCY_BEFORE, "$1")
    .replace(CURRENCY_AFTER, "$1")
    .replace(/^\+ ?/, "")
    .replace(/(\d[.,]) ?[-−–—]{1,2}$/, (_all, whole) => `${whole}00`)
    .replace(/(\d) ?[:/][-−–—]$/, "$1");
}

function groupMarkOf(locale: string): string | undefined {
  return plain((1_000_000).toLocaleString(locale)).match(/\D/)?.[0];
}

function parseAmount(text: string, locale: string): ParsedAmount {
  if (text.length > LONGEST_AMOUNT) return { problem: "notNumber" };
  const typed = bare(plain(text));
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

/** A side bet's amount. Blank means none. */
export function parseExtra(text: string, locale: string): ParsedAmount {
  const parsed = parseAmount(text, locale);
  if (parsed.problem === "blank") return { value: 0 };
  return (parsed.value ?? 0) > MAX_EXTRA
    ? { problem: "extraTooLarge" }
    : parsed;
}
