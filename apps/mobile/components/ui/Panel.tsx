import { StyleSheet, View, type ViewProps } from "react-native";
import { RADIUS, SPACE } from "@/theme/tokens";
import { styleEach, themed } from "@/theme/useSkin";

export function Panel({ style, ...rest }: ViewProps) {
  return <View {...rest} style={[usePanelStyles().panel, style]} />;
}

/** Children side by side. */
export function Line({ style, ...rest }: ViewProps) {
  return <View {...rest} style={[layout.line, style]} />;
}

export const layout = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: SPACE.s },
  stack: { gap: SPACE.s },
  // Without the minimum, a browser keeps text as wide as its longest word.
  fill: { flex: 1, minWidth: 0 },
  middle: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.m,
    padding: SPACE.l,
  },
});

export const usePanelStyles = themed((skin) => ({
  panel: {
    padding: 12,
    gap: SPACE.s,
    borderRadius: RADIUS.panel,
    borderWidth: 1,
    borderColor: skin.border,
    backgroundColor: skin.panel,
  },
}));

export const useTints = themed((skin) =>
  styleEach(skin.tones, ({ tint }) => ({ backgroundColor: tint })),
);
