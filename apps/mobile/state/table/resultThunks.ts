import { type Money, payoutOf, type Result } from "@blackjack/rules";
import { shallowEqual } from "react-redux";
import type { CardEntry, Edit, Round } from "@/storage/schema";
import { creditEdits } from "../entitlement/credits";
import { put, set } from "../records/edits";
import { type Attempt, applyUndoable } from "../undo/steps";
import { newRound } from "./newRecords";
import { dealEdits, dealFrom } from "./nextDeal";
import { type RoundView, selectRoundView } from "./roundView";
import { nextShoe } from "./shoeThunks";

export type Settlement = {
  result: Result;
  stake: Money;
  claimed?: Result;
  /** How the hands came to that stake. Without it the round keeps its own. */
  netting?: Pick<Round, "nettedStakes" | "chosenOutcomes">;
  /** The first of the open round's cards that belong to the next one. */
  nextDeal?: CardEntry;
};

/** A finished round keeps the blackjack payout that it had. */
export const bjPayoutOf = ({ round, rules }: RoundView) =>
  round.bjPayout ?? rules.bjPayout;

/** The round's result, with the session's totals kept in step. */
export function resultEdits(
  view: RoundView,
  { result, stake, claimed, netting }: Settlement,
  now: number,
): Edit[] {
  const { round, session } = view;
  const bjPayout = bjPayoutOf(view);
  const payout = payoutOf(result, stake, bjPayout);
  const finishing = round.result === null;
  return [
    set("rounds", round.id, {
      result,
      stake,
      ...netting,
      payout,
      bjPayout,
      claimed: result === "unresolved" ? (claimed ?? round.claimed) : null,
      createdAt: finishing ? now : round.createdAt,
    }),
    set("sessions", session.id, {
      roundCount: session.roundCount + Number(finishing),
      unresolvedCount:
        session.unresolvedCount +
        Number(result === "unresolved") -
        Number(round.result === "unresolved"),
      net: session.net + (payout ?? 0) - (round.payout ?? 0),
    }),
  ];
}

function isSettledAs(
  round: Round,
  { result, stake, claimed, netting = round }: Settlement,
): boolean {
  return (
    result === round.result &&
    stake === round.stake &&
    (!claimed || claimed === round.claimed) &&
    netting.nettedStakes === round.nettedStakes &&
    shallowEqual(netting.chosenOutcomes, round.chosenOutcomes)
  );
}

/** Finishes the open round and opens the next, or corrects a finished one. */
export const saveResult =
  (roundId: string, settlement: Settlement): Attempt =>
  (dispatch, getState, dependencies) => {
    const view = selectRoundView(getState(), roundId);
    const { round, session, shoe } = view;
    const { result, nextDeal } = settlement;
    if (isSettledAs(round, settlement)) return;
    const planEdits = creditEdits(
      getState(),
      round,
      result,
      dependencies.now(),
    );
    if (!planEdits) return { code: "noCredit" };
    const edits = resultEdits(view, settlement, dependencies.now());
    if (round.result !== null)
      return dispatch(
        applyUndoable("correctRound", view, edits, { planEdits }),
      );

    const shuffle = round.shuffleAfter
      ? nextShoe(dependencies, view)
      : { next: shoe, edits: [] };
    const next = newRound(
      dependencies,
      session,
      shuffle.next,
      round.number + 1,
    );
    edits.push(
      ...shuffle.edits,
      put("rounds", next),
      ...dealEdits(dealFrom(view, nextDeal), next.id),
    );
    return dispatch(applyUndoable("finishRound", view, edits, { planEdits }));
  };
