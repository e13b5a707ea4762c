import type { KeyboardEvent } from "react";
import { StyleSheet, View } from "react-native";
import type { QuickTapProps } from "./fingers";
import { watchPointers } from "./pointers";
import { useTapAction } from "./useTapAction";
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
  style,
  children,
  ...rest
}: QuickTapProps) {
  const { fire, ring } = useTapAction(anchor, onTap, disabled);
  return (
    <View
      ref={(view) => {
        if (view instanceof Element) watchPointers(view, fire);
      }}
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
