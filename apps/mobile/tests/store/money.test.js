import { endingOf, setOutcome } from "@blackjack/rules";
import { everyRuleMarked } from "@/state/draft/confirmations";
import { changeRules } from "@/state/session/ruleThunks";
import { closeSession } from "@/state/session/thunks";
import { saveResult } from "@/state/table/resultThunks";
import { OPEN_ROUND, revisionIn } from "@/state/table/roundView";
import { changeWager } from "@/state/table/stakeThunks";
import { undoAsUnresolved } from "@/state/undo/thunks";
import { atTable } from "./phone";

let phone;
beforeEach(async () => {
  phone = await atTable();
});

const bet = (stake, boxes = 1) =>
  phone.run(changeWager({ stake: stake * 1000, boxes }));
const figures = ({ result, stake, payout }) => [
  result,
  stake / 1000,
  payout === null ? null : payout / 1000,
];
const lastSaved = () => figures(phone.view().previous);
function saveAsListed(change = (deal) => deal) {
  const { deal, rules } = phone.view();
  phone.run(saveResult(OPEN_ROUND, { ending: endingOf(change(deal), rules) }));
}

// biome-ignore format: a table
test.each([
  ["dA m10 mK insure dK", "push", 10, 0],
  ["dA m10 mK insure d7", "win", 5, 5],
  ["dA m10 mK insure d9", "loss", 5, -5],
  ["dA m10 m8 insure d9", "loss", 15, -15],
  ["dA mA mK insure dK", "win", 10, 10],
  ["dA mA mK insure d7", "win", 10, 10],
  ["d10 m6 m5 double m9 dA", "loss", 20, -20],
  ["d10 m6 m5 double dA", "loss", 20, -20],
  ["d10 m6 m5 double m8 d9", "push", 20, 0],
  ["d9 d9 o10 o7", "push", 10, 0],
  ["d10 m9 m9 split m5 mK m10 d9", "loss", 10, -10],
  ["d10 mA mA split mK m9 d10", "win", 10, 10],
  ["d9 mA mK", "blackjack", 10, 15],
  ["d10 mA mK", "unresolved", 10, null],
  ["dA m10 m6 insure mK", "unresolved", 10, null],
])("%s is a %s of %d, paying %d", (taps, ...expected) => {
  phone.enter(taps);
  saveAsListed();
  expect(lastSaved()).toEqual(expected);
  expect(phone.credits()).toBe(expected[2] > 0 ? 2 : 3);
});

test.each([
  ["both", "d10", "dA", -10],
  ["ace", "d10", "dA", -30],
  ["ace", "dA", "d10", -10],
  ["never", "dA", "d10", -30],
])(
  "with the check confirmed as %s, %s and %s against a split and a double pay %d",
  (peek, upcard, hole, payout) => {
    phone.run(changeRules({ peek, confirmed: everyRuleMarked(true) }));
    phone.enter(`${upcard} m8 m8 split m3 double m9 mK ${hole} save`);
    expect(lastSaved()).toEqual(["loss", -payout, payout]);

    phone.run(
      changeRules({
        peek: peek === "both" ? "never" : "both",
        confirmed: everyRuleMarked(true),
      }),
    );
    expect(revisionIn(phone.view(phone.view().previous.id))).toBeNull();
  },
);

describe("the stake on the Table", () => {
  test("stays across rounds and a restart", async () => {
    bet(25);
    phone.finish("loss");
    expect(lastSaved()).toEqual(["loss", 25, -25]);
    await phone.restart();
    phone.finish("win");
    expect(lastSaved()).toEqual(["win", 25, 25]);
    expect(phone.view().session.recentStakes).toEqual([25_000, 10_000]);
  });

  test("starts with the next round once this one is decided", () => {
    phone.enter("d10 m10 m9 d8");
    bet(25, 2);
    phone.enter("save");
    expect(lastSaved()).toEqual(["win", 10, 10]);
    expect(phone.view().deal.bets).toEqual([25_000, 25_000]);
  });

  test("gathers cards that went round a box too many, but leaves a box that was dealt", () => {
    bet(10, 2);
    phone.enter("d9 m10 m6");
    bet(10, 1);
    expect(phone.hands()).toEqual(["10 6"]);
    phone.undo();
    phone.enter("m5 m4");
    bet(10, 1);
    expect(phone.hands()).toEqual(["10 5", "6 4"]);
  });

  test("can be doubled past its own limit", () => {
    bet(600_000);
    phone.enter("d10 m6 m5 double m2 d10 save");
    expect(lastSaved()).toEqual(["loss", 1_200_000, -1_200_000]);
  });

  test("is doubled in an unresolved round, through End session as through Finish round", async () => {
    bet(25);
    phone.enter("d6 m6 m5 double");
    phone.finish("unresolved");
    phone.enter("d6 m6 m5 double");
    phone.run(closeSession());
    const { rounds, sessions } = await phone.stored();
    expect(rounds.map(figures)).toEqual(
      Array(2).fill(["unresolved", 50, null]),
    );
    expect(sessions).toMatchObject([{ roundCount: 2, unresolvedCount: 2 }]);
  });
});

describe("a stake typed in the result sheet", () => {
  test("holds for one round", () => {
    phone.finish("loss", 25_000);
    expect(lastSaved()).toEqual(["loss", 25, -25]);
    phone.finish("loss");
    expect(lastSaved()).toEqual(["loss", 10, -10]);
  });

  test("is the bet before doubling", () => {
    phone.enter("d6 m6 m5 double m9 d10 d10");
    phone.finish("win", 25_000);
    expect(lastSaved()).toEqual(["win", 50, 50]);
  });

  test("is still there after Undo, and goes with the next Undo", () => {
    phone.finish("win", 50_000);
    phone.undo();
    expect(phone.view().deal.bets).toEqual([50_000]);
    phone.undo();
    expect(phone.view().deal.bets).toEqual([10_000]);
  });

  test("comes back in the claim when Undo has no credit", () => {
    const id = phone.finish("win", 50_000);
    phone.save(id, "loss", 5_000);
    phone.setCredits(0);
    expect(phone.undo()).toEqual({ code: "noCredit" });
    phone.run(undoAsUnresolved(phone.view().session.id));
    expect(phone.view(id)).toMatchObject({
      round: {
        result: "unresolved",
        claimed: "win",
        stake: 50_000,
        bets: [50_000],
      },
      session: { net: 0, unresolvedCount: 1 },
    });
  });
});

test.each([
  ["win", 20],
  ["loss", -20],
])("a doubled 19 v 19 saved as a %s pays %d", (result, payout) => {
  phone.enter("d10 m6 m5 double m8 d9");
  phone.finish(result);
  expect(lastSaved()).toEqual([result, 20, payout]);
});

test("a won hand and a lost side bet of 15 are a loss, and take no credit", () => {
  phone.enter("d10 m10 m10 d9");
  saveAsListed((deal) => ({ ...deal, extra: -15_000 }));
  expect([lastSaved(), phone.credits()]).toEqual([["loss", 5, -5], 3]);
});

test("a win with no cards is one hand at the stake, however many boxes", () => {
  bet(10, 3);
  phone.finish("win");
  expect([lastSaved(), phone.credits()]).toEqual([["win", 10, 10], 2]);
});

test("a round sat out counts its cards, and leaves a gap under its own name", () => {
  phone.enter("d9 d9 o10 o7 save");
  expect(phone.view()).toMatchObject({
    seen: { length: 4 },
    gaps: [{ reason: "satOut" }],
  });
});

describe("two boxes", () => {
  beforeEach(() => bet(10, 2));

  test("are dealt in turn, and each has its own blackjack", () => {
    phone.enter("mA m10 d9 mK m6");
    expect([phone.hands(), phone.view().selected]).toEqual([
      ["A K", "10 6"],
      1,
    ]);
    phone.enter("d10 save");
    expect(lastSaved()).toEqual(["win", 5, 5]);
  });

  test("can be entered one after the other, even after a blackjack", () => {
    phone.enter("d9 hand1 mA mK m10 m6");
    expect(phone.hands()).toEqual(["A K", "10 6"]);
    expect(phone.view().standing.state).toBe("playing");
  });

  test("can have different bets", () => {
    phone.enter("m10 m10");
    saveAsListed((deal) => ({
      ...setOutcome(setOutcome(deal, 0, "win"), 1, "loss"),
      bets: [10_000, 25_000],
    }));
    expect(lastSaved()).toEqual(["loss", 15, -15]);
  });

  test("have their own surrender and limit of hands", () => {
    phone.run(changeRules({ surrender: true, maxHands: 2 }));
    phone.enter("m8 m10 d10 m8 m6");
    expect(phone.view().advice.play).toBe("split");
    phone.enter("split hand3");
    expect(phone.view().advice.play).toBe("surrender");
  });

  test("are one when the second gets no card", () => {
    phone.enter("d9 hand1 mA mK save");
    expect(lastSaved()).toEqual(["blackjack", 10, 15]);
  });
});
