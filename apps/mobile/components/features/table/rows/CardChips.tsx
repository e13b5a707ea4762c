import type { TFunction } from "i18next";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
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

export function RankOnCard({
  rank,
  width,
  height,
}: Place & Pick<CardEntry, "rank">) {
  return (
    <SizedTxt
      size={Math.round(Math.min(width * 0.66, height * 0.56))}
      ink="cardInk"
      figure
      centered
      allowFontScaling={false}
    >
      {rank}
    </SizedTxt>
  );
}

const CardChip = memo(function CardChip({
  card,
  t,
  onCard,
  ...place
}: Place & { card: CardEntry; t: TFunction; onCard: OnCard }) {
  const { row, rank } = card;
  return (
    <Touch
      testID={`card-${row}`}
      aria-label={t("table.editCard", { row: t(`row.${row}`), rank })}
      onPress={() => onCard(card)}
      style={[useCardStyles().card, faceOf(place)]}
    >
      <RankOnCard rank={rank} {...place} />
    </Touch>
  );
});

/** The ring of the round's newest card lies over it, so that no card redraws when a newer one comes. */
export function CardChips({
  cards,
  newest,
  width,
  height,
  onCard,
}: Place & { cards: readonly CardEntry[]; newest: boolean; onCard: OnCard }) {
  const { t } = useTranslation();
  const styles = useCardStyles();
  return (
    <>
      {cards.map((card) => (
        <CardChip
          key={card.id}
          card={card}
          t={t}
          width={width}
          height={height}
          onCard={onCard}
        />
      ))}
      {newest && (
        <View style={[styles.ring, { width, height, marginStart: -width }]} />
      )}
    </>
  );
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
  ring: {
    borderWidth: 3,
    borderRadius: RADIUS.card + MARGIN,
    borderColor: skin.newestCard,
    pointerEvents: "none",
  },
  slot: {
    borderStyle: "dashed",
    borderColor: skin.outline,
    backgroundColor: "transparent",
  },
}));
