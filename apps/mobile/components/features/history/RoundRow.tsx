import { resultNameOf } from "@blackjack/rules";
import { router } from "expo-router";
import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Line, layout, Panel } from "@/components/ui/Panel";
import { Tag } from "@/components/ui/Tag";
import { Txt } from "@/components/ui/Txt";
import { Touch } from "@/components/ui/tap/Touch";
import { useFormats } from "@/i18n/LanguageProvider";
import type { RoundLine } from "@/storage/roundLines";
import { SPACE, TARGET } from "@/theme/tokens";
import { CardFaces } from "../common/CardFaces";
import { RESULT_TONES } from "../common/tones";
import { useResultWords } from "../common/useResultWords";

function RowCards({ name, hands }: { name: string; hands: string[][] }) {
  return (
    <Line style={styles.hands}>
      <Txt variant="small">{name}</Txt>
      {hands.map((hand, place) => (
        // biome-ignore lint/suspicious/noArrayIndexKey: a hand has only its place
        <Fragment key={place}>
          {place > 0 && <Txt variant="small">/</Txt>}
          {hand.length > 0 ? (
            <CardFaces ranks={hand} />
          ) : (
            <Txt variant="small">–</Txt>
          )}
        </Fragment>
      ))}
    </Line>
  );
}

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
            label={words.headline(resultNameOf(result, round), payout)}
          />
        </Line>
        <Line style={styles.cards}>
          <RowCards name={t("row.dealer")} hands={[round.dealer]} />
          <RowCards name={t("row.me")} hands={round.hands} />
        </Line>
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
  row: { paddingHorizontal: 12, paddingVertical: SPACE.s, gap: SPACE.xs },
  cards: { flexWrap: "wrap", columnGap: SPACE.m, rowGap: SPACE.xs },
  hands: { flexShrink: 1, flexWrap: "wrap", gap: SPACE.xs },
  resolve: { paddingHorizontal: 12, paddingBottom: 12 },
  button: { minHeight: TARGET },
});
