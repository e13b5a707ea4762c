export { areBetsClosed, placeBets, withRecentStake } from "./boxes";
export { controlsOf } from "./controls";
export { creditsAfter, FULL_CREDITS } from "./credits";
export {
  type Ending,
  endingAs,
  endingOf,
  hasPlayersOutcome,
  setOutcome,
  unresolvedEnding,
} from "./endings";
export {
  BOX_COUNTS,
  betsOf,
  cardsIn,
  cardsOfHand,
  emptyDeal,
  emptyHand,
  ranksOf,
  spotOf,
} from "./hands";
export { afterMyCard, insertCard, type LateCard } from "./lateCards";
export {
  canSplitLate,
  changeRank,
  moveCard,
  removeCard,
  splitLate,
} from "./mends";
export {
  canInsure,
  insuranceOf,
  outcomeByPlayer,
  outcomesOpenTo,
  type Terms,
  termsOf,
  toggleInsurance,
  underTerms,
} from "./outcomes";
export {
  dealBefore,
  dealBegunEarly,
  dealFrom,
  feignsSecondDeal,
  isShuffleAfter,
  latestDealStart,
} from "./parting";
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
export { addCard, makeMove, markDouble } from "./play";
export {
  type CardPlace,
  type ResultName,
  ROWS,
  type RowName,
  type Rows,
  resultNameOf,
  rowsOf,
} from "./rows";
export { selectedHand } from "./selection";
export { type SessionTotals, totalsAfter } from "./sessionTotals";
export { type SettledHand, type Settlement, settle } from "./settle";
export { unsplitHand } from "./splits";
export {
  answer,
  type Question,
  revisionOf,
  type Standing,
  standingOf,
} from "./standing";
export type {
  Card,
  Deal,
  Hand,
  Insurance,
  Move,
  Outcome,
  Wager,
} from "./types";
