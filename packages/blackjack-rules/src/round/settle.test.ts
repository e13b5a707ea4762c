import { dice, playRound, shuffledShoe } from "../../testing/casino";
import {
  addCard,
  emptyDeal,
  endingAs,
  FIRST_RULES,
  makeMove,
  payoutOf,
  RESULTS,
  rowsOf,
  setOutcome,
  settle,
  standingOf,
  toggleInsurance,
} from "../index";

function entered({ taps, hands }, bets, rules) {
  const played = taps.reduce((deal, tap, at) => {
    if (tap.row)
      return addCard(deal, { ...tap, id: `${at}`, seq: at + 1 }, rules);
    if (tap.startsWith("hand"))
      return makeMove(deal, { kind: "select", hand: tap.slice(4) - 1 }, rules);
    return tap === "insure"
      ? toggleInsurance(deal)
      : makeMove(deal, { kind: tap }, rules);
  }, emptyDeal(bets));
  return hands.reduce(
    (deal, { surrendered }, index) =>
      surrendered ? setOutcome(deal, index, "surrender") : deal,
    played,
  );
}

test.each([
  ["an ordinary shoe", undefined],
  ["a shoe rich in pairs and aces", ["A", "A", "K", "10", "8", "8", "3", "5"]],
])("3,000 rounds from %s settle as the chips do", (_shoe, ranks) => {
  const random = dice(7);
  const { oneOf } = random;
  const faults = [];
  const results = new Set();
  let shoe = [];
  for (let round = 0; round < 3000; round++) {
    if (shoe.length < 90) shoe = shuffledShoe(random, ranks);
    const rules = {
      ...FIRST_RULES,
      h17: oneOf([true, false]),
      surrender: true,
      bjPayout: oneOf(["3:2", "6:5"]),
      peek: oneOf(["both", "ace", "never"]),
      confirmed: { h17: true, peek: true },
    };
    const bets = Array.from({ length: oneOf([1, 1, 2, 3]) }, () =>
      oneOf([10, 2550, 25_000, 1e9]),
    );
    const game = playRound(random, shoe, { bets, others: 1, rules });
    const deal = entered(game, bets, rules);
    const settled = settle(deal, rules);
    results.add(settled.result);
    const holds = {
      hands:
        `${rowsOf(deal.cards, deal.hands.length).hands.join("|")}` ===
        game.hands.map(({ cards }) => cards).join("|"),
      amount: settled.payout === game.gain,
      over: ["decided", "asking"].includes(standingOf(deal, rules).state),
      formula: RESULTS.flatMap(
        (result) => endingAs(deal, result, rules) ?? [],
      ).every(
        ({ result, stake, payout }) =>
          Number.isInteger(stake) &&
          stake > 0 &&
          payout === payoutOf(result, stake, rules.bjPayout),
      ),
    };
    if (Object.values(holds).includes(false))
      faults.push({ holds, game, rules });
  }
  expect(faults.slice(0, 1)).toEqual([]);
  expect(results.size).toBe(5);
});
