import { RULE_KEYS } from "@blackjack/rules";
import type { Confirmations } from "@/storage/schema";

/** Marks every rule alike. The deck count is chosen on the form itself, which confirms it. */
export const everyRuleMarked = (confirmed: boolean) =>
  ({
    ...Object.fromEntries(RULE_KEYS.map((key) => [key, confirmed])),
    decks: true,
  }) as Confirmations;
