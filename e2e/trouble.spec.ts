import { databaseDigest, POOL_HEADER } from "./support/databaseFile";
import { expect, test } from "./support/player";
import {
  relaunchWith,
  SQLITE_WORKER,
  startWithTwoCards,
} from "./support/storage";

/** SQLite's header begins with a fixed text, and keeps `user_version` at byte 60. */
const GARBLED = { position: 0, bytes: Array(16).fill(7) };
const REPAIRED = { position: 0, bytes: [...Buffer.from("SQLite format 3\0")] };
const VERSION_99 = { position: 60, bytes: [0, 0, 0, 99] };
/** The pool file's own header lies before the database. */
const POOL_DIGEST = { position: 512 - POOL_HEADER, bytes: Array(12).fill(7) };

/** The database stays locked for a moment after its page has closed. */
async function patchDatabase(page, patch) {
  await expect(() => databaseDigest(page, patch)).toPass();
  return databaseDigest(page);
}

test.beforeEach(startWithTwoCards);

for (const [part, url, trouble] of [
  ["wasm file", /\.wasm$/, "trouble-notLoaded"],
  ["worker", SQLITE_WORKER, "trouble-stalled"],
] as const)
  test(`a 503 for SQLite's ${part} is named, and Try again opens the records`, async ({
    page,
    context,
    player,
  }) => {
    await context.route(url, (route) => route.fulfill({ status: 503 }));
    await page.reload();
    await expect(player.at(trouble)).toContainText("didn't load");
    await expect(player.at("set-aside")).toBeHidden();
    await context.unroute(url);
    await relaunchWith(page, player, "retry");
    await expect(player.at("card-me")).toHaveText(["7", "9"]);
  });

for (const [how, damage] of [
  ["text", (copy) => copy.slice(0, 100)],
  ["list of bytes", (copy) => copy.replace(/(,\d+){9}\]/, "]")],
] as const)
  test(`a header copy whose ${how} is cut short is made again`, async ({
    page,
    player,
  }) => {
    const key = "blackjack.header.records.db";
    const read = () => page.evaluate((key) => localStorage[key], key);
    const whole = await read();
    await page.evaluate(
      (item) => localStorage.setItem(...item),
      [key, damage(whole)],
    );
    await page.reload();
    await expect(player.at("card-me")).toHaveText(["7", "9"]);
    expect(await read()).toBe(whole);
  });

test("a damaged database is left as it is, and empty records begin beside it, with a way back", async ({
  page,
  player,
}) => {
  const damaged = await patchDatabase(page, GARBLED);
  await player.restart();
  await expect(player.at("trouble-damaged")).toBeVisible();
  await player.tap("set-aside");
  await relaunchWith(page, player, "confirm");

  await player.sitDown();
  await player.deal("me", "A");
  await page.reload();
  await expect(player.at("card-me")).toHaveText(["A"]);
  expect(await databaseDigest(page)).toBe(damaged);

  await page.goto("/settings");
  await relaunchWith(page, player, "other-records");
  await expect(player.at("error-detail")).toContainText("not a database");
  await relaunchWith(page, player, "other-records");
  await player.tap("home-resume");
  await expect(player.at("card-me")).toHaveText(["A"]);

  await patchDatabase(page, REPAIRED);
  await page.goto("/settings");
  await relaunchWith(page, player, "other-records");
  await player.tap("home-resume");
  await expect(player.at("card-me")).toHaveText(["7", "9"]);
});

test("damage to the header of the browser's file loses no card", async ({
  page,
  player,
}) => {
  await patchDatabase(page, POOL_DIGEST);
  await player.restart();
  await player.tap("home-resume");
  await expect(player.at("card-me")).toHaveText(["7", "9"]);
});

test("a database from a newer version is left as it is, with no offer to start again", async ({
  page,
  player,
}) => {
  const newer = await patchDatabase(page, VERSION_99);
  await player.restart();
  await expect(player.at("trouble-newer")).toContainText("Update the app");
  await expect(player.at("set-aside")).toBeHidden();
  expect(await databaseDigest(page)).toBe(newer);
});
