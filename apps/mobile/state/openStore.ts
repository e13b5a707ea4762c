import type { OpenDatabase } from "@/storage/openDatabase";
import type { Dependencies } from "./dependencies";
import { makeStore, type Thunk } from "./makeStore";
import { resumeProfile } from "./profile/thunks";
import { selectActiveSession } from "./session/selectors";
import { lossChanged } from "./statusSlice";
import { OPEN_ROUND, selectRoundView } from "./table/roundView";
import { toggleMissedCards } from "./table/shoeThunks";

/** Goes back to what the database holds. Cards may be among what it lacks, so the shoe is marked. */
const recoverFromLoss =
  (detail: string): Thunk<Promise<void>> =>
  async (dispatch, getState) => {
    dispatch(lossChanged(detail));
    await dispatch(resumeProfile());
    if (
      selectActiveSession(getState()) &&
      !selectRoundView(getState(), OPEN_ROUND).shoeRounds.some(
        ({ missedCards }) => missedCards,
      )
    )
      dispatch(toggleMissedCards());
  };

/** A store with the records of whoever is signed in. */
export async function openStore(
  dependencies: Dependencies & { database: OpenDatabase },
) {
  const store = makeStore(dependencies);
  await store.dispatch(resumeProfile());
  let recovery: Promise<void> | undefined;
  dependencies.database.watchLosses((detail) => {
    recovery = store.dispatch(recoverFromLoss(detail)).catch(console.warn);
  });
  await recovery;
  return store;
}
