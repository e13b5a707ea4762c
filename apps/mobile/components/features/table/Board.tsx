import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Pane } from "@/components/ui/Pane";
import { layout } from "@/components/ui/Panel";
import { QuickTapSurface } from "@/components/ui/tap/QuickTap";
import { QuickTapScroller } from "@/components/ui/tap/QuickTapScroller";
import { useStrayTapGuard } from "@/components/ui/tap/StrayTapGuard";
import { useCrowding, useTextScale } from "@/theme/useTextScale";
import { CardRow } from "./CardRow";
import type { OnCard } from "./CardStrip";
import { ADVICE_HEIGHT, GUTTER } from "./metrics";

/** The three rows, with panels between the dealer's and mine and buttons below. */
export function Board({
  panels,
  dock,
  onCard,
}: {
  panels: ReactNode;
  dock: ReactNode;
  onCard: OnCard;
}) {
  // Crowded text wraps onto more lines.
  const height = ADVICE_HEIGHT * useTextScale() * useCrowding();
  useStrayTapGuard();
  return (
    <QuickTapSurface style={layout.fill}>
      <QuickTapScroller contentContainerStyle={styles.rows}>
        <CardRow row="dealer" onCard={onCard} />
        <View style={{ height }}>
          <Pane style={styles.line}>{panels}</Pane>
        </View>
        <CardRow row="me" onCard={onCard} />
        <CardRow row="others" onCard={onCard} />
      </QuickTapScroller>
      <View style={[styles.line, styles.dock]}>{dock}</View>
    </QuickTapSurface>
  );
}

const styles = StyleSheet.create({
  rows: { flexGrow: 1, gap: GUTTER, paddingHorizontal: GUTTER },
  line: { flexDirection: "row", gap: GUTTER },
  dock: { flexWrap: "wrap", padding: GUTTER },
});
