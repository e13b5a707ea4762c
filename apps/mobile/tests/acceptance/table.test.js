import { View } from "react-native";
import { LESSONS } from "@/components/features/tutorial/script";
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
  touch,
  wait,
} from "./player";

beforeEach(install);

test("a round with a split and a double takes 17 taps and wins 30", async () => {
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
    "finish-round",
    "result-win",
  ];
  expect(taps).toHaveLength(17);

  await tap(...taps);
  expect(shown("round-result")).toHaveTextContent(/^Win \+30 /);
  expect(shown("cards-seen")).toHaveTextContent("13 / 312 seen");

  await restart();
  expect(shown("home-balance")).toHaveTextContent("530");
});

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
    expect(await followTutorial()).toHaveLength(LESSONS.length);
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
    expect(await followTutorial()).toHaveLength(LESSONS.length);
    expect(await storage()).toEqual(before);

    await tap("home-resume");
    expect(textsOf("card-me")).toEqual(["10", "6"]);
  });
});

describe("fingers on the keys", () => {
  const BOUNDS = {
    "key-me-7": { left: 0, top: 0, right: 50, bottom: 50 },
    "key-me-9": { left: 100, top: 0, right: 150, bottom: 50 },
  };
  const left = { identifier: 0, pageX: 10, pageY: 25 };
  const right = { identifier: 1, pageX: 125, pageY: 25 };

  beforeEach(async () => {
    // Jest lays nothing out, so two keys are given places.
    View.prototype.getBoundingClientRect = function () {
      return BOUNDS[this.props.testID];
    };
    await continueAsGuest();
    await startSession();
  });
  afterEach(() => {
    delete View.prototype.getBoundingClientRect;
  });

  test.each([
    ["its own key, as on iOS", "key-me-9"],
    ["the first thumb's key, as on Android", "key-me-7"],
  ])(
    "two overlapping thumbs are two cards when the second reports to %s",
    async (_, reportedTo) => {
      touch(shown("key-me-7"), "touchStart", left, [left]);
      touch(shown(reportedTo), "touchStart", right, [left, right]);
      expect(textsOf("card-me")).toEqual([]);

      touch(shown("key-me-7"), "touchEnd", left, [right]);
      touch(shown(reportedTo), "touchEnd", right, []);
      await wait();
      expect(textsOf("card-me")).toEqual(["7", "9"]);
    },
  );

  test("a swipe records nothing, even if it ends where it began", async () => {
    const away = { ...left, pageX: 45 };
    touch(shown("key-me-7"), "touchStart", left, [left]);
    touch(shown("key-me-7"), "touchMove", away, [away]);
    touch(shown("key-me-7"), "touchMove", left, [left]);
    touch(shown("key-me-7"), "touchEnd", left, []);
    await wait();
    expect(textsOf("card-me")).toEqual([]);
  });

  test("a thumb that rolls a little within its key still records it", async () => {
    const rolled = { ...left, pageX: 20 };
    touch(shown("key-me-7"), "touchStart", left, [left]);
    touch(shown("key-me-7"), "touchMove", rolled, [rolled]);
    touch(shown("key-me-7"), "touchEnd", rolled, []);
    await wait();
    expect(textsOf("card-me")).toEqual(["7"]);
  });
});
