import { expect, test } from "./support/player";

test.beforeEach(async ({ player }) => {
  await player.sitDown();
  await player.finish("win");
  await player.tap("back", "home-credits");
});

test("the credits badge leads to a refill once a credit is spent", async ({
  player,
}) => {
  await player.tap("refill-credits");
  await expect(player.at("paywall-status")).toContainText("3 credits");
  await expect(player.at("refill-credits")).toBeHidden();
});

test("a pending purchase disables every button of the Paywall", async ({
  page,
  player,
}) => {
  await page.evaluate(() =>
    localStorage.setItem("blackjack.localBilling", "timeout"),
  );
  await player.tap("plan-monthly");
  for (const id of [
    "plan-monthly",
    "plan-sixMonth",
    "plan-annual",
    "restore",
    "refill-credits",
  ])
    await expect(player.at(id)).toBeDisabled();
});

test("only the latest failure shows, and being offline only while it lasts", async ({
  context,
  player,
}) => {
  await player.tap("restore", "refill-credits", "ad-skip");
  await expect(player.at("form-error")).toHaveText([/skipped/]);
  await context.setOffline(true);
  await player.tap("restore");
  await expect(player.at("form-error")).toHaveText(["Unavailable offline"]);
  await context.setOffline(false);
  await expect(player.at("form-error")).toBeHidden();
});
