import { expect, type Page } from "@playwright/test";

export const JOURNAL = "blackjack.pending.records.db";

export const journalText = (page: Page) =>
  page.evaluate(async (name) => {
    const root = await navigator.storage.getDirectory();
    const file = await (await root.getFileHandle(name)).getFile();
    if (file.size === 0) throw new Error("The journal has no room yet");
    return (await file.text()).split("\0", 1).join();
  }, JOURNAL);

/** The app has written everything once its journal is empty. */
export const allWritten = (page: Page) =>
  expect(async () => expect(await journalText(page)).toBe("")).toPass();

export async function diskOf(page: Page) {
  const devTools = await page.context().newCDPSession(page);
  const origin = () => new URL(page.url()).origin;
  const limit = (quota: { quotaSize?: number }) =>
    devTools.send("Storage.overrideQuotaForOrigin", {
      origin: origin(),
      ...quota,
    });
  return {
    fill: () => limit({ quotaSize: 1 }),
    free: () => limit({}),
    async leave(bytes: number) {
      const { usage } = await devTools.send("Storage.getUsageAndQuota", {
        origin: origin(),
      });
      await limit({ quotaSize: usage + bytes });
    },
  };
}

export const SQLITE_WORKER = /\/worker-[^/]*\.js$/;

export async function stopSqlite(page: Page) {
  const worker = page.workers().find((each) => SQLITE_WORKER.test(each.url()));
  if (!worker) throw new Error("SQLite isn't running");
  await Promise.all([
    new Promise((closed) => worker.once("close", closed)),
    worker.evaluate("setTimeout(() => self.close())"),
  ]);
}

/** The page reloads after this tap. */
export const relaunchWith = (page: Page, player, id: string) =>
  Promise.all([page.waitForEvent("load"), player.tap(id)]);

export async function startWithTwoCards({ page, player }) {
  await player.sitDown();
  await player.deal("me", "7 9");
  await allWritten(page);
}
