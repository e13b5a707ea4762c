import { csvHeader, csvRounds } from "@/lib/csv";
import {
  type PageQuery,
  readBalances,
  readRoundLines,
  readSession,
  readSessions,
} from "@/storage/history";
import type { Session } from "@/storage/schema";
import type { Select } from "@/storage/sql";
import {
  findRound,
  readSessionHead,
  readShoes,
  shoesNeeded,
} from "@/storage/workingSet";
import type { Thunk } from "../makeStore";
import { oneAtATime } from "../oneAtATime";
import { isVip, selectPlan } from "../plan/selectors";
import { selectProfile, selectProfileId } from "../profile/selectors";
import { selectHasRound, selectRoundView } from "./roundView";
import { recordsLoaded } from "./slice";

const EVERYTHING: PageQuery = { before: Number.MAX_SAFE_INTEGER, limit: -1 };

/** Every read names the signed-in profile, so none can reach another's records. */
const reading =
  <T>(
    query: (select: Select, profileId: string) => Promise<T>,
  ): Thunk<Promise<T>> =>
  async (_dispatch, getState, { vault }) => {
    const profileId = selectProfileId(getState());
    return vault.read((select) => query(select, profileId));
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

const sessionAsCsv = (session: Session) =>
  reading(async (select) =>
    csvRounds(
      session.name,
      (await readRoundLines(select, session.id, EVERYTHING)).reverse(),
    ),
  );

/** One session, or all of them. Each is read in its own turn, so saves are not held up. */
export const exportCsv = (only?: Session) =>
  oneAtATime<"done" | "needsPlan" | "failed">(
    async (dispatch, getState, { now, shareCsv }) => {
      const plan = selectPlan(getState());
      if (!isVip(plan, now()) && plan.credits < 1) return "needsPlan";
      try {
        const sessions = only
          ? [only]
          : (await dispatch(loadSessions(EVERYTHING))).reverse();
        const parts = [csvHeader()];
        for (const session of sessions)
          parts.push(await dispatch(sessionAsCsv(session)));
        await shareCsv(
          only
            ? `blackjack-session-${only.number}.csv`
            : "blackjack-history.csv",
          parts.join(""),
        );
        return "done";
      } catch {
        return "failed";
      }
    },
  );
