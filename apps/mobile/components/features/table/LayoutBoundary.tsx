import { StyleSheet, View, type ViewProps } from "react-native";

/** For a box of a fixed size that is out of the flow. */
export const CONTAINED: object =
  process.env.EXPO_OS === "web" ? { contain: "size layout" } : {};

/** Fills its parent and takes no size from its content, so what a tap changes inside lays out nothing around it. */
export function LayoutBoundary({ style, ...rest }: ViewProps) {
  return <View {...rest} style={[styles.boundary, style]} />;
}

const styles = StyleSheet.create({
  boundary: { ...StyleSheet.absoluteFill, ...CONTAINED },
});
