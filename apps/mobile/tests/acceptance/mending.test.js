import { screen } from "expo-router/testing-library";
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
    await tap("move-next");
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
  expect(textsOf("card-me")).toEqual(["9", "K"]);
  await tap("hand-2");
  expect(textsOf("card-me")).toEqual(["9", "Q"]);
});
