import {
  type PageQuery,
  readSession,
  readSessions,
  readSummary,
} from "@/storage/history";
import { readRoundLines } from "@/storage/roundLines";
import type { Select } from "@/storage/sql";
import type { Thunk } from "../makeStore";
import { selectProfileId } from "../profile/selectors";

/** Every read names the signed-in profile, so none can reach another's records. */
export const reading =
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
    return session ? readSummary(select, session) : null;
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
