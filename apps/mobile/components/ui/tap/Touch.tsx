import type { ReactNode } from "react";
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";
import { PRESSED_OPACITY } from "@/theme/tokens";
import { type Anchor, useSpot } from "./Spotlight";
import { notePress } from "./StrayTapGuard";

export type TouchProps = Omit<
  PressableProps,
  "style" | "children" | "onPress"
> & {
  onPress: () => void;
  anchor?: Anchor;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

/** The base of every ordinary control. */
export function Touch({
  onPress,
  anchor,
  style,
  children,
  ...rest
}: TouchProps) {
  const { act, ring } = useSpot(anchor, onPress);
  return (
    <Pressable
      role="button"
      {...rest}
      onPress={(event) => {
        notePress(event);
        act();
      }}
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
