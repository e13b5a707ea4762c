import { act, screen } from "expo-router/testing-library";
import { DeviceEventEmitter, Platform } from "react-native";
import { State } from "react-native-gesture-handler";
import {
  fireGestureHandler,
  getByGestureTestId,
} from "react-native-gesture-handler/jest-utils";
import {
  continueAsGuest,
  install,
  leaveTable,
  playRound,
  shown,
  sitThroughAnyAd,
  startSession,
  tap,
  wait,
} from "../acceptance/player";
import { hostsFrom } from "../fakes/layout";

const has = (id) => !!screen.queryByTestId(id);
const hosts = (test) =>
  screen.UNSAFE_root.findAll(
    (node) => typeof node.type === "string" && test(node),
  );

/** Android's Back, or VoiceOver's two-finger scrub. */
async function back() {
  act(() => {
    if (Platform.OS === "android") DeviceEventEmitter.emit("hardwareBackPress");
    else
      hosts(({ props }) => props.role === "dialog")
        .at(-1)
        .props.onAccessibilityEscape();
  });
  await wait();
}

async function winWithNoCredit() {
  for (let round = 0; round < 4; round++) await playRound("win");
}

const screenOf = (id) =>
  hostsFrom(shown(id)).find(({ type }) => type === "RNSScreen").props;

beforeEach(async () => {
  await install();
  await continueAsGuest();
  await startSession();
});

test("Back closes a sheet, and leaves the keys live", async () => {
  await tap("finish-round");
  await wait(1000);
  await back();
  expect([has("result-win"), has("key-me-5"), has("stray-tap-guard")]).toEqual([
    false,
    true,
    false,
  ]);
});

test("Back skips an ad for no credit, and leaves the sheet beneath it", async () => {
  await winWithNoCredit();
  await tap("watch-ad");
  await wait(1100);
  await back();
  expect(has("ad-skip")).toBe(false);
  await sitThroughAnyAd();
  expect(has("watch-ad")).toBe(true);
});

if (Platform.OS === "android")
  test("Back leaves a screen that a sheet led to, and then the sheet", async () => {
    await winWithNoCredit();
    await tap("open-paywall");
    await back();
    expect([has("plan-monthly"), has("watch-ad")]).toEqual([false, true]);
    await back();
    expect([has("watch-ad"), has("home-resume")]).toEqual([false, false]);
  });

test("a sheet closes on a long drag, but not on a short or interrupted one", async () => {
  async function drag(translationY, state) {
    fireGestureHandler(getByGestureTestId("sheet-drag"), [
      { state: State.BEGAN },
      { state: State.ACTIVE, translationY },
      { state, translationY },
    ]);
    await wait();
    return has("result-win");
  }
  await tap("finish-round");
  expect(await drag(100, State.END)).toBe(true);
  expect(await drag(140, State.CANCELLED)).toBe(true);
  expect(await drag(140, State.END)).toBe(false);
});

if (Platform.OS === "ios")
  test("no screen with keys swipes back, and the others only from the edge", async () => {
    const swipes = (id) => screenOf(id).gestureEnabled !== false;
    expect(swipes("key-me-5")).toBe(false);
    await playRound("loss");
    await tap("round-result");
    expect(swipes("key-me-5")).toBe(false);
    await tap("back");
    await leaveTable();
    await tap("home-tutorial");
    expect(swipes("tutorial-step")).toBe(false);
    await tap("tutorial-exit");
    await sitThroughAnyAd();
    await tap("home-settings");
    expect(swipes("sign-out")).toBe(true);
    expect(screenOf("sign-out").fullScreenSwipeEnabled).toBe("false");
  });

test("screens slide in the direction of the chosen language", async () => {
  const directions = () =>
    new Set(
      hosts(({ type }) => type === "RNSScreenStackHeaderConfig").map(
        ({ props }) => props.direction,
      ),
    );
  await leaveTable();
  expect(directions()).toEqual(new Set(["ltr"]));
  await tap("home-settings", "open-language", "language-ar");
  expect(directions()).toEqual(new Set(["rtl"]));
});
