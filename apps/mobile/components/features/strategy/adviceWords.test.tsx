import { adviceFor, FIRST_RULES, groundsOf } from "@blackjack/rules";
import { renderHook } from "@testing-library/react-native";
import { useTranslation } from "react-i18next";
import { LanguageProvider } from "@/i18n/LanguageProvider";
import { everyRuleMarked, rulesMarked } from "@/state/draft/confirmations";
import {
  EVERY_SPOT,
  EVERY_TABLE,
  spotOf,
} from "../../../../../packages/blackjack-rules/fixtures/spots";
import { briefReason } from "./adviceWords";
import { useAdviceWords } from "./useAdviceWords";

const wrapper = ({ children }) => (
  <LanguageProvider saved="en">{children}</LanguageProvider>
);

function said(hands, upcard, changes, confirmed) {
  const rules = { ...FIRST_RULES, ...changes, confirmed };
  const { result } = renderHook(
    () => useAdviceWords(spotOf(hands, upcard), rules),
    { wrapper },
  );
  return `${result.current.word}: ${result.current.reason}`;
}

// biome-ignore format: a table
test.each([
  ["6 5", "6", {}, "Double: Hard 11 v 6."],
  ["2 3 A", "3", {}, "Hit: Soft 16 v 3."],
  ["2 3 A", "5", {}, "Hit: Soft 16 v 5. Too late to double."],
  ["10 6", "K", {}, "Hit: Hard 16 v 10. No surrender here."],
  ["10 2 4", "K", { surrender: true }, "Hit: Hard 16 v 10. Too late to surrender."],
  ["6 5", "10", {}, "Double: Hard 11 v 10. Dealer checks for blackjack."],
  ["6 5", "10", { peek: "ace" }, "Hit: Hard 11 v 10. Dealer hasn't checked for blackjack."],
  ["A A", "A", { peek: "never" }, "Hit: A,A v A. Decline insurance. Dealer hasn't checked for blackjack."],
  ["6 5", "A", { h17: true }, "Double: Hard 11 v A. Decline insurance. Dealer hits soft 17."],
  ["A K", "A", {}, "Blackjack: 21 on your first two cards. Decline even money."],
  ["A A|A", "6", {}, "Stand: Soft 12 v 6. Aces can't be resplit here."],
  ["A A|A", "6", { rsa: true }, "Split: A,A v 6. Aces may be resplit here."],
  ["2 2|2", "5", { maxHands: 2 }, "Hit: Hard 4 v 5. No more splits allowed here."],
  ["8 3|8", "6", { das: false }, "Hit: Hard 11 v 6. No double after a split here."],
  ["A 7", "4", { doubleOn: "10-11" }, "Stand: Soft 18 v 4. This total can't double here."],
])("confirmed, %s v %s under %j reads %s", (hands, upcard, rules, words) => {
  expect(said(hands, upcard, rules, everyRuleMarked(true))).toBe(words);
});

// biome-ignore format: a table
test.each([
  ["10 3", "4", {}, "Stand: Hard 13 v 4."],
  ["10 6", "10", {}, "Hit: Hard 16 v 10. Surrender if offered."],
  ["10 2 4", "10", {}, "Hit: Hard 16 v 10."],
  ["10 5", "A", {}, "Hit: Hard 15 v A. Decline insurance. Surrender if offered and dealer hits soft 17."],
  ["6 5", "10", {}, "Double: Hard 11 v 10. Hit if there's no blackjack check."],
  ["A 8", "6", { h17: true }, "Double: Soft 19 v 6. Stand if dealer stands on soft 17 or this total can't double."],
  ["A A|A", "6", {}, "Stand: Soft 12 v 6. A split ace gets one card. Split if aces may be resplit."],
  ["8 8", "A", {}, "Split: 8,8 v A. Decline insurance. Hit if there's no blackjack check. Surrender if offered and dealer hits soft 17."],
])("unconfirmed, %s v %s under %j reads %s", (hands, upcard, rules, words) => {
  expect(said(hands, upcard, rules, everyRuleMarked(false))).toBe(words);
});

test("a confirmed rule drops out of a doubt, or ends it", () => {
  const confirmed = rulesMarked((key) => key === "surrender");
  expect(said("10 5", "A", { surrender: true }, confirmed)).toBe(
    "Hit: Hard 15 v A. Decline insurance. Surrender if dealer hits soft 17.",
  );
  expect(said("10 5", "A", {}, confirmed)).toBe(
    "Hit: Hard 15 v A. Decline insurance. No surrender here.",
  );
});

test("every doubt is put in words that fit the panel", () => {
  const { t } = renderHook(() => useTranslation(), { wrapper }).result.current;
  const tables = EVERY_TABLE.filter(({ bjPayout }) => bjPayout === "3:2").map(
    (rules) => ({
      ...rules,
      confirmed: everyRuleMarked(false),
    }),
  );
  const doubtsAt = (spot, rules) =>
    groundsOf(adviceFor(spot, rules), rules).doubts;
  const reasons = new Map();
  for (const spot of EVERY_SPOT.filter(
    (each) => doubtsAt(each, tables[0]).length > 0,
  ))
    for (const rules of tables) {
      const doubts = doubtsAt(spot, rules);
      const kind = JSON.stringify([spot, doubts]);
      if (reasons.has(kind)) continue;
      const reason = briefReason(t, adviceFor(spot, rules), rules);
      reasons.set(kind, reason);
      expect(reason).toContain(`${t(`play.${doubts[0].play}`)} if `);
      const involved = doubts.flatMap(({ conditions }) =>
        conditions.map(({ rule }) => rule),
      );
      expect(new Set(involved).size).toBeLessThanOrEqual(3);
    }
  expect(Math.max(...[...reasons.values()].map(({ length }) => length))).toBe(
    108,
  );
});
