import { fireEvent, screen } from "expo-router/testing-library";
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
const offeredStake = () => shown("field-stake").props.value;
const typeStake = (text) => fireEvent.changeText(shown("field-stake"), text);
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

describe("the stake offered for a finished round", () => {
  async function splitAgainstAnUpcard() {
    await deal({ dealer: [10], me: [9, 9] });
    await tap("split", "key-me-K", "hand-2", "key-me-8", "finish-round");
  }

  test("is netted when an unresolved split gets the dealer's last card", async () => {
    await splitAgainstAnUpcard();
    await tap("result-unresolved");
    await editLastRound();
    await tap("key-dealer-7", "finish-round");
    expect(offeredStake()).toBe("10");
  });

  test("follows a Double that is marked afterwards", async () => {
    await deal({ dealer: [10, 9], me: [6, 5, "K"] });
    await tap("finish-round", "result-win");
    await editLastRound();
    await tap("double");
    expect(shown("round-result")).toHaveTextContent(/^Win \+10 /);
    await tap("finish-round");
    expect(offeredStake()).toBe("20");
  });

  test("is that of a blocked win, which is named", async () => {
    for (let credit = 0; credit < 3; credit++) await playRound("win");
    await splitAgainstAnUpcard();
    await tap(
      "outcome-1-win",
      "outcome-2-push",
      "result-win",
      "save-unresolved",
    );
    await editLastRound();
    await tap("finish-round");
    expect(offeredStake()).toBe("10");
    expect(shown("claimed")).toHaveTextContent("Claimed: Win");
  });

  test.each([
    ["25", "key-dealer-2"],
    ["10", "key-others-2"],
  ])("stays at a typed %s on a doubled hand after %s", async (stake, key) => {
    await deal({ dealer: [10, 7], me: [6, 5, "K"] });
    await tap("double", "finish-round");
    typeStake(stake);
    await tap("result-win");
    await editLastRound();
    await tap(key, "finish-round");
    expect(offeredStake()).toBe(stake);
  });
});

test("a typed stake outlasts a change of a hand's outcome", async () => {
  await deal({ dealer: [6], me: [8, 8] });
  await tap("split");
  await deal({ me: [3] });
  await tap("double", "finish-round");
  typeStake("75");
  await tap("outcome-1-win", "outcome-2-loss");
  expect(offeredStake()).toBe("25");
  await tap("outcome-2-win");
  expect(offeredStake()).toBe("75");
  typeStake("70");
  await tap("outcome-2-push");
  expect(offeredStake()).toBe("70");
});
