import { outcomeByPlayer, ranksOf, spotOf } from "@blackjack/rules";
import { useLayoutEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { Txt } from "@/components/ui/Txt";
import { Touch } from "@/components/ui/tap/Touch";
import { useAppDispatch } from "@/state/hooks";
import { playMove } from "@/state/table/handThunks";
import { RADIUS } from "@/theme/tokens";
import { themed } from "@/theme/useSkin";
import { useMetrics } from "../metrics";
import { useRound, useRoundId } from "../roundContext";
import { bestTotalText, DOUBLED } from "../totalText";
import {
  arrangeHands,
  FRAME,
  HAND_GAP,
  type HandPlace,
  MORE_WIDTH,
} from "./arrangeHands";
import {
  CardChips,
  faceOf,
  type OnCard,
  RankOnCard,
  useCardStyles,
} from "./CardChips";

type HandProps = HandPlace & { index: number; height: number; onCard: OnCard };

function Hand({
  index,
  width,
  marginStart,
  cardWidth,
  height,
  onCard,
}: HandProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const cardStyles = useCardStyles();
  const dispatch = useAppDispatch();
  const roundId = useRoundId();
  const cards = useRound((view) =>
    view.cards.filter(
      ({ row, handIndex }) => row === "me" && handIndex === index,
    ),
  );
  const { selected, doubled, surrendered, newest } = useRound((view) => ({
    selected: view.selected === index,
    doubled: spotOf(view.deal, index).doubled,
    surrendered: outcomeByPlayer(view.deal, index) === "surrender",
    newest:
      view.cards.at(-1)?.row === "me" && view.cards.at(-1)?.handIndex === index,
  }));
  const ranks = ranksOf(cards);
  const total = bestTotalText(ranks);
  const place = { width: cardWidth, height: height - 2 * FRAME };
  const tab = {
    testID: `hand-${index + 1}`,
    "aria-label": [
      t("row.hand", { number: index + 1 }),
      total,
      doubled && t("table.doubled"),
      surrendered && t("result.surrender"),
    ]
      .filter(Boolean)
      .join(", "),
    role: "radio",
    "aria-checked": selected,
    onPress: () => dispatch(playMove(roundId, { kind: "select", hand: index })),
  } as const;
  const figures = (
    <>
      <Txt
        variant="smallStrong"
        ink={selected ? "neutral" : "muted"}
        figure
        centered
      >
        {ranks.length === 1 && cardWidth > 0 ? "" : total}{" "}
      </Txt>
      {(doubled || surrendered) && (
        <Txt
          variant="fineStrong"
          ink={doubled ? "gold" : "red"}
          figure
          centered
        >
          {doubled ? DOUBLED : "½"}
        </Txt>
      )}
    </>
  );

  if (selected)
    return (
      <View style={[styles.hand, styles.selected, { width, marginStart }]}>
        <CardChips cards={cards} newest={newest} onCard={onCard} {...place} />
        <Touch {...tab} style={styles.figures}>
          {figures}
        </Touch>
      </View>
    );
  return (
    <Touch {...tab} style={[styles.hand, { width, marginStart }]}>
      {cardWidth > 0 &&
        cards.map(({ id, rank }) => (
          <View
            key={id}
            style={[cardStyles.card, styles.resting, faceOf(place)]}
          >
            <RankOnCard rank={rank} {...place} />
          </View>
        ))}
      <View style={styles.figures}>{figures}</View>
    </Touch>
  );
}

/** All my hands, across the boxes. The selected one is framed, and always in view. */
export function Hands({
  height,
  room,
  onCard,
}: {
  height: number;
  room: number;
  onCard: OnCard;
}) {
  const styles = useStyles();
  const metrics = useMetrics();
  const counts = useRound(({ deal }) =>
    deal.hands.map((_, index) => spotOf(deal, index).cards.length),
  );
  const boxes = useRound(({ deal }) => deal.hands.map(({ box }) => box));
  const selected = useRound((view) => view.selected);
  const scroller = useRef<ScrollView>(null);
  const { places, offset, hidden } = arrangeHands(
    counts.map((cards, index) => ({
      cards,
      opensBox: boxes[index] !== boxes[index - 1],
    })),
    selected,
    room,
    height,
    metrics.textScale,
  );
  const showSelected = () =>
    scroller.current?.scrollTo({ x: offset, animated: false });

  useLayoutEffect(() => {
    if (hidden > 0) showSelected();
  });

  const more = hidden > 0 && (
    <Txt
      testID="more-hands"
      variant="fineStrong"
      figure
      centered
      style={[styles.more, { width: MORE_WIDTH * metrics.textScale }]}
    >{`+${hidden}`}</Txt>
  );
  return (
    <>
      {offset > 0 && more}
      <ScrollView
        ref={scroller}
        horizontal
        scrollEnabled={hidden > 0}
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={
          process.env.EXPO_OS === "web" ? undefined : showSelected
        }
        contentContainerStyle={styles.hands}
      >
        {[...places.entries()].map(([index, place]) => (
          <Hand
            key={index}
            index={index}
            height={height}
            onCard={onCard}
            {...place}
          />
        ))}
      </ScrollView>
      {offset === 0 && more}
    </>
  );
}

const useStyles = themed((skin) => ({
  hands: {
    flexGrow: 1,
    gap: HAND_GAP,
    justifyContent: skin.rightToLeft ? "flex-end" : "flex-start",
  },
  more: { flexShrink: 0, alignSelf: "center" },
  hand: {
    flexDirection: "row",
    padding: 1,
    borderWidth: FRAME - 1,
    borderRadius: RADIUS.field,
    borderColor: skin.rows.me.key,
  },
  selected: { borderColor: skin.tones.blue.ink },
  resting: { borderColor: skin.restingCard, backgroundColor: skin.restingCard },
  figures: { flex: 1, justifyContent: "center" },
}));
