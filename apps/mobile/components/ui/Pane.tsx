import { StyleSheet, View, type ViewProps } from "react-native";

/** Fills its parent and takes no size from its content, so a change inside lays out nothing around it. */
export function Pane({ style, ...rest }: ViewProps) {
  return <View {...rest} style={[styles.pane, style]} />;
}

const styles = StyleSheet.create({
  pane: {
    ...StyleSheet.absoluteFill,
    ...(process.env.EXPO_OS === "web" && { contain: "size layout" }),
  },
});
