import { readFileSync } from "node:fs";
import { gunzipSync } from "node:zlib";
import { databaseFile, POOL_HEADER } from "./support/databaseFile";
import { expect, test } from "./support/player";
import { allWritten, JOURNAL } from "./support/storage";

// What a build of 88650e6 left in Chromium: a won split in the database, and a lost double and a split of aces still pending.
const LEFT = JSON.parse(
  gunzipSync(readFileSync("e2e/fixtures/pending-write-v3.json.gz")),
);

test("format 3 opens whole, with its pending writes and its undo steps", async ({
  page,
  player,
}) => {
  await expect(player.at("signin-guest")).toBeVisible();
  await allWritten(page);
  await page.goto("/manifest.json");
  await (await databaseFile(page)).evaluate(
    async (file, { database, localStorage: items, header, journal }) => {
      const writer = await file.createWritable({ keepExistingData: true });
      await writer.truncate(header);
      await writer.seek(header);
      await writer.write(
        Uint8Array.from(atob(database), (byte) => byte.charCodeAt(0)),
      );
      await writer.close();
      await (await navigator.storage.getDirectory()).removeEntry(journal);
      Object.assign(localStorage, items);
    },
    { ...LEFT, header: POOL_HEADER, journal: JOURNAL },
  );

  await player.restart();
  await expect(player.at("home-balance")).toHaveText("550");
  await player.tap("home-resume", "key-me-6", "hand-1");
  await expect(player.at("card-me")).toHaveText(["A", "6"]);
  await expect(player.at("advice")).toHaveText("Stand");
  await player.tap(...Array(6).fill("undo"));
  await expect(player.at("round-outcome")).toContainText("Loss −20");
  await expect(player.at("table-balance")).toHaveText("570");
});
