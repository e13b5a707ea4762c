import { StyleSheet, View } from "react-native";
import { TARGET } from "@/theme/tokens";
import { useMetrics } from "../metrics";
import { useRound } from "../roundContext";
import { totalText } from "../totalText";
import type { OnCard } from "./CardChips";
import { CardSpace } from "./CardSpace";
import { CardStrip } from "./CardStrip";
import { Hands } from "./Hands";
import { MoveButtons } from "./MoveButtons";
import { stripStyles } from "./Row";
import { RowTotal } from "./RowTotal";

const CARD_SHARE = 0.8;

/** One hand lies beside the buttons. Several take a line of their own where there is room, and the heading's place where not. */
export function MyStrip({ onCard }: { onCard: OnCard }) {
  const { strip, roomy, crowded, textScale } = useMetrics();
  const several = useRound(({ deal }) => deal.hands.length > 1);
  const ownLine = crowded || (several && roomy);
  const underButtons = roomy ? strip.me - TARGET * textScale - 2 : strip.me;
  const height = ownLine
    ? underButtons
    : Math.round(strip.me * (roomy ? CARD_SHARE : 1));
  const cards = several ? (
    <CardSpace height={height}>
      {(room) => <Hands height={height} room={room} onCard={onCard} />}
    </CardSpace>
  ) : (
    <CardStrip row="me" height={height} onCard={onCard} />
  );
  return (
    <View style={[styles.lines, !crowded && { height: strip.me }]}>
      <View
        style={[stripStyles.line, styles.top, crowded && stripStyles.wrapping]}
      >
        {(ownLine || !several) && (
          <RowTotal row="me" of={({ spot }) => totalText(spot.cards)} />
        )}
        {!ownLine && cards}
        <MoveButtons several={several} />
      </View>
      {ownLine && <View style={stripStyles.line}>{cards}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: 2 },
  top: { flexGrow: 1, justifyContent: "space-between" },
});
