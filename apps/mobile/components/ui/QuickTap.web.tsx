import {
  type KeyboardEvent,
  type MouseEvent,
  type PointerEvent,
  type TouchEvent,
  useLayoutEffect,
  useRef,
} from "react";
import { StyleSheet, View } from "react-native";
import { fingers, type QuickTapProps } from "./fingers";
import { useSpot } from "./Spotlight";
import "./quickTap.css";

/** A click this soon after a pointer lifted is that same tap again. */
const ECHO_MS = 300;
const MARK = { quickTap: "" };

const FOLLOW_FINGER = {
  onPointerMove: ({ pointerId, clientX, clientY }: PointerEvent) =>
    fingers.move(pointerId, clientX, clientY),
  onPointerCancel: ({ pointerId }: PointerEvent) => fingers.cancel(pointerId),
  onPointerLeave: ({ pointerId }: PointerEvent) => fingers.cancel(pointerId),
  // Spares the browser the mouse events and the click that it would make up before painting.
  onTouchEnd: (event: TouchEvent) => event.cancelable && event.preventDefault(),
  onContextMenu: (event: MouseEvent) => event.preventDefault(),
  onKeyDown: (event: KeyboardEvent) =>
    event.repeat && event.key === "Enter" && event.preventDefault(),
};

export const QuickTapSurface = View;

export function QuickTap({
  onTap,
  disabled,
  style,
  children,
  ...rest
}: QuickTapProps) {
  const { act, ring } = useSpot(rest.testID, disabled ? () => {} : onTap);
  const latest = useRef(act);
  const liftedAt = useRef(-ECHO_MS);
  useLayoutEffect(() => {
    latest.current = act;
  });

  const handlers: object = {
    ...FOLLOW_FINGER,
    dataSet: MARK,
    onPointerDown({
      pointerId,
      clientX,
      clientY,
      button,
      currentTarget,
    }: PointerEvent) {
      if (button !== 0) return;
      fingers.land(pointerId, clientX, clientY, {
        bounds: () => currentTarget.getBoundingClientRect(),
        showPressed: (pressed) =>
          currentTarget.toggleAttribute("data-pressed", pressed),
        fire: () => latest.current(),
      });
    },
    onPointerUp({ pointerId, clientX, clientY, timeStamp }: PointerEvent) {
      liftedAt.current = timeStamp;
      fingers.lift(pointerId, clientX, clientY);
    },
    // The keyboard and screen readers click with no pointer.
    onClick({ timeStamp }: MouseEvent) {
      if (timeStamp - liftedAt.current >= ECHO_MS) latest.current();
    },
  };

  return (
    <View
      role="button"
      aria-disabled={disabled}
      {...rest}
      {...handlers}
      style={[style, disabled && styles.disabled]}
    >
      {children}
      {ring}
    </View>
  );
}

const styles = StyleSheet.create({ disabled: { opacity: 0.4 } });
