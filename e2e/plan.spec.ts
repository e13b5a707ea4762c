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

test("a slow purchase holds up nothing else, and its failure is told wherever the player is", async ({
  page,
  player,
}) => {
  await page.evaluate(() =>
    localStorage.setItem("blackjack.localBilling", "timeout"),
  );
  await player.tap("plan-monthly", "back", "home-history");
  const download = page.waitForEvent("download");
  await player.tap("export-csv");
  await download;
  await expect(player.at("toast")).toBeHidden();
  await expect(player.at("toast")).toHaveText(/VIP request took too long/);
});

test("each plan names the date it would run to, and an extension is confirmed", async ({
  page,
  player,
}) => {
  await page.clock.setSystemTime(new Date("2027-01-31T12:00"));
  await player.tap("back", "home-settings", "open-paywall");
  await expect(player.at("plan-monthly")).toContainText(
    "1 month, until Feb 28, 2027",
  );
  await player.tap("plan-annual", "open-paywall");
  await expect(player.at("plan-monthly")).toContainText("until Feb 29, 2028");
  await player.tap("plan-monthly");
  await expect(player.at("toast")).toHaveText("VIP until Feb 29, 2028");
  await expect(player.at("open-paywall")).toContainText(
    "VIP until Feb 29, 2028 · 394 days left",
  );
});
