import { netOf, outcomesOf, stakedOn } from "@blackjack/rules";
import type { State } from "../makeStore";
import { ranksOf, selectRoundView } from "./roundView";

/** Whether the round's latest step changed the dealer's cards or mine after its result was saved. */
function wasMended({ records }: State, roundId: string): boolean {
  const last = records.undoActions
    .filter(
      ({ type, payload }) =>
        payload.roundId === roundId &&
        type !== "newShoe" &&
        payload.card?.row !== "others",
    )
    .at(-1);
  return !!last && last.payload.result !== null && last.type !== "correctRound";
}

/**
 * Whether the result sheet should offer a round's saved stake instead of netting its hands.
 * A stake that netting could have given is netted again once more is known about the round.
 */
export function selectStakeStands(state: State, roundId: string): boolean {
  const { round, session, hands, rows, rules } = selectRoundView(
    state,
    roundId,
  );
  if (round.result === null) return false;
  const stakes = round.stake / session.defaultStake;
  if (!Number.isInteger(stakes) || stakes > stakedOn(hands)) return true;
  if (round.result === "unresolved" && !round.claimed) return false;
  const { result } = netOf(
    hands,
    outcomesOf(hands, ranksOf(rows.dealer), rules),
  );
  return result === null || !wasMended(state, roundId);
}
