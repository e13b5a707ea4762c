import { useEffect, useEffectEvent, useLayoutEffect } from "react";
import { strayTaps } from "../tap/strayTaps";
import { takeBack } from "./systemBack";

/** What a dialog does on every platform. Returns what the system's Back calls. */
export function useDialog(onDismiss: () => void, inFront: boolean) {
  function dismiss() {
    strayTaps.asked();
    onDismiss();
  }
  // Taking Back anew on each render would put a sheet ahead of the ad that lies over it.
  const onBack = useEffectEvent(dismiss);
  useEffect(() => (inFront ? takeBack(() => onBack()) : undefined), [inFront]);
  useLayoutEffect(() => {
    strayTaps.screenChanged();
    return strayTaps.screenChanged;
  }, []);
  return dismiss;
}
