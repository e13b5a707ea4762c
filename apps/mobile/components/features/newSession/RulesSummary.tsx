import { type KnownRules, RULE_KEYS, unconfirmedIn } from "@blackjack/rules";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { Line, layout, usePanelStyles } from "@/components/ui/Panel";
import { Tag } from "@/components/ui/Tag";
import { Txt } from "@/components/ui/Txt";
import { Touch } from "@/components/ui/tap/Touch";
import { SPACE } from "@/theme/tokens";
import { useSkin } from "@/theme/useSkin";
import { valueLabel } from "../rules/ruleWords";

/** Every value that Confirm all would confirm. */
export function RulesSummary({
  rules,
  onPress,
}: {
  rules: KnownRules;
  onPress: () => void;
}) {
  const { t } = useTranslation();
  const { tones, muted } = useSkin();
  const { panel } = usePanelStyles();
  const count = unconfirmedIn(rules).length;
  return (
    <Touch
      testID="open-rules"
      onPress={onPress}
      style={[panel, styles.summary]}
    >
      <Line style={styles.head}>
        <View style={[layout.line, layout.fill, styles.title]}>
          <Txt variant="strong">{t("rules.title")}</Txt>
          <Tag
            tone={count > 0 ? "gold" : "green"}
            label={
              count > 0 ? t("rules.left", { count }) : t("rules.confirmed")
            }
          />
        </View>
        <Txt variant="small" ink="muted">
          {t("newSession.changeRules")}
        </Txt>
        <Icon name="chevron-right" size={16} color={muted} />
      </Line>
      {RULE_KEYS.map((rule) => (
        <Line key={rule}>
          <Txt variant="small" ink="muted" style={layout.fill}>
            {t(`rules.name.${rule}`)}
          </Txt>
          <Txt testID={`value-${rule}`} variant="smallStrong">
            {valueLabel(t, rule, rules)}
          </Txt>
          <Icon
            name={rules.confirmed[rule] ? "check" : "help-circle"}
            size={16}
            color={tones[rules.confirmed[rule] ? "green" : "gold"].ink}
          />
        </Line>
      ))}
    </Touch>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 2, paddingVertical: 10 },
  head: { marginBottom: SPACE.xs },
  title: { flexWrap: "wrap", rowGap: 0 },
});
