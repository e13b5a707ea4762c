import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import { Direction } from "@/components/ui/Direction";
import { LayoutBoundary } from "../LayoutBoundary";
import { SMALLEST_CARD, useMetrics } from "../metrics";

/** The rest of a row's width, which runs left to right in every language. Its child is told how wide that is. */
export function CardSpace({
  height,
  children,
}: {
  height: number;
  children: (room: number) => ReactNode;
}) {
  const [room, setRoom] = useState(useMetrics().width);
  return (
    <Direction
      dir="ltr"
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width || room)}
      style={[styles.space, { height }]}
    >
      <LayoutBoundary style={styles.line}>{children(room)}</LayoutBoundary>
    </Direction>
  );
}

const styles = StyleSheet.create({
  space: { flex: 1, minWidth: 2 * SMALLEST_CARD },
  line: { flexDirection: "row" },
});
