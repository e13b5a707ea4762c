import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

export const statusSlice = createSlice({
  name: "status",
  initialState: { savingFails: false, busy: false },
  reducers: {
    savingChanged(status, { payload }: PayloadAction<{ failing: boolean }>) {
      status.savingFails = payload.failing;
    },
    busyChanged(status, { payload }: PayloadAction<boolean>) {
      status.busy = payload;
    },
  },
});

export const { savingChanged, busyChanged } = statusSlice.actions;
