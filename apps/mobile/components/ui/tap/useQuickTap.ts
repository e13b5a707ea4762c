import {
  type ReactNode,
  useContext,
  useLayoutEffect,
  useRef,
  useState,
} from "react";
import type { View, ViewProps } from "react-native";
import { clip, type Point } from "./bounds";
import { ViewportContext } from "./QuickTapScroller";
import { type Anchor, useSpot } from "./Spotlight";
import { strayTaps } from "./strayTaps";

type Behaviour = {
  onTap: () => void;
  anchor?: Anchor;
  disabled?: boolean;
  /** Two quick taps are meant as two, as on a card key. */
  repeats?: boolean;
};

export type QuickTapProps = Behaviour &
  Pick<
    ViewProps,
    | "testID"
    | "style"
    | "role"
    | "aria-label"
    | "accessibilityHint"
    | "aria-selected"
    | "aria-checked"
  > & { children: ReactNode };

/** `control` stays the same object, and does what the latest props and the tutorial say. */
export function useQuickTap({
  onTap,
  anchor,
  disabled,
  repeats,
  ...rest
}: Omit<QuickTapProps, "style" | "children">) {
  const { act, ring } = useSpot(anchor, onTap);
  const viewport = useContext(ViewportContext);
  const view = useRef<View>(null);
  const latest = useRef({ act, disabled, repeats });
  useLayoutEffect(() => {
    latest.current = { act, disabled, repeats };
  });
  const [control] = useState(() => {
    /** The part that is in sight. */
    const bounds = () =>
      view.current
        ? clip(view.current.getBoundingClientRect(), viewport?.bounds())
        : undefined;
    return {
      bounds,
      gliding: () => !!viewport?.gliding(),
      fire(finger?: Point) {
        const { act, disabled, repeats } = latest.current;
        // Another finger may have taken the control away since this one landed.
        if (disabled || !view.current) return;
        if (!repeats) strayTaps.asked(finger, finger && bounds());
        act();
      },
    };
  });
  const viewProps: ViewProps = {
    role: "button",
    "aria-disabled": disabled,
    ...rest,
  };
  return { view, control, ring, viewProps };
}
