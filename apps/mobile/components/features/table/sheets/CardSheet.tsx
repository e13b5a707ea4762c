import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Direction } from "@/components/ui/Direction";
import { Sheet } from "@/components/ui/sheet/Sheet";
import { Label, Txt } from "@/components/ui/Txt";
import { Touch } from "@/components/ui/tap/Touch";
import { useAppDispatch } from "@/state/hooks";
import {
  changeRank,
  type Destination,
  deleteCard,
  moveCard,
} from "@/state/table/cardThunks";
import { canSplitLate, splitLate } from "@/state/table/handThunks";
import type { Attempt } from "@/state/undo/steps";
import { type CardEntry, ROWS } from "@/storage/schema";
import { SPACE } from "@/theme/tokens";
import { themed } from "@/theme/useSkin";
import { useKeyStyles } from "../Keypad";
import { KEY_LINES } from "../keyLines";
import { useAttempt, useRound } from "../roundContext";
import { NextDealTile } from "./NextDealTile";

type Move = { to: Destination; label: string; testID: string };

function useMoves(card: CardEntry): Move[] {
  const { t } = useTranslation();
  const { round, previous } = useRound(({ round, previous }) => ({
    round,
    previous,
  }));
  const moves = ROWS.flatMap((row): Move[] => {
    const split = row === "me" && round.doubled.length > 1;
    return (split ? [...round.doubled.keys()] : [0])
      .filter((handIndex) => row !== card.row || handIndex !== card.handIndex)
      .map((handIndex) => ({
        to: { row, handIndex },
        label: split
          ? t("row.hand", { number: handIndex + 1 })
          : t(`row.${row}`),
        testID:
          split && handIndex !== round.currentHand
            ? `move-hand-${handIndex + 1}`
            : `move-${row}`,
      }));
  });
  if (!previous) return moves;
  return [
    ...moves,
    {
      to: "previousRound",
      label: t("common.round", { number: previous.number }),
      testID: "move-previous",
    },
  ];
}

export function CardSheet({
  card,
  onFinishBefore,
  onClose,
}: {
  card: CardEntry;
  onFinishBefore: () => void;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const keys = useKeyStyles();
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const splittable = useRound((view) => canSplitLate(view, card));
  const moves = useMoves(card);
  const apply = (change: Attempt) => attempt(change) && onClose();

  function split() {
    dispatch(splitLate(card));
    onClose();
  }

  return (
    <Sheet
      title={t("card.title", { row: t(`row.${card.row}`), rank: card.rank })}
      onClose={onClose}
      footer={
        <>
          {splittable && (
            <Button
              testID="edit-split"
              icon="columns"
              label={t("table.split")}
              onPress={split}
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
      <Direction
        dir="ltr"
        role="radiogroup"
        aria-label={t("card.changeTo")}
        style={keys.pad}
      >
        {KEY_LINES.map((ranks) => (
          <View key={ranks[0]} style={keys.line}>
            {ranks.map((rank) => (
              <Touch
                key={rank}
                testID={`edit-${rank}`}
                role="radio"
                aria-checked={rank === card.rank}
                onPress={() => apply(changeRank(card, rank))}
                style={[
                  keys.key,
                  styles.key,
                  rank === "10" && keys.wide,
                  rank === card.rank && styles.current,
                ]}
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
            ))}
          </View>
        ))}
      </Direction>
      <Label style={styles.section}>{t("card.moveTo")}</Label>
      <View style={styles.moves}>
        {moves.map(({ to, label, testID }) => (
          <Button
            key={testID}
            testID={testID}
            label={label}
            onPress={() => apply(moveCard(card, to))}
            style={styles.move}
          />
        ))}
      </View>
      <NextDealTile
        card={card}
        onFinishBefore={onFinishBefore}
        onMoved={onClose}
      />
    </Sheet>
  );
}

const useStyles = themed((skin) => ({
  key: { minHeight: 52 },
  current: { backgroundColor: skin.main },
  section: { marginTop: SPACE.s },
  moves: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.s },
  move: { flexGrow: 1, minWidth: "30%" },
}));
