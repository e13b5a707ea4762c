import {
  type Confirmations,
  type Decks,
  type Money,
  RULE_KEYS,
  type TableRules,
  withRulesChanged,
} from "@blackjack/rules";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { Thunk } from "../makeStore";
import { profileOpened } from "../records/slice";
import { selectDraftRules } from "./selectors";

type Fields = TableRules & {
  name: string;
  balance: string;
  stake: string;
  decks: Decks;
  /** The last stake at the recent table that was picked. */
  tableStake: Money;
};

export type DraftChange = Partial<Fields & { confirmed: Confirmations }>;

/**
 * What has been changed on the New session form, kept while the player looks elsewhere.
 * The other rules follow the latest session, so the draft keeps the values that were confirmed.
 */
type Draft = Partial<Fields & { confirmedValues: Partial<TableRules> }>;

export const draftSlice = createSlice({
  name: "draft",
  initialState: {} as Draft,
  reducers: {
    draftEdited: (draft, { payload }: PayloadAction<Draft>) => ({
      ...draft,
      ...payload,
    }),
    draftUsed: () => ({}),
  },
  extraReducers: (builder) => builder.addCase(profileOpened, () => ({})),
});

export const { draftUsed } = draftSlice.actions;

export const draftChanged =
  (change: DraftChange): Thunk =>
  (dispatch, getState) => {
    const { confirmed, ...fields } = change;
    const rules = withRulesChanged(selectDraftRules(getState()), change);
    const confirmedValues = Object.fromEntries(
      RULE_KEYS.filter((key) => rules.confirmed[key]).map((key) => [
        key,
        rules[key],
      ]),
    );
    dispatch(draftSlice.actions.draftEdited({ ...fields, confirmedValues }));
  };
