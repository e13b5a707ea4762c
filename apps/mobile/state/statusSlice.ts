import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { Failure } from "@/storage/failures";

export type SlowTask = "signIn" | "google" | "billing" | "ad" | "export";

const IDLE: Record<SlowTask, boolean> = {
  signIn: false,
  google: false,
  billing: false,
  ad: false,
  export: false,
};

type Status = {
  savingFails: boolean;
  savingFailure: Failure | null;
  /** Why entries were given up, until the player has read of it. */
  loss: string | null;
  busy: typeof IDLE;
};

const ALL_WELL: Status = {
  savingFails: false,
  savingFailure: null,
  loss: null,
  busy: IDLE,
};

export const statusSlice = createSlice({
  name: "status",
  initialState: ALL_WELL,
  reducers: {
    savingChanged(
      status,
      { payload }: PayloadAction<{ failing: Failure | null }>,
    ) {
      status.savingFails = payload.failing !== null;
      status.savingFailure = payload.failing;
    },
    lossChanged(status, { payload }: PayloadAction<string | null>) {
      status.loss = payload;
    },
    busyChanged(
      status,
      { payload }: PayloadAction<{ task: SlowTask; busy: boolean }>,
    ) {
      status.busy[payload.task] = payload.busy;
    },
  },
});

export const { savingChanged, lossChanged, busyChanged } = statusSlice.actions;
