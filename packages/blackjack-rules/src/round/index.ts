export { creditsAfter, FULL_CREDITS } from "./credits";
export {
  areSplitAces,
  canRecordSplit,
  type Hand,
  handToPlay,
  MOST_HANDS,
} from "./hands";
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
export { type ResultName, type Rows, resultNameOf, rowsOf } from "./rows";
export {
  HAND_OUTCOMES,
  type HandOutcome,
  netOf,
  outcomesOf,
  renetted,
} from "./settle";
