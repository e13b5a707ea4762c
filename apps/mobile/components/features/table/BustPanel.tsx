import { bustChance, unseenIn } from "@blackjack/rules";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { Line } from "@/components/ui/Panel";
import { Txt } from "@/components/ui/Txt";
import { Touch } from "@/components/ui/tap/Touch";
import { useFormats } from "@/i18n/LanguageProvider";
import { useVip } from "@/state/entitlement/useVip";
import { RADIUS } from "@/theme/tokens";
import { themed, useSkin } from "@/theme/useSkin";
import { useRound } from "./roundContext";

/** 10, 6 against a 9, first out of a six-deck shoe. */
const SAMPLE_SHARE = bustChance(
  ["10", "6"],
  "9",
  unseenIn(6, ["10", "6", "9"]),
);

function Figure({
  share,
  lead,
  warning,
}: {
  share: number | null;
  lead?: string;
  warning?: string;
}) {
  const { t } = useTranslation();
  const formats = useFormats();
  return (
    <>
      {lead && (
        <Txt variant="fine" ink="muted" centered>
          {lead}
        </Txt>
      )}
      <Txt variant="heading" figure centered style={useStyles().figure}>
        {share === null ? "–" : formats.percent(share)}
      </Txt>
      <Txt variant="fine" ink="muted" centered>
        {t("bust.nextCardOnly")}
      </Txt>
      {warning && (
        <Txt variant="fine" ink="gold" centered>
          {warning}
        </Txt>
      )}
    </>
  );
}

function LiveBust() {
  const { t } = useTranslation();
  const { share, incomplete } = useRound(({ bust, incomplete }) => ({
    share: bust,
    incomplete,
  }));
  return (
    <View testID="bust" accessible role="group" style={useStyles().panel}>
      {incomplete ? (
        <Figure share={share} warning={t("bust.estimate")} />
      ) : (
        <Figure share={share} lead={t("bust.title")} />
      )}
    </View>
  );
}

/** Locked, it never reads the round, so no figure can reach a screen reader either. */
export function BustPanel({
  sample,
  onUnlock,
}: {
  sample: boolean;
  onUnlock: () => void;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { tones } = useSkin();
  const vip = useVip();
  if (vip && !sample) return <LiveBust />;
  return (
    <Touch testID="bust" onPress={onUnlock} style={styles.panel}>
      {sample ? (
        <Figure share={SAMPLE_SHARE} warning={t("bust.sample")} />
      ) : (
        <>
          <Line style={styles.lock}>
            <Icon name="lock" size={14} color={tones.purple.ink} />
            <Txt variant="strong" ink="purple" figure>
              {t("common.vip")}
            </Txt>
          </Line>
          <Txt variant="fine" ink="muted" centered>
            {`${t("bust.title")}\n${t("bust.locked")}`}
          </Txt>
        </>
      )}
    </Touch>
  );
}

const useStyles = themed((skin) => ({
  panel: {
    width: "28%",
    paddingHorizontal: 2,
    justifyContent: "center",
    borderRadius: RADIUS.panel - 2,
    borderWidth: 1,
    borderColor: skin.border,
    backgroundColor: skin.panel,
  },
  lock: { justifyContent: "center", gap: 4 },
  figure: { lineHeight: 20 },
}));
