import { type KeyboardEvent, useLayoutEffect } from "react";
import { StyleSheet, View } from "react-native";
import { watchPointers } from "./pointers";
import { type QuickTapProps, useQuickTap } from "./useQuickTap";
import "./quickTap.css";

const IN_BROWSER: object = {
  dataSet: { quickTap: "" },
  onKeyDown: (event: KeyboardEvent) =>
    event.repeat && event.key === "Enter" && event.preventDefault(),
};

export const QuickTapSurface = View;

export function QuickTap({
  onTap,
  anchor,
  disabled,
  repeats,
  style,
  children,
  ...rest
}: QuickTapProps) {
  const { view, control, ring } = useQuickTap({
    onTap,
    anchor,
    disabled,
    repeats,
  });
  useLayoutEffect(() => {
    if (view.current instanceof Element)
      watchPointers(view.current, control.fire);
  }, [view, control]);
  return (
    <View
      ref={view}
      role="button"
      aria-disabled={disabled}
      {...rest}
      {...IN_BROWSER}
      style={[style, disabled && styles.disabled]}
    >
      {children}
      {ring}
    </View>
  );
}

const styles = StyleSheet.create({ disabled: { opacity: 0.4 } });
