import {
  MONEY_UNIT,
  type Money,
  type Rank,
  type Result,
  type Rows,
} from "@blackjack/rules";
import { unparse } from "papaparse";

export type CsvRound = Rows & {
  /** Of the session. */
  name: string;
  shoe: number;
  number: number;
  stake: Money;
  result: Result;
  payout: Money | null;
  createdAt: number;
};

const BYTE_ORDER_MARK = "\ufeff";
// biome-ignore format: one list
const COLUMNS = ["session", "shoe", "round", "stake", "result", "payout", "dealerCards", "myCards", "otherCards", "createdAt"];
const FORMULA = /^[=+\-@＝＋－＠]/;
/** A spreadsheet may split at these as well as at commas. */
const OTHER_SEPARATORS = /[;\t|]/;
const AS_TEXT = {
  escapeFormulae: FORMULA,
  quotes: (cell: unknown) =>
    typeof cell === "string" && OTHER_SEPARATORS.test(cell),
};

const lines = (rows: unknown[][]) =>
  rows.length === 0 ? "" : `${unparse(rows, AS_TEXT)}\r\n`;

/** Brackets stop a spreadsheet from reading "10 6" as a date. */
function bracketed(...hands: Rank[][]) {
  const text = hands.map((ranks) => `[${ranks.join(" ")}]`).join(" ");
  return text === "[]" ? "" : text;
}

export const csvHeader = () => BYTE_ORDER_MARK + lines([COLUMNS]);

export function csvRounds(rounds: readonly CsvRound[]): string {
  return lines(
    rounds.map((round) => [
      round.name,
      round.shoe,
      round.number,
      round.stake / MONEY_UNIT,
      round.result,
      round.payout === null ? null : round.payout / MONEY_UNIT,
      bracketed(round.dealer),
      bracketed(...round.hands),
      bracketed(round.others),
      new Date(round.createdAt).toJSON(),
    ]),
  );
}
