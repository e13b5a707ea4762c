import { File } from "expo-file-system";
import { act } from "expo-router/testing-library";
import { shareAsync } from "expo-sharing";
import { AppState } from "react-native";
import {
  continueAsGuest,
  deal,
  install,
  leaveTable,
  playRound,
  restart,
  shown,
  sitThroughAnyAd,
  startSession,
  tap,
  textsOf,
} from "../acceptance/player";
import {
  collectGarbage,
  diskOf,
  killProcess,
  openersOf,
} from "../fakes/sqlite";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const FILE = "records.db";
const ranksIn = (file) =>
  diskOf(file)
    .rows("SELECT rank FROM cards ORDER BY seq")
    .map(({ rank }) => rank);

const listeners = new Set();
AppState.addEventListener.mockImplementation((_event, listener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
});

/** No time passes, since Android stops an app's timers there. */
const goToBackground = () =>
  act(async () => {
    for (const listener of listeners) listener("background");
    await jest.advanceTimersByTimeAsync(0);
  });

beforeEach(async () => {
  await install();
  await continueAsGuest();
  await startSession();
});

describe("the file is opened once", () => {
  async function expectSaving(file) {
    expect(openersOf(file)).toBe(1);
    collectGarbage();
    await deal({ me: [5] });
    expect(ranksIn(file).at(-1)).toBe("5");
  }

  async function launchDamaged() {
    killProcess();
    diskOf(FILE).rows("ALTER TABLE cards RENAME TO hidden");
    await restart();
    expect(shown("trouble-damaged")).toBeVisible();
    expect(openersOf(FILE)).toBe(0);
  }

  test("when a new font size or language mounts the app again, with a card unsaved", async () => {
    diskOf(FILE).room = 0;
    await deal({ me: [7] });
    await restart();
    await tap("home-resume");
    expect(textsOf("card-me")).toEqual(["7"]);
    expect(shown("not-saved")).toBeVisible();
    diskOf(FILE).room = Infinity;
    await goToBackground();
    await expectSaving(FILE);
    expect(ranksIn(FILE)).toEqual(["7", "5"]);
  });

  test("after Try again", async () => {
    await launchDamaged();
    await tap("retry");
    diskOf(FILE).rows("ALTER TABLE hidden RENAME TO cards");
    await tap("retry");
    await sitThroughAnyAd();
    await tap("home-resume");
    await expectSaving(FILE);
  });

  test("after Start with empty records, and on the way back", async () => {
    await launchDamaged();
    await tap("set-aside", "confirm");
    await continueAsGuest();
    await startSession();
    await expectSaving("records-2.db");

    diskOf(FILE).rows("ALTER TABLE hidden RENAME TO cards");
    await leaveTable();
    await tap("home-settings", "other-records");
    await sitThroughAnyAd();
    expect(openersOf("records-2.db")).toBe(0);
    await tap("home-resume");
    await expectSaving(FILE);
  });
});

test("a write that is still queued goes to the disk as the app leaves", async () => {
  diskOf(FILE).room = 0;
  await deal({ me: [7, 9] });
  diskOf(FILE).room = Infinity;
  expect(ranksIn(FILE)).toEqual([]);
  await goToBackground();
  killProcess();
  expect(ranksIn(FILE)).toEqual(["7", "9"]);
});

test("the CSV file is written before it is shared, and replaced the next time", async () => {
  const shared = [];
  shareAsync.mockImplementation(async (uri, options) => {
    shared.push({
      uri,
      ...options,
      text: Buffer.from(new File(uri).bytesSync()).toString(),
    });
  });
  for (const result of ["loss", "push"]) {
    await playRound(result);
    await leaveTable();
    await tap("home-history", "export-csv", "back", "home-resume");
  }
  const file = {
    uri: expect.stringMatching(/cache\/blackjack-history\.csv$/),
    mimeType: "text/csv",
    UTI: "public.comma-separated-values-text",
  };
  expect(shared).toEqual([
    {
      ...file,
      text: expect.stringMatching(/^\ufeffsession,.*\r\n.*,loss,.*\r\n$/),
    },
    {
      ...file,
      text: expect.stringMatching(
        /^\ufeffsession,.*\r\n.*,loss,.*\r\n.*,push,.*\r\n$/,
      ),
    },
  ]);
});
