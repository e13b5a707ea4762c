import {
  type Decks,
  FIRST_RULES,
  RULE_KEYS,
  type TableRules,
} from "@blackjack/rules";
import { createSelector } from "@reduxjs/toolkit";
import type { Confirmations } from "@/storage/schema";
import type { State } from "../makeStore";
import { selectLatestRules } from "../records/selectors";

export type ChosenRules = TableRules & {
  decks: Decks;
  confirmed: Confirmations;
};

/** The deck count is chosen on the form itself, which confirms it. */
const UNCONFIRMED = {
  ...Object.fromEntries(RULE_KEYS.map((key) => [key, false])),
  decks: true,
} as Confirmations;

export const selectDraftRules = createSelector(
  [(state: State) => state.draft, selectLatestRules],
  (draft, latest): ChosenRules => ({
    ...(Object.fromEntries(
      RULE_KEYS.map((key) => [key, draft[key] ?? (latest ?? FIRST_RULES)[key]]),
    ) as TableRules),
    decks: draft.decks ?? latest?.decks ?? 6,
    confirmed: draft.confirmed ?? UNCONFIRMED,
  }),
);
