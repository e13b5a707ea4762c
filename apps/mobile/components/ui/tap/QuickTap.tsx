import { createContext, useContext, useEffect, useRef, useState } from "react";
import {
  type GestureResponderEvent,
  StyleSheet,
  View,
  type ViewProps,
} from "react-native";
import { PRESSED_OPACITY } from "@/theme/tokens";
import {
  contains,
  fingers,
  type QuickTapProps,
  type TapTarget,
} from "./fingers";
import { useTapAction } from "./useTapAction";

const ACTIVATE = [{ name: "activate" }];

const TargetsContext = createContext(new Set<TapTarget>());

/**
 * Android sends every finger's events to the view that the first finger hit,
 * so `touched` is trusted for a lone finger, and the others are found by position.
 */
function land(
  { nativeEvent }: GestureResponderEvent,
  targets: Set<TapTarget>,
  touched?: TapTarget,
) {
  for (const { identifier, pageX, pageY } of nativeEvent.changedTouches) {
    const target =
      nativeEvent.touches.length > 1
        ? [...targets].find(({ bounds }) => contains(bounds(), pageX, pageY))
        : touched;
    fingers.land(identifier, pageX, pageY, target);
  }
}

const forEachFinger =
  (handle: typeof fingers.move) =>
  ({ nativeEvent }: GestureResponderEvent) => {
    for (const { identifier, pageX, pageY } of nativeEvent.changedTouches)
      handle(identifier, pageX, pageY);
  };

/** Surrounds a screen's quick taps, and hears every finger on them. */
export function QuickTapSurface(props: ViewProps) {
  const [targets] = useState(() => new Set<TapTarget>());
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
export function QuickTap({
  onTap,
  anchor,
  disabled,
  style,
  children,
  ...rest
}: QuickTapProps) {
  const targets = useContext(TargetsContext);
  const { fire, ring } = useTapAction(anchor, onTap, disabled);
  const [pressed, showPressed] = useState(false);
  const view = useRef<View>(null);
  const [target] = useState<TapTarget>(() => ({
    bounds: () => view.current?.getBoundingClientRect(),
    showPressed,
    fire,
  }));

  useEffect(() => {
    targets.add(target);
    return () => void targets.delete(target);
  }, [targets, target]);

  return (
    <View
      ref={view}
      accessible
      role="button"
      aria-disabled={disabled}
      {...rest}
      accessibilityActions={ACTIVATE}
      onAccessibilityAction={target.fire}
      onTouchStart={(event) => {
        event.stopPropagation();
        land(event, targets, target);
      }}
      style={[style, pressed && styles.pressed, disabled && styles.disabled]}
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
