import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

function onReturnToApp(check: () => void) {
  const listener = AppState.addEventListener("change", check);
  return () => listener.remove();
}

const currentZone = () => new Intl.DateTimeFormat().resolvedOptions().timeZone;

/** A `key` for what shows times, so that it is drawn again in a new time zone. */
export const useTimeZone = () =>
  useSyncExternalStore(onReturnToApp, currentZone);
