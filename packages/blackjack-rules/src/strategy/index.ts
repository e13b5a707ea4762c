export {
  type Advice,
  type Alternative,
  adviceFor,
  amongRules,
  type Obstacle,
  type Spot,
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
  type Confirmations,
  DECK_COUNTS,
  type Decks,
  FIRST_RULES,
  type KnownRules,
  RULE_KEYS,
  type RuleKey,
  type RuleSetting,
  settingsOf,
  type TableRules,
  unconfirmedIn,
} from "./tableRules";
