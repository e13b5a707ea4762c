import type { Page } from "@playwright/test";

/** expo-sqlite's pool files start with a header that names the database. */
export const POOL_HEADER = 4096;

/** The browser's file that holds the records. */
export const databaseFile = (page: Page) =>
  page.evaluateHandle(async (header) => {
    const root = await navigator.storage.getDirectory();
    const pool = await root.getDirectoryHandle("expo-sqlite");
    for await (const handle of pool.values()) {
      if (handle.kind !== "file") continue;
      const name = await (await handle.getFile()).slice(0, header).text();
      if (name.includes("records.db\0")) return handle;
    }
    throw new Error("The app has made no database");
  }, POOL_HEADER);

/** Closes the app, applies any `patch` to its database, and returns a digest of the file. */
export async function databaseDigest(
  page: Page,
  patch?: { position: number; bytes: number[] },
): Promise<string> {
  await page.goto("/manifest.json");
  return (await databaseFile(page)).evaluate(
    async (handle, { header, patch }) => {
      if (patch) {
        const writer = await handle.createWritable({ keepExistingData: true });
        await writer.seek(header + patch.position);
        await writer.write(Uint8Array.from(patch.bytes));
        await writer.close();
      }
      const bytes = await (await handle.getFile()).arrayBuffer();
      return new Uint8Array(
        await crypto.subtle.digest("SHA-256", bytes),
      ).join();
    },
    { header: POOL_HEADER, patch },
  );
}
