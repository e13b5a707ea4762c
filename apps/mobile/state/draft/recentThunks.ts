import { type RecentTable, readRecentTables } from "@/storage/recentTables";
import { reading } from "../history/thunks";
import type { Thunk } from "../makeStore";
import { everyRuleMarked } from "./confirmations";
import { isSameTable, selectDraftRules } from "./selectors";
import { draftChanged } from "./slice";

const RECENT_TABLES = 3;

export const loadRecentTables = () =>
  reading((select, profileId) =>
    readRecentTables(select, profileId, RECENT_TABLES),
  );

/** What was confirmed for one table says nothing about another. */
export const returnToTable =
  ({ rules, stake }: RecentTable): Thunk =>
  (dispatch, getState) => {
    const drafted = selectDraftRules(getState());
    const confirmed = isSameTable(rules, drafted)
      ? drafted.confirmed
      : everyRuleMarked(false);
    dispatch(draftChanged({ ...rules, confirmed, tableStake: stake }));
  };
