import { readFileSync } from "node:fs";
import { gunzipSync } from "node:zlib";
import {
  adviceFor,
  amongRules,
  FIRST_RULES,
  RANKS,
  RULE_KEYS,
  settingsOf,
} from "../index";

function advise(text, upcard, rules = {}) {
  const hands = text.split("|");
  return adviceFor(
    {
      cards: hands[0].split(" ").filter((word) => word && word !== "x2"),
      doubled: hands[0].includes("x2"),
      splitAce: hands[1] === "A",
      handsInBox: hands.length,
      upcard,
    },
    { ...FIRST_RULES, ...rules },
  );
}

test("all 20,160 reference decisions over 288 rule sets are right", () => {
  const cases = gunzipSync(
    readFileSync(`${__dirname}/../../fixtures/decisions.jsonl.gz`),
  )
    .toString()
    .trim()
    .split("\n")
    .map((line) => JSON.parse(line));
  const wrong = cases.filter(({ rules, hand, upcard, handsInPlay, expect }) => {
    const hands = [hand.join(" "), ...Array(handsInPlay - 1).fill(hand[0])];
    return advise(hands.join("|"), upcard, rules).play !== expect;
  });
  expect(cases).toHaveLength(20160);
  expect(new Set(cases.map(({ rules }) => JSON.stringify(rules))).size).toBe(
    288,
  );
  expect(wrong).toEqual([]);
});

test.each([
  ["2 3 A", "3", {}, "soft 16", "hit", null],
  ["2 3 A", "5", {}, "soft 16", "hit", "doubleNeedsTwoCards"],
  ["5 A A 5", "9", {}, "hard 12", "hit", null],
  ["6 6 A", "5", {}, "hard 13", "stand", null],
  ["10 6", "K", {}, "hard 16", "hit", "noSurrender"],
  ["10 2 4", "K", { surrender: true }, "hard 16", "hit", "surrenderTooLate"],
  ["10 5", "A", { surrender: true }, "hard 15", "hit", null],
  ["10 5", "A", { surrender: true, h17: true }, "hard 15", "surrender", null],
  ["6 5", "A", {}, "hard 11", "hit", null],
  ["6 5", "A", { h17: true }, "hard 11", "double", null],
  ["A A|A", "6", {}, "soft 12", "stand", "noResplitAces"],
  ["A A|A", "6", { rsa: true }, "pair 1", "split", null],
  ["A A|A", "6", { rsa: true, maxHands: 2 }, "soft 12", "stand", "handLimit"],
  ["A K|A", "6", {}, "soft 21", "stand", "splitAceGetsOneCard"],
  ["5 A|A", "6", {}, "soft 16", "stand", "splitAceGetsOneCard"],
  ["A 6|6", "6", {}, "soft 17", "double", null],
  ["2 2|2", "5", { maxHands: 2 }, "hard 4", "hit", "handLimit"],
  ["8 3|8", "6", { das: false }, "hard 11", "hit", "noDoubleAfterSplit"],
  ["5 4", "4", { doubleOn: "10-11" }, "hard 9", "hit", "doubleOutOfRange"],
  ["A 7", "4", { doubleOn: "10-11" }, "soft 18", "stand", "doubleOutOfRange"],
  ["5 4 2 x2", "6", {}, "hard 11", "stand", "alreadyDoubled"],
  ["J K", "6", {}, "pair 10", "stand", null],
])(
  "%s v %s under %j is %s: %s",
  (hands, upcard, rules, row, play, obstacle) => {
    const advice = advise(hands, upcard, rules);
    expect(`${advice.row.kind} ${advice.row.figure}`).toBe(row);
    expect(advice).toMatchObject({ play, obstacle });
  },
);

test.each([
  ["10 6", undefined, "needsUpcard"],
  ["10", "6", "needsCard"],
  ["4|4 5", "6", "needsCard"],
  ["6 5 x2", "6", "needsCard"],
  ["A K", "6", "blackjack"],
  ["10 6 8", "6", "bust"],
])("%s v %s gets no action: %s", (hands, upcard, state) => {
  expect(advise(hands, upcard)).toEqual({ state });
});

test("names the rules that would change this very decision", () => {
  const { alternatives } = advise("6 5", "A");
  expect(alternatives).toEqual([
    { setting: { key: "h17", value: true }, play: "double" },
  ]);
  expect(amongRules(alternatives, ["das"])).toEqual([]);
  expect(advise("10 3", "4").alternatives).toEqual([]);
});

test("a play with no deciding rule and no obstacle is the same under all rules", () => {
  const tables = RULE_KEYS.reduce(
    (sofar, key) =>
      sofar.flatMap((rules) =>
        settingsOf(key)
          .slice(0, key === "bjPayout" ? 1 : 3)
          .map(({ value }) => ({ ...rules, [key]: value })),
      ),
    [{}],
  );
  const ranks = RANKS.slice(0, 10);
  const wrong = [];
  for (const first of ranks)
    for (const second of ranks)
      for (const hands of [`${first} ${second}`, `${first} ${second}|${first}`])
        for (const upcard of ["2", "5", "6", "9", "10", "A"]) {
          const all = tables.map((rules) => advise(hands, upcard, rules));
          const varies = all.some(({ play }) => play !== all[0].play);
          if (
            varies &&
            all.some(({ obstacle, decidedBy }) => !obstacle && !decidedBy)
          )
            wrong.push(`${hands} v ${upcard}`);
        }
  expect(wrong).toEqual([]);
  expect(advise("10 5", "A").decidedBy).toBe("h17");
});
