import {
  adviceFor,
  type HandKind,
  isOnChart,
  type KnownRules,
  type Play,
  type Spot,
  unconfirmedIn,
} from "@blackjack/rules";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Segments } from "@/components/ui/Segments";
import { Sheet } from "@/components/ui/sheet/Sheet";
import { Txt } from "@/components/ui/Txt";
import { SPACE } from "@/theme/tokens";
import { PLAY_TONES } from "../common/tones";
import { wholeReason } from "./adviceWords";
import { ChartGrid, PLAY_LETTERS } from "./ChartGrid";

const KINDS: readonly HandKind[] = ["hard", "soft", "pair"];
const PLAYS = Object.keys(PLAY_LETTERS) as Play[];

export function ChartSheet({
  spot,
  rules,
  onClose,
}: {
  spot: Spot;
  rules: KnownRules;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const advice = adviceFor(spot, rules);
  const current = advice.state === "play" ? advice : null;
  const [kind, setKind] = useState(current?.row.kind ?? "hard");
  const playWords = Object.fromEntries(
    PLAYS.map((play) => [play, t(`play.${play}`)]),
  ) as Record<Play, string>;

  return (
    <Sheet
      title={t("chart.title")}
      onClose={onClose}
      footer={
        <Segments
          label={t("chart.title")}
          options={KINDS.map((value) => ({
            value,
            label: t(`chart.kind.${value}`),
            testID: `chart-${value}`,
          }))}
          value={kind}
          onChange={setKind}
        />
      }
    >
      {current && (
        <Txt testID="chart-reason" variant="small">
          {`${playWords[current.play]} · ${wholeReason(t, current, rules)}`}
        </Txt>
      )}
      {unconfirmedIn(rules).length > 0 && (
        <Txt variant="fine" ink="gold">
          {t("advice.unconfirmed")}
        </Txt>
      )}
      <ChartGrid
        kind={kind}
        rules={rules}
        playWords={playWords}
        marked={current && isOnChart(current, rules) ? current : null}
      />
      <View style={styles.legend}>
        {PLAYS.filter((play) => play !== "surrender" || rules.surrender).map(
          (play) => (
            <Txt key={play} variant="fineStrong" ink={PLAY_TONES[play]}>
              {`${PLAY_LETTERS[play]} · ${playWords[play]}`}
            </Txt>
          ),
        )}
      </View>
      <Txt variant="fine" ink="muted">
        {t("chart.key")}
      </Txt>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: SPACE.m,
    rowGap: SPACE.xs,
  },
});
