import { useSyncExternalStore } from "react";
import { AppState } from "react-native";
import type { Entitlement } from "@/storage/schema";
import { useAppDispatch, useAppSelector } from "../hooks";
import { canPay, isVip, selectEntitlement } from "./selectors";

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

/** Something about the plan that depends on the time, and changes by itself as the plan runs out. */
export function usePlanNow<T extends boolean | number>(
  read: (plan: Entitlement, now: number) => T,
): T {
  const dispatch = useAppDispatch();
  const plan = useAppSelector(selectEntitlement);
  return useSyncExternalStore(plan.vip ? onTimePassing : never, () =>
    dispatch((_dispatch, _getState, { now }) => read(plan, now())),
  );
}

export const useVip = () => usePlanNow(isVip);
export const useCanPay = () => usePlanNow(canPay);
