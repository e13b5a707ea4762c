import { useFocusEffect } from "expo-router";
import { useCallback, useRef } from "react";
import { AppState } from "react-native";
import { showDueAd } from "@/state/entitlement/thunks";
import { useAppDispatch } from "@/state/hooks";

/** Full-screen ads show on Home alone: when the app opens on it, and on coming back from play. */
export function useHomeAds() {
  const dispatch = useAppDispatch();
  const visited = useRef(false);
  useFocusEffect(
    useCallback(() => {
      let onHome = true;
      // An ad that can't be shown is simply not shown.
      const show = (occasion: "leftTable" | "appOpened") =>
        dispatch(showDueAd(occasion, () => onHome)).catch(() => {});
      show(visited.current ? "leftTable" : "appOpened");
      visited.current = true;
      const listener = AppState.addEventListener(
        "change",
        (state) => state === "active" && show("appOpened"),
      );
      return () => {
        onHome = false;
        listener.remove();
      };
    }, [dispatch]),
  );
}
