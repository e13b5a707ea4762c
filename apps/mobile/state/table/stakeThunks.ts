import {
  areBetsClosed,
  betsOf,
  placeBets,
  toggleInsurance,
  type Wager,
  withRecentStake,
} from "@blackjack/rules";
import type { Attempt } from "../records/commit";
import { changedFields } from "../records/edits";
import { applyUndoable } from "../undo/steps";
import { changeDeal, dealEdits } from "./dealEdits";
import { OPEN_ROUND, selectRoundView } from "./roundView";

/** Holds for the rounds that follow, and for this one unless its hands are played out. */
export const changeWager =
  (wager: Wager): Attempt =>
  (dispatch, getState) => {
    const view = selectRoundView(getState(), OPEN_ROUND);
    const { deal, rules, session } = view;
    const edits = [
      ...changedFields("sessions", session, {
        defaultStake: wager.stake,
        boxes: wager.boxes,
        recentStakes: withRecentStake(session.recentStakes, wager.stake),
      }),
      ...(areBetsClosed(deal, rules)
        ? changedFields("rounds", view.round, { nextBets: betsOf(wager) })
        : dealEdits(view, placeBets(deal, betsOf(wager), rules))),
    ];
    return dispatch(applyUndoable(view, { type: "stake", edits }));
  };

export const markInsurance = (roundId: string) =>
  changeDeal(roundId, { type: "insurance" }, ({ deal }) =>
    toggleInsurance(deal),
  );
