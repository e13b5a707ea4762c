import { bustChance, unseenIn } from "@blackjack/rules";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { Line } from "@/components/ui/Panel";
import { type Ink, Txt } from "@/components/ui/Txt";
import { Touch } from "@/components/ui/tap/Touch";
import { useFormats } from "@/i18n/LanguageProvider";
import { useVip } from "@/state/entitlement/useVip";
import { useSkin } from "@/theme/useSkin";
import { useMetrics } from "../metrics";
import { useRound } from "../roundContext";
import { SizedTxt } from "../SizedTxt";
import { SHARES, usePanelFrames } from "./frame";

/** 10, 6 against a 9, first out of a six-deck shoe. */
const SAMPLE_SHARE = bustChance(
  ["10", "6"],
  "9",
  unseenIn(6, ["10", "6", "9"]),
);

function Caption({ text, ink = "muted" }: { text: string; ink?: Ink }) {
  return (
    <SizedTxt
      size={useMetrics().roomy ? 13 : 12}
      bold={false}
      ink={ink}
      centered
    >
      {text}
    </SizedTxt>
  );
}

function Share({ share }: { share: number | null }) {
  const formats = useFormats();
  return share === null ? "–" : formats.percent(share);
}

function LiveShare() {
  return <Share share={useRound(({ bust }) => bust)} />;
}

function Figure({
  warning,
  sample,
}: {
  warning: string | false;
  sample?: boolean;
}) {
  const { t } = useTranslation();
  const { roomy } = useMetrics();
  return (
    <>
      <Caption text={t("bust.title")} />
      <SizedTxt size={roomy || !warning ? 26 : 19} figure centered>
        {sample ? <Share share={SAMPLE_SHARE} /> : <LiveShare />}
      </SizedTxt>
      <Caption text={t("bust.nextCardOnly")} />
      {warning && <Caption text={warning} ink="gold" />}
    </>
  );
}

/** Locked, it never reads the figure, so none can reach a screen reader either. */
export function BustPanel({
  sample,
  onUnlock,
}: {
  sample: boolean;
  onUnlock: () => void;
}) {
  const { t } = useTranslation();
  const frames = usePanelFrames();
  const { tones } = useSkin();
  const vip = useVip();
  const incomplete = useRound(({ gaps }) => gaps.length > 0);
  const style = [frames.frame, frames.side, styles.panel];
  if (vip && !sample)
    return (
      <View testID="bust" accessible role="group" style={style}>
        <Figure warning={incomplete && t("bust.estimate")} />
      </View>
    );
  return (
    <Touch testID="bust" anchor="bust" onPress={onUnlock} style={style}>
      {sample ? (
        <Figure sample warning={t("bust.sample")} />
      ) : (
        <>
          <Caption text={t("bust.title")} />
          <Line style={styles.lock}>
            <Icon name="lock" size={15} color={tones.purple.ink} />
            <Txt variant="heading" ink="purple" figure>
              {t("common.vip")}
            </Txt>
          </Line>
          <Caption text={t("bust.locked")} />
        </>
      )}
    </Touch>
  );
}

const styles = StyleSheet.create({
  panel: { width: `${SHARES.wide * 100}%`, paddingHorizontal: 3 },
  lock: { gap: 4 },
});
