import type { CardEntry, Edit } from "@/storage/schema";
import { set } from "../records/edits";
import { type Attempt, applyUndoable } from "../undo/steps";
import { type RoundView, selectRoundView } from "./roundView";

/** A card and all entered after it: the next deal, when Finish round was forgotten before it. */
export function dealFrom(
  { cards }: RoundView,
  first: CardEntry | undefined,
): CardEntry[] {
  return first ? cards.filter(({ seq }) => seq >= first.seq) : [];
}

const nextInShoe = ({ shoeRounds, round }: RoundView) =>
  shoeRounds.find(({ number }) => number === round.number + 1);

/** The open round hands a deal on as it finishes, and a finished one only within its shoe. */
export function canStartDealAt(view: RoundView, card: CardEntry): boolean {
  return (
    view.cards[0]?.id !== card.id &&
    (view.round.result === null || !!nextInShoe(view))
  );
}

/** Makes these cards the first of the given round. */
export function dealEdits(deal: readonly CardEntry[], roundId: string): Edit[] {
  return deal.map(({ id }, index) =>
    set("cards", id, { roundId, handIndex: 0, seq: index + 1 }),
  );
}

/** Moves a deal out of a finished round, ahead of the next round's own cards. */
export const moveDeal =
  (first: CardEntry): Attempt =>
  (dispatch, getState) => {
    const view = selectRoundView(getState(), first.roundId);
    const next = nextInShoe(view);
    if (!next || !view.cards.some(({ id }) => id === first.id)) return;
    const deal = dealFrom(view, first);
    const pushedBack = selectRoundView(getState(), next.id).cards.map(
      ({ id, seq }) => set("cards", id, { seq: seq + deal.length }),
    );
    return dispatch(
      applyUndoable(
        "move",
        view,
        [...dealEdits(deal, next.id), ...pushedBack],
        {
          card: first,
        },
      ),
    );
  };
