import type { ThunkAction, UnknownAction } from "@reduxjs/toolkit";
import { type BaseQueryFn, createApi } from "@reduxjs/toolkit/query/react";

type Read = ThunkAction<Promise<unknown>, never, never, UnknownAction>;

const runRead: BaseQueryFn<Read, unknown, string> = (read, { dispatch }) =>
  dispatch(
    read as ThunkAction<Promise<unknown>, unknown, unknown, UnknownAction>,
  ).then(
    (data) => ({ data }),
    (error) => ({ error: String(error) }),
  );

/**
 * What screens read from outside memory; an endpoint's query is the thunk that
 * reads it. A result lasts as long as its screen, and no longer than the sign-in.
 */
export const queries = createApi({
  reducerPath: "queries",
  baseQuery: runRead,
  keepUnusedDataFor: 0,
  tagTypes: ["sessions"],
  endpoints: () => ({}),
});
