import { type Deal, feignsSecondDeal } from "@blackjack/rules";
import type { Edit } from "@/storage/schema";
import type { Attempt } from "../records/commit";
import { changedFields, put, set } from "../records/edits";
import { applyUndoable, type Step } from "../undo/steps";
import { type RoundView, selectRoundView } from "./roundView";

/** The edits that make the records hold the deal that the engine has returned. */
export function dealEdits(
  { round, deal: before, rules }: RoundView,
  after: Deal,
): Edit[] {
  const { cards, ...play } = after;
  const edits: Edit[] = [];
  let mineChanged = play.hands !== before.hands;
  for (const card of new Set([...before.cards, ...cards])) {
    const was = before.cards.find(({ id }) => id === card.id);
    const is = cards.find(({ id }) => id === card.id);
    if (was === is) continue;
    mineChanged ||= card.row === "me";
    if (!was)
      edits.push(put("cards", { ...card, roundId: round.id, deleted: false }));
    else if (!is) edits.push(set("cards", card.id, { deleted: true }));
    else if (card === is) edits.push(...changedFields("cards", was, is));
  }
  edits.push(...changedFields("rounds", { ...round, ...before }, play));
  // Choosing a hand is no undo step, so a step on my hands remembers the choice that it found.
  if (
    edits.length > 0 &&
    mineChanged &&
    play.hands.length + before.hands.length > 2
  )
    edits.push(
      set("rounds", round.id, { pick: play.pick, heldMoves: play.heldMoves }),
    );
  if (round.result && !round.oneDeal && feignsSecondDeal(before, after, rules))
    edits.push(set("rounds", round.id, { oneDeal: true }));
  return edits;
}

/** Has the engine change a round, as one undo step. */
export const changeDeal =
  (
    roundId: string,
    step: Omit<Step, "edits">,
    change: (view: RoundView) => Deal,
  ): Attempt =>
  (dispatch, getState) => {
    const view = selectRoundView(getState(), roundId);
    return dispatch(
      applyUndoable(view, { ...step, edits: dealEdits(view, change(view)) }),
    );
  };
