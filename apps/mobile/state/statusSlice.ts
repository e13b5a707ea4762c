import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

export type SlowTask = "signIn" | "billing" | "ad" | "export";

const IDLE: Record<SlowTask, boolean> = {
  signIn: false,
  billing: false,
  ad: false,
  export: false,
};

export const statusSlice = createSlice({
  name: "status",
  initialState: { savingFails: false, busy: IDLE },
  reducers: {
    savingChanged(status, { payload }: PayloadAction<{ failing: boolean }>) {
      status.savingFails = payload.failing;
    },
    busyChanged(
      status,
      { payload }: PayloadAction<{ task: SlowTask; busy: boolean }>,
    ) {
      status.busy[payload.task] = payload.busy;
    },
  },
});

export const { savingChanged, busyChanged } = statusSlice.actions;
