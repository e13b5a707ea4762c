import { useLayoutEffect, useRef, useState } from "react";
import { type Anchor, useSpot } from "./Spotlight";

/** `fire` stays the same function, and does what the control's latest props and the tutorial say. */
export function useTapAction(
  anchor: Anchor | undefined,
  onTap: () => void,
  disabled?: boolean,
) {
  const { act, ring } = useSpot(anchor, disabled ? () => {} : onTap);
  const latest = useRef(act);
  const [fire] = useState(() => () => latest.current());
  useLayoutEffect(() => {
    latest.current = act;
  });
  return { fire, ring };
}
