import { RANKS, type Rank } from "@blackjack/rules";
import { memo, useLayoutEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { Direction } from "@/components/ui/Direction";
import { Pane } from "@/components/ui/Pane";
import { layout } from "@/components/ui/Panel";
import { Txt } from "@/components/ui/Txt";
import { Touch } from "@/components/ui/tap/Touch";
import type { CardEntry, RowName } from "@/storage/schema";
import { RADIUS } from "@/theme/tokens";
import { themed } from "@/theme/useSkin";
import { useTextScale } from "@/theme/useTextScale";
import { CARD_WIDTH } from "./metrics";
import { useRound, useTally } from "./roundContext";

const RING = 3;

export type OnCard = (card: CardEntry) => void;

type Strip = {
  row: RowName;
  onCard: OnCard;
  width: number;
  showEnd: () => void;
  /** What a screen reader says of each rank in this row. */
  labels: ReadonlyMap<Rank, string>;
};

const CardChip = memo(function CardChip({
  card,
  label,
  width,
  onCard,
}: {
  card: CardEntry;
  label: string | undefined;
  width: number;
  onCard: OnCard;
}) {
  const styles = useStyles();
  return (
    <Touch
      testID={`card-${card.row}`}
      aria-label={label}
      onPress={() => onCard(card)}
      style={[styles.card, { width }]}
    >
      <Txt variant="heading" ink="cardInk" figure centered style={styles.face}>
        {card.rank}
      </Txt>
    </Touch>
  );
});

function Cards({ row, onCard, labels, width, showEnd }: Strip) {
  const styles = useStyles();
  const cards = useRound(({ rows }) => rows[row]);
  const count = cards.length;
  // A browser reports the scroller's new size only after painting the card out of view.
  useLayoutEffect(() => {
    if (process.env.EXPO_OS === "web" && count > 1) showEnd();
  }, [count, showEnd]);
  if (count === 0)
    return <View style={[styles.slot, { width: width - 2 * RING }]} />;
  return cards.map((card) => (
    <CardChip
      key={card.id}
      card={card}
      label={labels.get(card.rank)}
      width={width}
      onCard={onCard}
    />
  ));
}

/** Lies over the row's last card, so that no card redraws when a newer one comes. */
function NewestRing({
  row,
  label,
  width,
}: {
  row: RowName;
  label: string;
  width: number;
}) {
  const styles = useStyles();
  const newest = useTally(
    ({ cards, rows }) => cards.length > 0 && cards.at(-1) === rows[row].at(-1),
  );
  return (
    newest && (
      <View
        testID={`newest-${row}`}
        accessible
        role="img"
        aria-label={label}
        style={[styles.ring, { width, marginStart: -width }]}
      />
    )
  );
}

/** A row's cards, in order. A long row scrolls sideways and keeps its newest card in view. */
export function CardStrip({ row, onCard }: { row: RowName; onCard: OnCard }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const labels = new Map(
    RANKS.map((rank) => [
      rank,
      t("table.editCard", { row: t(`row.${row}`), rank }),
    ]),
  );
  const width = CARD_WIDTH * useTextScale();
  const scroller = useRef<ScrollView>(null);
  const showEnd = () => scroller.current?.scrollToEnd({ animated: false });
  return (
    <Direction dir="ltr" style={layout.fill}>
      <Pane>
        <ScrollView
          ref={scroller}
          horizontal
          contentContainerStyle={styles.cards}
          showsHorizontalScrollIndicator={false}
          onContentSizeChange={showEnd}
        >
          <Cards
            row={row}
            onCard={onCard}
            labels={labels}
            width={width}
            showEnd={showEnd}
          />
          <NewestRing row={row} label={t("table.newest")} width={width} />
        </ScrollView>
      </Pane>
    </Direction>
  );
}

const useStyles = themed((skin) => ({
  // The cards keep their order in every language, but stay beside the row's heading.
  cards: {
    flexGrow: 1,
    justifyContent: skin.rightToLeft ? "flex-end" : "flex-start",
  },
  card: { padding: RING },
  ring: {
    borderWidth: RING,
    borderRadius: RADIUS.card + RING,
    borderColor: skin.tones.purple.ink,
    pointerEvents: "none",
  },
  face: {
    top: 0,
    flexGrow: 1,
    lineHeight: 34,
    paddingTop: 2,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: skin.cardEdge,
    backgroundColor: skin.cardFace,
    overflow: "hidden",
  },
  slot: {
    margin: RING,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: skin.outline,
  },
}));
