import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { layout } from "@/components/ui/Panel";
import { QuickTapSurface } from "@/components/ui/tap/QuickTap";
import { QuickTapScroller } from "@/components/ui/tap/QuickTapScroller";
import { LayoutBoundary } from "./LayoutBoundary";
import { GUTTER, MetricsContext, useScreenMetrics } from "./metrics";
import type { OnCard } from "./rows/CardChips";
import { DealerStrip } from "./rows/DealerStrip";
import type { OnKey } from "./rows/Keypad";
import { MyStrip } from "./rows/MyStrip";
import { OthersStrip } from "./rows/OthersStrip";
import { Row } from "./rows/Row";

/** The three rows, with panels between the dealer's and mine and buttons below. */
export function Board({
  onFelt,
  panels,
  dock,
  heightTaken,
  onKey,
  onCard,
}: {
  /** Beside the dealer's cards. */
  onFelt?: ReactNode;
  panels: ReactNode;
  dock: ReactNode;
  heightTaken?: number;
  onKey: OnKey;
  onCard: OnCard;
}) {
  const metrics = useScreenMetrics(heightTaken);
  const { gap } = metrics;
  return (
    <MetricsContext value={metrics}>
      <QuickTapSurface style={layout.fill}>
        <QuickTapScroller contentContainerStyle={[styles.rows, { gap }]}>
          <Row row="dealer" onKey={onKey}>
            <DealerStrip onCard={onCard}>{onFelt}</DealerStrip>
          </Row>
          <View style={{ height: metrics.panel }}>
            <LayoutBoundary style={[styles.panels, { gap }]}>
              {panels}
            </LayoutBoundary>
          </View>
          <Row row="me" onKey={onKey}>
            <MyStrip onCard={onCard} />
          </Row>
          <Row row="others" onKey={onKey}>
            <OthersStrip onCard={onCard} />
          </Row>
        </QuickTapScroller>
        <View style={[styles.dock, { gap, paddingTop: gap }]}>{dock}</View>
      </QuickTapSurface>
    </MetricsContext>
  );
}

const styles = StyleSheet.create({
  rows: { flexGrow: 1, paddingHorizontal: GUTTER },
  panels: { flexDirection: "row" },
  dock: { flexDirection: "row", flexWrap: "wrap", padding: GUTTER },
});
