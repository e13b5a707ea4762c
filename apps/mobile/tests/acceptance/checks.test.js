import { screen } from "expo-router/testing-library";
import { STEPS } from "@/components/features/tutorial/script";
import {
  buyVip,
  continueAsGuest,
  deal,
  followTutorial,
  install,
  leaveTable,
  playRound,
  restart,
  shown,
  sitThroughAnyAd,
  startSession,
  tap,
  textsOf,
} from "./player";

beforeEach(async () => {
  await install();
  await continueAsGuest();
});

test("1. a new guest has no sessions and 3 credits", () => {
  expect(screen.getByText("No sessions yet")).toBeVisible();
  expect(shown("home-credits")).toHaveTextContent("3 credits");
  expect(screen.queryByTestId("home-resume")).toBeNull();
});

test("2. six decks refuse a 25th ace", async () => {
  await startSession();
  await deal({ others: Array(24).fill("A") });
  expect(screen.queryByTestId("refusal")).toBeNull();

  await tap("key-others-A");
  expect(shown("refusal")).toHaveTextContent("More A than this shoe holds");
  expect(textsOf("card-others")).toHaveLength(24);
  expect(shown("unseen-A")).toHaveTextContent("0");
  expect(shown("cards-seen")).toHaveTextContent("24 / 312 seen");
});

test("3. Undo takes back the last card and its count", async () => {
  await startSession();
  await deal({ dealer: [10], me: [7, 9] });
  expect(textsOf("card-me")).toEqual(["7", "9"]);
  expect(shown("unseen-9")).toHaveTextContent("23");

  await tap("undo");
  expect(textsOf("card-me")).toEqual(["7"]);
  expect(textsOf("card-dealer")).toEqual(["10"]);
  expect(shown("unseen-7")).toHaveTextContent("23");
  expect(shown("unseen-9")).toHaveTextContent("24");
});

test("4. 16 against a 10 is Hit when surrender is off", async () => {
  await startSession();
  await deal({ dealer: [10], me: [10, 6] });
  await tap("open-rules", "rule-surrender-true", "back");
  expect(shown("advice")).toHaveTextContent("Surrender");

  await tap("open-rules", "rule-surrender-false", "back");
  expect(shown("advice")).toHaveTextContent("Hit");
});

test("5. the Table marks unconfirmed rules", async () => {
  await startSession();
  expect(shown("open-rules")).toBeVisible();
  expect(shown("open-rules")).toHaveTextContent("Unconfirmed rules");
});

test("6. of a loss, a push and a win, only the win spends a credit", async () => {
  await startSession();
  for (const result of ["loss", "push", "win"]) await playRound(result);
  expect(shown("rounds-recorded")).toHaveTextContent("3 rounds");
  expect(shown("round-result")).toHaveTextContent(/1 credit spent/);

  await leaveTable();
  expect(shown("home-credits")).toHaveTextContent("2 credits");
});

test("7. a win is blocked at 0 credits, and a finished ad restores 3", async () => {
  await startSession();
  for (let round = 0; round < 4; round++) await playRound("win");
  expect(screen.getByText("No credits left")).toBeVisible();

  await tap("watch-ad");
  expect(shown("ad-rewarded")).toBeVisible();
  await sitThroughAnyAd();
  expect(screen.getByText(/Credits left: 3/)).toBeVisible();

  await tap("back");
  expect(shown("rounds-recorded")).toHaveTextContent("3 rounds");
  expect(textsOf("card-me")).toEqual(["10", "9"]);
  await leaveTable();
  expect(shown("home-credits")).toHaveTextContent("3 credits");
});

test("8. a VIP's bust chance comes from the unseen cards: 189 of 309", async () => {
  await buyVip();
  await startSession();
  await deal({ me: [10, 6], dealer: [9] });
  expect(screen.getByText("61.2%")).toBeVisible();
  expect(shown("bust")).toHaveTextContent(/61\.2%next card only/);
});

test("9. the bust panel is locked for a free player, and leads to the plans", async () => {
  await startSession();
  await deal({ me: [10, 6], dealer: [9] });
  expect(shown("bust")).toHaveTextContent(/locked/);
  expect(shown("bust")).not.toHaveTextContent(/[\d%]/);

  await tap("bust");
  expect(shown("plan-monthly")).toBeVisible();
});

test("10. the tutorial leaves History as it was", async () => {
  await startSession();
  await playRound("win");
  await leaveTable();
  await tap("home-history");
  const sessions = textsOf("history-session");
  expect(sessions).toEqual([expect.stringContaining("1 round")]);

  await tap("back", "home-tutorial");
  expect(await followTutorial()).toHaveLength(STEPS.length);
  await tap("home-history");
  expect(textsOf("history-session")).toEqual(sessions);
});

test("11. an unresolved round stays out of the balance", async () => {
  await startSession({ balance: "500", stake: "20" });
  await playRound("unresolved");
  await leaveTable();
  expect(shown("home-balance")).toHaveTextContent("500");
  expect(shown("home-unresolved")).toHaveTextContent("1 unresolved");
});

test("12. Spanish, once chosen, outlasts a restart", async () => {
  expect(shown("home-new-session")).toHaveTextContent("New session");
  await tap("home-settings", "open-language", "language-es");
  await restart();
  expect(shown("home-new-session")).toHaveTextContent("Nueva sesión");
  expect(screen.getByText("Aún no hay sesiones")).toBeVisible();
});
