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
  textsOf,
} from "./player";

beforeEach(async () => {
  await install();
  await continueAsGuest();
  await startSession();
});

const offeredStake = () => shown("field-stake").props.value;
const typeStake = (text) => fireEvent.changeText(shown("field-stake"), text);
const reopen = () => tap("round-result", "finish-round");
const expectSaved = (text) =>
  expect(textsOf("round-result")[0]).toContain(`${text} Round`);

async function splitAndDouble() {
  await deal({ dealer: [6], me: [8, 8] });
  await tap(
    "split",
    "key-me-3",
    "double",
    "key-me-10",
    "key-me-K",
    "finish-round",
  );
}

test.each([
  ["win", "Loss −25"],
  ["push", "Loss −50"],
  ["loss", "Loss −75"],
])(
  "a lost double beside a %s is %s, with 25 typed before or after",
  async (second, saved) => {
    await splitAndDouble();
    typeStake("25");
    await tap("outcome-1-loss", `outcome-2-${second}`, "result-loss");
    expectSaved(saved);
    await splitAndDouble();
    await tap("outcome-1-loss", `outcome-2-${second}`);
    typeStake("25");
    await tap("result-loss");
    expectSaved(saved);
  },
);

test("a reopened split follows its one bet, after a restart too", async () => {
  await splitAndDouble();
  typeStake("70");
  await tap("result-win");
  expectSaved("Win +210");
  await reopen();
  await tap("outcome-2-loss", "result-win");
  expectSaved("Win +70");
  await restart();
  await tap("home-resume");
  await reopen();
  expect(offeredStake()).toBe("70");
  expect(shown("outcome-2-loss")).toBeChecked();
  await tap("outcome-2-win", "result-win");
  expectSaved("Win +210");
});

test("an outcome that the player set is never called the cards'", async () => {
  await deal({ me: [6, 5, 9], dealer: [10, 9] });
  await tap("finish-round");
  expect(shown("result-win")).toHaveAccessibleName(
    "Win +10. Suggested by the cards",
  );
  await tap("doubled-1", "outcome-1-loss");
  expect(shown("result-loss")).toHaveAccessibleName(
    "Loss −20. The hands as you set them",
  );
  expect(shown("result-blackjack")).toBeDisabled();
  expect(shown("result-surrender")).toBeDisabled();
});

test("a Double marked afterwards changes no money until the new amount is taken", async () => {
  await deal({ dealer: [10, 9], me: [6, 5, "K"] });
  await tap("finish-round");
  typeStake("25");
  await tap("result-win", "round-result", "double");
  expectSaved("Win +25");
  await tap("take-cards-amount");
  expectSaved("Win +50");
  expect(screen.queryByTestId("take-cards-amount")).toBeNull();
});

test("a blocked win keeps its bet and outcomes, and is named", async () => {
  for (let credit = 0; credit < 3; credit++) await playRound("win");
  await splitAndDouble();
  typeStake("25");
  await tap("outcome-1-win", "outcome-2-push", "result-win", "save-unresolved");
  await reopen();
  expect(shown("claimed")).toHaveTextContent("Claimed: Win");
  expect(shown("result-win")).toHaveAccessibleName("Win +50");
});

test.each([
  ["0", /greater than 0/],
  ["ten", /isn't a number/],
  ["1000000.01", /at most 1,000,000/],
])(
  "a bet of %s is refused with its reason, and all that was typed stays",
  async (text, reason) => {
    await tap("finish-round", "add-extra", "extra-loss");
    fireEvent.changeText(shown("field-extra"), "15");
    typeStake(text);
    await tap("result-win");
    expect(shown("form-error")).toHaveTextContent(reason);
    expect([offeredStake(), shown("field-extra").props.value]).toEqual([
      text,
      "15",
    ]);
    typeStake("10");
    await tap("outcome-1-win", "result-loss");
    expectSaved("Loss −5");
  },
);

test("the panel says when a win takes the last credit, and New shoe offers the refill", async () => {
  await playRound("win");
  await playRound("win");
  await deal({ me: [10, 9], dealer: [10, 8] });
  expect(shown("round-outcome")).toHaveTextContent(/Uses your last credit/);
  await tap("save-round", "new-shoe");
  expect(shown("watch-ad")).toBeEnabled();
});

test("a round that is a win already asks for no credit", async () => {
  await playRound("win");
  await reopen();
  expect(screen.queryByTestId("credit-note")).toBeNull();
  await tap("result-loss", "finish-round");
  expect(shown("credit-note")).toHaveTextContent(/Credits left: 3/);
});
