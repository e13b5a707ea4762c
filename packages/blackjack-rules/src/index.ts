export {
  type Advice,
  type Alternative,
  adviceFor,
  amongRules,
  type Obstacle,
} from "./advice";
export { bustChance } from "./bust";
export {
  type ChartRow,
  chartCellAt,
  type HandKind,
  type Play,
  UPCARDS,
} from "./chart";
export { creditsAfter, FULL_CREDITS } from "./credits";
export { canRecordSplit, type Hand, handToPlay, MOST_HANDS } from "./hands";
export {
  isWin,
  MAX_STAKE,
  MAX_START_BALANCE,
  MONEY_UNIT,
  type Money,
  payoutOf,
  RESULTS,
  type Result,
} from "./payout";
export { PIPS, type Pips, pipsLabel, pipsOf, RANKS, type Rank } from "./ranks";
export {
  HAND_OUTCOMES,
  type HandOutcome,
  netOf,
  outcomesOf,
  renetted,
} from "./settle";
export { overdrawn, shoeSize, type Unseen, unseenIn } from "./shoe";
export {
  DECK_COUNTS,
  type Decks,
  FIRST_RULES,
  RULE_KEYS,
  type RuleKey,
  type RuleSetting,
  settingsOf,
  type TableRules,
} from "./tableRules";
export { isTwoCard21, totalOf } from "./totals";
