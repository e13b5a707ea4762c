export {
  type Advice,
  adviceFor,
  isOnChart,
  type Obstacle,
  offerToDecline,
  type PlayAdvice,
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
export { type Alternative, type Condition, groundsOf } from "./grounds";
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
  withRulesChanged,
} from "./tableRules";
