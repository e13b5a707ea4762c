import { RANKS, type Rank } from "@blackjack/rules";
import type { ReactNode } from "react";
import {
  type StyleProp,
  StyleSheet,
  View,
  type ViewProps,
  type ViewStyle,
} from "react-native";
import { Direction } from "@/components/ui/Direction";
import { RADIUS, TARGET } from "@/theme/tokens";

const LINES = [RANKS.slice(0, 7), RANKS.slice(7)];

/** The 13 ranks on two lines of seven places. The 10 takes two of them. */
export function RankGrid({
  gap,
  drawKey,
  ...rest
}: ViewProps & {
  gap: number;
  drawKey: (rank: Rank, shape: StyleProp<ViewStyle>) => ReactNode;
}) {
  const wide = [styles.key, { flexGrow: 2, flexBasis: gap }];
  return (
    <Direction dir="ltr" {...rest} style={[styles.grid, { gap }]}>
      {LINES.map((ranks) => (
        <View key={ranks[0]} style={[styles.line, { gap }]}>
          {ranks.map((rank) =>
            drawKey(rank, rank === "10" ? wide : styles.key),
          )}
        </View>
      ))}
    </Direction>
  );
}

const styles = StyleSheet.create({
  grid: { flexGrow: 1 },
  line: { flexGrow: 1, flexDirection: "row" },
  key: {
    flexGrow: 1,
    flexBasis: 0,
    minHeight: TARGET,
    justifyContent: "center",
    borderRadius: RADIUS.field,
  },
});
