import { EVERY_SPOT, EVERY_TABLE, spotOf } from "../../fixtures/spots";
import {
  adviceFor,
  FIRST_RULES,
  groundsOf,
  RULE_KEYS,
  withRulesChanged,
} from "../index";

// A set of rules is a number, with one bit for each.
const setOf = (keys) =>
  keys.reduce((set, key) => set | (1 << RULE_KEYS.indexOf(key)), 0);
const isWithin = (part, whole) => (part & ~whole) === 0;
const EVERY_SET = Array.from(
  { length: 2 ** RULE_KEYS.length },
  (_, set) => set,
);
const ALL = EVERY_SET.length - 1;
const CONFIRMED_BUT = EVERY_SET.map((set) =>
  Object.fromEntries(
    RULE_KEYS.map((key) => [key, !isWithin(setOf([key]), set)]),
  ),
);

// advice.test.ts shows that the payout changes no play.
const TABLES = EVERY_TABLE.filter(({ bjPayout }) => bjPayout === "3:2");

test("a doubt is named if and only if some values of the unconfirmed rules change the play", () => {
  const differences = TABLES.map((a) =>
    TABLES.map((b) => setOf(RULE_KEYS.filter((key) => a[key] !== b[key]))),
  );
  const unconfirmed = TABLES.map((rules) => ({
    ...rules,
    confirmed: CONFIRMED_BUT[ALL],
  }));
  const tried = new Set();
  const wrong = [];

  for (const spot of EVERY_SPOT) {
    const advices = TABLES.map((rules) => adviceFor(spot, rules));
    const tablesByPlay = new Map();
    for (const [table, { play }] of advices.entries()) {
      if (!tablesByPlay.has(play)) tablesByPlay.set(play, []);
      tablesByPlay.get(play).push(table);
    }

    advices.forEach((advice, table) => {
      const { doubts } = groundsOf(advice, unconfirmed[table]);
      if (tablesByPlay.size === 1 && doubts.length === 0) return;
      const others = [...tablesByPlay]
        .filter(([play]) => play !== advice.play)
        .map(([play, tables]) => ({
          play,
          sets: smallest(tables.map((other) => differences[table][other])),
        }));
      // Decisions that are alike in both of these need trying only once.
      const kind = JSON.stringify([doubts, others]);
      if (tried.has(kind)) return;
      tried.add(kind);

      for (const open of EVERY_SET) {
        const rules = { ...TABLES[table], confirmed: CONFIRMED_BUT[open] };
        const grounds = groundsOf(advice, rules);
        const named = grounds.doubts.map(
          ({ play, conditions }) =>
            `${play} ${setOf(conditions.map(({ rule }) => rule))}`,
        );
        const real = others.flatMap(({ play, sets }) =>
          sets
            .filter((set) => isWithin(set, open))
            .map((set) => `${play} ${set}`),
        );
        const statesADoubt =
          grounds.decidedBy && !rules.confirmed[grounds.decidedBy.rule];
        if (statesADoubt || named.sort().join() !== real.sort().join())
          wrong.push({ spot, rules, named, real });
      }
    });
  }
  expect(wrong.slice(0, 3)).toEqual([]);
  expect(tried.size).toBeGreaterThan(0);
});

/** Leaves out any set that holds another. */
function smallest(sets) {
  let kept = [];
  for (const set of sets)
    if (!kept.some((other) => isWithin(other, set)))
      kept = [...kept.filter((other) => !isWithin(set, other)), set];
  return kept.sort();
}

test.each([
  ["10 3", "4", {}, null],
  ["6 5", "6", { doubleOn: "10-11" }, null],
  ["10 2 4", "10", {}, null],
  ["10 6", "10", {}, { rule: "surrender", holds: false }],
  ["6 5", "10", {}, { rule: "peek", holds: true }],
  ["8 8", "10", { peek: "ace" }, { rule: "peek", holds: false }],
  ["A A", "A", { peek: "ace" }, { rule: "peek", holds: true }],
  ["10 5", "A", {}, { rule: "h17", holds: false }],
])("%s v %s under %j is decided by %j", (hands, upcard, changes, decidedBy) => {
  const rules = { ...FIRST_RULES, ...changes, confirmed: CONFIRMED_BUT[0] };
  expect(groundsOf(adviceFor(spotOf(hands, upcard), rules), rules)).toEqual({
    decidedBy,
    doubts: [],
  });
});

test("a rule loses its confirmation only when its value changes", () => {
  const rules = { ...FIRST_RULES, confirmed: CONFIRMED_BUT[0] };
  expect(
    withRulesChanged(rules, { h17: true, das: rules.das }).confirmed,
  ).toEqual(CONFIRMED_BUT[setOf(["h17"])]);
});
