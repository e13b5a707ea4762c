import { StyleSheet, Text } from "react-native";
import { RADIUS } from "@/theme/tokens";
import { CELL_HEIGHT, type ChartCellProps } from "./cellLook";

/** League Spartan sits high on its line. */
const TEXT_DROP = 2;
/** Beyond this, eleven columns no longer hold "Dh" or "10" on one line. */
const MAX_TEXT_SCALE = 1.3;

export function ChartCell({
  role,
  look,
  wide,
  label,
  testID,
  text,
}: ChartCellProps) {
  return (
    <Text
      testID={testID}
      role={role}
      aria-label={label}
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      style={[styles.cell, wide && styles.wide, look]}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    paddingTop: TEXT_DROP,
    fontSize: 13,
    lineHeight: CELL_HEIGHT - TEXT_DROP,
    includeFontPadding: false,
    textAlign: "center",
    borderRadius: RADIUS.card,
  },
  wide: { flex: 1.5 },
});
