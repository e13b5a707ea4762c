import { dealBefore, endingAs, spotOf } from "@blackjack/rules";
import { draftChanged } from "@/state/draft/slice";
import { set } from "@/state/records/edits";
import { recordsEdited } from "@/state/records/slice";
import { makeSandbox } from "@/state/sandbox";
import { startSession } from "@/state/session/thunks";
import { recordCard } from "@/state/table/cardThunks";
import { playMove } from "@/state/table/handThunks";
import { saveResult } from "@/state/table/resultThunks";
import { OPEN_ROUND, selectRoundView } from "@/state/table/roundView";
import { changeWager, markInsurance } from "@/state/table/stakeThunks";
import { undo } from "@/state/undo/thunks";
import { cardOf } from "../shorthand";

export const STAKE = 10_000;

/** Plays at the table through a phone's store. */
export const playOn = (phone) => ({
  view: (roundId = OPEN_ROUND) => selectRoundView(phone.state(), roundId),
  /** Each hand's cards, and "x2" after a doubled one. */
  hands(roundId) {
    const { deal } = phone.view(roundId);
    return deal.hands.map((_, index) => {
      const { cards, doubled } = spotOf(deal, index);
      return cards.join(" ") + (doubled ? " x2" : "");
    });
  },
  card: (row, index, roundId) =>
    phone
      .view(roundId)
      .cards.filter((card) => card.row === row)
      .at(index),
  start({ name = "Evening", ...rules } = {}) {
    phone.run(draftChanged(rules));
    phone.run(
      startSession({ name, startBalance: 500_000, defaultStake: STAKE }),
    );
  },
  deal(row, ranks) {
    for (const rank of ranks.split(" ").filter(Boolean))
      expect(phone.run(recordCard(OPEN_ROUND, row, rank))).toBeUndefined();
  },
  move: (kind, hand) => phone.run(playMove(OPEN_ROUND, { kind, hand })),
  /** Taps on the Table: "d6 m8 m8 split m3 double o10 toNextHand hand1 insure save". */
  enter(taps) {
    for (const tap of taps.split(" ").filter(Boolean)) {
      const card = cardOf(tap);
      if (card) phone.deal(card.row, card.rank);
      else if (tap === "insure") phone.run(markInsurance(OPEN_ROUND));
      else if (tap === "save") {
        const { state, ending } = phone.view().standing;
        expect(state).toBe("decided");
        expect(phone.run(saveResult(OPEN_ROUND, { ending }))).toBeUndefined();
      } else if (tap.startsWith("hand"))
        phone.move("select", Number(tap.slice(4)) - 1);
      else phone.move(tap);
    }
  },
  /** What a button of the result sheet would save, with any stake typed there. */
  saving(roundId, result, stake, secondDeal) {
    const { deal: whole, rules } = phone.view(roundId);
    const deal = secondDeal ? dealBefore(whole, secondDeal) : whole;
    const bets = deal.bets.map((bet) => stake ?? bet);
    return { ending: endingAs({ ...deal, bets }, result, rules), secondDeal };
  },
  save: (roundId, ...choice) =>
    phone.run(saveResult(roundId, phone.saving(roundId, ...choice))),
  /** Returns the finished round's id. */
  finish(result, stake) {
    const { id } = phone.view().round;
    expect(phone.save(id, result, stake)).toBeUndefined();
    return id;
  },
  setCredits: (credits) =>
    phone.run(
      recordsEdited([set("entitlements", phone.plan().id, { credits })]),
    ),
  undo: (roundId) => phone.run(undo(phone.view(roundId).session.id)),
});

/** A table with no database, for tests that play many games. */
export function sandboxTable(wager) {
  const store = makeSandbox();
  const table = { run: store.dispatch, state: store.getState };
  table.run(changeWager(wager));
  return Object.assign(table, playOn(table));
}
