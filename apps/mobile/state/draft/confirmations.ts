import { type Confirmations, RULE_KEYS } from "@blackjack/rules";

/** Marks every rule alike. The deck count is chosen on the form itself, which confirms it. */
export const everyRuleMarked = (confirmed: boolean) =>
  ({
    ...Object.fromEntries(RULE_KEYS.map((key) => [key, confirmed])),
    decks: true,
  }) as Confirmations;
