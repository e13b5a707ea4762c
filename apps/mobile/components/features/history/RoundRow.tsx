import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Line, layout, Panel } from "@/components/ui/Panel";
import { Tag } from "@/components/ui/Tag";
import { Touch } from "@/components/ui/Touch";
import { Txt } from "@/components/ui/Txt";
import { useFormats } from "@/i18n/LanguageProvider";
import { leftToRight } from "@/lib/isolate";
import type { RoundLine } from "@/storage/history";
import { SPACE, TARGET } from "@/theme/tokens";
import { RESULT_TONES } from "../common/tones";
import { useResultWords } from "../common/useResultWords";

const ranksText = (ranks: string) =>
  leftToRight(ranks.replaceAll("|", " / ") || "–");

export function RoundRow({ round }: { round: RoundLine }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const words = useResultWords();
  const { id, number, result, payout, claimed } = round;
  const open = (params = {}) =>
    router.navigate({ pathname: "/round", params: { id, ...params } });
  const facts = [
    t("common.shoe", { number: round.shoe }),
    `${t("common.stake")} ${formats.money(round.stake)}`,
    claimed && words.claim(claimed),
  ];
  return (
    <Panel style={styles.panel}>
      <Touch testID="history-round" onPress={() => open()} style={styles.row}>
        <Line>
          <Txt variant="strong" style={layout.fill}>
            {`${t("common.round", { number })} `}
          </Txt>
          <Tag
            tone={RESULT_TONES[result]}
            label={words.headline(result, payout)}
          />
        </Line>
        <Txt variant="small">{`${t("row.dealer")} ${ranksText(round.dealer)} · ${t("row.me")} ${ranksText(round.me)}`}</Txt>
        <Txt variant="fine" ink="muted">
          {facts.filter(Boolean).join(" · ")}
        </Txt>
      </Touch>
      {result === "unresolved" && (
        <View style={styles.resolve}>
          <Button
            testID="resolve-round"
            label={t("history.resolve")}
            onPress={() => open({ resolve: "1" })}
            style={styles.button}
          />
        </View>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { padding: 0, gap: 0 },
  row: { paddingHorizontal: 12, paddingVertical: SPACE.s, gap: 2 },
  resolve: { paddingHorizontal: 12, paddingBottom: 12 },
  button: { minHeight: TARGET },
});
