// Drives the real routes as a player would. `renderRouter` puts the clock under Jest's control.
import path from "node:path";
import AsyncStorage from "@react-native-async-storage/async-storage";
import {
  act,
  fireEvent,
  renderRouter,
  screen,
  within,
} from "expo-router/testing-library";
import { place } from "../fakes/layout";
import { dumpDatabases, resetDatabases } from "../fakes/sqlite";

const ROUTES = path.join(__dirname, "../../app");
const LONGEST_AD_MS = 5000;
const MOST_STEPS = 60;
const TWO_FRAMES_MS = 34;

export const wait = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));
export const sitThroughAnyAd = () => wait(LONGEST_AD_MS);

async function launch() {
  renderRouter(ROUTES);
  await wait();
  await sitThroughAnyAd();
}

export async function install() {
  jest.useRealTimers();
  place({});
  await resetDatabases();
  await AsyncStorage.clear();
  await launch();
}

export async function restart() {
  screen.unmount();
  await launch();
}

export async function storage() {
  const keys = await AsyncStorage.getAllKeys();
  return {
    databases: dumpDatabases(),
    preferences: await AsyncStorage.multiGet(keys),
  };
}

export const shown = (id) => screen.getByTestId(id);

const textOf = (node) =>
  typeof node === "string" ? node : node.children.map(textOf).join("");

export const textsOf = (id) => screen.queryAllByTestId(id).map(textOf);

export function touch(element, type, changed, touches) {
  fireEvent(element, type, {
    stopPropagation() {},
    nativeEvent: { changedTouches: [changed], touches },
  });
}

/** A quick tap follows the finger itself, and every other control is a Pressable. */
export async function tapOn(element) {
  if (element.props.onTouchStart) {
    const finger = { identifier: 0, pageX: 10, pageY: 10 };
    touch(element, "touchStart", finger, [finger]);
    touch(element, "touchEnd", finger, []);
  } else {
    fireEvent.press(element);
  }
  await wait(TWO_FRAMES_MS);
}

export async function tap(...ids) {
  for (const id of ids) await tapOn(shown(id));
}

export const keys = (row, ranks) => ranks.map((rank) => `key-${row}-${rank}`);

export async function deal(rows) {
  for (const [row, ranks] of Object.entries(rows))
    await tap(...keys(row, ranks));
}

export async function playRound(result) {
  await deal({ dealer: [10], me: [10, 9] });
  await tap("finish-round", `result-${result}`);
}

export async function continueAsGuest() {
  await tap("signin-guest");
  await sitThroughAnyAd();
}

export async function startSession({ balance = "500", stake = "10" } = {}) {
  await tap("home-new-session");
  fireEvent.changeText(shown("field-balance"), balance);
  fireEvent.changeText(shown("field-stake"), stake);
  await tap("decks-6", "form-submit");
}

export async function leaveTable() {
  await tap("back");
  await sitThroughAnyAd();
}

export async function buyVip() {
  await tap("home-settings", "open-paywall", "plan-monthly", "back");
}

/** Taps whatever each step highlights, and returns the steps' texts. */
export async function followTutorial() {
  const steps = [];
  while (screen.queryByTestId("tutorial-step")) {
    expect(steps.length).toBeLessThan(MOST_STEPS);
    steps.push(textOf(shown("tutorial-step")));
    await tapOn(
      screen.queryByTestId("tutorial-next") ??
        screen
          .getAllByTestId(/./)
          .findLast(
            (control) =>
              control.props.testID !== "tutorial-target" &&
              within(control).queryByTestId("tutorial-target"),
          ),
    );
  }
  return steps;
}
