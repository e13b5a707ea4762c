import { memo, useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { Direction } from "@/components/ui/Direction";
import { layout } from "@/components/ui/Panel";
import { Touch } from "@/components/ui/Touch";
import { Txt } from "@/components/ui/Txt";
import type { CardEntry, RowName } from "@/storage/schema";
import { RADIUS } from "@/theme/tokens";
import { themed } from "@/theme/useSkin";
import { useRound } from "./roundContext";

export type OnCard = (card: CardEntry) => void;

const CardChip = memo(function CardChip({
  card,
  newest,
  onCard,
}: {
  card: CardEntry;
  newest: boolean;
  onCard: OnCard;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t("table.editCard", {
    row: t(`row.${card.row}`),
    rank: card.rank,
  });
  return (
    <Touch
      testID={`card-${card.row}`}
      aria-label={newest ? `${label}. ${t("table.newest")}` : label}
      onPress={() => onCard(card)}
      style={[styles.place, newest && styles.newest]}
    >
      <Txt variant="heading" ink="cardInk" figure centered style={styles.face}>
        {card.rank}
      </Txt>
    </Touch>
  );
});

function Cards({ row, onCard }: { row: RowName; onCard: OnCard }) {
  const styles = useStyles();
  const cards = useRound(({ rows }) => rows[row]);
  const newestId = useRound(({ cards: all }) =>
    all.at(-1)?.row === row ? all.at(-1)?.id : undefined,
  );
  if (cards.length === 0) return <View style={styles.slot} />;
  return cards.map((card) => (
    <CardChip
      key={card.id}
      card={card}
      newest={card.id === newestId}
      onCard={onCard}
    />
  ));
}

/** A row's cards, in order. A long row scrolls sideways and keeps its newest card in view. */
export function CardStrip({ row, onCard }: { row: RowName; onCard: OnCard }) {
  const styles = useStyles();
  const scroller = useRef<ScrollView>(null);
  return (
    <Direction dir="ltr" style={layout.fill}>
      <ScrollView
        ref={scroller}
        horizontal
        contentContainerStyle={styles.cards}
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={() =>
          scroller.current?.scrollToEnd({ animated: false })
        }
      >
        <Cards row={row} onCard={onCard} />
      </ScrollView>
    </Direction>
  );
}

const useStyles = themed((skin) => ({
  // The cards keep their order in every language, but stay beside the row's heading.
  cards: {
    flexGrow: 1,
    justifyContent: skin.rightToLeft ? "flex-end" : "flex-start",
  },
  place: { minWidth: 38, padding: 3, borderRadius: RADIUS.card + 2 },
  newest: { backgroundColor: skin.tones.purple.ink },
  face: {
    top: 0,
    flexGrow: 1,
    paddingTop: 8,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: skin.cardEdge,
    backgroundColor: skin.cardFace,
    overflow: "hidden",
  },
  slot: {
    width: 32,
    margin: 3,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: skin.outline,
  },
}));
