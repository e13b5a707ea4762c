import type { Confirmations, Decks, TableRules } from "@blackjack/rules";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { profileOpened } from "../records/slice";

/** What has been changed on the New session form, kept while the player looks elsewhere. */
export type Draft = Partial<
  TableRules & {
    name: string;
    balance: string;
    stake: string;
    decks: Decks;
    confirmed: Confirmations;
  }
>;

export const draftSlice = createSlice({
  name: "draft",
  initialState: {} as Draft,
  reducers: {
    draftChanged: (draft, { payload }: PayloadAction<Draft>) => ({
      ...draft,
      ...payload,
    }),
    draftUsed: () => ({}),
  },
  extraReducers: (builder) => builder.addCase(profileOpened, () => ({})),
});

export const { draftChanged, draftUsed } = draftSlice.actions;
