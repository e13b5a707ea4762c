import {
  type PageQuery,
  readBalances,
  readRoundLines,
  readSession,
  readSessions,
} from "@/storage/history";
import type { Select } from "@/storage/sql";
import {
  findRound,
  readSessionHead,
  readShoes,
  shoesNeeded,
} from "@/storage/workingSet";
import type { Thunk } from "../makeStore";
import { selectProfile, selectProfileId } from "../profile/selectors";
import { recordsLoaded } from "../records/slice";
import { selectHasRound, selectRoundView } from "../table/roundView";

/** Every read names the signed-in profile, so none can reach another's records. */
const reading =
  <T>(
    query: (select: Select, profileId: string) => Promise<T>,
  ): Thunk<Promise<T>> =>
  async (_dispatch, getState, { database }) => {
    const profileId = selectProfileId(getState());
    return database.read((select) => query(select, profileId));
  };

export const loadSessions = (page: PageQuery) =>
  reading((select, profileId) => readSessions(select, profileId, page));

export const loadSessionSummary = (sessionId: string) =>
  reading(async (select, profileId) => {
    const session = await readSession(select, profileId, sessionId);
    return session
      ? { session, balances: await readBalances(select, session) }
      : null;
  });

export const loadRoundLines = (
  sessionId: string,
  page: PageQuery,
  onlyUnresolved: boolean,
) =>
  reading(async (select, profileId) =>
    (await readSession(select, profileId, sessionId))
      ? readRoundLines(select, sessionId, page, onlyUnresolved)
      : [],
  );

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
