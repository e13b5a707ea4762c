import type { RecentTable } from "@/storage/recentTables";
import { queries } from "../queries";
import { loadRecentTables } from "./recentThunks";

export const { useRecentTablesQuery } = queries.injectEndpoints({
  endpoints: (build) => ({
    recentTables: build.query<RecentTable[], void>({ query: loadRecentTables }),
  }),
});
