import type { Pips } from "../ranks";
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

// The standard 4-8 deck chart: dealer stands on soft 17, double after split.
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

// biome-ignore format: a table
const WHEN_H17: Rows = {
  hard11: "DDDDDDDDDD",
  hard15: "SSSSSHHHRR",
  hard17: "SSSSSSSSSr",
  soft18: "dddddSSHHH",
  soft19: "SSSSdSSSSS",
  pair8:  "PPPPPPPPPp",
};

// biome-ignore format: a table
const WITHOUT_DAS: Rows = {
  pair2:  "..PPPP....",
  pair3:  "..PPPP....",
  pair4:  "..........",
  pair6:  ".PPPP.....",
};

/** The chart's cell, before any limit on doubling or surrender is applied. */
export function chartCell(
  { kind, figure }: ChartRow,
  upcard: Pips,
  rules: TableRules,
): Choices {
  const name = `${kind}${figure}` as const;
  const row =
    (rules.h17 && WHEN_H17[name]) ||
    (!rules.das && WITHOUT_DAS[name]) ||
    STANDARD[name];
  const cell = row && CODES[row.charAt(UPCARDS.indexOf(upcard))];
  if (cell) return cell;
  if (kind === "pair")
    return chartCell({ kind: "hard", figure: figure * 2 }, upcard, rules);
  return [figure >= 17 ? "stand" : "hit"];
}

/** "9-11" and "10-11" mean hard totals. */
export function inDoublingRange(
  { kind, figure }: ChartRow,
  { doubleOn }: TableRules,
): boolean {
  if (doubleOn === "any") return true;
  const total = kind === "pair" ? figure * 2 : figure;
  return (
    kind !== "soft" && total >= (doubleOn === "9-11" ? 9 : 10) && total <= 11
  );
}

/** The cell as a player at this table reads it. */
export function chartCellAt(
  row: ChartRow,
  upcard: Pips,
  rules: TableRules,
): Play[] {
  return chartCell(row, upcard, rules).filter(
    (play) =>
      (play !== "double" || inDoublingRange(row, rules)) &&
      (play !== "surrender" || rules.surrender),
  );
}
