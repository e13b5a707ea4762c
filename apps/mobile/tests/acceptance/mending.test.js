import { screen } from "expo-router/testing-library";
import { testIdsOf } from "../shorthand";
import {
  continueAsGuest,
  deal,
  install,
  playRound,
  restart,
  shown,
  startSession,
  tap,
  tapOn,
  textsOf,
} from "./player";

beforeEach(async () => {
  await install();
  await continueAsGuest();
  await startSession();
});

const tapCard = (row, index) =>
  tapOn(screen.getAllByTestId(`card-${row}`)[index]);
const rows = () =>
  ["dealer", "me", "others"].map((row) => textsOf(`card-${row}`).join(" "));
const enter = (taps) => tap(...testIdsOf(taps));
const editLastRound = () => tap("round-result");

describe("a deal entered before Finish round", () => {
  async function runTwoDealsTogether() {
    await deal({ others: [2], me: [10, 9], dealer: [10, 8] });
    await deal({ others: [3], me: [5], dealer: [6] });
  }

  test("goes to the next round from its first card, in one undo step", async () => {
    await runTwoDealsTogether();
    await tapCard("others", 1);
    await tap("move-next");
    expect(shown("result-win")).toHaveAccessibleName(/Suggested/);
    await tap("result-win");
    expect(rows()).toEqual(["6", "5", "3"]);
    expect(shown("cards-seen")).toHaveTextContent("8 / 312 seen");

    await restart();
    expect(shown("home-balance")).toHaveTextContent("510");
    await tap("home-resume");
    expect(rows()).toEqual(["6", "5", "3"]);
    await tap("undo");
    expect(rows()).toEqual(["10 8 6", "10 9 5", "2 3"]);
  });

  test("goes there too when the win is blocked and saved as unresolved", async () => {
    for (let credit = 0; credit < 3; credit++) await playRound("win");
    await runTwoDealsTogether();
    await tapCard("others", 1);
    await tap("move-next", "result-win", "save-unresolved");
    expect(rows()).toEqual(["6", "5", "3"]);
  });

  test("can be moved out of the round after it has finished", async () => {
    await runTwoDealsTogether();
    await tap("finish-round", "result-win");
    await editLastRound();
    await tapCard("others", 1);
    await tap("move-next", "result-win");
    expect(rows()).toEqual(["10 8", "10 9", "2"]);
    await tap("back");
    expect(rows()).toEqual(["6", "5", "3"]);
  });
});

test("a forgotten Split is made from a card of the pair", async () => {
  await deal({ dealer: [6], me: [9, 9, "K", "Q"] });
  await tapCard("me", 0);
  await tap("edit-split");
  await tapCard("me", 2);
  await tap("move-hand-2");
  expect(textsOf("card-me")).toEqual(["9", "Q"]);
  await tap("hand-1");
  expect(textsOf("card-me")).toEqual(["9", "K"]);
});

describe("New deal?", () => {
  test("asks about an unmarked double before it saves", async () => {
    await deal({ dealer: [6], me: [6, 5, 3] });
    await deal({ dealer: [10, 4, "K"], me: [2, 3] });
    await tap("ask-yes");
    expect(shown("question")).toHaveTextContent(/Did you double/);
    await tap("ask-yes");
    expect(shown("table-balance")).toHaveTextContent("480");
    expect(shown("advice")).toHaveTextContent("Hit");
  });

  test("asks for the result of a round that its cards don't decide", async () => {
    await deal({ me: [10], dealer: [10, 9, 6] });
    await tap("ask-yes", "result-loss");
    expect(shown("table-balance")).toHaveTextContent("490");
    expect(rows()).toEqual(["6", "", ""]);
  });
});

test("parting a finished round asks for each result", async () => {
  await deal({ me: [10, 9], dealer: [10, 8, 9] });
  await deal({ me: [10, 7], dealer: ["K"] });
  await tap("finish-round", "result-loss", "round-result");
  await tapCard("dealer", 2);
  await tap("move-next", "result-win");
  expect(screen.getByText("Result of round 2")).toBeVisible();
  await tap("result-loss", "back");
  expect(shown("rounds-recorded")).toHaveTextContent("2 rounds");
  expect(shown("table-balance")).toHaveTextContent("500");
});

test("the editor offers to part a round that was saved with two deals", async () => {
  await deal({ me: [10, 7], dealer: [10, 8, 6] });
  await tap("finish-round", "result-unresolved", "round-result");
  expect(screen.queryByTestId("take-cards-amount")).toBeNull();
  await tap("part-deals");
  expect(shown("result-loss")).toHaveAccessibleName(/Suggested/);
  await tap("result-loss", "back");
  expect(rows()).toEqual(["6", "", ""]);
  expect(shown("table-balance")).toHaveTextContent("490");
});

test("No to New deal? asks again about a shuffle that was put between the deals", async () => {
  await playRound("loss");
  await deal({ me: [10, 2], dealer: [10, 8] });
  await tap("key-me-7", "new-shoe", "shoe-from-now", "ask-no", "shoe-from-now");
  expect(shown("cards-seen")).toHaveTextContent("5 / 312 seen");
});

test("the editor takes a card that is moved to my hand as the round's own", async () => {
  await deal({ me: [10, 2], dealer: [10, 9], others: [9] });
  await tap("save-round", "round-result");
  await tapCard("others", 0);
  await tap("move-me");
  expect(shown("take-cards-amount")).toHaveTextContent(/Win \+10/);
});

test("the editor asks about a double before it offers an amount", async () => {
  await deal({ me: [5, 6], dealer: [6, 10, 2] });
  await tap(
    "save-round",
    "round-result",
    "key-me-10",
    "settle-question",
    "ask-yes",
  );
  expect(shown("take-cards-amount")).toHaveTextContent(/Win \+20/);
});

describe("a refused card", () => {
  beforeEach(async () => {
    await deal({ others: Array(24).fill("A") });
    await playRound("loss");
  });

  test("of mine keeps the advice away, and takes its place two taps later", async () => {
    await playRound("loss");
    await deal({ dealer: [5], me: [7, "A", "A", 4] });
    expect(shown("refusal")).toHaveTextContent("More A than this shoe holds");
    await tap("missed-shuffle", "shoe-round");
    expect(rows()).toEqual(["5", "7 A A 4", ""]);
    expect(shown("cards-seen")).toHaveTextContent("8 / 312 seen");
  });

  test("of mine takes its box's turn in the deal", async () => {
    await tap("stake-chip", "boxes-2", "form-submit");
    await deal({ me: [10, "A", 2, 9], dealer: [6] });
    await tap("missed-shuffle", "confirm");
    expect(textsOf("card-me")).toEqual(["10", "2"]);
    await tap("hand-2");
    expect(textsOf("card-me")).toEqual(["A", "9"]);
  });

  test("of mine leaves later cards in the hand that was chosen for them", async () => {
    await deal({ dealer: [6], me: [8, 8] });
    await tap(
      "split",
      "key-me-A",
      "next-hand",
      "key-me-5",
      "missed-shuffle",
      "confirm",
    );
    expect(textsOf("card-me")).toEqual(["8", "5"]);
    await tap("hand-1");
    expect(textsOf("card-me")).toEqual(["8", "A"]);
  });

  // biome-ignore format: a table
  test.each([
    ["m10 d6 m8 dA m5 d10 m6", ["10", "5 6", ""], 7],
    ["m9 d10 m9 mA d8 m5 d6 m6", ["6", "5 6", ""], 8],
    ["m10 oA d10 m9 d8 m5 d6 m6", ["6", "5 6", ""], 8],
    ["m10 d10 m9 d8 mA d6 m6", ["6", "A 6", ""], 3],
    ["m10 d10 m9 d8 d6 m6 mA", ["6", "6 A", ""], 3],
    ["m10 d10 m9 d8 new-shoe confirm mA d6 m6", ["6", "A 6", ""], 3],
  ])("goes into its own deal after a forgotten Save: %s", async (taps, cards, seen) => {
    await enter(`${taps} new-shoe confirm ask-yes`);
    expect(shown("table-balance")).toHaveTextContent("500");
    expect(rows()).toEqual(cards);
    expect(shown("cards-seen")).toHaveTextContent(`${seen} / 312 seen`);
  });

  test.each([
    ["m10 mA d10 m2 m9 hand-1 m8", ["10 2 8", "A 9"]],
    ["mA m10 d6 m9 m2 hand-2 m5", ["A 9", "10 2 5"]],
    ["m10 mA d6 m2 m3 hand-2 m4 hand-1 m5", ["10 2 5", "A 3 4"]],
    ["m10 mA d6 m2 m3 hand-1 m5 hand-2 m4", ["10 2 5", "A 3 4"]],
    ["mA mA d6 m2 m3 hand-2 m4 hand-1 m5", ["A 2 5", "A 3 4"]],
    ["m8 m10 m8 mA d6 hand-1 split m3", ["8 3", "8", "10 A"]],
  ])("leaves two boxes as a clean deal would: %s", async (taps, hands) => {
    await enter(
      `stake-chip boxes-2 form-submit ${taps} missed-shuffle confirm`,
    );
    for (const [index, cards] of hands.entries()) {
      await tap(`hand-${index + 1}`);
      expect(textsOf("card-me").join(" ")).toBe(cards);
    }
  });

  test("of mine keeps Finish round from suggesting a result", async () => {
    await deal({ me: [10, 6, "A"], dealer: [7, 10] });
    await tap("finish-round");
    expect(screen.getByText(/Not recorded yet/)).toBeVisible();
    expect(shown("result-loss")).not.toHaveAccessibleName(/Suggested/);
  });

  test("of the others' gives way to the advice, and still waits for the shuffle", async () => {
    await deal({ others: ["A"], dealer: [5], me: [7, 4] });
    expect(shown("advice")).toHaveTextContent("Double");
    await tap("new-shoe", "shoe-from-now");
    expect(rows()).toEqual(["5", "7 4", "A"]);
  });

  test("that follows a decided round opens the shoe after it", async () => {
    await deal({ me: [10, 7], dealer: [10, 9, "A"] });
    await tap("missed-shuffle", "confirm", "save-round");
    expect(rows()).toEqual(["A", "", ""]);
    expect(shown("cards-seen")).toHaveTextContent("1 / 312 seen");
  });
});

test("a split made under New deal? has its Next hand", async () => {
  await deal({ me: [10, 7], dealer: [10, 8, 6] });
  await tap(
    "key-me-8",
    "key-me-8",
    "split",
    "key-me-10",
    "next-hand",
    "key-me-K",
    "ask-yes",
  );
  expect(rows()).toEqual(["6", "8 K", ""]);
});

test("a round removed from an ended session can be brought back", async () => {
  await playRound("loss");
  await tap(
    "end-session",
    "confirm",
    "history-round",
    "remove-round",
    "confirm",
  );
  expect(screen.getByText("Round 1 removed")).toBeVisible();
  await tap("undo");
  expect(rows()).toEqual(["10", "10 9", ""]);
});
