import {
  buyPlan,
  restorePlan,
  showDueAd,
  watchRewardedAd,
} from "@/state/entitlement/thunks";
import { loadRoundLines } from "@/state/history/thunks";
import { continueAsGuest, signOut } from "@/state/profile/thunks";
import { loadRound } from "@/state/table/loadRound";
import { atTable, DAY, HOUR, pass } from "./phone";

const NO_CREDIT = { code: "noCredit" };

let phone;
beforeEach(async () => {
  phone = await atTable();
});

const win = (times) => Array.from({ length: times }, () => phone.finish("win"));
const buy = () => phone.run(buyPlan("monthly"));
const expire = () => {
  phone.time = phone.plan().expiresAt;
};

describe("credits", () => {
  test("undoing a win reopens the round, takes the payout and returns the credit", () => {
    phone.deal("me", "K 9");
    const [id] = win(1);
    expect(phone.credits()).toBe(2);
    phone.undo();
    expect(phone.view()).toMatchObject({
      round: { id, payout: null },
      session: { net: 0, roundCount: 0 },
    });
    expect([phone.hands(), phone.credits()]).toEqual([["K 9"], 3]);
  });

  test("a refund after an ad stops at 3", async () => {
    win(3);
    expect(phone.credits()).toBe(0);
    await phone.watchAd();
    phone.undo();
    expect(phone.credits()).toBe(3);
  });

  test("undoing a resolved win returns the credit and leaves the open round alone", () => {
    const id = phone.finish("unresolved");
    phone.deal("me", "5 6");
    const before = phone.records();
    phone.save(id, "win");
    expect(phone.credits()).toBe(2);
    expect(phone.view().session).toMatchObject({
      net: 10_000,
      unresolvedCount: 0,
    });
    phone.undo();
    expect(phone.records()).toEqual(before);
  });

  test("with none left a round can be resolved as a loss but not as a win", () => {
    const id = phone.finish("unresolved");
    win(3);
    expect(phone.save(id, "win")).toEqual(NO_CREDIT);
    expect(phone.save(id, "blackjack")).toEqual(NO_CREDIT);
    expect(phone.view(id).round.result).toBe("unresolved");
    phone.save(id, "loss");
    expect(phone.view().session).toMatchObject({
      net: 20_000,
      unresolvedCount: 0,
    });
  });

  test("undo can't bring back a win whose refund was spent in another session", async () => {
    const [id] = win(3);
    phone.start();
    await phone.run(loadRound(id));
    phone.save(id, "loss");
    expect(phone.credits()).toBe(1);
    win(1);
    expect(phone.undo(id)).toEqual(NO_CREDIT);
    expect([phone.view(id).round.result, phone.credits()]).toEqual(["loss", 0]);
    await phone.watchAd();
    phone.undo(id);
    expect([phone.view(id).round.result, phone.credits()]).toEqual(["win", 2]);
  });
});

describe("VIP", () => {
  test("undoing a free win after buying leaves the plan and the credits", async () => {
    win(1);
    await buy();
    phone.undo();
    expect([phone.isVip(), phone.credits()]).toEqual([true, 2]);
  });

  test("a VIP's win refunds nothing after expiry, and costs a credit to save again", async () => {
    win(1);
    await buy();
    win(1);
    expire();
    phone.undo();
    expect(phone.credits()).toBe(2);
    win(1);
    expect(phone.credits()).toBe(1);
  });

  test("is decided at the moment of saving", async () => {
    win(3);
    await buy();
    phone.time = phone.plan().expiresAt - 1;
    win(1);
    const { id } = phone.view().round;
    expire();
    expect(phone.save(id, "win")).toEqual(NO_CREDIT);
  });

  test("a month from 31 January ends in February, and buying again extends it", async () => {
    phone.time = new Date(2026, 0, 31, 12).getTime();
    await buy();
    expect(new Date(phone.plan().expiresAt)).toEqual(new Date(2026, 1, 28, 12));
    await buy();
    expect(new Date(phone.plan().expiresAt)).toEqual(new Date(2026, 2, 28, 12));
  });

  test("a double tap on Buy buys one month", async () => {
    expect(await Promise.all([buy(), buy()])).toEqual(["active", "busy"]);
    expect(Math.round((phone.plan().expiresAt - phone.time) / DAY)).toBe(31);
  });

  test.each([
    ["failed", { billingBehaviour: "fail" }],
    ["timedOut", { billingBehaviour: "timeout" }],
    ["offline", { offline: true }],
  ])("a purchase that ends as %s stores nothing", async (outcome, trouble) => {
    const before = await phone.stored();
    Object.assign(phone, trouble);
    const purchase = buy();
    await pass(HOUR);
    expect(await purchase).toBe(outcome);
    expect(await phone.stored()).toEqual(before);
    expect(Object.values(phone.state().status.busy)).not.toContain(true);
  });
});

describe("opening a profile asks billing for its plan", () => {
  const FREE = { vip: false, plan: null, expiresAt: null };
  const annual = () => ({
    vip: true,
    plan: "annual",
    expiresAt: phone.time + 365 * DAY,
  });
  async function relaunch(getEntitlement) {
    phone.billing = { getEntitlement };
    await phone.restart();
    await pass();
  }

  test("and stores a renewal at launch", async () => {
    await buy();
    expire();
    await relaunch(async () => annual());
    expect(phone.isVip()).toBe(true);
    expect((await phone.stored()).entitlements).toMatchObject([
      { plan: "annual" },
    ]);
  });

  test("and stores a refund at sign-in, leaving the credits", async () => {
    win(1);
    await buy();
    await phone.run(signOut());
    phone.billing = { getEntitlement: async () => FREE };
    await phone.run(continueAsGuest());
    await pass();
    expect([phone.isVip(), phone.credits()]).toEqual([false, 2]);
  });

  test.each([
    ["is unchanged", undefined, false],
    ["is refused", () => Promise.reject(new Error("Refused")), false],
    ["never comes", () => new Promise(() => {}), false],
    ["can't be had offline", async () => FREE, true],
  ])("and writes nothing if the answer %s", async (_case, answer, offline) => {
    await buy();
    const { vip, plan, expiresAt } = phone.plan();
    const before = await phone.stored();
    Object.assign(phone, { offline, time: phone.time + DAY });
    await relaunch(answer ?? (async () => ({ vip, plan, expiresAt })));
    expect(await phone.stored()).toEqual(before);
    expect(Object.values(phone.state().status.busy)).not.toContain(true);
  });

  test.each([
    ["a purchase", buy],
    ["a sign-out", () => phone.run(signOut())],
  ])("and drops an answer that %s overtook", async (_case, overtake) => {
    let answer;
    await relaunch(
      () =>
        new Promise((resolve) => {
          answer = resolve;
        }),
    );
    await overtake();
    const before = await phone.stored();
    answer(annual());
    await pass();
    expect(await phone.stored()).toEqual(before);
  });
});

describe("the rewarded ad", () => {
  test.each([
    ["skipped", { adBehaviour: "skip" }],
    ["failed", { adBehaviour: "fail" }],
    ["offline", { offline: true }],
  ])("gives nothing when %s", async (outcome, trouble) => {
    win(3);
    phone.deal("me", "K 9");
    const before = phone.records();
    Object.assign(phone, trouble);
    expect(await phone.watchAd()).toBe(outcome);
    expect(phone.records()).toEqual(before);
  });

  test("gives nothing when the app is killed during it", async () => {
    win(3);
    phone.deal("me", "K 9");
    phone.run(watchRewardedAd());
    await pass(2000);
    expect(phone.ads.showing().kind).toBe("rewarded");
    await phone.crash();
    await pass(HOUR);
    expect([phone.hands(), phone.credits()]).toEqual([["K 9"], 0]);
  });

  test("shows once on a double tap, and leaves the round open", async () => {
    win(3);
    phone.deal("me", "K 9");
    const taps = [phone.run(watchRewardedAd()), phone.run(watchRewardedAd())];
    await pass(3000);
    expect(await Promise.all(taps)).toEqual(["completed", "busy"]);
    expect([phone.hands(), phone.credits()]).toEqual([["K 9"], 3]);
  });
});

describe("a wrong clock", () => {
  test("leaves the rounds and cards in order", async () => {
    for (const [first, second] of [
      ["2", "3"],
      ["4", "5"],
      ["6", "7"],
    ]) {
      phone.deal("me", first);
      phone.time -= DAY;
      phone.deal("me", second);
      phone.finish("push");
    }
    await phone.restart();
    const lines = await phone.run(
      loadRoundLines(phone.view().session.id, { before: 99, limit: 99 }, false),
    );
    expect(lines.map(({ hands }) => hands[0].join(" "))).toEqual([
      "6 7",
      "4 5",
      "2 3",
    ]);
  });

  test("doesn't erase VIP", async () => {
    await buy();
    phone.time += 400 * DAY;
    await phone.restart();
    expect(await phone.run(restorePlan())).toBe("inactive");
    phone.time -= 400 * DAY;
    await phone.restart();
    expect(phone.isVip()).toBe(true);
  });

  test("doesn't stop app-open ads for good", async () => {
    const adAfter = async (wait) => {
      phone.time += wait;
      phone.run(showDueAd("appOpened", () => true));
      await pass();
      const shown = phone.ads.showing() !== null;
      await pass(2000);
      return shown;
    };
    expect(await adAfter(0)).toBe(false);
    expect(await adAfter(400 * DAY)).toBe(true);
    expect(await adAfter(-400 * DAY)).toBe(false);
    expect(await adAfter(3 * HOUR)).toBe(false);
    expect(await adAfter(HOUR)).toBe(true);
  });
});
