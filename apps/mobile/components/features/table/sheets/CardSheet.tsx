import { canSplitLate, ROWS, ranksOf } from "@blackjack/rules";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/sheet/Sheet";
import { Tile } from "@/components/ui/Tile";
import { Label, Txt } from "@/components/ui/Txt";
import { Touch } from "@/components/ui/tap/Touch";
import type { Attempt } from "@/state/records/commit";
import {
  correctRank,
  deleteCard,
  moveToPreviousRound,
  moveWithinRound,
} from "@/state/table/cardThunks";
import { mendSplit } from "@/state/table/handThunks";
import type { CardEntry } from "@/storage/schema";
import { SPACE } from "@/theme/tokens";
import { themed } from "@/theme/useSkin";
import { CardFaces } from "../../common/CardFaces";
import { RankGrid } from "../RankGrid";
import { useAttempt, useRound } from "../roundContext";

type Destination = { move: Attempt; label: string; testID: string };

function useDestinations(card: CardEntry): Destination[] {
  const { t } = useTranslation();
  const { deal, selected, previous, session } = useRound((view) => view);
  // A box that was set only after the round was decided may have been played in it.
  const hands = deal.hands.length + Number(session.boxes > deal.bets.length);
  const within = ROWS.flatMap((row) => {
    const several = row === "me" && hands > 1;
    return (several ? [...Array(hands).keys()] : [0])
      .filter((handIndex) => row !== card.row || handIndex !== card.handIndex)
      .map((handIndex) => ({
        move: moveWithinRound(card, { row, handIndex }),
        label: several
          ? t("row.hand", { number: handIndex + 1 })
          : t(`row.${row}`),
        testID:
          several && handIndex !== selected
            ? `move-hand-${handIndex + 1}`
            : `move-${row}`,
      }));
  });
  if (!previous) return within;
  const label = t("common.round", { number: previous.number });
  return [
    ...within,
    { move: moveToPreviousRound(card), label, testID: "move-previous" },
  ];
}

export function CardSheet({
  card,
  onSecondDeal,
  onClose,
}: {
  card: CardEntry;
  onSecondDeal: () => void;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const attempt = useAttempt();
  const { deal, round } = useRound((view) => view);
  const destinations = useDestinations(card);
  const fromHere = deal.cards.filter(({ seq }) => seq >= card.seq);
  const apply = (change: Attempt) => attempt(change) && onClose();

  return (
    <Sheet
      title={t("card.title", { row: t(`row.${card.row}`), rank: card.rank })}
      onClose={onClose}
      footer={
        <>
          {canSplitLate(deal, card) && (
            <Button
              testID="edit-split"
              icon="columns"
              label={t("table.split")}
              onPress={() => apply(mendSplit(card))}
            />
          )}
          <Button
            testID="edit-delete"
            look="danger"
            icon="trash-2"
            label={t("card.delete")}
            onPress={() => apply(deleteCard(card))}
          />
        </>
      }
    >
      <Label>{t("card.changeTo")}</Label>
      <RankGrid
        role="radiogroup"
        aria-label={t("card.changeTo")}
        gap={SPACE.xs}
        drawKey={(rank, shape) => (
          <Touch
            key={rank}
            testID={`edit-${rank}`}
            role="radio"
            aria-checked={rank === card.rank}
            onPress={() => apply(correctRank(card, rank))}
            style={[shape, styles.key, rank === card.rank && styles.current]}
          >
            <Txt
              variant="heading"
              ink={rank === card.rank ? "onMain" : "neutral"}
              figure
              centered
            >
              {rank}
            </Txt>
          </Touch>
        )}
      />
      <Label style={styles.section}>{t("card.moveTo")}</Label>
      <View style={styles.moves}>
        {destinations.map(({ move, label, testID }) => (
          <Button
            key={testID}
            testID={testID}
            label={label}
            onPress={() => apply(move)}
            style={styles.move}
          />
        ))}
      </View>
      {fromHere.length < deal.cards.length && (
        <Tile
          testID="move-next"
          title={t("card.nextDeal", { number: round.number + 1 })}
          detail={<CardFaces ranks={ranksOf(fromHere)} />}
          onPress={onSecondDeal}
        />
      )}
    </Sheet>
  );
}

const useStyles = themed((skin) => ({
  key: { minHeight: 52, backgroundColor: skin.key },
  current: { backgroundColor: skin.main },
  section: { marginTop: SPACE.s },
  moves: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.s },
  move: { flexGrow: 1, minWidth: "30%" },
}));
