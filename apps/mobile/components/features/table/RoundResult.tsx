import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { Line, layout, useTints } from "@/components/ui/Panel";
import { Txt } from "@/components/ui/Txt";
import { Touch } from "@/components/ui/tap/Touch";
import { useFormats } from "@/i18n/LanguageProvider";
import { balanceOf } from "@/state/session/selectors";
import type { Round } from "@/storage/schema";
import { SPACE } from "@/theme/tokens";
import { useSkin } from "@/theme/useSkin";
import { RESULT_TONES } from "../common/tones";
import { useResultWords } from "../common/useResultWords";
import { adviceStyles, variantFor } from "./AdvicePanel";
import { useRound } from "./roundContext";

export function RoundResult({
  round,
  onPress,
}: {
  round: Round;
  onPress: () => void;
}) {
  const { t } = useTranslation();
  const formats = useFormats();
  const words = useResultWords();
  const tints = useTints();
  const { tones } = useSkin();
  const session = useRound((view) => view.session);
  if (!round.result) return null;

  const tone = RESULT_TONES[round.result];
  const headline = words.headline(round.result, round.payout);
  const aboutRound = [
    t("common.round", { number: round.number }),
    round.creditSpent && t("finish.creditSpent"),
    round.claimed && words.claim(round.claimed),
  ];
  const aboutSession = [
    t("finish.balance", { amount: formats.money(balanceOf(session)) }),
    t("common.unresolved", { count: session.unresolvedCount }),
  ];

  return (
    <Touch
      testID="round-result"
      onPress={onPress}
      style={[adviceStyles.panel, tints[tone]]}
    >
      <View aria-live="polite" style={adviceStyles.content}>
        <Line style={styles.headline}>
          <Txt
            variant={variantFor(headline, 15)}
            ink={tone}
            style={layout.fill}
          >
            {`${headline} `}
          </Txt>
          <Icon name="edit-2" size={16} color={tones[tone].ink} />
        </Line>
        {[aboutRound, aboutSession].map((facts) => (
          <Txt key={facts[0] || ""} variant="fine">
            {`${facts.filter(Boolean).join(" · ")} `}
          </Txt>
        ))}
      </View>
    </Touch>
  );
}

const styles = StyleSheet.create({
  headline: { gap: SPACE.xs },
});
