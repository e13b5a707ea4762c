import {
  type Confirmations,
  type Decks,
  FIRST_RULES,
  RULE_KEYS,
  type TableRules,
} from "@blackjack/rules";
import { createSelector } from "@reduxjs/toolkit";
import type { State } from "../makeStore";
import { selectLatestRules } from "../session/selectors";
import { everyRuleMarked } from "./confirmations";

export type ChosenRules = TableRules & {
  decks: Decks;
  confirmed: Confirmations;
};

export const selectDraftRules = createSelector(
  [(state: State) => state.draft, selectLatestRules],
  (draft, latest): ChosenRules => ({
    ...(Object.fromEntries(
      RULE_KEYS.map((key) => [key, draft[key] ?? (latest ?? FIRST_RULES)[key]]),
    ) as TableRules),
    decks: draft.decks ?? latest?.decks ?? 6,
    confirmed: draft.confirmed ?? everyRuleMarked(false),
  }),
);
