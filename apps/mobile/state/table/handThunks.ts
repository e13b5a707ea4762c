import {
  answer,
  type Move,
  makeMove,
  type Question,
  splitLate,
  unsplitHand,
} from "@blackjack/rules";
import type { CardEntry } from "@/storage/schema";
import { type Attempt, commit } from "../records/commit";
import { changeDeal, dealEdits } from "./dealEdits";
import { type RoundView, selectRoundView } from "./roundView";

/** Split and Double are undo steps, and choosing a hand is not. */
export const playMove =
  (roundId: string, move: Move): Attempt =>
  (dispatch, getState) => {
    const change = ({ deal, rules }: RoundView) => makeMove(deal, move, rules);
    if (move.kind === "split" || move.kind === "double")
      return dispatch(changeDeal(roundId, { type: move.kind }, change));
    const view = selectRoundView(getState(), roundId);
    return dispatch(commit(dealEdits(view, change(view))));
  };

/** Mends a split that was played but not tapped. */
export const mendSplit = (card: CardEntry) =>
  changeDeal(card.roundId, { type: "split" }, ({ deal, rules }) =>
    splitLate(deal, card, rules),
  );

export const unsplit = (roundId: string) =>
  changeDeal(roundId, { type: "unsplit" }, ({ deal, selected }) =>
    unsplitHand(deal, selected),
  );

/** Answers No to "New deal?". */
export const keepAsOneDeal = (roundId: string) =>
  changeDeal(roundId, { type: "answer" }, ({ deal }) => ({
    ...deal,
    oneDeal: true,
  }));

export const answerQuestion = (
  roundId: string,
  question: Question,
  yes: boolean,
) =>
  changeDeal(roundId, { type: yes ? question.about : "answer" }, ({ deal }) =>
    answer(deal, question, yes),
  );
