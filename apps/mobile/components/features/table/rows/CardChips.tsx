import { memo } from "react";
import { useTranslation } from "react-i18next";
import { Touch } from "@/components/ui/tap/Touch";
import type { CardEntry } from "@/storage/schema";
import { RADIUS } from "@/theme/tokens";
import { themed } from "@/theme/useSkin";
import { SizedTxt } from "../SizedTxt";

export type OnCard = (card: CardEntry) => void;

/** A card's place: the card, and a margin around it. */
type Place = { width: number; height: number };

const MARGIN = 1;

export const faceOf = ({ width, height }: Place) => ({
  width: width - 2 * MARGIN,
  height: height - 2 * MARGIN,
});

export const rankSizeIn = ({ width, height }: Place) =>
  Math.round(Math.min(width * 0.66, height * 0.56));

const CardChip = memo(function CardChip({
  card,
  newest,
  width,
  height,
  onCard,
}: Place & { card: CardEntry; newest: boolean; onCard: OnCard }) {
  const { t } = useTranslation();
  const styles = useCardStyles();
  const label = t("table.editCard", {
    row: t(`row.${card.row}`),
    rank: card.rank,
  });
  return (
    <Touch
      testID={`card-${card.row}`}
      aria-label={label}
      onPress={() => onCard(card)}
      style={[styles.card, newest && styles.newest, faceOf({ width, height })]}
    >
      <SizedTxt
        size={rankSizeIn({ width, height })}
        ink="cardInk"
        figure
        centered
        allowFontScaling={false}
      >
        {card.rank}
      </SizedTxt>
    </Touch>
  );
});

/** The round's newest card has a ring. */
export function CardChips({
  cards,
  newest,
  ...rest
}: Place & { cards: readonly CardEntry[]; newest: boolean; onCard: OnCard }) {
  return cards.map((card) => (
    <CardChip
      key={card.id}
      card={card}
      newest={newest && card === cards.at(-1)}
      {...rest}
    />
  ));
}

export const useCardStyles = themed((skin) => ({
  card: {
    margin: MARGIN,
    justifyContent: "center",
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: skin.cardEdge,
    backgroundColor: skin.cardFace,
  },
  newest: {
    outlineWidth: 3,
    outlineOffset: -2,
    outlineStyle: "solid",
    outlineColor: skin.newestCard,
  },
  slot: {
    borderStyle: "dashed",
    borderColor: skin.outline,
    backgroundColor: "transparent",
  },
}));
