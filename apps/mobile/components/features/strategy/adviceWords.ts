import {
  type Advice,
  type Alternative,
  amongRules,
  pipsLabel,
  type RuleKey,
  type RuleSetting,
  type TableRules,
} from "@blackjack/rules";
import type { TFunction } from "i18next";
import { leftToRight } from "@/lib/textDirection";

type PlayAdvice = Extract<Advice, { state: "play" }>;

const rangeText = (doubleOn: string) => leftToRight(doubleOn.replace("-", "–"));

export function handLabel({ kind, figure }: PlayAdvice["row"]): string {
  return kind === "pair"
    ? `${pipsLabel(figure)},${pipsLabel(figure)}`
    : String(figure);
}

/** The rule, as it stands at this table, that made this the play. */
function decidingRule(t: TFunction, key: RuleKey, rules: TableRules): string {
  if (key === "h17")
    return t(rules.h17 ? "advice.rule.h17On" : "advice.rule.h17Off");
  if (key === "das")
    return t(
      rules.das ? "advice.rule.dasOn" : "advice.obstacle.noDoubleAfterSplit",
    );
  if (key === "surrender") return t("advice.rule.surrenderOn");
  if (key === "rsa") return t("advice.rule.rsaOn");
  if (key === "maxHands") return t("advice.rule.maxHands");
  if (rules.doubleOn === "any") return t("advice.rule.doubleAny");
  return t("advice.rule.doubleRange", { range: rangeText(rules.doubleOn) });
}

function conditionOf({ key, value }: RuleSetting) {
  if (key === "doubleOn") return value === "any" ? "doubleAny" : "doubleRange";
  if (key === "maxHands" || key === "bjPayout" || key === "peek")
    return "maxHands";
  return `${key}${value ? "On" : "Off"}` as const;
}

export function alternativeText(
  t: TFunction,
  { setting, play }: Alternative,
): string {
  return t(`advice.if.${conditionOf(setting)}`, {
    play: t(`play.${play}`),
    range: rangeText(String(setting.value)),
    limit: setting.value,
  });
}

/** The hand, the upcard, and what decided the play. */
export function reasonText(
  t: TFunction,
  advice: PlayAdvice,
  rules: TableRules,
): string {
  const { row, upcard, obstacle, decidedBy } = advice;
  const spot = t(`advice.spot.${row.kind}`, {
    hand: handLabel(row),
    upcard: pipsLabel(upcard),
  });
  if (obstacle)
    return `${spot} ${t(`advice.obstacle.${obstacle}`, { range: rangeText(rules.doubleOn) })}`;
  return `${spot} ${decidedBy ? decidingRule(t, decidedBy, rules) : t("advice.anyRules")}`;
}

export const wordKey = (advice: Advice) =>
  advice.state === "play"
    ? (`play.${advice.play}` as const)
    : (`advice.state.${advice.state}` as const);

/** The reason, and the unconfirmed rule that would change the play, if there is one. */
export function fullReason(
  t: TFunction,
  advice: Advice,
  rules: TableRules,
  unconfirmed: readonly RuleKey[],
): string {
  if (advice.state !== "play") return t(`advice.hint.${advice.state}`);
  const [doubt] = amongRules(advice.alternatives, unconfirmed);
  const reason = reasonText(t, advice, rules);
  return doubt ? `${reason} ${alternativeText(t, doubt)}` : reason;
}
