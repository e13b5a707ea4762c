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
} from "./player";

beforeEach(async () => {
  await install();
  await continueAsGuest();
  await startSession();
});

const offeredStake = () => shown("field-stake").props.value;
const typeStake = (text) => fireEvent.changeText(shown("field-stake"), text);
const editLastRound = () => tap("round-result");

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

describe("a reopened round", () => {
  const reopen = () => tap("round-result", "finish-round");
  async function splitNines(dealer) {
    await deal({ dealer, me: [9, 9] });
    await tap("split", "key-me-K", "hand-2", "key-me-Q", "finish-round");
  }

  test("keeps a double's typed stake when its outcome is set", async () => {
    await deal({ dealer: [6], me: [6, 5, 9] });
    await tap("double", "finish-round");
    typeStake("50");
    await tap("result-unresolved");
    await reopen();
    await tap("outcome-1-win", "result-win");
    expect(shown("round-result")).toHaveTextContent(/^Win \+50 /);
  });

  test("nets a split at the stake it was played for, after a restart too", async () => {
    await splitNines([10, 7]);
    typeStake("50");
    await tap("result-win");
    await restart();
    await tap("home-resume");
    await reopen();
    await tap("outcome-2-push");
    expect(offeredStake()).toBe("25");
    await tap("outcome-2-win");
    expect(offeredStake()).toBe("50");
  });

  test("doubles a typed stake when the Double is marked afterwards", async () => {
    await deal({ dealer: [10, 9], me: [6, 5, "K"] });
    await tap("finish-round");
    typeStake("25");
    await tap("result-win", "round-result", "double", "finish-round");
    expect(offeredStake()).toBe("50");
  });

  test("has the outcomes that were set by hand", async () => {
    await splitNines([10, 7]);
    await tap("outcome-1-loss", "outcome-2-push", "result-loss");
    await reopen();
    expect(shown("outcome-1-loss")).toBeChecked();
    expect(shown("outcome-2-push")).toBeChecked();
    expect(shown("result-loss")).toHaveAccessibleName(/−10. Suggested/);
  });

  test("keeps an amount that the player netted, once the cards decide the hands", async () => {
    await splitNines([10]);
    typeStake("25");
    await tap("result-win", "round-result", "key-me-A", "key-dealer-9");
    await tap("finish-round");
    expect(shown("result-win")).toHaveAccessibleName(/\+25. Suggested/);
  });

  test("that is a win already asks for no credit", async () => {
    await playRound("win");
    await reopen();
    expect(screen.queryByTestId("credit-note")).toBeNull();
    await tap("result-loss", "finish-round");
    expect(shown("credit-note")).toHaveTextContent(/Credits left: 3/);
  });
});
