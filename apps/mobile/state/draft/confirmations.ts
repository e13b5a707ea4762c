import { type Confirmations, RULE_KEYS, type RuleKey } from "@blackjack/rules";

/** The deck count is chosen on the form itself, which confirms it. */
export const rulesMarked = (isConfirmed: (key: RuleKey) => boolean) =>
  ({
    ...Object.fromEntries(RULE_KEYS.map((key) => [key, isConfirmed(key)])),
    decks: true,
  }) as Confirmations;

export const everyRuleMarked = (confirmed: boolean) =>
  rulesMarked(() => confirmed);
