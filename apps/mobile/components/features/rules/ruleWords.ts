import type { RuleKey, RuleSetting, TableRules } from "@blackjack/rules";
import type { TFunction } from "i18next";
import { leftToRight } from "@/lib/textDirection";

export function settingLabel(
  t: TFunction,
  { key, value }: RuleSetting,
): string {
  switch (key) {
    case "h17":
    case "das":
    case "surrender":
    case "rsa":
      return t(value ? "rules.yes" : "rules.no");
    case "doubleOn":
      return value === "any"
        ? t("rules.any")
        : leftToRight(value.replace("-", "–"));
    case "maxHands":
    case "bjPayout":
      return String(value);
    case "peek":
      return t(`rules.peek.${value}`);
  }
}

export const valueLabel = (t: TFunction, key: RuleKey, rules: TableRules) =>
  settingLabel(t, { key, value: rules[key] } as RuleSetting);
