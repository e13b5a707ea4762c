import { expect, test } from "./support/player";

// Before the page loads, since a timer from the real clock could no longer be cleared.
test.beforeEach(({ page }) => page.clock.install());

/** The clock stands still, so the two taps are a double tap on any machine. */
async function doubleTap(page, control, { across = 0.5, opens } = {}) {
  await control.tap({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  const tap = () => page.touchscreen.tap(x + width * across, y + height / 2);
  await page.clock.pauseAt(Date.now() + 60_000);
  await tap();
  await page.clock.runFor(100);
  if (opens) await expect(opens).toBeVisible();
  else await expect(control).toBeHidden();
  await tap();
  await page.clock.resume();
}

test.describe("a double tap", () => {
  test("on Win saves once and hits nothing beneath", async ({
    page,
    player,
  }) => {
    await player.sitDown();
    await player.tap("finish-round");
    await doubleTap(page, player.at("result-win"), {
      opens: player.at("round-result"),
    });
    await player.tap("key-dealer-A");
    await expect(player.at("rounds-recorded")).toHaveText("1 round");
    await expect(player.at("cards-seen")).toHaveText("1 / 312 seen");
  });

  test("on the Paywall's ad doesn't skip it", async ({ page, player }) => {
    await player.sitDown();
    await player.finish("win");
    await player.tap("bust");
    await doubleTap(page, player.at("refill-credits"), {
      opens: player.at("ad-skip"),
    });
    await expect(player.at("paywall-status")).toContainText("3 credits");
  });

  test("on the rules' Done doesn't undo a card", async ({ page, player }) => {
    await player.sitDown();
    await player.tap("key-me-5", "open-rules");
    await doubleTap(page, player.at("rules-done"), { across: 0.1 });
    await player.tap("key-me-6");
    await expect(player.at("card-me")).toHaveText(["5", "6"]);
  });

  test("on the rules' Done doesn't start the session", async ({
    page,
    player,
  }) => {
    await player.tap("signin-guest", "home-new-session", "open-rules");
    await doubleTap(page, player.at("rules-done"));
    await player.tap("back");
    await expect(page.getByText("No sessions yet")).toBeVisible();
  });

  test("on a language doesn't sign out", async ({ page, player }) => {
    await player.tap("signin-guest", "home-settings", "open-language");
    await doubleTap(page, player.at("language-de"));
    await player.tap("back");
    await expect(player.at("home-settings")).toContainText("Einstellungen");
  });

  test("on Next doesn't leave the tutorial", async ({ page, player }) => {
    await player.tap("signin-tutorial");
    await doubleTap(page, player.at("tutorial-next"));
    await player.tap("key-dealer-10");
    await expect(page.getByText("Step 3 of 24")).toBeVisible();
  });
});
