import { StyleSheet, View } from "react-native";
import type { DialogProps } from "./props";
import { useDialog } from "./useDialog";

/** Fills its parent, and keeps the screen reader and the system's Back to itself. */
export function Dialog({
  label,
  testID,
  inFront = true,
  onDismiss,
  children,
}: DialogProps) {
  const dismiss = useDialog(onDismiss, inFront);
  return (
    <View
      testID={testID}
      role="dialog"
      aria-modal
      aria-label={label}
      onAccessibilityEscape={dismiss}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </View>
  );
}
