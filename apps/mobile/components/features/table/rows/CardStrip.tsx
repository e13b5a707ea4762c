import type { RowName } from "@blackjack/rules";
import { useLayoutEffect, useRef, useState } from "react";
import { ScrollView, View } from "react-native";
import { Direction } from "@/components/ui/Direction";
import { Txt } from "@/components/ui/Txt";
import { themed } from "@/theme/useSkin";
import { SMALLEST_CARD, useMetrics } from "../metrics";
import { useRound } from "../roundContext";
import { CardChips, faceOf, type OnCard, useCardStyles } from "./CardChips";

const CARD_SHAPE = 0.76;

/** Cards narrow to make room. Past the narrowest, the earliest scroll out of view and one place goes to their count. */
function arrange(
  count: number,
  lines: number,
  room: number,
  narrowest: number,
  widest: number,
) {
  const width = Math.max(
    narrowest,
    Math.min(widest, Math.floor(room / Math.ceil(Math.max(1, count) / lines))),
  );
  const places = Math.max(2, Math.floor(room / width));
  if (count <= places * lines) return { width, hidden: 0, rest: 0 };
  const perLine = places - 1;
  return {
    width,
    rest: Math.floor(room - perLine * width),
    hidden:
      lines === 1
        ? count - perLine
        : (Math.ceil(count / perLine) - lines) * perLine,
  };
}

/** A row's cards in order, with the newest always in view. */
export function CardStrip({
  row,
  height,
  lines = 1,
  onCard,
}: {
  row: RowName;
  height: number;
  lines?: number;
  onCard: OnCard;
}) {
  const styles = useStyles();
  const cardStyles = useCardStyles();
  const metrics = useMetrics();
  const cards = useRound((view) =>
    view.cards.filter((card) => card.row === row),
  );
  const newest = useRound((view) => view.cards.at(-1)?.row === row);
  const [room, setRoom] = useState(metrics.width);
  const scroller = useRef<ScrollView>(null);
  const narrowest = Math.round(SMALLEST_CARD * metrics.textScale);
  const { width, hidden, rest } = arrange(
    cards.length,
    lines,
    room,
    narrowest,
    Math.round((height / lines) * CARD_SHAPE),
  );
  const place = { width, height: Math.floor(height / lines) };
  const showEnd = () => scroller.current?.scrollToEnd({ animated: false });

  // A browser reports the scroller's new size only after painting the card out of view.
  useLayoutEffect(() => {
    if (hidden > 0) showEnd();
  });

  return (
    <Direction
      dir="ltr"
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width || room)}
      style={[styles.strip, { height }]}
    >
      {hidden > 0 && (
        <Txt
          testID={`more-${row}`}
          variant="fineStrong"
          figure
          centered
          style={[styles.more, { width: rest }]}
        >
          {`+${hidden}`}
        </Txt>
      )}
      <ScrollView
        ref={scroller}
        horizontal={lines === 1}
        nestedScrollEnabled
        scrollEnabled={hidden > 0}
        showsHorizontalScrollIndicator={false}
        showsVerticalScrollIndicator={false}
        onContentSizeChange={
          process.env.EXPO_OS === "web" ? undefined : showEnd
        }
        contentContainerStyle={[styles.cards, lines > 1 && styles.wrapping]}
      >
        {cards.length === 0 && (
          <View style={[cardStyles.card, cardStyles.slot, faceOf(place)]} />
        )}
        <CardChips cards={cards} newest={newest} onCard={onCard} {...place} />
      </ScrollView>
    </Direction>
  );
}

const useStyles = themed((skin) => ({
  strip: { flex: 1, minWidth: 3 * SMALLEST_CARD, flexDirection: "row" },
  more: { alignSelf: "center" },
  // The cards keep their order in every language, but stay beside the row's heading.
  cards: {
    flexGrow: 1,
    flexDirection: "row",
    justifyContent: skin.rightToLeft ? "flex-end" : "flex-start",
  },
  wrapping: { flexWrap: "wrap", alignContent: "flex-start" },
}));
