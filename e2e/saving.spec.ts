import { readFileSync } from "node:fs";
import { expect, test as playing } from "./support/player";
import {
  allWritten,
  diskOf,
  JOURNAL,
  journalText,
  relaunchWith,
  startWithTwoCards,
  stopSqlite,
} from "./support/storage";

const test = playing.extend({
  disk: async ({ page }, use) => use(await diskOf(page)),
});

test.beforeEach(startWithTwoCards);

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

test("a journal that outgrows its file marks the shoe", async ({
  page,
  player,
}) => {
  const worker = page
    .workers()
    .find((each) => each.url().includes("journalWorker"));
  // Blank lines, so that nothing but the overflow is wrong with it.
  await worker.evaluate((name) => {
    const data = { name, text: "\n".repeat(2_000_000), replaces: false };
    self.dispatchEvent(new MessageEvent("message", { data }));
  }, JOURNAL);
  await page.reload();
  await expect(player.at("card-me")).toHaveText(["7", "9"]);
  await expect(player.at("shoe-badge")).toContainText("Shoe incomplete");
  await expect(player.at("toast")).toContainText("couldn't be saved");
});
