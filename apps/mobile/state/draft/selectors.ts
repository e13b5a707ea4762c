import {
  type Decks,
  FIRST_RULES,
  type KnownRules,
  MAX_START_BALANCE,
  MONEY_UNIT,
  RULE_KEYS,
  type TableRules,
} from "@blackjack/rules";
import { createSelector } from "@reduxjs/toolkit";
import { TABLE_KEYS, type TableSetup } from "@/storage/recentTables";
import type { State } from "../makeStore";
import {
  balanceOf,
  selectLatestRules,
  selectLatestSession,
} from "../session/selectors";
import { rulesMarked } from "./confirmations";

const FIRST_BALANCE = 500 * MONEY_UNIT;
const FIRST_STAKE = 10 * MONEY_UNIT;

export type ChosenRules = KnownRules & { decks: Decks };

export const isSameTable = (a: TableSetup, b: TableSetup) =>
  TABLE_KEYS.every((key) => a[key] === b[key]);

export const selectDraftRules = createSelector(
  [(state: State) => state.draft, selectLatestRules],
  (draft, latest): ChosenRules => {
    const values = Object.fromEntries(
      RULE_KEYS.map((key) => [key, draft[key] ?? (latest ?? FIRST_RULES)[key]]),
    ) as TableRules;
    return {
      ...values,
      decks: draft.decks ?? latest?.decks ?? 6,
      confirmed: rulesMarked(
        (key) => draft.confirmedValues?.[key] === values[key],
      ),
    };
  },
);

/** What the form starts with where nothing is typed. */
export const selectOffered = createSelector(
  [(state: State) => state.draft.tableStake, selectLatestSession],
  (tableStake, latest) => ({
    number: (latest?.number ?? 0) + 1,
    balance: latest
      ? Math.min(Math.max(balanceOf(latest), 0), MAX_START_BALANCE)
      : FIRST_BALANCE,
    stake: tableStake ?? latest?.defaultStake ?? FIRST_STAKE,
  }),
);
