import { readdirSync } from "node:fs";
import { expect, test } from "./support/player";

test("Return moves through a form, and submits it from the last field", async ({
  page,
  player,
}) => {
  await player.tap("signin-create", "field-email");
  await page.keyboard.type("ann@example.com\n");
  await expect(player.at("field-password")).toBeFocused();
  await expect(player.at("form-error")).toHaveCount(0);
  await page.keyboard.type("long enough\nlong enough\n");
  await expect(player.at("home-credits")).toBeVisible();
});

test("an empty History leads to the form, whose refusal goes to the wrong field", async ({
  player,
}) => {
  await player.tap("signin-guest", "home-history", "history-new-session");
  await player.at("field-stake").fill("0");
  await player.tap("field-name", "form-submit");
  await expect(player.at("field-stake")).toBeFocused();
});

test("History marks only the active session", async ({ player }) => {
  await player.sitDown({ name: "Monday" });
  await player.tap("back");
  await player.startSession({ name: "Tuesday" });
  await player.tap("back", "home-history");
  await expect(player.at("history-session")).toHaveText([
    /^TuesdayActive/,
    /^Monday(?!Active)/,
  ]);
});

test("ending a session leads to its review, and leaves its result on Home", async ({
  player,
}) => {
  await player.sitDown();
  await player.finish("blackjack");
  await player.tap("end-session", "confirm");
  await expect(player.at("session-balance")).toHaveText("515");
  await player.tap("back");
  await expect(player.at("home-last-result")).toHaveText("+15");
});

test("a name of 80 letters with no space stays on the screen", async ({
  page,
  player,
}) => {
  const name = "W".repeat(80);
  await player.sitDown({ name });
  for (const taps of [
    ["back"],
    ["home-new-session"],
    ["back", "home-history"],
    ["history-session"],
  ]) {
    await player.tap(...taps);
    const { x, width } = await page
      .getByText(name)
      .filter({ visible: true })
      .boundingBox();
    expect(x + width).toBeLessThanOrEqual(360);
  }
});

test("Help's support links open their sites", async ({ page, player }) => {
  await player.tap("signin-guest", "home-help");
  await page.evaluate(() => {
    window.opened = [];
    window.open = (address) => window.opened.push(address);
  });
  for (const link of await page.getByRole("link").all()) await link.tap();
  expect(await page.evaluate(() => window.opened)).toEqual([
    "https://gamblingtherapy.org/",
    "https://gamblersanonymous.org/",
  ]);
});

test("a huge balance stays on one line", async ({ player }) => {
  const lines = (node) =>
    Math.round(
      node.offsetHeight / Number.parseFloat(getComputedStyle(node).lineHeight),
    );
  await player.sitDown({ balance: "999999999.99", stake: "999999.99" });
  await player.finish("surrender", "loss");
  await player.tap("back");
  expect(await player.at("home-balance").evaluate(lines)).toBe(1);
  await player.tap("home-history", "history-session");
  expect(await player.at("session-balance").evaluate(lines)).toBe(1);
});

test("no address shows a profile's screen after signing out", async ({
  page,
  player,
}) => {
  await player.sitDown();
  await player.tap("back", "home-settings", "sign-out");
  await page.goBack();
  await expect(player.at("home-balance")).toBeHidden();
  for (const file of readdirSync("apps/mobile/app/(play)")) {
    await page.goto(`/${file.replace(/(index|_layout)?\.tsx$/, "")}`);
    await expect(player.at("signin-guest")).toBeVisible();
  }
});

test.describe("zoomed to 150%", () => {
  test.use({ viewport: { width: 250, height: 444 } });
  test("three split hands leave every control and card within the screen's width", async ({
    player,
  }) => {
    await player.sitDown();
    await player.tap("key-me-8", "key-me-8", "split", "key-me-8", "split");
    await player.tap("key-me-3");
    for (const id of ["hand-3", "split", "double", "end-session", "card-me"]) {
      await player.at(id).first().scrollIntoViewIfNeeded();
      await expect(player.at(id).first()).toBeInViewport({ ratio: 0.99 });
      const { x, width } = await player.at(id).first().boundingBox();
      expect(x + width).toBeLessThanOrEqual(250);
    }
    await player.finish("unresolved");
    await expect(player.at("rounds-recorded")).toHaveText("1 round");
  });
});

test("a screen opened by its address has a way back to sign-in", async ({
  page,
  player,
}) => {
  const ways = { create: "back", email: "back", tutorial: "tutorial-exit" };
  for (const [address, way] of Object.entries(ways)) {
    await page.goto(`/${address}`);
    await player.tap(way);
    await expect(player.at("signin-guest")).toBeVisible();
  }
  await page.goto("/404.html");
  await player.tap("signin-guest");
  await expect(player.at("home-new-session")).toBeVisible();
});
