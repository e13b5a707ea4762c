import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { AppState } from "react-native";

const TAG = "table";

/** A browser drops its wake lock when the page is hidden, and may refuse one to save power. */
export function useScreenAwake() {
  useFocusEffect(
    useCallback(() => {
      let held = activateKeepAwakeAsync(TAG).catch(() => {});
      const listener = AppState.addEventListener("change", (state) => {
        if (state === "active")
          held = activateKeepAwakeAsync(TAG).catch(() => {});
      });
      return () => {
        listener.remove();
        held.then(() => deactivateKeepAwake(TAG)).catch(() => {});
      };
    }, []),
  );
}
