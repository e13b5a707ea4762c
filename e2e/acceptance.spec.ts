import { expect, test } from "./support/player";

test("1. an empty app has no sessions and 3 credits", async ({
  player,
  page,
}) => {
  await player.tap("signin-guest");
  await expect(page.getByText("No sessions yet")).toBeVisible();
  await expect(player.at("home-credits")).toHaveText("3 credits");
});

test("2. the 25th ace is refused", async ({ player }) => {
  await player.sitDown();
  await player.tap(...Array(25).fill("key-others-A"));
  await expect(player.at("refusal")).toContainText(
    "More A than this shoe holds",
  );
  await expect(player.at("card-others")).toHaveCount(24);
  await expect(player.at("card-others").last()).toBeInViewport({ ratio: 0.9 });
});

test("3. Undo takes back the last card, after a restart too", async ({
  player,
}) => {
  await player.sitDown();
  await player.tap("key-dealer-10", "key-me-7", "key-me-9");
  await player.restart();
  await player.tap("home-resume", "undo");
  await expect(player.at("card-me")).toHaveText(["7"]);
  await expect(player.at("unseen-7")).toHaveText("23");
  await expect(player.at("unseen-9")).toHaveText("24");
});

test("4 and 5. 16 v 10 reads Hit, and unconfirmed rules are marked", async ({
  player,
}) => {
  await player.sitDown();
  await player.tap("key-dealer-10", "key-me-10", "key-me-6");
  await expect(player.at("advice")).toHaveText("Hit");
  await expect(player.at("advice-reason")).toContainText(
    "based on unconfirmed rules",
  );
  await expect(player.at("open-rules")).toHaveText("Unconfirmed rules");
  const keys = [
    "h17",
    "das",
    "doubleOn",
    "surrender",
    "maxHands",
    "rsa",
    "bjPayout",
    "peek",
  ];
  await player.tap(
    "open-rules",
    "rule-surrender-true",
    ...keys.map((key) => `confirm-${key}`),
    "back",
  );
  await expect(player.at("advice")).toHaveText("Surrender");
  await expect(player.at("open-rules")).toHaveText("Rules");
});

test("6. a loss, a push and a win spend one credit", async ({ player }) => {
  await player.sitDown();
  await player.finish("loss", "push", "win");
  await player.tap("back");
  await expect(player.at("home-credits")).toHaveText("2 credits");
});

test("7. a blocked win offers an ad, and only a completed one refills", async ({
  player,
}) => {
  await player.sitDown();
  await player.finish("win", "win", "win", "win");
  await expect(player.at("rounds-recorded")).toHaveText("3 rounds");
  await player.tap("watch-ad", "ad-skip");
  await expect(player.at("form-error")).toContainText("skipped");
  await player.tap("watch-ad");
  await expect(player.at("credit-note")).toContainText("Credits left: 3");
  await player.tap("back", "back");
  await expect(player.at("home-credits")).toHaveText("3 credits");
});

test("8 and 9. the bust panel is locked, and shows 61.2% with VIP", async ({
  player,
}) => {
  await player.sitDown();
  await player.tap("key-dealer-9", "key-me-10", "key-me-6");
  await expect(player.at("bust")).toContainText("locked");
  await expect(player.at("bust")).not.toContainText(/\d/);
  await player.buyVip();
  await expect(player.at("bust")).toContainText("61.2%");
});

test("10. the tutorial leaves History as it was", async ({ player }) => {
  await player.sitDown();
  await player.finish("loss");
  await player.tap("back", "home-tutorial");
  await player.followTutorial("home-credits");
  await expect(player.at("home-credits")).toHaveText("3 credits");
  await player.tap("home-history");
  await expect(player.at("history-session")).toHaveText([/1 round−10/]);
});

test("11. an unresolved round stays out of the balance until it is resolved", async ({
  player,
}) => {
  await player.sitDown({ balance: "500", stake: "20" });
  await player.finish("unresolved");
  await player.tap("back");
  await expect(player.at("home-balance")).toHaveText("500");
  await expect(player.at("home-unresolved")).toHaveText("1 unresolved");
  await player.tap(
    "home-history",
    "history-session",
    "resolve-round",
    "result-win",
    "back",
  );
  await expect(player.at("session-balance")).toHaveText("520");
});

test("12. Spanish outlasts a restart", async ({ player, page }) => {
  await player.tap(
    "signin-guest",
    "home-settings",
    "open-language",
    "language-es",
  );
  await player.restart();
  await expect(player.at("home-history")).toContainText("Historial");
  await expect(page.locator("html")).toHaveAttribute("lang", "es");
});
