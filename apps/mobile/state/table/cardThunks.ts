import { handToPlay, pipsOf, type Rank } from "@blackjack/rules";
import type { CardEntry, RowName } from "@/storage/schema";
import { put, set } from "../records/edits";
import { type Attempt, applyUndoable } from "../undo/steps";
import { handsOf, type RoundView, selectRoundView } from "./roundView";

export type Destination = { row: RowName; handIndex: number } | "previousRound";

const lacks = ({ unseen }: RoundView, rank: Rank) => unseen[pipsOf(rank)] < 1;

export const recordCard =
  (roundId: string, row: RowName, rank: Rank): Attempt =>
  (dispatch, getState, { newId }) => {
    const view = selectRoundView(getState(), roundId);
    if (lacks(view, rank)) return { code: "overdrawn", rank };
    const { round, rules } = view;
    const card: CardEntry = {
      id: newId(),
      roundId: round.id,
      row,
      handIndex: row === "me" ? round.currentHand : 0,
      rank,
      seq: view.nextSeq,
      deleted: false,
    };
    const edits = [put("cards", card)];
    // Written even when the tab stays, so that Undo comes back to this hand.
    if (row === "me" && round.doubled.length > 1) {
      const hands = handsOf([...view.cards, card], round.doubled);
      edits.push(
        set("rounds", round.id, {
          currentHand: handToPlay(hands, round.currentHand, rules),
        }),
      );
    }
    return dispatch(applyUndoable("add", view, edits, { card }));
  };

export const changeRank =
  (card: CardEntry, rank: Rank): Attempt =>
  (dispatch, getState) => {
    if (rank === card.rank) return;
    const view = selectRoundView(getState(), card.roundId);
    if (pipsOf(rank) !== pipsOf(card.rank) && lacks(view, rank))
      return { code: "overdrawn", rank };
    return dispatch(
      applyUndoable("edit", view, [set("cards", card.id, { rank })], { card }),
    );
  };

export const deleteCard =
  (card: CardEntry): Attempt =>
  (dispatch, getState) => {
    const view = selectRoundView(getState(), card.roundId);
    return dispatch(
      applyUndoable(
        "delete",
        view,
        [set("cards", card.id, { deleted: true })],
        {
          card,
        },
      ),
    );
  };

export const moveCard =
  (card: CardEntry, to: Destination): Attempt =>
  (dispatch, getState) => {
    const view = selectRoundView(getState(), card.roundId);
    const move = (fields: Partial<CardEntry>) =>
      dispatch(
        applyUndoable("move", view, [set("cards", card.id, fields)], { card }),
      );
    if (to !== "previousRound") return move(to);
    if (!view.previous) return;
    const target = selectRoundView(getState(), view.previous.id);
    if (target.shoe !== view.shoe && lacks(target, card.rank))
      return { code: "overdrawn", rank: card.rank };
    return move({
      roundId: target.round.id,
      handIndex: card.row === "me" ? target.round.currentHand : 0,
      seq: target.nextSeq,
    });
  };
