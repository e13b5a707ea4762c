import { fireEvent, screen } from "expo-router/testing-library";
import { Platform } from "react-native";
import {
  continueAsGuest,
  deal,
  install,
  shown,
  startSession,
  textsOf,
  wait,
} from "../acceptance/player";
import { place } from "../fakes/layout";
import { touchScreen } from "../fakes/touchScreen";

// A short screen: the last keys are scrolled out of sight, to where the dock is.
const FRAMES = {
  viewport: [0, 44, 360, 470],
  split: [4, 252, 60, 44],
  "key-me-7": [4, 300, 48, 44],
  "key-me-9": [56, 300, 48, 44],
  "key-others-8": [4, 518, 48, 44],
  undo: [4, 518, 80, 46],
};

let press;
let rows;

beforeEach(async () => {
  await install();
  await continueAsGuest();
  await startSession();
  await wait(1000);
  place(FRAMES);
  const glass = touchScreen();
  press = glass.press;
  rows = glass.scrollerOf("key-me-7");
});

async function cardsOf(row) {
  await wait();
  return textsOf(`card-${row}`);
}

test("overlapping thumbs are a card each, in the order that they lift", async () => {
  const [left, right] = [press("key-me-7"), press("key-me-9")];
  expect(await cardsOf("me")).toEqual([]);
  right.lift();
  left.lift();
  press("key-me-7").lift();
  expect(await cardsOf("me")).toEqual(["9", "7", "7"]);
});

test("a swipe records nothing, even if it ends where it began", async () => {
  const finger = press("key-me-7");
  finger.move(30, 0);
  finger.move(-30, 0);
  finger.lift();
  expect(await cardsOf("me")).toEqual([]);
});

test("a finger may drift on its key, but not off it", async () => {
  for (const [key, drift] of [
    ["key-me-7", 15],
    ["key-me-9", 23],
  ]) {
    const finger = press(key);
    finger.move(0, drift);
    finger.lift();
  }
  expect(await cardsOf("me")).toEqual(["7"]);
});

test("a second thumb on Undo misses the key that is out of sight behind it", async () => {
  await deal({ others: [2, 3] });
  const first = press("key-me-7");
  press("undo").lift();
  first.lift();
  expect(await cardsOf("others")).toEqual(["2"]);
  expect(await cardsOf("me")).toEqual(["7"]);
});

test("a short scroll records nothing", async () => {
  const finger = press("key-me-7");
  finger.move(0, -12);
  rows.beginDrag();
  rows.moveTo(2);
  finger.lift();
  press("key-me-9").lift();
  expect(await cardsOf("me")).toEqual(["9"]);
});

test.each(["before the touch", "never"])(
  "a tap that stops a glide records nothing, with its end reported %s",
  async (reported) => {
    rows.beginGlide();
    rows.moveTo(20);
    await wait(16);
    if (reported !== "never") rows.endGlide();
    press("key-me-7").lift();
    await wait(150);
    press("key-me-9").lift();
    expect(await cardsOf("me")).toEqual(["9"]);
  },
);

test("a pressed button is covered for a moment, and the key beside it is not", async () => {
  await deal({ dealer: [6], me: [7, 7] });
  const resting = press("key-me-9");
  press("split").lift();
  expect(shown("stray-tap-guard")).toHaveStyle({ top: 252, height: 44 });
  press("key-me-7").lift();
  press("split").lift();
  resting.move(50, 0);
  resting.lift();
  expect(await cardsOf("me")).toEqual(["7", "7"]);
  expect(screen.queryByTestId("hand-3")).toBeNull();

  await wait(400);
  expect(screen.queryByTestId("stray-tap-guard")).toBeNull();
  press("split").lift();
  await wait();
  expect(shown("hand-3")).toBeOnTheScreen();
});

test("a screen reader's double tap records one card, and VoiceOver lists no action", async () => {
  const key = shown("key-me-7");
  if (Platform.OS === "ios") {
    expect(key.props.accessibilityActions).toBeUndefined();
    fireEvent(key, "accessibilityTap");
  } else {
    expect(key.props.accessibilityActions).toEqual([{ name: "activate" }]);
    fireEvent(key, "accessibilityAction", {
      nativeEvent: { actionName: "activate" },
    });
  }
  expect(await cardsOf("me")).toEqual(["7"]);
});
