import {
  type Card,
  dealBegunEarly,
  dealFrom,
  type Ending,
  isShuffleAfter,
  type Result,
  termsOf,
  unresolvedEnding,
} from "@blackjack/rules";
import type { Edit, Round } from "@/storage/schema";
import type { Dependencies } from "../dependencies";
import type { State } from "../makeStore";
import type { Attempt } from "../records/commit";
import { changedFields, drop, put, set, shift } from "../records/edits";
import { applyUndoable, type Step } from "../undo/steps";
import { newRound, nextBets } from "./newRecords";
import { type RoundView, selectRoundView } from "./roundView";
import { markLeftBehind, shuffleAfter } from "./shoeEdits";

export type Saving = {
  ending: Ending;
  claimed?: Result;
  /** The first of the round's cards that belong to the next. `ending` is then that of the cards before it. */
  secondDeal?: Card;
};

/** Keeps a win that has no credit as an unresolved round that claims it. */
export const asClaim = (saving: Saving): Saving => ({
  ...saving,
  ending: unresolvedEnding(saving.ending.deal),
  claimed: saving.ending.result,
});

function savedFields(
  { round, rules }: Pick<RoundView, "round" | "rules">,
  { ending, claimed }: Saving,
): Partial<Round> {
  const {
    deal: { cards: _cards, oneDeal: _oneDeal, ...play },
    ...figures
  } = ending;
  return {
    ...play,
    ...figures,
    terms: termsOf(rules),
    claimed:
      figures.result === "unresolved" ? (claimed ?? round.claimed) : null,
  };
}

const cardEdits = (roundId: string, cards: readonly Card[] = []) =>
  cards.map(({ id, handIndex, seq }) =>
    set("cards", id, { roundId, handIndex, seq }),
  );

function finishing(
  dependencies: Dependencies,
  view: RoundView,
  saving: Saving,
): Step[] {
  const { round, session, rules } = view;
  const { ending, secondDeal } = saving;
  const { bets, insurance, extra } = ending.deal;
  const handedOn =
    secondDeal && dealFrom(view.deal, secondDeal, nextBets(session), rules);
  const shuffleWaits =
    !!handedOn && isShuffleAfter(handedOn, round.shuffleAfter);
  const shuffle =
    round.shuffleAfter && !shuffleWaits
      ? shuffleAfter(dependencies, view.shoe)
      : undefined;
  const next = newRound(
    dependencies,
    session,
    shuffle?.shoe ?? view.shoe,
    round.number + 1,
    handedOn,
  );
  return [
    // A step of its own, so that the round reopens with what was typed.
    {
      type: "stake",
      edits: changedFields("rounds", round, { bets, insurance, extra }),
    },
    {
      type: "finishRound",
      edits: [
        set("rounds", round.id, {
          ...savedFields(view, saving),
          shuffleAfter: shuffleWaits ? 0 : round.shuffleAfter,
          createdAt: dependencies.now(),
        }),
        ...(shuffle?.edits ?? []),
        put("rounds", {
          ...next,
          shuffleAfter: shuffleWaits ? round.shuffleAfter : 0,
        }),
        ...cardEdits(next.id, handedOn?.cards),
      ],
    },
  ];
}

/**
 * The second deal of a finished round becomes a round after it, unresolved until the player
 * gives its result. If it is only how the next round began, it joins that one.
 */
function partingEdits(
  dependencies: Dependencies,
  state: State,
  view: RoundView,
  first: Card,
): Edit[] {
  const { round, next, session, rules } = view;
  const deal = dealFrom(view.deal, first, round.nextBets ?? round.bets, rules);
  const shuffledBefore =
    round.shuffleAfter > 0 && !isShuffleAfter(deal, round.shuffleAfter);
  const shoe = (shuffledBefore && view.shoeAfter) || view.shoe;
  const joined =
    next?.shoeId === shoe.id &&
    dealBegunEarly(deal, selectRoundView(state, next.id).deal, rules);
  if (joined) {
    const { cards, ...play } = joined;
    return [
      ...changedFields("rounds", next, play),
      ...cardEdits(next.id, cards),
    ];
  }
  const added = newRound(dependencies, session, shoe, round.number + 1);
  const saved = savedFields(
    { round: added, rules },
    { ending: unresolvedEnding(deal) },
  );
  return [
    shift("rounds", session.id, added.number, 1),
    put("rounds", { ...added, ...saved, createdAt: round.createdAt }),
    ...cardEdits(added.id, deal.cards),
  ];
}

/** Finishes the open round and opens the next, or corrects a finished one. */
export const saveResult =
  (roundId: string, saving: Saving): Attempt =>
  (dispatch, getState, dependencies) => {
    const view = selectRoundView(getState(), roundId);
    if (view.round.result === null)
      return dispatch(
        applyUndoable(view, ...finishing(dependencies, view, saving)),
      );
    const first = view.cards.find(({ id }) => id === saving.secondDeal?.id);
    const edits = [
      ...changedFields("rounds", view.round, savedFields(view, saving)),
      ...(first ? partingEdits(dependencies, getState(), view, first) : []),
    ];
    return dispatch(applyUndoable(view, { type: "correctRound", edits }));
  };

/** What ending the session does to the open round and its shoe. Cards still on the table are kept as an unresolved round. */
export function lastRoundEdits(
  dependencies: Dependencies,
  view: RoundView,
): Edit[] {
  const { round, deal } = view;
  const now = dependencies.now();
  const closing = set("shoes", view.shoe.id, { closedAt: now });
  if (deal.cards.length === 0)
    return [...markLeftBehind(view), drop("rounds", round.id), closing];
  return [
    set("rounds", round.id, {
      ...savedFields(view, { ending: unresolvedEnding(deal) }),
      createdAt: now,
    }),
    ...(round.shuffleAfter
      ? shuffleAfter(dependencies, { ...view.shoe, closedAt: now }).edits
      : [closing]),
  ];
}

/** Removes a finished round with its cards, and a shoe that held nothing else. */
export const removeRound =
  (roundId: string): Attempt =>
  (dispatch, getState) => {
    const view = selectRoundView(getState(), roundId);
    const { round, shoe, session, shoeRounds, shoeAfter } = view;
    if (round.result === null) return;
    const cards = getState().records.cards.filter(
      (card) => card.roundId === round.id,
    );
    const edits = [
      ...markLeftBehind(view),
      ...cards.map(({ id }) => drop("cards", id)),
      drop("rounds", round.id),
      shift("rounds", session.id, round.number + 1, -1),
    ];
    if (shoeRounds.length === 1 && shoeAfter)
      edits.push(
        drop("shoes", shoe.id),
        shift("shoes", session.id, shoe.index + 1, -1),
      );
    return dispatch(applyUndoable(view, { type: "removeRound", edits }));
  };
