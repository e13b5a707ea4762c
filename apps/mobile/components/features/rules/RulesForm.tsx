import {
  RULE_KEYS,
  type RuleKey,
  type RuleSetting,
  settingsOf,
  unconfirmedIn,
} from "@blackjack/rules";
import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Scroller } from "@/components/layout/Page";
import { Button } from "@/components/ui/Button";
import { Line, layout, Panel } from "@/components/ui/Panel";
import { Segments } from "@/components/ui/Segments";
import { Tag } from "@/components/ui/Tag";
import { Txt } from "@/components/ui/Txt";
import { useStrayTapGuard } from "@/components/ui/tap/StrayTapGuard";
import { leftToRight } from "@/lib/textDirection";
import type { ChosenRules } from "@/state/draft/selectors";
import { TARGET } from "@/theme/tokens";
import { useCrowded } from "@/theme/useTextScale";
import { goBack } from "../common/goBack";
import { Screen } from "../common/Screen";

type Form = {
  rules: ChosenRules;
  onChange: (fields: Partial<ChosenRules>) => void;
};

function valueLabel(t: TFunction, { value }: RuleSetting): string {
  if (typeof value === "boolean") return t(value ? "rules.yes" : "rules.no");
  return value === "any"
    ? t("rules.anyTwo")
    : leftToRight(String(value).replace("-", "–"));
}

/** No comes before Yes on every rule, whichever is its default. */
function orderedSettings(rule: RuleKey): RuleSetting[] {
  const settings = settingsOf(rule);
  return settings[0]?.value === true ? settings.reverse() : settings;
}

export function progressText(t: TFunction, rules: ChosenRules): string {
  return t("rules.progress", {
    done: RULE_KEYS.length - unconfirmedIn(rules).length,
    total: RULE_KEYS.length,
  });
}

function RuleCard({ rule, rules, onChange }: Form & { rule: RuleKey }) {
  const { t } = useTranslation();
  const crowded = useCrowded();
  const name = t(`rules.name.${rule}`);
  const confirmed = rules.confirmed[rule];
  const withMark = (mark: boolean) => ({
    confirmed: { ...rules.confirmed, [rule]: mark },
  });
  const options = orderedSettings(rule).map((setting) => ({
    value: setting.value,
    label: valueLabel(t, setting),
    testID: `rule-${rule}-${setting.value}`,
  }));
  const action = t(confirmed ? "rules.confirmed" : "rules.confirm");
  return (
    <Panel style={styles.card}>
      <Line>
        <Txt variant="strong" style={layout.fill}>
          {name}
        </Txt>
        {!confirmed && <Tag tone="gold" label={t("rules.unconfirmed")} />}
      </Line>
      <View style={crowded ? layout.stack : layout.line}>
        <View style={!crowded && layout.fill}>
          <Segments
            label={name}
            options={options}
            value={rules[rule]}
            onChange={(value) =>
              value !== rules[rule] &&
              onChange({ [rule]: value, ...withMark(false) })
            }
          />
        </View>
        <Button
          testID={`confirm-${rule}`}
          aria-label={`${action}: ${name}`}
          look={confirmed ? "good" : "outlined"}
          label={action}
          onPress={() => onChange(withMark(true))}
          style={styles.confirm}
        />
      </View>
    </Panel>
  );
}

export function RulesForm({ rules, onChange }: Form) {
  const { t } = useTranslation();
  const complete = unconfirmedIn(rules).length === 0;
  useStrayTapGuard();
  return (
    <Screen
      title={t("rules.title")}
      trailing={
        <Tag
          tone={complete ? "green" : "gold"}
          label={progressText(t, rules)}
        />
      }
    >
      <Scroller
        dock={
          <Button
            testID="rules-done"
            look="main"
            label={t("rules.done")}
            onPress={goBack}
          />
        }
      >
        <Txt variant="small" ink="muted">
          {t("rules.intro")}
        </Txt>
        {RULE_KEYS.map((rule) => (
          <RuleCard key={rule} rule={rule} rules={rules} onChange={onChange} />
        ))}
        <Txt variant="small" ink="muted">
          {t("rules.assumed")}
        </Txt>
      </Scroller>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { padding: 10, gap: 6 },
  confirm: { minWidth: 108, minHeight: TARGET, paddingHorizontal: 6 },
});
