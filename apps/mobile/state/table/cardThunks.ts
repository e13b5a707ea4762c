import {
  addCard,
  type CardPlace,
  changeRank,
  moveCard,
  pipsOf,
  type Rank,
  type RowName,
  removeCard,
} from "@blackjack/rules";
import type { CardEntry } from "@/storage/schema";
import type { Attempt } from "../records/commit";
import { applyUndoable } from "../undo/steps";
import { changeDeal, dealEdits } from "./dealEdits";
import { type RoundView, selectRoundView } from "./roundView";

export const lacks = ({ unseen }: RoundView, rank: Rank) =>
  unseen[pipsOf(rank)] < 1;

export const recordCard =
  (roundId: string, row: RowName, rank: Rank): Attempt =>
  (dispatch, getState, { newId }) => {
    if (lacks(selectRoundView(getState(), roundId), rank))
      return { code: "overdrawn", rank };
    return dispatch(
      changeDeal(
        roundId,
        { type: "add", card: { row, rank } },
        ({ deal, nextSeq, rules }) =>
          addCard(deal, { id: newId(), row, rank, seq: nextSeq }, rules),
      ),
    );
  };

export const correctRank =
  (card: CardEntry, rank: Rank): Attempt =>
  (dispatch, getState) => {
    if (rank === card.rank) return;
    if (
      pipsOf(rank) !== pipsOf(card.rank) &&
      lacks(selectRoundView(getState(), card.roundId), rank)
    )
      return { code: "overdrawn", rank };
    return dispatch(
      changeDeal(card.roundId, { type: "edit", card }, ({ deal, rules }) =>
        changeRank(deal, card, rank, rules),
      ),
    );
  };

export const deleteCard = (card: CardEntry) =>
  changeDeal(card.roundId, { type: "delete", card }, ({ deal, rules }) =>
    removeCard(deal, card, rules),
  );

export const moveWithinRound = (card: CardEntry, to: CardPlace) =>
  changeDeal(card.roundId, { type: "move", card }, ({ deal, rules }) =>
    moveCard(deal, card, to, rules),
  );

/** The card is deleted here, and entered as the previous round's last. */
export const moveToPreviousRound =
  (card: CardEntry): Attempt =>
  (dispatch, getState, { newId }) => {
    const view = selectRoundView(getState(), card.roundId);
    if (!view.previous || !view.cards.some(({ id }) => id === card.id)) return;
    const target = selectRoundView(getState(), view.previous.id);
    const { row, rank } = card;
    if (target.shoe !== view.shoe && lacks(target, rank))
      return { code: "overdrawn", rank };
    const edits = [
      ...dealEdits(view, removeCard(view.deal, card, view.rules)),
      ...dealEdits(
        target,
        addCard(
          target.deal,
          { id: newId(), row, rank, seq: target.nextSeq },
          target.rules,
        ),
      ),
    ];
    return dispatch(applyUndoable(view, { type: "move", edits, card }));
  };
