import {
  findRound,
  readPlay,
  readSessionHead,
  shoesNeeded,
} from "@/storage/workingSet";
import type { State, Thunk } from "../makeStore";
import { selectProfile, selectProfileId } from "../profile/selectors";
import { recordsLoaded } from "../records/slice";
import { selectHasRound, selectRoundView } from "./roundView";

/** Whether a finished round is in memory, with the shoes on either side of its own. */
function selectIsEditable(state: State, roundId: string): boolean {
  if (!selectHasRound(state, roundId)) return false;
  const { round, session, shoe, shoeRounds, shoeBefore, shoeAfter } =
    selectRoundView(state, roundId);
  const endsSession = shoeRounds.some(
    ({ number }) => number >= session.roundCount,
  );
  return (
    round.result !== null &&
    (!!shoeBefore || shoe.index === 1) &&
    (!!shoeAfter || endsSession)
  );
}

/** Brings into memory what a round's editor needs. False if there is no such round. */
export const loadRound =
  (roundId: string): Thunk<Promise<boolean>> =>
  async (dispatch, getState, { database }) => {
    if (selectIsEditable(getState(), roundId)) return true;
    const profileId = selectProfileId(getState());
    const { sessions, shoes } = getState().records;
    const loaded = await database.read(async (select) => {
      const place = await findRound(select, profileId, roundId);
      if (!place) return;
      const head = await readSessionHead(select, place.sessionId);
      const missing = shoesNeeded(
        head.shoes,
        place.shoeIndex,
        head.undoActions,
      ).filter(({ id }) => !shoes.some((shoe) => shoe.id === id));
      const hasHead = sessions.some(({ id }) => id === place.sessionId);
      return { ...(!hasHead && head), ...(await readPlay(select, missing)) };
    });
    if (!loaded || selectProfile(getState())?.id !== profileId) return false;
    dispatch(recordsLoaded(loaded));
    return true;
  };
