import { settle } from "@blackjack/rules";
import { everyRuleMarked } from "@/state/draft/confirmations";
import { correctRank, deleteCard } from "@/state/table/cardThunks";
import { answerQuestion, keepAsOneDeal } from "@/state/table/handThunks";
import { OPEN_ROUND } from "@/state/table/roundView";
import { atTable } from "./phone";

const CONFIRMED = { confirmed: everyRuleMarked(true) };

function panel(phone) {
  const { standing, advice } = phone.view();
  if (standing.state === "playing") return advice.play ?? advice.state;
  if (standing.state === "secondDeal") return "new deal?";
  if (standing.state === "asking") return `${standing.question.about}?`;
  return `${standing.cause}: ${standing.ending.result} ${standing.ending.payout / 1000}`;
}

async function after(taps, rules) {
  const phone = await atTable(rules);
  phone.enter(taps);
  return phone;
}

// biome-ignore format: a table
test.each([
  ["dK m6 m5 dA", {}, "dealerBlackjack: loss -10"],
  ["d10 d7", {}, "dealerStands: push 0"],
  ["d10 d7 m10 m6", {}, "hit"],
  ["dA m10 m8 d4 d7", {}, "stand"],
  ["d6 m10 m6 d10", {}, "stand"],
  ["dA m10 m8 d6", {}, "dealerStands: win 10"],
  ["dA m10 m8 d6", { h17: true }, "stand"],
  ["dA m10 m8 d6 d3", {}, "dealerStands: loss -10"],
  ["dA m10 m8 d6 d3", CONFIRMED, "new deal?"],
  ["d10 d9 m10 m8 d6", {}, "new deal?"],
  ["d6 m6 m5 double d10 d4", {}, "needsCard"],
  ["d6 m6 m5 double d10 d4 m10", {}, "dealerStands: win 20"],
  ["d6 m6 m5 d10 d4 m10 double", {}, "dealerStands: win 20"],
  ["d9 m10 m6 mK", {}, "bust: loss -10"],
  ["d9 m10 m6 mK o5 d4 d8", {}, "bust: loss -10"],
  ["d9 m10 m6 mK m5", {}, "new deal?"],
  ["d9 mA mK", {}, "blackjack: blackjack 15"],
  ["d10 mA mK", {}, "blackjack"],
  ["d10 mA mK d4", {}, "blackjack: blackjack 15"],
  ["d6 m6 m5 m9 d10 d4", {}, "dealerStands: push 0"],
  ["d10 m10 m6 dA", { surrender: true }, "dealerBlackjack: loss -10"],
  ["d10 m6 m5 m3 dA", CONFIRMED, "dealerBlackjack: loss -10"],
])("after %s under %j the panel has %s", async (taps, rules, shown) => {
  expect(panel(await after(taps, rules))).toBe(shown);
});

test.each([
  ["d6 m6 m5 m3 d10 d4", "double?", "loss -20", "loss -10"],
  ["d10 m10 m6 d5 d9", "surrender?", "surrender -5", "win 10"],
  ["dA m10 m3 insure mK", "insurance?", "push 0", "loss -15"],
])("after %s it asks %s, for %s or %s", async (taps, asked, ifYes, ifNo) => {
  const phone = await after(taps, { surrender: true });
  for (const [yes, outcome] of [
    [true, ifYes],
    [false, ifNo],
  ]) {
    expect(panel(phone)).toBe(asked);
    phone.run(answerQuestion(OPEN_ROUND, phone.view().standing.question, yes));
    expect(panel(phone).split(": ")[1]).toBe(outcome);
    phone.undo();
  }
});

test("it asks about doubles hand by hand", async () => {
  const phone = await after("d6 m8 m8 split m3 m10 m2 m9 d10 d10");
  for (const hand of [0, 1]) {
    const { question } = phone.view().standing;
    expect(question).toEqual({ about: "double", hand });
    phone.run(answerQuestion(OPEN_ROUND, question, hand === 0));
  }
  expect(panel(phone)).toBe("dealerBust: win 30");
});

describe("New deal?", () => {
  const MIXED = "d6 m10 m2 d10 d4 o9 m2 dK m3";

  test("suggests no result, and Yes moves all after the last card that fitted", async () => {
    const phone = await after(MIXED);
    const { deal, rules, standing } = phone.view();
    expect(settle(deal, rules).result).toBe("unresolved");
    phone.save(OPEN_ROUND, "loss", undefined, standing.first);
    expect(phone.view().session.net).toBe(-10_000);
    expect(phone.view().cards.map(({ rank }) => rank)).toEqual([
      "9",
      "2",
      "K",
      "3",
    ]);
    expect(panel(phone)).toBe("hit");
  });

  test("isn't asked again after No", async () => {
    const phone = await after(MIXED);
    phone.run(keepAsOneDeal(OPEN_ROUND));
    await phone.restart();
    phone.enter("d2 m2");
    expect(panel(phone)).toBe("stand");
  });
});

describe("an answer goes with the card that it was about", () => {
  test("No, when that card is deleted", async () => {
    const phone = await after("d10 m10 m9 d7 d2");
    phone.run(keepAsOneDeal(OPEN_ROUND));
    phone.run(deleteCard(phone.card("dealer", 2)));
    phone.enter("d6 m10");
    expect(panel(phone)).toBe("new deal?");
  });

  test("a surrender, when the dealer proves to have blackjack", async () => {
    const phone = await after("d10 m10 m6 d9", { surrender: true });
    phone.run(answerQuestion(OPEN_ROUND, phone.view().standing.question, true));
    phone.run(correctRank(phone.card("dealer", 1), "A"));
    expect(panel(phone)).toBe("dealerBlackjack: loss -10");
  });
});
