import { FIRST_RULES, netOf, outcomesOf, payoutOf, renetted } from "../index";

test.each([
  ["10 9", "10 8", {}, "win", 1],
  ["10 8", "10 8", {}, "push", 1],
  ["10 6 K", "", {}, "loss", 1],
  ["10 9", "6 10", {}, null, 1],
  ["10 8", "A 6", {}, "win", 1],
  ["10 8", "A 6", { h17: true }, null, 1],
  ["A K", "9", {}, "blackjack", 1],
  ["A K", "10", {}, null, 1],
  ["A K", "10 A", {}, "push", 1],
  ["A K", "10 5 6", {}, "blackjack", 1],
  ["7 7 7", "A K", {}, "loss", 1],
  ["6 5 9 x2", "6", {}, null, 2],
  ["6 5 9 x2", "10 A", {}, "loss", 2],
  ["9 5 K|9 10", "10 9", {}, "loss", 1],
  ["A K|A 9", "10 10", {}, "win", 1],
  ["8 10|8 A", "10 9", {}, "loss", 1],
  ["8 5 K|8 10", "10 7", {}, "push", 1],
  ["8 3 10 x2|8 K", "6 10 9", {}, "win", 3],
])(
  "%s against %s under %j nets %s of %d stakes",
  (mine, dealer, rules, result, stakes) => {
    const ranks = (text) =>
      text.split(" ").filter((word) => word && word !== "x2");
    const hands = mine
      .split("|")
      .map((hand) => ({ cards: ranks(hand), doubled: hand.includes("x2") }));
    const outcomes = outcomesOf(hands, ranks(dealer), {
      ...FIRST_RULES,
      ...rules,
    });
    expect(netOf(hands, outcomes)).toEqual({ result, stakes });
  },
);

test.each([
  [50_000, 2, 1, 25_000],
  [12_500, 1, 3, 37_500],
  [70_000, 3, 2, 70_000],
  [10_010, 2, 1, 10_010],
])(
  "%d thousandths on %d stakes, netted to %d, are %d",
  (amount, from, to, netted) => {
    expect(renetted(amount, from, to)).toBe(netted);
  },
);

test.each([
  ["win", 10_000, "3:2", 10_000],
  ["blackjack", 2_550, "3:2", 3_825],
  ["blackjack", 3_000, "6:5", 3_600],
  ["loss", 10_000, "3:2", -10_000],
  ["surrender", 10, "3:2", -5],
  ["push", 10_000, "3:2", 0],
  ["unresolved", 10_000, "3:2", null],
])(
  "%s on %d thousandths at %s pays exactly %d",
  (result, stake, odds, payout) => {
    expect(payoutOf(result, stake, odds)).toBe(payout);
  },
);
