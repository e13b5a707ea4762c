import { cardsIn, type RowName } from "@blackjack/rules";
import { useLayoutEffect, useRef } from "react";
import { ScrollView, View } from "react-native";
import { Txt } from "@/components/ui/Txt";
import type { RoundView } from "@/state/table/roundView";
import { themed } from "@/theme/useSkin";
import { SMALLEST_CARD, useMetrics } from "../metrics";
import { useRound } from "../roundContext";
import { CardChips, faceOf, type OnCard, useCardStyles } from "./CardChips";
import { CardSpace } from "./CardSpace";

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

type Strip = { row: RowName; height: number; lines: number; room: number };

function useArranging({ row, height, lines, room }: Strip) {
  const narrowest = Math.round(SMALLEST_CARD * useMetrics().textScale);
  const widest = Math.round((height / lines) * CARD_SHAPE);
  return ({ deal }: RoundView) =>
    arrange(cardsIn(deal, row).length, lines, room, narrowest, widest);
}

function HiddenCount(strip: Strip) {
  const styles = useStyles();
  const { hidden, rest } = useRound(useArranging(strip));
  return (
    hidden > 0 && (
      <Txt
        testID={`more-${strip.row}`}
        variant="fineStrong"
        figure
        centered
        style={[styles.more, { width: rest }]}
      >
        {`+${hidden}`}
      </Txt>
    )
  );
}

function Cards({
  onCard,
  showEnd,
  ...strip
}: Strip & { onCard: OnCard; showEnd: () => void }) {
  const { row, lines } = strip;
  const styles = useCardStyles();
  const cards = useRound((view) =>
    view.cards.filter((card) => card.row === row),
  );
  const newest = useRound((view) => view.cards.at(-1)?.row === row);
  const { width, hidden } = useRound(useArranging(strip));
  const place = { width, height: Math.floor(strip.height / lines) };

  // A browser reports the scroller's new size only after painting the card out of view.
  useLayoutEffect(() => {
    if (hidden > 0) showEnd();
  });

  if (cards.length === 0)
    return <View style={[styles.card, styles.slot, faceOf(place)]} />;
  return <CardChips cards={cards} newest={newest} onCard={onCard} {...place} />;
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
  const scroller = useRef<ScrollView>(null);
  const showEnd = () => scroller.current?.scrollToEnd({ animated: false });
  return (
    <CardSpace height={height}>
      {(room) => (
        <>
          <HiddenCount row={row} height={height} lines={lines} room={room} />
          <ScrollView
            ref={scroller}
            horizontal={lines === 1}
            nestedScrollEnabled
            bounces={false}
            showsHorizontalScrollIndicator={false}
            showsVerticalScrollIndicator={false}
            onContentSizeChange={
              process.env.EXPO_OS === "web" ? undefined : showEnd
            }
            contentContainerStyle={[styles.cards, lines > 1 && styles.wrapping]}
          >
            <Cards
              row={row}
              height={height}
              lines={lines}
              room={room}
              onCard={onCard}
              showEnd={showEnd}
            />
          </ScrollView>
        </>
      )}
    </CardSpace>
  );
}

const useStyles = themed((skin) => ({
  more: { flexShrink: 0, alignSelf: "center" },
  // The cards keep their order in every language, but stay beside the row's heading.
  cards: {
    flexGrow: 1,
    flexDirection: "row",
    justifyContent: skin.rightToLeft ? "flex-end" : "flex-start",
  },
  wrapping: { flexWrap: "wrap", alignContent: "flex-start" },
}));
