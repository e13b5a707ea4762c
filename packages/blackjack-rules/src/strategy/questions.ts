import type { Pips } from "../ranks";
import { type RuleKey, settingsOf, type TableRules } from "./tableRules";

/** The rules that can change a play. */
export type PlayRule = Exclude<RuleKey, "bjPayout">;

/** To one hand, each rule is a yes or a no: may it double, does the dealer check under this card? */
export type Ask = (rule: PlayRule) => boolean;

export type Position = {
  total: number;
  soft: boolean;
  handsInBox: number;
  upcard: Pips;
};

const ANSWERS: Record<PlayRule, (rules: TableRules, at: Position) => boolean> =
  {
    h17: ({ h17 }) => h17,
    peek: ({ peek }, { upcard }) =>
      peek === "both" || (peek === "ace" && upcard === 1),
    surrender: ({ surrender }) => surrender,
    rsa: ({ rsa }) => rsa,
    das: ({ das }) => das,
    doubleOn: ({ doubleOn }, { total, soft }) =>
      doubleOn === "any" ||
      (!soft && total >= (doubleOn === "9-11" ? 9 : 10) && total <= 11),
    maxHands: ({ maxHands }, { handsInBox }) => handsInBox < maxHands,
  };

/** Those that tell a player most about a play come first. */
export const PLAY_RULES = Object.keys(ANSWERS) as PlayRule[];

export const askingOf =
  (rules: TableRules, at: Position): Ask =>
  (rule) =>
    ANSWERS[rule](rules, at);

/** Every table lets 11 double, for one, so that answer can't differ. */
export function canDiffer(
  rule: PlayRule,
  rules: TableRules,
  at: Position,
): boolean {
  const answer = ANSWERS[rule];
  return settingsOf(rule).some(
    ({ value }) =>
      answer({ ...rules, [rule]: value }, at) !== answer(rules, at),
  );
}
