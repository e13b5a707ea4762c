import {
  adviceFor,
  amongRules,
  type HandKind,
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
import { Tag } from "@/components/ui/Tag";
import { Txt } from "@/components/ui/Txt";
import { SPACE } from "@/theme/tokens";
import { PLAY_TONES } from "../common/tones";
import { alternativeText, reasonText } from "./adviceWords";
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
  const unconfirmed = unconfirmedIn(rules);
  const doubts = amongRules(current?.alternatives ?? [], unconfirmed).map(
    (each) => alternativeText(t, each),
  );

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
        <Txt variant="small">{`${t(`play.${current.play}`)} · ${reasonText(t, current, rules)}`}</Txt>
      )}
      {unconfirmed.length > 0 && (
        <Txt variant="fine" ink="gold">
          {[t("advice.unconfirmed"), ...doubts].join(" · ")}
        </Txt>
      )}
      <ChartGrid kind={kind} rules={rules} current={current} />
      <View style={styles.legend}>
        {PLAYS.filter((play) => play !== "surrender" || rules.surrender).map(
          (play) => (
            <Tag
              key={play}
              tone={PLAY_TONES[play]}
              label={`${PLAY_LETTERS[play]} · ${t(`play.${play}`)}`}
            />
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
  legend: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.xs },
});
