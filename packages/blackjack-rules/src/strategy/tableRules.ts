export const DECK_COUNTS = [6, 8] as const;
export type Decks = (typeof DECK_COUNTS)[number];

const RULE_CHOICES = {
  h17: [false, true],
  das: [false, true],
  doubleOn: ["any", "9-11", "10-11"],
  surrender: [false, true],
  maxHands: [2, 3, 4],
  rsa: [false, true],
  bjPayout: ["3:2", "6:5"],
  peek: ["both", "ace", "never"],
} as const;

export type RuleKey = keyof typeof RULE_CHOICES;
export type TableRules = { [K in RuleKey]: (typeof RULE_CHOICES)[K][number] };
export type RuleSetting = {
  [K in RuleKey]: { key: K; value: TableRules[K] };
}[RuleKey];

export type Confirmations = Record<RuleKey | "decks", boolean>;
/** The rules as the player has set them, and which of them they have confirmed. */
export type KnownRules = TableRules & { confirmed: Confirmations };

export const RULE_KEYS = Object.keys(RULE_CHOICES) as RuleKey[];

export const FIRST_RULES: TableRules = {
  h17: false,
  das: true,
  doubleOn: "any",
  surrender: false,
  maxHands: 4,
  rsa: false,
  bjPayout: "3:2",
  peek: "both",
};

export function settingsOf(key: RuleKey): RuleSetting[] {
  return RULE_CHOICES[key].map((value) => ({ key, value }) as RuleSetting);
}

export function unconfirmedIn({
  confirmed,
}: {
  confirmed: Confirmations;
}): RuleKey[] {
  return RULE_KEYS.filter((key) => !confirmed[key]);
}

/** A confirmation belongs to a value, so a rule that changes loses it unless the change brings its own. */
export function withRulesChanged<Rules extends KnownRules>(
  rules: Rules,
  change: Partial<KnownRules>,
): Rules {
  const changed = { ...rules, ...change };
  if (change.confirmed) return changed;
  const confirmed = { ...rules.confirmed };
  for (const key of RULE_KEYS)
    if (changed[key] !== rules[key]) confirmed[key] = false;
  return { ...changed, confirmed };
}
