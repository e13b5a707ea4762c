import {
  findRound,
  readSessionHead,
  readShoes,
  shoesNeeded,
} from "@/storage/workingSet";
import { reading } from "../history/thunks";
import type { Thunk } from "../makeStore";
import { selectProfile } from "../profile/selectors";
import { recordsLoaded } from "../records/slice";
import { selectHasRound, selectRoundView } from "../table/roundView";

/** Brings a round into memory with its shoe and the shoe before. False if there is no such round. */
export const loadRound =
  (roundId: string): Thunk<Promise<boolean>> =>
  async (dispatch, getState) => {
    if (selectHasRound(getState(), roundId)) {
      const { round, previous } = selectRoundView(getState(), roundId);
      if (previous || round.number === 1) return true;
    }
    const { profiles, sessions, shoes } = getState().records;
    const loaded = await dispatch(
      reading(async (select, profileId) => {
        const place = await findRound(select, profileId, roundId);
        if (!place) return null;
        const { sessionId } = place;
        const missing = shoesNeeded(place.shoeIndex, []);
        for (const shoe of shoes)
          if (shoe.sessionId === sessionId) missing.delete(shoe.index);
        const hasHead = sessions.some(({ id }) => id === sessionId);
        return {
          ...(!hasHead && (await readSessionHead(select, sessionId))),
          ...(await readShoes(select, sessionId, missing)),
        };
      }),
    );
    if (!loaded || selectProfile(getState())?.id !== profiles[0]?.id)
      return false;
    dispatch(recordsLoaded(loaded));
    return true;
  };
