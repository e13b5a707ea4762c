import { useAppDispatch } from "@/state/hooks";
import { asClaim, type Saving, saveResult } from "@/state/table/resultThunks";
import { useRound } from "./roundContext";
import type { OpenSheet } from "./sheets/TableSheet";

/** Saves the round in one tap, or offers the ways out of a win that has no credit. */
export function useSave(open: (sheet: OpenSheet) => void) {
  const dispatch = useAppDispatch();
  // The round is named by its id, so a second tap can't finish the next one.
  const roundId = useRound(({ round }) => round.id);
  return (saving: Saving) => {
    if (dispatch(saveResult(roundId, saving)))
      open({
        kind: "blocked",
        asUnresolved: saveResult(roundId, asClaim(saving)),
      });
  };
}
