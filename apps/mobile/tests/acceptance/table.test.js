import { STEPS } from "@/components/features/tutorial/script";
import {
  buyVip,
  continueAsGuest,
  deal,
  followTutorial,
  install,
  keys,
  leaveTable,
  restart,
  shown,
  startSession,
  storage,
  tap,
  textsOf,
} from "./player";

beforeEach(install);

test.each([
  [16, ["save-round"]],
  [17, ["finish-round", "result-win"]],
])(
  "the reference round wins 30 in %i taps, ending with %j",
  async (count, ending) => {
    await continueAsGuest();
    await startSession();
    const taps = [
      "key-dealer-6",
      ...keys("me", [8, 8]),
      "split",
      "key-me-3",
      "double",
      ...keys("me", [10, "K"]),
      ...keys("others", [10, 7, 5, 9, 4]),
      ...keys("dealer", [10, 9]),
      ...ending,
    ];
    expect(taps).toHaveLength(count);

    await tap(...taps);
    expect(shown("round-result")).toHaveTextContent(/^Win \+30 /);
    expect(shown("cards-seen")).toHaveTextContent("13 / 312 seen");

    await restart();
    expect(shown("home-balance")).toHaveTextContent("530");
  },
);

test("an open round and its Undo survive a restart", async () => {
  await continueAsGuest();
  await startSession();
  await deal({ dealer: [10], me: [7, 9] });
  await restart();
  await tap("home-resume", "undo");
  expect(textsOf("card-me")).toEqual(["7"]);
  expect(shown("cards-seen")).toHaveTextContent("2 / 312 seen");
});

describe("storage is identical before and after the tutorial", () => {
  test("from the sign-in screen", async () => {
    const before = await storage();
    await tap("signin-tutorial");
    expect(await followTutorial()).toHaveLength(STEPS.length);
    expect(shown("signin-guest")).toBeVisible();
    expect(await storage()).toEqual(before);
  });

  test("for a VIP in the middle of a round", async () => {
    await continueAsGuest();
    await buyVip();
    await startSession();
    const empty = await storage();
    await deal({ dealer: [9], me: [10, 6] });
    await leaveTable();
    const before = await storage();
    expect(before.databases).not.toEqual(empty.databases);

    await tap("home-tutorial");
    expect(shown("bust")).toHaveTextContent(/VIP feature/);
    expect(await followTutorial()).toHaveLength(STEPS.length);
    expect(await storage()).toEqual(before);

    await tap("home-resume");
    expect(textsOf("card-me")).toEqual(["10", "6"]);
  });
});
