import { resultNameOf } from "@blackjack/rules";
import { router } from "expo-router";
import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Line, layout } from "@/components/ui/Panel";
import { Txt } from "@/components/ui/Txt";
import { Touch } from "@/components/ui/tap/Touch";
import { useFormats } from "@/i18n/LanguageProvider";
import type { RoundLine } from "@/storage/roundLines";
import { SPACE, TARGET } from "@/theme/tokens";
import { CardFaces } from "../common/CardFaces";
import { useResultWords } from "../common/useResultWords";
import { Net } from "./Net";

function openRound(id: string, params = {}) {
  router.navigate({ pathname: "/round", params: { id, ...params } });
}

/** My hands against the dealer's. */
function Matchup({ round: { hands, dealer } }: { round: RoundLine }) {
  const { t } = useTranslation();
  const played = hands.filter((hand) => hand.length > 0);
  return (
    <Line style={[layout.fill, styles.cards]}>
      {played.map((hand, place) => (
        // biome-ignore lint/suspicious/noArrayIndexKey: a hand has only its place
        <Fragment key={place}>
          {place > 0 && (
            <Txt variant="fine" ink="muted">
              /
            </Txt>
          )}
          <CardFaces ranks={hand} />
        </Fragment>
      ))}
      {dealer.length > 0 && (
        <Line style={styles.dealer}>
          <Txt variant="fine" ink="muted">
            {t("history.versus")}
          </Txt>
          <CardFaces ranks={dealer} />
        </Line>
      )}
    </Line>
  );
}

function ResolveLine({ round: { id, stake, claimed } }: { round: RoundLine }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const words = useResultWords();
  return (
    <Line style={styles.resolve}>
      <Txt variant="small" ink="muted" style={layout.fill}>
        {[
          `${t("common.stake")} ${formats.money(stake)}`,
          claimed && words.claim(claimed),
        ]
          .filter(Boolean)
          .join(" · ")}
      </Txt>
      <Button
        testID="resolve-round"
        label={t("history.resolve")}
        onPress={() => openRound(id, { resolve: "1" })}
        style={styles.button}
      />
    </Line>
  );
}

export function RoundRow({ round }: { round: RoundLine }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { id, number, payout } = round;
  const result = resultNameOf(round.result, round);
  return (
    <>
      <Touch
        testID="history-round"
        onPress={() => openRound(id)}
        style={[layout.line, styles.row]}
      >
        <View style={styles.place}>
          <Txt variant="smallStrong">{t("common.round", { number })}</Txt>
          <Txt variant="fine" ink="muted">
            {formats.time(round.createdAt)}
          </Txt>
        </View>
        <Matchup round={round} />
        <View style={styles.result}>
          <Txt
            variant={payout === null ? "smallStrong" : "fine"}
            ink={payout === null ? "gold" : "muted"}
          >
            {t(`result.${result}`)}
          </Txt>
          {payout !== null && <Net amount={payout} variant="smallStrong" />}
        </View>
      </Touch>
      {payout === null && <ResolveLine round={round} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TARGET, paddingHorizontal: 12, paddingVertical: SPACE.xs },
  place: { minWidth: 74 },
  cards: { flexWrap: "wrap", gap: SPACE.xs },
  dealer: { flexShrink: 1, gap: SPACE.xs },
  result: { alignItems: "flex-end", maxWidth: "40%" },
  resolve: { paddingHorizontal: 12, paddingBottom: SPACE.s },
  button: { minHeight: TARGET, flexShrink: 1 },
});
