import { type Pips, pipsLabel, pipsOf, type Rank } from "@blackjack/rules";
import {
  ImpactFeedbackStyle,
  impactAsync,
  NotificationFeedbackType,
  notificationAsync,
} from "expo-haptics";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Direction } from "@/components/ui/Direction";
import { Txt } from "@/components/ui/Txt";
import { QuickTap } from "@/components/ui/tap/QuickTap";
import { recordCard } from "@/state/table/cardThunks";
import type { RowName } from "@/storage/schema";
import { RADIUS, TARGET } from "@/theme/tokens";
import { themed } from "@/theme/useSkin";
import { useTextScale } from "@/theme/useTextScale";
import { KEY_LINES } from "./keyLines";
import { KEY_GAP } from "./metrics";
import { useAttempt, useRoundId, useTally } from "./roundContext";

/** A browser reads out the row's group, then the key's own rank and count. */
const NAMED_BY_CONTENT = process.env.EXPO_OS === "web";
const COUNT_HEIGHT = 14;
const SHARING_THE_TENS: readonly Rank[] = ["J", "Q", "K"];

function UnseenCount({ pips, row }: { pips: Pips; row: RowName }) {
  const count = useTally(({ unseen }) => unseen[pips]);
  return (
    <Txt
      testID={row === "me" ? `unseen-${pipsLabel(pips)}` : undefined}
      variant="fine"
      ink={count > 0 ? "muted" : "red"}
      figure
      centered
    >
      {count}
    </Txt>
  );
}

export function Keypad({ row }: { row: RowName }) {
  const { t } = useTranslation();
  const styles = useKeyStyles();
  const scale = useTextScale();
  const roundId = useRoundId();
  const attempt = useAttempt();

  function record(rank: Rank) {
    const felt = attempt(recordCard(roundId, row, rank))
      ? impactAsync(ImpactFeedbackStyle.Light)
      : notificationAsync(NotificationFeedbackType.Error);
    felt.catch(() => {});
  }

  return (
    <Direction dir="ltr" style={styles.pad}>
      {KEY_LINES.map((ranks) => (
        <View key={ranks[0]} style={styles.line}>
          {ranks.map((rank) => (
            <QuickTap
              key={rank}
              testID={`key-${row}-${rank}`}
              aria-label={
                NAMED_BY_CONTENT
                  ? undefined
                  : t("table.addCard", { row: t(`row.${row}`), rank })
              }
              repeats
              onTap={() => record(rank)}
              style={[styles.key, rank === "10" && styles.wide]}
            >
              <Txt variant="heading" figure centered>
                {rank}
              </Txt>
              {SHARING_THE_TENS.includes(rank) ? (
                <View style={{ height: COUNT_HEIGHT * scale }} />
              ) : (
                <UnseenCount pips={pipsOf(rank)} row={row} />
              )}
            </QuickTap>
          ))}
        </View>
      ))}
    </Direction>
  );
}

export const useKeyStyles = themed((skin) => ({
  pad: { flexGrow: 1, gap: KEY_GAP },
  line: { flexGrow: 1, flexDirection: "row", gap: KEY_GAP },
  key: {
    flexGrow: 1,
    flexBasis: 0,
    minHeight: TARGET,
    justifyContent: "center",
    borderRadius: RADIUS.field,
    backgroundColor: skin.key,
  },
  wide: { flexGrow: 2, flexBasis: KEY_GAP },
}));
