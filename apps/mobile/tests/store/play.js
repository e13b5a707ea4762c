import { draftChanged } from "@/state/draft/slice";
import { startSession } from "@/state/session/thunks";
import { recordCard } from "@/state/table/cardThunks";
import { saveResult } from "@/state/table/resultThunks";
import { OPEN_ROUND, selectRoundView } from "@/state/table/roundView";
import { undo } from "@/state/undo/steps";

export const STAKE = 10_000;

/** Plays at the table through a phone's store. */
export const playOn = (phone) => ({
  view: (roundId = OPEN_ROUND) => selectRoundView(phone.state(), roundId),
  hands: () => phone.view().hands.map(({ cards }) => cards.join(" ")),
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
  save: (roundId, result, stake = STAKE) =>
    phone.run(saveResult(roundId, { result, stake })),
  /** Returns the finished round's id. */
  finish(result, stake) {
    const { id } = phone.view().round;
    expect(phone.save(id, result, stake)).toBeUndefined();
    return id;
  },
  undo: (roundId = OPEN_ROUND) => phone.run(undo(roundId)),
});
