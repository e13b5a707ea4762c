import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { test as base, expect } from "@playwright/test";
import { playerOn } from "./support/player";
import { allWritten, diskOf, stopSqlite } from "./support/storage";

const test = base.extend({
  serviceWorkers: "block",
  reducedMotion: "reduce",
  /** Starts a browser of the test's own, each time on the same profile. */
  openBrowser: async ({ playwright, launchOptions }, use) => {
    const profile = mkdtempSync(join(tmpdir(), "blackjack-profile-"));
    const started = [];
    await use(async (path = "/") => {
      const context = await playwright.chromium.launchPersistentContext(
        profile,
        launchOptions,
      );
      started.push(context);
      const page = await context.newPage();
      await page.goto(path);
      const devTools = await context.browser().newBrowserCDPSession();
      async function kill() {
        const closed = context.waitForEvent("close");
        const { processInfo } = await devTools.send(
          "SystemInfo.getProcessInfo",
        );
        for (const type of ["renderer", "browser"])
          for (const each of processInfo)
            if (each.type === type) process.kill(each.id, "SIGKILL");
        await closed;
      }
      return { page, player: playerOn(page), kill };
    });
    for (const context of started) await context.close();
    rmSync(profile, { recursive: true, maxRetries: 5 });
  },
});

test("a card or a win comes back when the browser is killed 50 ms after it shows", async ({
  openBrowser,
}) => {
  let { page, player, kill } = await openBrowser();
  async function killAndReopen() {
    await page.waitForTimeout(50);
    await kill();
    ({ page, player, kill } = await openBrowser("/table"));
  }
  await player.sitDown();
  await player.deal("me", "K 9");
  await killAndReopen();
  await expect(player.at("card-me")).toHaveText(["K", "9"]);

  // However long SQLite takes.
  await stopSqlite(page);
  await player.finish("win");
  await killAndReopen();
  await player.tap("back");
  await expect(player.at("home-credits")).toContainText("2");
});

test("45 cards entered under Not saved come back after a kill", async ({
  openBrowser,
}) => {
  const ranks = "2 3 4 5 6 7 8 9 A ".repeat(5).trim();
  const { page, player, kill } = await openBrowser();
  await player.sitDown();
  await allWritten(page);
  await (await diskOf(page)).fill();
  // Until then the browser honours the room that it has promised to open files.
  await page.reload();
  await player.deal("others", ranks);
  await expect(player.at("not-saved")).toBeVisible();
  await page.waitForTimeout(50);
  await kill();

  const after = (await openBrowser("/table")).player;
  await expect(after.at("card-others")).toHaveText(ranks.split(" "));
  await expect(after.at("shoe-badge")).toContainText("No gaps");
});

test("signing in and signing out both outlast a kill", async ({
  openBrowser,
}) => {
  const first = await openBrowser("/create");
  await first.player.at("field-email").fill("player@example.com");
  await first.player.at("field-password").fill("long enough");
  await first.player.at("field-confirm").fill("long enough");
  await first.player.tap("form-submit", "home-settings");
  await first.kill();

  const second = await openBrowser("/settings");
  await second.player.tap("sign-out");
  await second.page.waitForTimeout(50);
  await second.kill();

  const third = await openBrowser();
  await expect(third.player.at("signin-guest")).toBeVisible();
});
