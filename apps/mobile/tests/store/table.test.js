import { canSplitLate, RANKS } from "@blackjack/rules";
import { parseStake } from "@/lib/amount";
import { changeRules } from "@/state/session/ruleThunks";
import { correctRank, deleteCard, recordCard } from "@/state/table/cardThunks";
import { mendSplit } from "@/state/table/handThunks";
import { asClaim, saveResult } from "@/state/table/resultThunks";
import { OPEN_ROUND } from "@/state/table/roundView";
import {
  changeDecks,
  shuffleAfterRound,
  startNextShoeAt,
  startShoeAt,
} from "@/state/table/shoeThunks";
import { atTable, STAKE } from "./phone";

let phone;
beforeEach(async () => {
  phone = await atTable();
});

const split = () => phone.move("split");
const openTab = (index) => phone.move("select", index);
const tab = () => phone.view().selected;

describe("advice", () => {
  test("Hit becomes Double as soon as H17 is switched on, with no undo step", () => {
    phone.deal("dealer", "A");
    phone.deal("me", "6 5");
    expect(phone.view().advice.play).toBe("hit");
    phone.run(changeRules({ h17: true }));
    expect(phone.view().advice.play).toBe("double");
    expect(phone.steps()).toBe(3);
  });

  test("with all 312 cards seen there is no bust figure and no card is accepted", () => {
    phone.deal("dealer", "9");
    phone.deal("me", "10 6");
    expect(phone.view().bust).toBe(189 / 309);
    for (const rank of RANKS)
      phone.deal(
        "others",
        `${rank} `.repeat(["9", "10", "6"].includes(rank) ? 23 : 24),
      );
    expect(phone.view().seen).toHaveLength(312);
    expect(phone.view().bust).toBeNull();
    for (const rank of RANKS)
      expect(phone.run(recordCard(OPEN_ROUND, "me", rank))).toEqual({
        code: "overdrawn",
        rank,
      });
  });
});

describe("splits", () => {
  test("the first hand can be filled before the second, which gets no action on one card", () => {
    phone.deal("dealer", "5");
    phone.deal("me", "4 4");
    split();
    expect(phone.view().advice).toMatchObject({ state: "needsCard" });
    phone.deal("me", "3 K");
    openTab(1);
    expect(phone.view().advice).toMatchObject({ state: "needsCard" });
    phone.deal("me", "9");
    expect(phone.hands()).toEqual(["4 3 K", "4 9"]);
  });

  test("each hand can be given one card first", () => {
    phone.deal("me", "4 4");
    split();
    phone.deal("me", "3");
    openTab(1);
    phone.deal("me", "9");
    openTab(0);
    phone.deal("me", "K");
    expect(phone.hands()).toEqual(["4 3 K", "4 9"]);
  });

  test("undoing a resplit, a draw and a split brings back the order and the tab", () => {
    phone.deal("me", "K 10");
    const before = phone.records();
    split();
    phone.deal("me", "Q");
    split();
    expect(phone.hands()).toEqual(["K", "Q", "10"]);
    openTab(2);
    phone.undo();
    expect([phone.hands(), tab()]).toEqual([["K Q", "10"], 0]);
    phone.undo();
    phone.undo();
    expect([phone.hands(), tab()]).toEqual([["K 10"], 0]);
    expect(phone.records()).toEqual(before);
  });

  test("a hand whose only card is deleted keeps its tab and waits", () => {
    phone.deal("dealer", "6");
    phone.deal("me", "8 8");
    split();
    openTab(1);
    phone.run(deleteCard(phone.card("me", 1)));
    expect([phone.hands(), tab()]).toEqual([["8", ""], 1]);
    expect(phone.view().advice).toMatchObject({ state: "needsCard" });
    phone.deal("me", "9");
    expect(phone.hands()).toEqual(["8", "9"]);
  });

  test("a late split leaves the later cards and their Double on the first hand", () => {
    phone.deal("me", "4 4 3 K");
    phone.move("double");
    const before = phone.records();
    split();
    expect(canSplitLate(phone.view().deal, phone.card("me", 2))).toBe(false);
    expect(phone.records()).toEqual(before);
    phone.run(mendSplit(phone.card("me", 1)));
    expect(phone.hands()).toEqual(["4 3 K x2", "4"]);
    phone.undo();
    expect(phone.records()).toEqual(before);
  });

  test("a hand that didn't begin as a pair can't be split late", () => {
    phone.deal("me", "8 3 8");
    phone.run(mendSplit(phone.card("me", 0)));
    expect(phone.hands()).toEqual(["8 3 8"]);
  });

  test("the reference round wins 30 for one credit, with no tap on a tab", () => {
    phone.deal("dealer", "6");
    phone.deal("me", "8 8");
    split();
    phone.deal("me", "3");
    phone.move("double");
    phone.deal("me", "10 K");
    phone.deal("others", "10 7 5 9 4");
    phone.deal("dealer", "10 9");
    expect(phone.hands()).toEqual(["8 3 10 x2", "8 K"]);
    phone.enter("save");
    expect(phone.view().session.net).toBe(30_000);
    expect(phone.view().round.stake).toBe(STAKE);
    expect(phone.view().seen).toHaveLength(13);
    expect(phone.credits()).toBe(2);
  });
});

describe("a deal entered in the round before it", () => {
  beforeEach(() => {
    phone.deal("dealer", "10 8");
    phone.deal("me", "10 9 5");
    phone.deal("dealer", "6");
  });

  test("moves ahead of the next round's cards, once, and Undo brings it back", async () => {
    const id = phone.finish("win");
    phone.deal("dealer", "K");
    phone.deal("me", "7");
    const before = await phone.stored();
    const move = saveResult(
      id,
      phone.saving(id, "win", STAKE, phone.card("me", 2, id)),
    );
    phone.run(move);
    phone.run(move);
    await phone.restart();
    expect(phone.view().cards.map(({ rank }) => rank)).toEqual([
      "5",
      "6",
      "K",
      "7",
    ]);
    phone.undo();
    expect(await phone.stored()).toEqual(before);
  });

  test("stays in its shoe, as a round of its own, once that shoe is closed", () => {
    const first = phone.card("me", 2);
    phone.run(shuffleAfterRound(true));
    const id = phone.finish("loss");
    phone.save(id, "win", STAKE, first);
    expect(phone.view(id).next).toMatchObject({
      number: 2,
      result: "unresolved",
    });
    expect(phone.view().seen).toEqual([]);
  });
});

describe("New shoe tapped late", () => {
  const play = (ranks) => {
    phone.deal("me", ranks);
    return phone.finish("loss");
  };
  const newShoe = () => phone.run(startShoeAt(OPEN_ROUND));

  test("moves the shoe's start back in one step, which outlasts a restart", async () => {
    const [first, second] = [play("2 3"), play("4 5"), play("6 7")];
    newShoe();
    phone.deal("me", "8");
    const before = await phone.stored();
    phone.run(startNextShoeAt(second));
    phone.run(startNextShoeAt(second));
    await phone.restart();
    expect(phone.view().shoe.index).toBe(2);
    expect(phone.view().seen.sort()).toEqual(["4", "5", "6", "7", "8"]);
    expect(phone.view(first).seen.sort()).toEqual(["2", "3"]);
    phone.undo();
    expect(await phone.stored()).toEqual(before);
  });

  test("is refused, naming the rank, if the open shoe can't hold the cards", () => {
    play("2 3");
    const id = play("A A");
    newShoe();
    phone.deal("others", "A ".repeat(23));
    const before = phone.records();
    expect(phone.run(startNextShoeAt(id))).toEqual({
      code: "overdrawn",
      rank: "A",
    });
    expect(phone.records()).toEqual(before);
  });

  test("never empties a shoe", () => {
    const [first] = [play("2 3"), play("4 5")];
    newShoe();
    const before = phone.records();
    phone.run(startNextShoeAt(first));
    expect(phone.records()).toEqual(before);
  });
});

describe("the shoe's limit", () => {
  test("a card can't be edited into a 25th ace, and leaves no undo step", () => {
    phone.deal("others", "A ".repeat(24));
    phone.deal("me", "5");
    const before = phone.records();
    expect(phone.run(correctRank(phone.card("me", 0), "A"))).toEqual({
      code: "overdrawn",
      rank: "A",
    });
    expect(phone.records()).toEqual(before);
  });

  test("a king can become a queen with all 96 tens seen", () => {
    phone.deal("others", "10 ".repeat(95));
    phone.deal("me", "K");
    phone.run(correctRank(phone.card("me", 0), "Q"));
    expect(phone.hands()).toEqual(["Q"]);
    expect(phone.view().unseen[10]).toBe(0);
  });

  test("of two quick taps on the last ace, one is accepted", () => {
    phone.deal("others", "A ".repeat(23));
    const tap = recordCard(OPEN_ROUND, "me", "A");
    expect([phone.run(tap), phone.run(tap)]).toEqual([
      undefined,
      { code: "overdrawn", rank: "A" },
    ]);
    expect(phone.view().unseen[1]).toBe(0);
  });

  test("eight decks with 25 aces seen can't become six", () => {
    phone.run(changeDecks(8));
    phone.deal("others", "A ".repeat(25));
    expect(phone.run(changeDecks(6))).toEqual({ code: "overdrawn", rank: "A" });
    expect(phone.view().shoe.decks).toBe(8);
  });
});

describe("undo", () => {
  test("works after a restart", async () => {
    phone.deal("dealer", "10");
    phone.deal("me", "7 9");
    await phone.restart();
    phone.undo();
    expect(phone.hands()).toEqual(["7"]);
    expect(phone.view().seen).toHaveLength(2);
  });

  test("reverses exactly 200 of 201 actions after a restart", async () => {
    for (let index = 0; index < 201; index++)
      phone.deal("others", RANKS[index % 13]);
    await phone.restart();
    for (let index = 0; index < 201; index++) phone.undo();
    expect(phone.view().seen).toEqual(["A"]);
    await phone.restart();
    expect(phone.view().seen).toEqual(["A"]);
  });

  test("brings back the old shoe with its counts, then reopens the round", () => {
    phone.deal("me", "A 9");
    const { shoe, unseen } = phone.view();
    const id = phone.finish("loss");
    phone.run(startShoeAt(OPEN_ROUND));
    expect(phone.view()).toMatchObject({ shoe: { index: 2 }, seen: [] });
    phone.undo();
    expect(phone.view()).toMatchObject({ shoe, unseen, round: { number: 2 } });
    phone.undo();
    expect(phone.view().round.id).toBe(id);
    expect(phone.hands()).toEqual(["A 9"]);
  });

  test("walks back through many shoes after a restart", async () => {
    const before = await phone.stored();
    for (let shoe = 0; shoe < 6; shoe++) {
      phone.deal("me", "5");
      phone.run(shuffleAfterRound(true));
      phone.finish("loss");
    }
    await phone.restart();
    expect(phone.view().shoe.index).toBe(7);
    for (let step = 0; step < 18; step++) phone.undo();
    expect(await phone.stored()).toEqual(before);
  });
});

describe("payouts", () => {
  test("an unresolved round keeps the blackjack payout it was played at", () => {
    const id = phone.finish("unresolved");
    phone.run(changeRules({ bjPayout: "6:5" }));
    phone.save(id, "blackjack");
    expect(phone.view(id).round.payout).toBe(15_000);
  });

  test.each([
    ["2,55", "blackjack", "3:2", 3_825],
    ["3", "blackjack", "6:5", 3_600],
    ["0.01", "surrender", "3:2", -5],
    ["1,000,000", "blackjack", "3:2", 1_500_000_000],
  ])(
    "a stake typed %s with %s at %s is stored as exactly %d thousandths",
    async (typed, result, bjPayout, net) => {
      phone.run(changeRules({ bjPayout }));
      phone.finish(result, parseStake(typed, "en").value);
      await phone.restart();
      expect(phone.view().session.net).toBe(net);
    },
  );
});

describe("a double tap has one effect", () => {
  test.each([
    ["Win", (id) => saveResult(id, phone.saving(id, "win"))],
    [
      "Save as unresolved",
      (id) => saveResult(id, asClaim(phone.saving(id, "win"))),
    ],
    ["New shoe", () => startShoeAt(OPEN_ROUND)],
    ["New shoe after this round", () => shuffleAfterRound(true)],
  ])("on %s", (_button, action) => {
    phone.finish("loss");
    phone.deal("others", "5");
    const tap = action(phone.view().round.id);
    phone.run(tap);
    expect(phone.steps()).toBe(3);
    const once = phone.records();
    phone.run(tap);
    expect(phone.records()).toEqual(once);
  });
});
