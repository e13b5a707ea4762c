import type { Pips } from "../ranks";
import { type Ask, askingOf, type PlayRule } from "./questions";
import type { TableRules } from "./tableRules";

export type Play = "hit" | "stand" | "double" | "split" | "surrender";
export type HandKind = "hard" | "soft" | "pair";
/** A chart row. A pair's figure is the value of one of its cards. */
export type ChartRow = { kind: HandKind; figure: number };
/** Plays in order of preference. The last one is always allowed. */
export type Choices = readonly [Play, ...Play[]];

export const UPCARDS: readonly Pips[] = [2, 3, 4, 5, 6, 7, 8, 9, 10, 1];

const CODES: Record<string, Choices> = {
  H: ["hit"],
  S: ["stand"],
  P: ["split"],
  D: ["double", "hit"],
  d: ["double", "stand"],
  R: ["surrender", "hit"],
  r: ["surrender", "stand"],
  p: ["surrender", "split"],
};

type Rows = Partial<Record<`${HandKind}${number}`, string>>;

// The standard 4-8 deck chart: dealer checks and stands on soft 17, double after split.
// One letter for each upcard, 2 to ace. A dot in a pair's row plays the total.
// biome-ignore format: a table
const STANDARD: Rows = {
  hard9:  "HDDDDHHHHH",
  hard10: "DDDDDDDDHH",
  hard11: "DDDDDDDDDH",
  hard12: "HHSSSHHHHH",
  hard13: "SSSSSHHHHH",
  hard14: "SSSSSHHHHH",
  hard15: "SSSSSHHHRH",
  hard16: "SSSSSHHRRR",
  soft13: "HHHDDHHHHH",
  soft14: "HHHDDHHHHH",
  soft15: "HHDDDHHHHH",
  soft16: "HHDDDHHHHH",
  soft17: "HDDDDHHHHH",
  soft18: "SddddSSHHH",
  pair1:  "PPPPPPPPPP",
  pair2:  "PPPPPP....",
  pair3:  "PPPPPP....",
  pair4:  "...PP.....",
  pair6:  "PPPPP.....",
  pair7:  "PPPPPP....",
  pair8:  "PPPPPPPPPP",
  pair9:  "PPPPP.PP..",
};

// The cells that a rule changes; a dash leaves one alone. The first that applies wins.
// biome-ignore format: a table
const EXCEPTIONS: readonly { rule: PlayRule; when: boolean; rows: Rows }[] = [
  { rule: "peek", when: false, rows: {
    hard11: "--------HH",
    pair1:  "---------H",
    pair8:  "--------..",
  } },
  { rule: "h17", when: true, rows: {
    hard11: "---------D",
    hard15: "---------R",
    hard17: "---------r",
    soft18: "d---------",
    soft19: "----d-----",
    pair8:  "---------p",
  } },
  { rule: "das", when: false, rows: {
    pair2:  "..--------",
    pair3:  "..--------",
    pair4:  "---..-----",
    pair6:  ".---------",
  } },
];

/** The chart's cell, before any limit on doubling or surrender is applied. */
export function chartCell(
  { kind, figure }: ChartRow,
  upcard: Pips,
  ask: Ask,
): Choices {
  const name = `${kind}${figure}` as const;
  const column = UPCARDS.indexOf(upcard);
  const codeIn = (rows: Rows) => rows[name]?.[column] ?? "-";
  const exception = EXCEPTIONS.find(
    ({ rule, when, rows }) => codeIn(rows) !== "-" && ask(rule) === when,
  );
  const cell = CODES[codeIn(exception?.rows ?? STANDARD)];
  if (cell) return cell;
  if (kind === "pair")
    return chartCell({ kind: "hard", figure: figure * 2 }, upcard, ask);
  return [figure >= 17 ? "stand" : "hit"];
}

/** The cell's plays that the table offers on this total at all. */
export function offeredIn(cell: Choices, ask: Ask): Play[] {
  return cell.filter(
    (play) =>
      (play !== "double" || ask("doubleOn")) &&
      (play !== "surrender" || ask("surrender")),
  );
}

/** The cell as a player at this table reads it. */
export function chartCellAt(
  row: ChartRow,
  upcard: Pips,
  rules: TableRules,
): Play[] {
  const ask = askingOf(rules, {
    total: row.kind === "pair" ? row.figure * 2 : row.figure,
    soft: row.kind === "soft",
    handsInBox: 1,
    upcard,
  });
  return offeredIn(chartCell(row, upcard, ask), ask);
}
