import { type ReactNode, useContext, useRef } from "react";
import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type View,
  type ViewStyle,
} from "react-native";
import { PRESSED_OPACITY } from "@/theme/tokens";
import { ViewportContext } from "./QuickTapScroller";
import { type Anchor, useSpot } from "./Spotlight";
import { strayTaps } from "./strayTaps";

export type TouchProps = Omit<
  PressableProps,
  "style" | "children" | "onPress"
> & {
  onPress: () => void;
  anchor?: Anchor;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

/** A press from a keyboard or a screen reader has none. */
function fingerOf(event: GestureResponderEvent | undefined) {
  const { pageX, pageY } = event?.nativeEvent ?? {};
  return pageX && pageY ? { x: pageX, y: pageY } : undefined;
}

/** The base of every ordinary control. */
export function Touch({
  onPress,
  anchor,
  style,
  children,
  ...rest
}: TouchProps) {
  const { act, ring } = useSpot(anchor, onPress);
  const amongKeys = !!useContext(ViewportContext);
  const view = useRef<View>(null);

  function press(event: GestureResponderEvent) {
    const finger = fingerOf(event);
    // The key next to it has to stay live.
    const within =
      finger && amongKeys ? view.current?.getBoundingClientRect() : undefined;
    strayTaps.asked(finger, within);
    act();
  }

  return (
    <Pressable
      ref={view}
      role="button"
      {...rest}
      onPress={press}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        rest.disabled && styles.disabled,
      ]}
    >
      {children}
      {ring}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: 0.4 },
});
