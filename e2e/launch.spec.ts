import { devices } from "@playwright/test";
import { expect, test } from "./support/player";
import { allWritten } from "./support/storage";

test("a first launch that was cut short after one pool file leads to sign-in", async ({
  page,
  player,
}) => {
  await expect(player.at("signin-guest")).toBeVisible();
  await page.goto("/manifest.json");
  await expect(() =>
    page.evaluate(async () => {
      localStorage.clear();
      const root = await navigator.storage.getDirectory();
      await root.removeEntry("expo-sqlite", { recursive: true });
      const pool = await root.getDirectoryHandle("expo-sqlite", {
        create: true,
      });
      await pool.getFileHandle("first", { create: true });
    }),
  ).toPass();
  await player.restart();
  await player.sitDown();
  await allWritten(page);
});

test("a window that is refused file storage, as Firefox's private one is, asks for a normal one", async ({
  page,
  player,
}) => {
  await page.addInitScript(() => {
    navigator.storage.getDirectory = async () => {
      throw new DOMException(
        "Security error when calling GetDirectory",
        "SecurityError",
      );
    };
  });
  await player.restart();
  await expect(player.at("trouble-privateWindow")).toContainText(
    "normal window",
  );
  await expect(page.getByRole("button")).toHaveCount(0);
});

test("fonts that don't load keep nobody from their records", async ({
  page,
  player,
}) => {
  await player.sitDown();
  await player.tap("key-me-A");
  await page.route(/\.ttf$/, (route) => route.fulfill({ body: "not a font" }));
  await player.restart();
  await player.tap("home-resume");
  await expect(player.at("card-me")).toHaveText(["A"]);
});

test("a screen that can't be drawn shows its error and a way Home", async ({
  page,
  player,
}) => {
  await player.sitDown();
  await player.finish("loss");
  await page.evaluate(() => {
    window.soundFormat = Intl.DateTimeFormat;
    Intl.DateTimeFormat = class extends window.soundFormat {
      format() {
        throw new RangeError("Invalid time value");
      }
    };
  });
  await player.tap("open-rounds");
  await expect(player.at("error-detail")).toHaveText(
    "RangeError: Invalid time value",
  );
  await expect(player.at("error-detail")).toHaveCSS("user-select", "text");
  await page.evaluate(() => {
    Intl.DateTimeFormat = window.soundFormat;
  });
  await player.tap("go-home", "home-resume", "open-rounds");
  await expect(player.at("history-round")).toHaveCount(1);
});

test("when Home itself can't be drawn, the Table is still a tap away", async ({
  page,
  player,
}) => {
  await player.sitDown();
  await page.addInitScript(() => {
    Intl.NumberFormat = class extends Intl.NumberFormat {
      format(amount) {
        if (!window.isMended) throw new RangeError("Invalid amount");
        return super.format(amount);
      }
    };
  });
  await player.restart();
  await expect(player.at("error-detail")).toContainText("Invalid amount");
  await page.evaluate("window.isMended = true");
  await player.tap("crash-play", "key-me-A");
  await expect(player.at("card-me")).toHaveText(["A"]);
});

test("other browsers aren't told to use the Home Screen", async ({
  player,
}) => {
  await expect(player.at("signin-guest")).toBeVisible();
  await expect(player.at("add-to-home-screen")).toBeHidden();
});

test.describe("an iPhone's browser", () => {
  test.use({ userAgent: devices["iPhone 15"].userAgent });

  test("leads to the Home Screen, until the app is opened from there", async ({
    page,
    player,
  }) => {
    await expect(player.at("add-to-home-screen")).toBeInViewport({ ratio: 1 });
    await page.addInitScript("navigator.standalone = true");
    await player.restart();
    await expect(player.at("signin-guest")).toBeVisible();
    await expect(player.at("add-to-home-screen")).toBeHidden();
  });
});
