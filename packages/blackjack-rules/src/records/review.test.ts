import { runsOf } from "./groups";
import { minutesPlayed } from "./length";
import { reviewOf } from "./review";

test("an evening's rounds are counted by kind and netted by shoe, with unresolved ones apart", () => {
  const rounds = [
    [1, "win", 10],
    [1, "blackjack", 15],
    [1, "unresolved", null],
    [2, "surrender", -5],
    [2, "loss", -30],
    [2, "satOut", 0],
    [4, "push", 0],
  ].map(([shoe, result, payout], createdAt) => ({
    shoe,
    result,
    payout,
    createdAt,
  }));
  expect(reviewOf(500, rounds)).toEqual({
    counts: { wins: 2, losses: 2, pushes: 1, satOut: 1, unresolved: 1 },
    balances: [500, 510, 525, 520, 490, 490, 490],
    shoes: {
      1: { net: 25, roundCount: 3, unresolvedCount: 1 },
      2: { net: -35, roundCount: 3, unresolvedCount: 0 },
      4: { net: 0, roundCount: 1, unresolvedCount: 0 },
    },
    lastRoundAt: 6,
  });
});

test("grouping never reorders", () => {
  expect(runsOf(["a1", "a2", "b1", "a3"], ([letter]) => letter)).toEqual([
    { key: "a", records: ["a1", "a2"] },
    { key: "b", records: ["b1"] },
    { key: "a", records: ["a3"] },
  ]);
});

test.each([
  ["ended at the table", 95, 90, 95],
  ["still active", null, 90, 90],
  ["ended a week later", 10_080, 90, 90],
  ["active with no round", null, null, 0],
  ["ended after the clock was set back", -30, -35, 0],
])("the length of a session %s", (_name, ended, lastRound, minutes) => {
  const at = (minute) => (minute === null ? null : 1e12 + minute * 60_000);
  expect(
    minutesPlayed({ createdAt: at(0), endedAt: at(ended) }, at(lastRound)),
  ).toBe(minutes);
});
