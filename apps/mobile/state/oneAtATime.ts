import type { Thunk } from "./makeStore";
import { busyChanged } from "./statusSlice";

/** Runs a slow task unless one is under way, so that a double tap has one effect. */
export const oneAtATime =
  <T>(task: Thunk<Promise<T>>): Thunk<Promise<T | "busy">> =>
  async (dispatch, getState) => {
    if (getState().status.busy) return "busy";
    dispatch(busyChanged(true));
    try {
      return await dispatch(task);
    } finally {
      dispatch(busyChanged(false));
    }
  };
