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

export function QuickTap({ style, children, ...rest }: QuickTapProps) {
  const { view, control, ring, viewProps } = useQuickTap(rest);
  useLayoutEffect(() => {
    if (view.current instanceof Element)
      watchPointers(view.current, control.fire);
  }, [view, control]);
  return (
    <View
      ref={view}
      {...viewProps}
      {...IN_BROWSER}
      style={[style, rest.disabled && styles.disabled]}
    >
      {children}
      {ring}
    </View>
  );
}

const styles = StyleSheet.create({ disabled: { opacity: 0.4 } });
