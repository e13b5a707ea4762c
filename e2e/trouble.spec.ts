import { readFileSync } from "node:fs";
import {
  changeDatabase,
  databaseDigest,
  POOL_HEADER,
} from "./support/databaseFile";
import { expect, test as playing } from "./support/player";
import {
  allWritten,
  diskOf,
  JOURNAL,
  journalText,
  SQLITE_WORKER,
  stopSqlite,
} from "./support/storage";

/** SQLite's header begins with a fixed text, and keeps `user_version` at byte 60. */
const GARBLED = { position: 0, bytes: Array(16).fill(7) };
const REPAIRED = { position: 0, bytes: [...Buffer.from("SQLite format 3\0")] };
const VERSION_99 = { position: 60, bytes: [0, 0, 0, 99] };
/** The pool file's own header lies before the database. */
const POOL_DIGEST = { position: 512 - POOL_HEADER, bytes: Array(12).fill(7) };

const test = playing.extend({
  disk: async ({ page }, use) => use(await diskOf(page)),
});

/** The page reloads after this tap. */
const relaunchWith = (page, player, id) =>
  Promise.all([page.waitForEvent("load"), player.tap(id)]);

/** The database stays locked for a moment after its page has closed. */
async function patchDatabase(page, patch) {
  await expect(() => databaseDigest(page, patch)).toPass();
  return databaseDigest(page);
}

test.beforeEach(async ({ page, player }) => {
  await player.sitDown();
  await player.deal("me", "7 9");
  await allWritten(page);
});

test("a full disk shows Not saved, which goes once every card is written", async ({
  page,
  player,
  disk,
}) => {
  await disk.fill();
  await player.deal("me", "2 3");
  await player.tap("not-saved");
  await expect(page.getByRole("dialog")).toContainText("Free some space");

  await disk.free();
  await expect(page.getByRole("dialog")).toBeHidden();
  await expect(player.at("not-saved")).toBeHidden();
  await allWritten(page);
  await page.reload();
  await expect(player.at("card-me")).toHaveText(["7", "9", "2", "3"]);
});

test("on a full disk every record can be read and exported, after a reload too", async ({
  page,
  player,
  disk,
}) => {
  async function expectBothRoundsExported() {
    await player.tap("home-history");
    await expect(player.at("not-saved")).toBeVisible();
    await expect(player.at("history-session")).toHaveCount(1);
    const download = page.waitForEvent("download");
    await player.tap("export-csv");
    const csv = readFileSync(await (await download).path(), "utf8");
    expect(csv).toMatch(/,loss,.*\[7 9\].*\r\n.*,push,.*\[2 3\]/);
  }
  await player.finish("loss");
  await allWritten(page);
  await disk.fill();
  await player.deal("me", "2 3");
  await player.finish("push");
  await player.tap("key-me-A", "back");
  await expectBothRoundsExported();
  await player.restart();
  await expectBothRoundsExported();

  await disk.free();
  await expect(player.at("not-saved")).toBeHidden();
  await allWritten(page);
  await page.goto("/table");
  await expect(player.at("card-me")).toHaveText(["A"]);
});

test("a disk that fills in the middle of a commit loses no card", async ({
  page,
  player,
  disk,
}) => {
  const ranks = "2 3 4 5 6 8 A K ".repeat(5).trim();
  await disk.fill();
  await player.deal("others", ranks);
  // Room for SQLite's rollback journal, at some point, but not yet for the database to grow.
  for (let kilobytes = 10; await journalText(page); kilobytes += 10) {
    await disk.leave(kilobytes * 1024);
    await page.reload();
    await expect(player.at("card-others")).toHaveText(ranks.split(" "));
  }
  await disk.free();
  await page.reload();
  await expect(player.at("card-others")).toHaveText(ranks.split(" "));
  await expect(player.at("shoe-badge")).toContainText("No gaps");
});

test("when SQLite's worker dies, the Table says Not saved, and a reload saves every card", async ({
  page,
  player,
}) => {
  await stopSqlite(page);
  await player.deal("me", "2 3");
  await expect(player.at("not-saved")).toBeVisible();
  await player.tap("back");
  await relaunchWith(page, player, "relaunch");
  await player.tap("home-resume");
  await expect(player.at("card-me")).toHaveText(["7", "9", "2", "3"]);
  await allWritten(page);
});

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

for (const [fault, damage, cause] of [
  ["is cut short", (text) => text.slice(0, -40), "cut short"],
  [
    "holds an edit that can never be written",
    (text) => text.replace('"row":"dealer"', '"row":"floor"'),
    "CHECK constraint failed",
  ],
] as const)
  test(`a journal that ${fault} opens with the rest, and marks the shoe`, async ({
    page,
    player,
  }) => {
    await stopSqlite(page);
    await player.tap("key-me-2", "key-dealer-5");
    await page.goto("/manifest.json");
    const text = await page.evaluate((name) => localStorage[name], JOURNAL);
    await expect(() =>
      page.evaluate(
        async ([name, damaged]) => {
          localStorage[name] = damaged;
          await (await navigator.storage.getDirectory()).removeEntry(name);
        },
        [JOURNAL, damage(text)],
      ),
    ).toPass();
    await player.restart();
    await expect(player.at("entries-lost")).toBeVisible();
    await expect(player.at("error-detail")).toContainText(cause);
    await player.tap("dismiss-loss", "home-resume");
    await expect(player.at("card-me")).toHaveText(["7", "9", "2"]);
    await expect(player.at("shoe-badge")).toContainText("Shoe incomplete");
    await allWritten(page);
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

test("a first launch that was cut short after one pool file leads to sign-in", async ({
  page,
  player,
}) => {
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

test("a screen that can't be drawn shows its error and a way Home", async ({
  page,
  player,
}) => {
  await player.finish("loss");
  await player.tap("end-session", "confirm");
  await allWritten(page);
  await changeDatabase(page, "UPDATE rounds SET createdAt = 9e15");
  await page.goto("/history");
  await player.tap("history-session");
  await expect(player.at("error-detail")).toContainText("Invalid time value");
  await expect(player.at("error-detail")).toHaveCSS("user-select", "text");
  await player.tap("go-home");
  await expect(player.at("home-new-session")).toBeVisible();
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
  await page.goto("/table");
  await expect(player.at("card-me")).toHaveText(["A"]);

  await patchDatabase(page, REPAIRED);
  await page.goto("/settings");
  await relaunchWith(page, player, "other-records");
  await page.goto("/table");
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
