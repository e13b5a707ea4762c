import { useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { useAppDispatch, useAppSelector } from "../hooks";
import { isVip, selectEntitlement } from "./selectors";

const CHECK_MS = 1000;

function onTimePassing(check: () => void) {
  const timer = setInterval(check, CHECK_MS);
  const foreground = AppState.addEventListener("change", check);
  return () => {
    clearInterval(timer);
    foreground.remove();
  };
}

const never = () => () => {};

/** Turns false by itself when the plan expires. */
export function useVip(): boolean {
  const dispatch = useAppDispatch();
  const plan = useAppSelector(selectEntitlement);
  return useSyncExternalStore(plan.vip ? onTimePassing : never, () =>
    dispatch((_dispatch, _getState, { now }) => isVip(plan, now())),
  );
}
