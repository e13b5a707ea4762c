import { useLayoutEffect, useRef, useState } from "react";
import type { QuickTapProps } from "./fingers";
import { useSpot } from "./Spotlight";

/** `fire` stays the same function, and does what the control's latest props and the tutorial say. */
export function useTapAction(
  testID: QuickTapProps["testID"],
  onTap: () => void,
  disabled?: boolean,
) {
  const { act, ring } = useSpot(testID, disabled ? () => {} : onTap);
  const latest = useRef(act);
  const [fire] = useState(() => () => latest.current());
  useLayoutEffect(() => {
    latest.current = act;
  });
  return { fire, ring };
}
