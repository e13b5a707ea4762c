import { type KnownRules, type RuleKey, settingsOf } from "@blackjack/rules";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { Line, layout } from "@/components/ui/Panel";
import { Segments } from "@/components/ui/Segments";
import { Txt } from "@/components/ui/Txt";
import { Touch } from "@/components/ui/tap/Touch";
import { RADIUS, SPACE, TARGET } from "@/theme/tokens";
import { themed, useSkin } from "@/theme/useSkin";
import { useTextScale } from "@/theme/useTextScale";
import { settingLabel } from "./ruleWords";

/** With less room than this for the name, the controls go on a line of their own. */
const NAME_WIDTH = 84;

export type RulesProps = {
  rules: KnownRules;
  onChange: (fields: Partial<KnownRules>) => void;
};

export function RuleChoice({
  rule,
  rules,
  onChange,
}: RulesProps & { rule: RuleKey }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { tones } = useSkin();
  const flexBasis = NAME_WIDTH * useTextScale();
  const name = t(`rules.name.${rule}`);
  const confirmed = rules.confirmed[rule];
  const action = t(confirmed ? "rules.confirmed" : "rules.confirm");
  return (
    <View testID={`row-${rule}`} style={styles.row}>
      <Line style={styles.top}>
        <View style={[styles.name, { flexBasis }]}>
          <Txt variant="smallStrong">{name}</Txt>
          <Txt variant="fine" ink={confirmed ? "green" : "gold"}>
            {t(confirmed ? "rules.confirmed" : "rules.unconfirmed")}
          </Txt>
        </View>
        <View style={[layout.line, styles.controls]}>
          <Segments
            label={name}
            options={settingsOf(rule).map((setting) => ({
              value: setting.value,
              label: settingLabel(t, setting),
              testID: `rule-${rule}-${setting.value}`,
            }))}
            value={rules[rule]}
            onChange={(value) => onChange({ [rule]: value })}
          />
          <Touch
            testID={`confirm-${rule}`}
            aria-label={`${action}: ${name}`}
            onPress={() =>
              onChange({ confirmed: { ...rules.confirmed, [rule]: true } })
            }
            style={[styles.confirm, confirmed && styles.confirmed]}
          >
            {confirmed ? (
              <Icon name="check" color={tones.green.ink} />
            ) : (
              <Txt variant="fineStrong" ink="gold" centered>
                {action}
              </Txt>
            )}
          </Touch>
        </View>
      </Line>
      <Txt variant="fine" ink="muted">
        {t(`rules.hint.${rule}`)}
      </Txt>
    </View>
  );
}

const useStyles = themed((skin) => ({
  row: {
    paddingVertical: 7,
    gap: SPACE.xs,
    borderBottomWidth: 1,
    borderColor: skin.border,
  },
  top: { flexWrap: "wrap", justifyContent: "flex-end", gap: SPACE.xs },
  name: { flexGrow: 1, flexShrink: 1 },
  controls: { flexShrink: 1, gap: 6 },
  confirm: {
    minWidth: 68,
    minHeight: TARGET,
    paddingHorizontal: SPACE.xs,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: skin.tones.gold.ink,
  },
  confirmed: {
    borderColor: skin.tones.green.tint,
    backgroundColor: skin.tones.green.tint,
  },
}));
