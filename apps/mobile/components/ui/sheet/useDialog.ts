import { useEffect, useEffectEvent, useLayoutEffect } from "react";
import { strayTaps } from "../tap/strayTaps";
import { takeBack } from "./systemBack";

export function useDialog(onDismiss: () => void, inFront: boolean) {
  const dismiss = useEffectEvent(() => {
    strayTaps.asked();
    onDismiss();
  });
  useEffect(() => (inFront ? takeBack(() => dismiss()) : undefined), [inFront]);
  useLayoutEffect(() => {
    strayTaps.screenChanged();
    return strayTaps.screenChanged;
  }, []);
}
