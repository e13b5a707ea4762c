import type { Advice } from "@blackjack/rules";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useTints } from "@/components/ui/Panel";
import { Touch } from "@/components/ui/Touch";
import { Txt, type Variant } from "@/components/ui/Txt";
import { unconfirmedIn } from "@/state/records/selectors";
import { RADIUS, SPACE, type ToneName } from "@/theme/tokens";
import { PLAY_TONES } from "../common/tones";
import { adviceWords } from "./adviceWords";
import { useRound } from "./roundContext";

const STATE_TONES = {
  needsUpcard: "neutral",
  needsCard: "neutral",
  blackjack: "purple",
  bust: "red",
} as const;

function toneOf(advice: Advice): ToneName {
  return advice.state === "play"
    ? PLAY_TONES[advice.play]
    : STATE_TONES[advice.state];
}

function variantFor(word: string): Variant {
  if (word.length <= 9) return "title";
  return word.length <= 12 ? "heading" : "smallStrong";
}

export function AdvicePanel({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  const tints = useTints();
  const { word, reason, tone, unconfirmed } = useRound(({ advice, rules }) => {
    const keys = unconfirmedIn(rules);
    return {
      ...adviceWords(t, advice, rules, keys),
      tone: toneOf(advice),
      unconfirmed: keys.length > 0,
    };
  });

  // The live region below serves Android and browsers; iOS has none.
  useEffect(() => {
    if (process.env.EXPO_OS === "ios")
      AccessibilityInfo.announceForAccessibility(`${word}. ${reason}`);
  }, [word, reason]);

  return (
    <Touch
      testID="open-chart"
      accessibilityHint={t("advice.openChart")}
      onPress={onPress}
      style={[adviceStyles.panel, tints[tone]]}
    >
      <View aria-live="polite" style={adviceStyles.content}>
        <View
          style={[adviceStyles.word, unconfirmed && adviceStyles.besideCaveat]}
        >
          <Txt testID="advice" variant={variantFor(word)} ink={tone}>
            {word}
          </Txt>
        </View>
        <View testID="advice-reason" style={adviceStyles.reason}>
          <Txt variant="fine">{`${reason} `}</Txt>
          <View style={adviceStyles.caveat}>
            {unconfirmed && (
              <Txt variant="fine" ink="muted" centered>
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
  content: { flex: 1 },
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
