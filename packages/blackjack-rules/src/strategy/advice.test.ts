import { readFileSync } from "node:fs";
import { gunzipSync } from "node:zlib";
import { EVERY_SPOT, EVERY_TABLE, spotOf } from "../../fixtures/spots";
import { adviceFor, FIRST_RULES, isOnChart, offerToDecline } from "../index";

const advise = (hands, upcard, rules = {}) =>
  adviceFor(spotOf(hands, upcard), { ...FIRST_RULES, ...rules });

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
  ["10 6", "K", {}, "hard 16", "hit", null],
  ["10 2 4", "K", { surrender: true }, "hard 16", "hit", "surrenderTooLate"],
  ["10 5", "A", { surrender: true }, "hard 15", "hit", null],
  ["10 5", "A", { surrender: true, h17: true }, "hard 15", "surrender", null],
  ["6 5", "A", {}, "hard 11", "hit", null],
  ["6 5", "A", { h17: true }, "hard 11", "double", null],
  ["A A|A", "6", {}, "soft 12", "stand", "splitAceGetsOneCard"],
  ["A A|A", "6", { rsa: true }, "pair 1", "split", null],
  [
    "A A|A",
    "6",
    { rsa: true, maxHands: 2 },
    "soft 12",
    "stand",
    "splitAceGetsOneCard",
  ],
  ["A K|A", "6", {}, "soft 21", "stand", "splitAceGetsOneCard"],
  ["5 A|A", "6", {}, "soft 16", "stand", "splitAceGetsOneCard"],
  ["A 6|6", "6", {}, "soft 17", "double", null],
  ["2 2|2", "5", { maxHands: 2 }, "hard 4", "hit", null],
  ["2 2|2|2|2", "5", {}, "hard 4", "hit", "fourHands"],
  ["A A|A", "A", { rsa: true, peek: "never" }, "pair 1", "split", null],
  ["8 3|8", "6", { das: false }, "hard 11", "hit", null],
  ["5 4", "4", { doubleOn: "10-11" }, "hard 9", "hit", null],
  ["A 7", "4", { doubleOn: "10-11" }, "soft 18", "stand", null],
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
  expect(advise(hands, upcard)).toEqual({ state, spot: spotOf(hands, upcard) });
});

/** The published changes for a dealer whose blackjack also takes doubles and splits. */
function withoutCheck({ play, row, spot }, { peek, surrender }) {
  const unchecked = { both: [], ace: ["10"], never: ["10", "A"] }[peek];
  if (!unchecked.includes(spot.upcard) || spot.splitAce || spot.doubled)
    return play;
  const hand = `${row.kind} ${row.figure}`;
  if (hand === "hard 11") return "hit";
  if (hand === "pair 8")
    return surrender && spot.handsInBox === 1 ? "surrender" : "hit";
  return hand === "pair 1" && spot.upcard === "A" ? "hit" : play;
}

test("over all 864 rule sets, a dealer who doesn't check changes five cells and no others", () => {
  const wrong = [];
  const changed = new Set();
  for (const table of EVERY_TABLE.filter(
    ({ peek, bjPayout }) => peek === "both" && bjPayout === "3:2",
  )) {
    const others = ["both", "ace", "never"].flatMap((peek) => [
      { ...table, peek },
      { ...table, peek, bjPayout: "6:5" },
    ]);
    for (const spot of EVERY_SPOT) {
      const checked = adviceFor(spot, table);
      for (const rules of others) {
        const { play, row } = adviceFor(spot, rules);
        if (play !== withoutCheck(checked, rules)) wrong.push({ spot, rules });
        if (play !== checked.play)
          changed.add(`${row.kind} ${row.figure} v ${spot.upcard}`);
      }
    }
  }
  expect(EVERY_TABLE).toHaveLength(864);
  expect(wrong.slice(0, 5)).toEqual([]);
  expect([...changed].sort()).toEqual([
    "hard 11 v 10",
    "hard 11 v A",
    "pair 1 v A",
    "pair 8 v 10",
    "pair 8 v A",
  ]);
});

test.each([
  ["10 6", "10", {}, true],
  ["2 4 5", "6", {}, true],
  ["A A|A", "6", { rsa: true }, true],
  ["A A|A", "A", { rsa: true, peek: "never" }, false],
  ["A 6|A", "5", {}, false],
  ["5 4 2 x2", "6", {}, false],
])(
  "%s v %s under %j is read from its cell: %s",
  (hands, upcard, rules, expected) => {
    expect(
      isOnChart(advise(hands, upcard, rules), { ...FIRST_RULES, ...rules }),
    ).toBe(expected);
  },
);

test.each([
  ["10 9", "A", "3:2", "insurance"],
  ["A K", "A", "3:2", "evenMoney"],
  ["A K", "A", "6:5", "insurance"],
  ["A K", "K", "3:2", null],
  ["10", "A", "3:2", null],
  ["10 2 3", "A", "3:2", null],
  ["6 5 x2", "A", "3:2", null],
  ["8 3|8", "A", "3:2", null],
])("%s v %s at %s declines %s", (hands, upcard, bjPayout, offer) => {
  expect(
    offerToDecline(spotOf(hands, upcard), { ...FIRST_RULES, bjPayout }),
  ).toBe(offer);
});
