import { closeSession } from "@/state/session/thunks";
import {
  correctRank,
  deleteCard,
  moveWithinRound,
  recordCard,
} from "@/state/table/cardThunks";
import { mendSplit } from "@/state/table/handThunks";
import { loadRound } from "@/state/table/loadRound";
import { removeRound } from "@/state/table/resultThunks";
import { OPEN_ROUND, revisionIn } from "@/state/table/roundView";
import {
  removeShuffle,
  shuffleAfterRound,
  startShoeAt,
  startShoeWithDeal,
  toggleMissedCards,
} from "@/state/table/shoeThunks";
import { changeWager } from "@/state/table/stakeThunks";
import { atTable } from "./phone";

let phone;
beforeEach(async () => {
  phone = await atTable();
});

const newShoe = () => phone.run(startShoeAt(OPEN_ROUND));
const toHand = (place, hand) =>
  phone.run(
    moveWithinRound(phone.card("me", place), {
      row: "me",
      handIndex: hand - 1,
    }),
  );
const adviceOn = (hand) => {
  phone.enter(`hand${hand}`);
  return phone.view().advice.play;
};
async function payouts() {
  const { rounds } = await phone.stored();
  return rounds
    .filter(({ result }) => result)
    .sort((a, b) => a.number - b.number)
    .map(({ payout }) => payout / 1000);
}

describe("two deals in one round", () => {
  const FIRST = "d10 m10 m9 d8";

  test("are parted with the second's Double", async () => {
    phone.enter(`${FIRST} d6 m6 m5 double m9`);
    phone.save(OPEN_ROUND, "win", undefined, phone.card("dealer", 2));
    phone.enter("d10 d5 save");
    expect(await payouts()).toEqual([10, -20]);
  });

  test("keep, once saved, the stake, boxes and shuffle that were set between them", async () => {
    phone.enter(FIRST);
    phone.run(changeWager({ stake: 50_000, boxes: 2 }));
    phone.run(shuffleAfterRound(true));
    phone.enter("d6 m10 m9 m10 m9 d10 d10");
    const id = phone.finish("loss");
    phone.save(id, "win", undefined, phone.card("dealer", 2, id));
    phone.save(phone.view(id).next.id, "win");
    expect(await payouts()).toEqual([10, 100]);
    expect(phone.view().seen).toHaveLength(7);
  });

  const twoMore = () => [
    phone.finish("loss", 3000),
    phone.finish("loss", 4000),
  ];
  const shoesLater = () =>
    [1, 2, 3].map((stake) => [newShoe(), phone.finish("loss", stake * 1000)]);

  describe.each([
    ["d9 m10 m7 dK", ["10 7"], -10],
    [
      "d9 m8 m8 split m10 toNextHand m3 double m4 dK",
      ["8 10", "8 3 4 x2"],
      -30,
    ],
  ])("of which the second is %s", (second, hands, payout) => {
    test.each([
      ["two rounds later", twoMore, [-3, -4]],
      ["three shoes later", shoesLater, [-1, -2, -3]],
      ["after the session has ended", () => phone.run(closeSession()), []],
    ])("are parted %s", async (_when, playOn, later) => {
      phone.enter(`${FIRST} ${second}`);
      const id = phone.finish("loss");
      playOn();
      await phone.restart();
      await phone.run(loadRound(id));
      phone.save(id, "win", undefined, phone.card("dealer", 2, id));
      const { next, shoe } = phone.view(id);
      phone.save(next.id, "loss");
      expect([phone.hands(next.id), next.shoeId]).toEqual([hands, shoe.id]);
      expect(await payouts()).toEqual([10, payout, ...later]);
    });
  });
});

describe("a late Split", () => {
  test("leaves the double on its hand, and selects the hand in play", () => {
    phone.enter("d10 m8 m8 m3 double m10 m5");
    phone.run(mendSplit(phone.card("me", 0)));
    toHand(4, 2);
    expect(phone.hands()).toEqual(["8 3 10 x2", "8 5"]);
    expect(phone.view()).toMatchObject({
      selected: 1,
      advice: { play: "hit" },
    });
  });

  test.each([[[3, 4]], [[4, 3]]])(
    "has the double follow its cards, moved in the order %j",
    (order) => {
      phone.enter("m8 m8 mK m3 double m10");
      phone.run(mendSplit(phone.card("me", 0)));
      for (const place of order) toHand(place, 2);
      expect(phone.hands()).toEqual(["8 K", "8 3 10 x2"]);
    },
  );
});

test("a Split that never happened goes when its card is moved back", () => {
  phone.enter("d6 mA mA split m5");
  toHand(1, 1);
  expect(phone.view().spot).toMatchObject({
    cards: ["A", "A", "5"],
    splitAce: false,
    handsInBox: 1,
  });
});

test.each([
  ["d6 m8 m8 split m3 hand2 mK hand1 m10 double", ["8 3 10 x2", "8 K"]],
  ["d6 m8 m8 split m3 hand2 m2 hand1 m10 double", ["8 3 10", "8 2 x2"]],
  ["d6 m8 m8 split m5 hand2 mK hand1 m10 double", ["8 5 10", "8 K x2"]],
])("after %s the hands are %j", (taps, hands) => {
  phone.enter(taps);
  expect(phone.hands()).toEqual(hands);
});

describe("whether aces were split", () => {
  test("doesn't follow from aces drawn later", () => {
    phone.enter("d9 m2 m2 split mA hand2 mA");
    phone.run(deleteCard(phone.card("me", 1)));
    phone.enter("m2");
    expect([adviceOn(1), adviceOn(2)]).toEqual(["hit", "hit"]);
  });

  test("outlasts a change to the other hand", () => {
    phone.enter("d5 mA mA split m6");
    phone.run(deleteCard(phone.card("me", 1)));
    phone.enter("m7");
    expect([phone.hands(), adviceOn(1)]).toEqual([["A 6", "7"], "stand"]);
  });

  test("follows a correction of the cards that were split", () => {
    phone.enter("d9 m2 m2 split m5");
    for (const place of [0, 1])
      phone.run(correctRank(phone.card("me", place), "A"));
    expect(phone.view().selected).toBe(1);
    expect(adviceOn(1)).toBe("stand");
  });
});

test("cards that overturn a result set by hand change no money, and offer their own amount", () => {
  phone.enter("d6 m6 m5 double m9");
  const id = phone.finish("win");
  for (const rank of ["5", "K"]) phone.run(recordCard(id, "dealer", rank));
  const view = phone.view(id);
  expect([view.round.payout, revisionIn(view).ending.payout]).toEqual([
    20_000, -20_000,
  ]);
});

describe("a finished round's cards", () => {
  test.each([
    ["d10 m10 m7 d8 d6", "unresolved", "secondDeal"],
    ["d10 m10 m7 d8 d6", "loss", "secondDeal"],
    ["d10 m10 m9 d8 m10", "win", "secondDeal"],
    ["d10 m10 m9 d8 d6 m10 m2", "unresolved", "secondDeal"],
    ["d6 m6 m5 m3 d10 d4", "unresolved", "asking"],
  ])("offer no amount for %s saved as %s", (taps, result, state) => {
    phone.enter(taps);
    const id = phone.finish(result);
    expect(revisionIn(phone.view(id)).state).toBe(state);
    phone.run(recordCard(id, "me", "10"));
    if (state === "secondDeal")
      expect(revisionIn(phone.view(id)).state).toBe(state);
  });

  test("take a card of mine that was missed as their own", () => {
    phone.enter("d10 m10 m2 d9 save");
    const { id } = phone.view().previous;
    phone.run(recordCard(id, "me", "8"));
    expect(revisionIn(phone.view(id)).ending.payout).toBe(10_000);
  });
});

describe("New shoe under New deal?", () => {
  const FIRST = "d10 m10 m9 d8";
  const yes = () =>
    phone.save(OPEN_ROUND, "win", undefined, phone.view().standing.first);
  const shoeAndSeen = () => [phone.view().shoe.index, phone.view().seen.length];
  beforeEach(() => phone.enter(`d10 m10 m7 d9 save ${FIRST}`));

  test("starts with the deal on the table", () => {
    phone.enter("d6 m10 m2");
    phone.run(startShoeWithDeal());
    yes();
    expect(shoeAndSeen()).toEqual([2, 3]);
  });

  test("starts with the last of three deals", () => {
    phone.enter(`${FIRST} d6 m10 m2`);
    phone.run(startShoeWithDeal());
    yes();
    expect(shoeAndSeen()).toEqual([1, 15]);
    yes();
    expect(shoeAndSeen()).toEqual([2, 3]);
  });

  test("comes between the deals when it was marked before the second", () => {
    phone.run(shuffleAfterRound(true));
    phone.enter("m5 d6");
    yes();
    expect(phone.view()).toMatchObject({
      shoe: { index: 2 },
      seen: ["5", "6"],
    });
  });

  test("follows the deal on the table", () => {
    phone.enter("d6 m10 m2");
    phone.run(shuffleAfterRound(true));
    yes();
    expect(shoeAndSeen()).toEqual([1, 11]);
    phone.enter("d10 d10 save");
    expect(shoeAndSeen()).toEqual([2, 0]);
  });
});

describe("the missed-cards mark", () => {
  test("goes with its round into a shoe placed earlier", () => {
    phone.enter("d10 m10 m8 d9 save ".repeat(4));
    phone.run(toggleMissedCards());
    const [first, , third] = phone.view().shoeRounds;
    phone.run(startShoeAt(third.id));
    expect(phone.view().gaps).toMatchObject([
      { reason: "missedCards", round: { number: 5 } },
    ]);
    expect(phone.view(first.id).gaps).toEqual([]);
  });

  test.each(["", "d10 m10 m8 d9 save"])(
    "set between rounds stays behind at a New shoe, after %j",
    (taps) => {
      phone.enter(taps);
      phone.run(toggleMissedCards());
      newShoe();
      expect(phone.view().gaps).toEqual([]);
    },
  );
});

test("a removed round takes its cards and money, returns its credit, and comes back with Undo", async () => {
  phone.enter("d10 m10 m10 d9 save");
  const { id } = phone.view().previous;
  phone.enter("d10 m10 m8 d9 save");
  const before = await phone.stored();
  phone.run(removeRound(id));
  await phone.restart();
  expect([await payouts(), phone.credits()]).toEqual([[-10], 3]);
  expect(phone.view()).toMatchObject({
    round: { number: 2 },
    seen: { length: 4 },
    session: { net: -10_000, roundCount: 1 },
  });
  phone.undo();
  expect(await phone.stored()).toEqual(before);
});

test("a New shoe tapped by mistake is removed, but only if the cards fit", () => {
  phone.enter(`${"oA ".repeat(24)}d10 m10 m8 d9 save`);
  newShoe();
  phone.enter("d10 m10 m8 d9 save mA");
  expect(phone.run(removeShuffle(OPEN_ROUND))).toEqual({
    code: "overdrawn",
    rank: "A",
  });
  phone.undo();
  phone.run(removeShuffle(OPEN_ROUND));
  expect(phone.view()).toMatchObject({
    shoe: { index: 1, closedAt: null },
    seen: { length: 32 },
  });
});

test("a box that was set too late takes its cards by a move", async () => {
  phone.enter("d6 m10 m9 m10 m9");
  phone.run(changeWager({ stake: 10_000, boxes: 2 }));
  toHand(1, 2);
  toHand(3, 2);
  phone.enter("d10 d10 save");
  expect(await payouts()).toEqual([20]);
});
