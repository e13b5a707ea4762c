import {
  PIPS,
  type Pips,
  pipsLabel,
  pipsOf,
  type Rank,
  type RowName,
} from "@blackjack/rules";
import {
  ImpactFeedbackStyle,
  impactAsync,
  NotificationFeedbackType,
  notificationAsync,
} from "expo-haptics";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Txt } from "@/components/ui/Txt";
import { QuickTap } from "@/components/ui/tap/QuickTap";
import { styleEach, themed } from "@/theme/useSkin";
import { CONTAINED } from "../LayoutBoundary";
import { useMetrics } from "../metrics";
import { RankGrid } from "../RankGrid";
import { RoundText, useRound } from "../roundContext";
import { useRowInks } from "./useRowInks";

/** Tells whether the card was recorded. */
export type OnKey = (row: RowName, rank: Rank) => boolean;

/** A browser reads out the row's group, then the key's own rank and count. */
const NAMED_BY_CONTENT = process.env.EXPO_OS === "web";

const COUNT_HEIGHT = 14;

function UnseenCount({ pips, spent }: { pips: Pips; spent: boolean }) {
  return (
    <Txt
      testID={`unseen-${pipsLabel(pips)}`}
      variant="fine"
      ink={spent ? "red" : "neutral"}
      figure
      style={[styles.count, { height: COUNT_HEIGHT * useMetrics().textScale }]}
    >
      <RoundText of={({ unseen }) => unseen[pips]} />
    </Txt>
  );
}

export function Keypad({ row, onKey }: { row: RowName; onKey: OnKey }) {
  const { t } = useTranslation();
  const fill = useFills()[row];
  const ink = useRowInks()[row];
  const { keyGap } = useMetrics();
  const spent = useRound(({ unseen }) =>
    PIPS.filter((pips) => unseen[pips] < 1),
  );

  function record(rank: Rank) {
    const felt = onKey(row, rank)
      ? impactAsync(ImpactFeedbackStyle.Light)
      : notificationAsync(NotificationFeedbackType.Error);
    felt.catch(() => {});
  }

  return (
    <RankGrid
      gap={keyGap}
      drawKey={(rank, shape) => {
        const pips = pipsOf(rank);
        const isSpent = spent.includes(pips);
        return (
          <QuickTap
            key={rank}
            testID={`key-${row}-${rank}`}
            anchor={`${row}:${rank}`}
            aria-label={
              NAMED_BY_CONTENT
                ? undefined
                : t("table.addCard", { row: t(`row.${row}`), rank })
            }
            repeats
            onTap={() => record(rank)}
            style={[shape, !isSpent && fill]}
          >
            <Txt
              variant="heading"
              ink="muted"
              figure
              centered
              style={isSpent ? styles.spent : ink}
            >
              {rank}
            </Txt>
            {row === "others" && pipsLabel(pips) === rank && (
              <UnseenCount pips={pips} spent={isSpent} />
            )}
          </QuickTap>
        );
      }}
    />
  );
}

const useFills = themed((skin) =>
  styleEach(skin.rows, ({ key }) => ({ backgroundColor: key })),
);

const styles = StyleSheet.create({
  spent: { textDecorationLine: "line-through" },
  count: {
    position: "absolute",
    top: "auto",
    bottom: 0,
    right: 4,
    width: "80%",
    textAlign: "right",
    ...CONTAINED,
  },
});
