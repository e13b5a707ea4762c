import { RULE_KEYS, unconfirmedIn } from "@blackjack/rules";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { Line, layout } from "@/components/ui/Panel";
import { Txt } from "@/components/ui/Txt";
import { Touch } from "@/components/ui/tap/Touch";
import { leftToRight } from "@/lib/textDirection";
import type { RuleSet } from "@/storage/schema";
import { SPACE, TARGET } from "@/theme/tokens";
import { themed } from "@/theme/useSkin";
import { valueLabel } from "../rules/ruleWords";

/** The table's rules in a line, which unfolds into all of them. */
export function SessionRules({ rules }: { rules: RuleSet }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [unfolded, setUnfolded] = useState(false);
  const confirmed = unconfirmedIn(rules).length === 0;
  const gist = [
    t("newSession.deckCount", { decks: rules.decks }),
    leftToRight(rules.bjPayout),
    t(rules.h17 ? "history.hitsSoft17" : "history.standsSoft17"),
  ];
  return (
    <View style={styles.rules}>
      <Touch
        testID="session-rules"
        aria-expanded={unfolded}
        onPress={() => setUnfolded(!unfolded)}
        style={[layout.line, styles.gist]}
      >
        <View style={layout.fill}>
          <Txt variant="smallStrong" ink={confirmed ? "neutral" : "gold"}>
            {t(confirmed ? "rules.title" : "table.unconfirmedRules")}
          </Txt>
          <Txt variant="small" ink="muted">
            {gist.join(" · ")}
          </Txt>
        </View>
        <Icon name={unfolded ? "chevron-up" : "chevron-down"} />
      </Touch>
      {unfolded &&
        RULE_KEYS.map((key) => (
          <Line key={key} testID="session-rule">
            <Txt variant="small" ink="muted" style={layout.fill}>
              {t(`rules.name.${key}`)}
              {!rules.confirmed[key] && (
                <Txt
                  variant="fine"
                  ink="gold"
                  nested
                >{`  ${t("rules.unconfirmed")}`}</Txt>
              )}
            </Txt>
            <Txt variant="smallStrong" style={styles.value}>
              {valueLabel(t, key, rules)}
            </Txt>
          </Line>
        ))}
    </View>
  );
}

const useStyles = themed((skin) => ({
  rules: {
    gap: 6,
    paddingTop: SPACE.s,
    borderTopWidth: 1,
    borderColor: skin.border,
  },
  gist: { minHeight: TARGET },
  value: { maxWidth: "40%" },
}));
