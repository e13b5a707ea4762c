import { expect, test } from "./support/player";

// Before the page loads, since a timer from the real clock could no longer be cleared.
test.beforeEach(({ page }) => page.clock.install());

/** With the clock still, two taps are a double tap on any machine. */
const stopClock = (page) => page.clock.pauseAt(Date.now() + 60_000);

/** Returns a tap on that spot, which gives the test id of what it hits. */
async function fingerOver(page, control, across = 0.5) {
  await control.tap({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  const point = [x + width * across, y + height / 2];
  return async () => {
    const hit = await page.evaluate(
      (at) => document.elementFromPoint(...at).dataset.testid,
      point,
    );
    await page.touchscreen.tap(...point);
    return hit;
  };
}

async function doubleTap(page, control, { across, opens } = {}) {
  const tap = await fingerOver(page, control, across);
  await stopClock(page);
  await tap();
  await page.clock.runFor(100);
  if (opens) await expect(opens).toBeVisible();
  else await expect(control).toBeHidden();
  // What lies beneath depends on the screen's size, so the tap must reach none of it.
  expect(await tap()).toBe("stray-tap-guard");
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
    while (!(await player.at("tutorial-next").isVisible()))
      await player.tap("tutorial-target");
    await doubleTap(page, player.at("tutorial-next"));
    await player.tap("tutorial-target");
    await expect(page).toHaveURL("/tutorial");
  });

  test("on Save doesn't open the round that it saved", async ({
    page,
    player,
  }) => {
    await player.sitDown();
    await player.tap("key-dealer-10", "key-me-10", "key-me-9", "key-dealer-8");
    await doubleTap(page, player.at("save-round"), { across: 0.1 });
    await player.tap("key-me-5");
    await expect(player.at("card-me")).toHaveText(["5"]);
    await expect(page).toHaveURL("/table");
  });

  test("on an answer doesn't save the round", async ({ page, player }) => {
    await player.sitDown();
    await player.tap("key-dealer-6", "key-me-6", "key-me-5", "key-me-9");
    await player.deal("dealer", "10 2");
    await doubleTap(page, player.at("ask-yes"));
    await player.at("save-round").tap({ trial: true });
    await expect(player.at("rounds-recorded")).toContainText("0");
  });

  test("on Continue as guest doesn't open the tutorial", async ({
    page,
    player,
  }) => {
    await doubleTap(page, player.at("signin-guest"), {
      opens: player.at("home-new-session"),
    });
    await player.tap("home-history");
    await expect(page).toHaveURL("/history");
  });

  test("on Settings doesn't ask to delete the account", async ({
    page,
    player,
  }) => {
    await player.tap("signin-guest");
    await doubleTap(page, player.at("home-settings"));
    await player.tap("open-language");
    await expect(player.at("language-de")).toBeVisible();
  });

  test("on Sign out doesn't sign in as the guest", async ({ page, player }) => {
    await player.tap("signin-guest", "home-settings");
    await doubleTap(page, player.at("sign-out"), {
      opens: player.at("signin-guest"),
    });
    await player.tap("signin-email");
    await expect(player.at("field-email")).toBeVisible();
  });

  test("on Export CSV saves one file", async ({ page, player }) => {
    await player.sitDown();
    await player.buyVip();
    await player.finish("loss");
    await player.tap("back", "home-history");
    const files = [];
    page.on("download", (file) => files.push(file));
    const tap = await fingerOver(page, player.at("export-csv"));
    await stopClock(page);
    await tap();
    await page.clock.runFor(100);
    await expect.poll(() => files.length).toBe(1);
    await tap();
    await page.clock.resume();
    await player.tap("back", "home-history");
    await player.at("export-csv").tap({ trial: true });
    expect(files).toHaveLength(1);
  });

  test("on Double doubles one hand of two", async ({ page, player }) => {
    await player.sitDown({ stake: "10" });
    await player.tap("key-dealer-6", "key-me-8", "key-me-8", "split");
    await player.tap("key-me-3", "hand-2", "key-me-2", "key-me-9");
    await player.tap("hand-1", "key-me-9");
    await doubleTap(page, player.at("double"), { opens: player.at("double") });
    await player.tap("finish-round");
    await expect(player.at("result-loss")).toContainText("30");
  });
});

test("Skip, tapped just as the ad ends, saves no result", async ({
  page,
  player,
}) => {
  await player.sitDown({ stake: "100" });
  await player.finish("win", "win", "win", "win");
  const watch = await fingerOver(page, player.at("watch-ad"));
  await stopClock(page);
  await watch();
  const { x, y, width, height } = await player.at("ad-skip").boundingBox();
  await page.clock.runFor(3100);
  await expect(player.at("result-surrender")).toBeVisible();
  await page.touchscreen.tap(x + width / 2, y + height / 2);
  await page.clock.resume();
  await player.tap("result-win");
  await expect(player.at("round-result")).toContainText("+100");
  await expect(player.at("rounds-recorded")).toContainText("4");
});

test("the key next to a button is live at once", async ({ page, player }) => {
  await player.sitDown();
  await player.tap("key-dealer-6", "key-me-6", "key-me-5");
  await player.at("double").tap({ trial: true });
  const button = await player.at("double").boundingBox();
  const key = await player.at("key-me-7").boundingBox();
  await stopClock(page);
  await page.touchscreen.tap(
    button.x + button.width - 12,
    button.y + button.height - 6,
  );
  await page.touchscreen.tap(key.x + key.width / 2, key.y + 3);
  await page.clock.resume();
  await expect(player.at("card-me")).toHaveText(["6", "5", "7"]);
});
