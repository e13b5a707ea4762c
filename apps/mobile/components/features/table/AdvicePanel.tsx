import type { Advice } from "@blackjack/rules";
import { unconfirmedIn } from "@blackjack/rules";
import { weakMapMemoize } from "@reduxjs/toolkit";
import type { TFunction } from "i18next";
import { useEffect, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useTints } from "@/components/ui/Panel";
import { Txt, type Variant } from "@/components/ui/Txt";
import { Touch } from "@/components/ui/tap/Touch";
import { RADIUS, SPACE, type ToneName } from "@/theme/tokens";
import { useCrowded } from "@/theme/useTextScale";
import { PLAY_TONES } from "../common/tones";
import { fullReason, wordKey } from "../strategy/adviceWords";
import { useRound } from "./roundContext";

const STATE_TONES = {
  needsUpcard: "neutral",
  needsCard: "neutral",
  blackjack: "purple",
  bust: "red",
} as const;

/** Chinese, Japanese and Korean. */
const DOUBLE_WIDTH = /[\u3000-\ud7af]/g;

function toneOf(advice: Advice): ToneName {
  return advice.state === "play"
    ? PLAY_TONES[advice.play]
    : STATE_TONES[advice.state];
}

/** The largest type that keeps the text on a line with room for this many letters of a title. */
export function variantFor(text: string, letters: number): Variant {
  const width = text.replace(DOUBLE_WIDTH, "mm").length;
  if (width <= letters) return "title";
  return width <= (letters * 4) / 3 ? "heading" : "smallStrong";
}

/** The same few phrases come back card after card, and each is looked up once. */
function useRememberedT(): TFunction {
  const { t } = useTranslation();
  return useMemo(() => weakMapMemoize(t), [t]);
}

function Tint() {
  const tone = useRound(({ advice }) => toneOf(advice));
  return <View style={[adviceStyles.tint, useTints()[tone]]} />;
}

function Word({ t }: { t: TFunction }) {
  const { key, tone } = useRound(({ advice }) => ({
    key: wordKey(advice),
    tone: toneOf(advice),
  }));
  const word = t(key);
  return (
    <Txt testID="advice" variant={variantFor(word, 9)} ink={tone}>
      {word}
    </Txt>
  );
}

function Reason({ t }: { t: TFunction }) {
  const { key, reason } = useRound(({ advice, rules }) => ({
    key: wordKey(advice),
    reason: fullReason(t, advice, rules, unconfirmedIn(rules)),
  }));

  // The panel's live region serves Android and browsers; iOS has none.
  useEffect(() => {
    if (process.env.EXPO_OS === "ios")
      AccessibilityInfo.announceForAccessibility(`${t(key)}. ${reason}`);
  }, [t, key, reason]);

  return `${reason} `;
}

/** The tint, the word and the reason each redraw alone. */
export function AdvicePanel({ onPress }: { onPress: () => void }) {
  const t = useRememberedT();
  const crowded = useCrowded();
  const unconfirmed = useRound(({ rules }) => unconfirmedIn(rules).length > 0);
  return (
    <Touch
      testID="open-chart"
      accessibilityHint={t("advice.openChart")}
      onPress={onPress}
      style={adviceStyles.panel}
    >
      <Tint />
      <View aria-live="polite" style={adviceStyles.content}>
        <View
          style={
            !crowded && [
              adviceStyles.word,
              unconfirmed && adviceStyles.besideCaveat,
            ]
          }
        >
          <Word t={t} />
        </View>
        <View testID="advice-reason" style={!crowded && adviceStyles.reason}>
          <Txt variant="fine">
            <Reason t={t} />
          </Txt>
          <View style={!crowded && adviceStyles.caveat}>
            {unconfirmed && (
              <Txt variant="fine" ink="muted" centered={!crowded}>
                {t("advice.unconfirmed")}
              </Txt>
            )}
          </View>
        </View>
      </View>
    </Touch>
  );
}

const HEAD_HEIGHT = "42%";

export const adviceStyles = StyleSheet.create({
  panel: {
    flex: 1,
    paddingHorizontal: SPACE.s,
    paddingVertical: 2,
    borderRadius: RADIUS.panel - 2,
  },
  tint: { ...StyleSheet.absoluteFill, borderRadius: RADIUS.panel - 2 },
  content: { flex: 1, justifyContent: "center" },
  word: {
    position: "absolute",
    top: 0,
    start: 0,
    height: HEAD_HEIGHT,
    width: "100%",
    justifyContent: "center",
  },
  besideCaveat: { width: "56%" },
  reason: {
    flex: 1,
    flexDirection: "column-reverse",
    justifyContent: "flex-end",
  },
  caveat: {
    height: HEAD_HEIGHT,
    width: "44%",
    alignSelf: "flex-end",
    justifyContent: "center",
  },
});
