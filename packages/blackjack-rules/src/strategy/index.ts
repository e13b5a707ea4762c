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
