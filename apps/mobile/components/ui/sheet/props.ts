import type { ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";

export const CLOSING_DRAG_PX = 120;

export type DialogProps = {
  label: string;
  testID?: string;
  /** False while another screen lies over the dialog's own. */
  inFront?: boolean;
  /** The system's Back, or Escape. */
  onDismiss: () => void;
  children: ReactNode;
};

export type DrawerProps = {
  /** The part that it is dragged by. */
  grip: ReactNode;
  onDraggedAway: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
};
