import type { Page } from "@playwright/test";

/** Cookies, web storage, IndexedDB and the private files that hold the database. */
export async function storedText(page: Page): Promise<string> {
  const state = await page.context().storageState({ indexedDB: true });
  const rest = await page.evaluate(async () => {
    const texts = [JSON.stringify(sessionStorage)];
    const folders = [await navigator.storage.getDirectory()];
    for (const folder of folders) {
      for await (const entry of folder.values()) {
        if (entry.kind === "directory") folders.push(entry);
        else texts.push(await (await entry.getFile()).text());
      }
    }
    return texts;
  });
  return [JSON.stringify(state), ...rest].join("\n");
}
