import type { Thunk } from "./makeStore";
import { busyChanged, type SlowTask } from "./statusSlice";

/** Runs a slow task unless one of its kind is under way, so that a double tap has one effect. */
export const oneAtATime =
  <T>(task: SlowTask, run: Thunk<Promise<T>>): Thunk<Promise<T | "busy">> =>
  async (dispatch, getState) => {
    if (getState().status.busy[task]) return "busy";
    dispatch(busyChanged({ task, busy: true }));
    try {
      return await dispatch(run);
    } finally {
      dispatch(busyChanged({ task, busy: false }));
    }
  };
