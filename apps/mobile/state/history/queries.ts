import type { PageQuery, SessionSummary } from "@/storage/history";
import type { RoundLine } from "@/storage/roundLines";
import type { Session } from "@/storage/schema";
import { queries } from "../queries";
import { loadRoundLines, loadSessionSummary, loadSessions } from "./thunks";

export const PAGE_SIZE = 60;

const NEWEST_FIRST = {
  initialPageParam: { before: Number.MAX_SAFE_INTEGER, limit: PAGE_SIZE },
  getNextPageParam(page: { number: number }[]) {
    const last = page[PAGE_SIZE - 1];
    return last && { before: last.number, limit: PAGE_SIZE };
  },
};

export const historyQueries = queries.injectEndpoints({
  endpoints: (build) => ({
    sessions: build.infiniteQuery<Session[], void, PageQuery>({
      infiniteQueryOptions: NEWEST_FIRST,
      query: ({ pageParam }) => loadSessions(pageParam),
      providesTags: ["sessions"],
    }),
    earlierSessions: build.query<Session[], PageQuery>({
      query: loadSessions,
      providesTags: ["sessions"],
    }),
    sessionSummary: build.query<SessionSummary | null, string>({
      query: loadSessionSummary,
      providesTags: ["sessions"],
    }),
    rounds: build.infiniteQuery<
      RoundLine[],
      { sessionId: string; onlyUnresolved: boolean },
      PageQuery
    >({
      infiniteQueryOptions: NEWEST_FIRST,
      query: ({ queryArg, pageParam }) =>
        loadRoundLines(queryArg.sessionId, pageParam, queryArg.onlyUnresolved),
    }),
  }),
});

export const {
  useSessionsInfiniteQuery,
  useEarlierSessionsQuery,
  useSessionSummaryQuery,
  useRoundsInfiniteQuery,
} = historyQueries;
