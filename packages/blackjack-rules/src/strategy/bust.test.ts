import { bustChance, overdrawn, RANKS, unseenIn } from "../index";

const against9 = (cards, decks = 6) =>
  bustChance(cards, "9", unseenIn(decks, [...cards, "9"]));

test.each([
  [["10", "6"], 6, 189 / 309],
  [["10", "6"], 8, 253 / 413],
  [["10", "2"], 6, 95 / 309],
  [["A", "6", "10"], 6, 213 / 308],
  [["2", "3", "A"], 6, 0],
  [["10"], 6, null],
  [["10", "6", "K"], 6, null],
])("%j from %d decks busts with chance %d", (cards, decks, chance) => {
  expect(against9(cards, decks)).toBe(chance);
});

test("there is no figure without an upcard or without unseen cards", () => {
  const everyCard = RANKS.flatMap((rank) => Array(24).fill(rank));
  expect(overdrawn(6, everyCard)).toBeNull();
  expect(overdrawn(6, [...everyCard, "Q"])).toBe(10);
  expect(bustChance(["10", "6"], "9", unseenIn(6, everyCard))).toBeNull();
  expect(bustChance(["10", "6"], undefined, unseenIn(6, []))).toBeNull();
});
