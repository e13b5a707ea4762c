import { databaseDigest, POOL_HEADER } from "./support/databaseFile";
import { expect, test as playing } from "./support/player";

/** SQLite's header begins with a fixed text, and keeps `user_version` at byte 60. */
const GARBLED = { position: 0, bytes: Array(16).fill(7) };
const VERSION_99 = { position: 60, bytes: [0, 0, 0, 99] };
/** The pool file's own header lies before the database. */
const POOL_DIGEST = { position: 512 - POOL_HEADER, bytes: Array(12).fill(7) };

const test = playing.extend({
  disk: async ({ context, page, baseURL: origin }, use) => {
    const devTools = await context.newCDPSession(page);
    const limit = (quota) =>
      devTools.send("Storage.overrideQuotaForOrigin", { origin, ...quota });
    await use({ fill: () => limit({ quotaSize: 1 }), free: () => limit({}) });
  },
});

/** The app has written everything once its copy of the queue is gone. */
const allWritten = (page) =>
  page.waitForFunction(
    () => !localStorage.getItem("blackjack.pending.records.db"),
  );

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

test("sound records on a full disk can't be set aside, and open once there is room", async ({
  page,
  player,
  disk,
}) => {
  await disk.fill();
  await player.deal("me", "2");
  await expect(player.at("not-saved")).toBeVisible();
  await page.reload();
  await player.tap("set-aside");
  await relaunchWith(page, player, "confirm");
  await expect(player.at("trouble-damaged")).toContainText("may be full");

  await disk.free();
  await relaunchWith(page, player, "retry");
  await expect(player.at("card-me")).toHaveText(["7", "9", "2"]);
});

test("a damaged database is left as it is, and empty records begin beside it", async ({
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
