import { createContext, useContext, useEffect, useState } from "react";
import {
  type GestureResponderEvent,
  StyleSheet,
  View,
  type ViewProps,
} from "react-native";
import { PRESSED_OPACITY } from "@/theme/tokens";
import { contains } from "./bounds";
import { fingers, type TapTarget } from "./fingers";
import { strayTaps } from "./strayTaps";
import { type QuickTapProps, useQuickTap } from "./useQuickTap";

type Target = TapTarget & { gliding(): boolean };

const TargetsContext = createContext(new Set<Target>());

/**
 * Android sends every finger's events to the view that the first finger hit,
 * so `touched` is trusted for a lone finger, and the others are found by position.
 */
function land(
  { nativeEvent }: GestureResponderEvent,
  targets: Set<Target>,
  touched?: Target,
) {
  for (const { identifier, pageX, pageY } of nativeEvent.changedTouches) {
    const at = { x: pageX, y: pageY };
    const target =
      nativeEvent.touches.length > 1
        ? [...targets].find(
            ({ bounds }) =>
              contains(bounds(), at) && !contains(strayTaps.covered(), at),
          )
        : touched;
    fingers.land(identifier, at, target?.gliding() ? undefined : target);
  }
}

const forEachFinger =
  (handle: typeof fingers.move) =>
  ({ nativeEvent }: GestureResponderEvent) => {
    for (const { identifier, pageX, pageY } of nativeEvent.changedTouches)
      handle(identifier, { x: pageX, y: pageY });
  };

const ACTIVATE = [{ name: "activate" }];

/** TalkBack's double tap is this action. VoiceOver has an event for it, and would read the action's name out. */
const forScreenReaders = (activate: () => void): ViewProps =>
  process.env.EXPO_OS === "ios"
    ? { onAccessibilityTap: activate }
    : { accessibilityActions: ACTIVATE, onAccessibilityAction: activate };

/** Surrounds a screen's quick taps, and hears every finger on them. */
export function QuickTapSurface(props: ViewProps) {
  const [targets] = useState(() => new Set<Target>());
  return (
    <TargetsContext value={targets}>
      <View
        {...props}
        onTouchStart={(event) => land(event, targets)}
        onTouchMove={forEachFinger(fingers.move)}
        onTouchEnd={forEachFinger(fingers.lift)}
        onTouchCancel={forEachFinger(fingers.cancel)}
      />
    </TargetsContext>
  );
}

/** A control that acts when a finger lifts on it, whatever other fingers are doing. */
export function QuickTap({ style, children, ...rest }: QuickTapProps) {
  const targets = useContext(TargetsContext);
  const { view, control, ring, viewProps } = useQuickTap(rest);
  const [pressed, showPressed] = useState(false);
  const [target] = useState<Target>(() => ({ ...control, showPressed }));

  useEffect(() => {
    targets.add(target);
    return () => void targets.delete(target);
  }, [targets, target]);

  return (
    <View
      ref={view}
      accessible
      {...viewProps}
      {...forScreenReaders(() => control.fire())}
      onTouchStart={(event) => {
        event.stopPropagation();
        land(event, targets, target);
      }}
      style={[
        style,
        pressed && styles.pressed,
        rest.disabled && styles.disabled,
      ]}
    >
      {children}
      {ring}
    </View>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: 0.4 },
});
