import { execFileSync } from "node:child_process";
import {
  mkdtempSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  writeFileSync,
} from "node:fs";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { tmpdir } from "node:os";
import { join, relative } from "node:path";
import { test as base, expect, type Page } from "@playwright/test";
import sirv from "sirv";
import { extract } from "tar";

const ROOT = join(__dirname, "..");
const CONTENT_HASH = /(?<=[.-])[0-9a-f]{32}(?=\.(js|wasm)$)/;
const DROPPED_FOLDER = /(^|\/)(node_modules|\.[^/]+)\//;
const NEXT_RELEASE = "next";

type Site = { folder: string; url: string; stop: () => void };

const test = base.extend<{ site: Site }>({
  site: async ({ browserName }, use) => {
    const folder = mkdtempSync(join(tmpdir(), `blackjack-${browserName}-`));
    const file = execFileSync(
      process.execPath,
      ["--import", "tsx", "scripts/package.ts", folder],
      { cwd: ROOT, encoding: "utf8" },
    ).trim();
    extract({ file, cwd: folder, strip: 1, sync: true });
    rmSync(file);

    const server = createServer(sirv(folder, { dev: true }));
    await new Promise<void>((ready) => server.listen(0, "127.0.0.1", ready));
    const stop = () => server.close().closeAllConnections();
    await use({
      folder,
      url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
      stop,
    });
    stop();
    rmSync(folder, { recursive: true });
  },
});

const control = (page: Page, id: string) =>
  page.getByTestId(id).filter({ visible: true }).last();

function filesIn(folder: string): string[] {
  return readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name));
}

async function firstVisit(page: Page, site: Site) {
  await page.goto(site.url);
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
}

async function startSession(page: Page) {
  await control(page, "signin-guest").tap();
  await control(page, "home-new-session").tap();
  await control(page, "field-name").fill("Friday");
  await control(page, "field-balance").fill("500");
  await control(page, "field-stake").fill("20");
  await control(page, "form-submit").tap();
}

async function recordLoss(page: Page) {
  for (const id of [
    "key-dealer-10",
    "key-me-10",
    "key-me-10",
    "finish-round",
    "result-loss",
  ]) {
    await control(page, id).tap();
  }
}

async function expectRounds(page: Page, count: number) {
  await expect(control(page, "rounds-recorded")).toHaveText(
    new RegExp(`^\\D*${count}(?!\\d)`),
  );
}

// Like a deployment: every script and the wasm get a new name, and the old files are gone.
async function publishNextVersion({ folder }: Site): Promise<string[]> {
  const hashed = filesIn(folder).filter((file) => CONTENT_HASH.test(file));
  const hashes = new RegExp(
    hashed.map((file) => CONTENT_HASH.exec(file)?.[0]).join("|"),
    "g",
  );
  const rehash = (text: string) =>
    text.replace(hashes, (hash) => [...hash].reverse().join(""));
  for (const file of filesIn(folder).filter((name) =>
    /\.(js|html)$/.test(name),
  )) {
    const text = rehash(readFileSync(file, "utf8"));
    writeFileSync(
      file,
      text.replace('<html lang="en"', `$& data-release="${NEXT_RELEASE}"`),
    );
  }
  for (const file of hashed) renameSync(file, rehash(file));
  const { writeServiceWorker } = await import("../scripts/serviceWorker.mjs");
  await writeServiceWorker(folder);
  return hashed.map((file) => `/${relative(folder, file)}`);
}

test("the archive holds no local path and no folder that hosts drop", ({
  site,
}) => {
  const files = filesIn(site.folder);
  expect(files).toContain(join(site.folder, "table/index.html"));
  for (const local of [join(ROOT, "apps"), join(ROOT, "node_modules")]) {
    expect(files.filter((file) => readFileSync(file).includes(local))).toEqual(
      [],
    );
  }
  expect(
    files.filter((file) => DROPPED_FOLDER.test(relative(site.folder, file))),
  ).toEqual([]);
});

test("it can be installed, and asks the browser to keep its storage when a session starts", async ({
  site,
  playwright,
  launchOptions,
}) => {
  // Chromium installs nothing from a private window, so this needs a profile.
  const profile = await playwright.chromium.launchPersistentContext(
    "",
    launchOptions,
  );
  const page = await profile.newPage();
  await page.addInitScript(() => {
    const persist = navigator.storage.persist.bind(navigator.storage);
    navigator.storage.persist = () => {
      document.documentElement.dataset.askedToPersist = "yes";
      return persist();
    };
  });
  await firstVisit(page, site);
  await expect(page.locator("html")).not.toHaveAttribute(
    "data-asked-to-persist",
  );
  await startSession(page);
  await expect(page.locator("html")).toHaveAttribute(
    "data-asked-to-persist",
    "yes",
  );
  const devtools = await profile.newCDPSession(page);
  expect(await devtools.send("Page.getInstallabilityErrors")).toEqual({
    installabilityErrors: [],
  });
  await profile.close();
});

test("it records and keeps a round with its server stopped", async ({
  page,
  site,
}) => {
  await firstVisit(page, site);
  site.stop();
  await expect(fetch(site.url)).rejects.toThrow();

  await page.reload();
  await startSession(page);
  await recordLoss(page);
  await expectRounds(page, 1);

  await page.goto(site.url);
  await control(page, "home-resume").tap();
  await expectRounds(page, 1);
  await page.reload();
  await expectRounds(page, 1);
});

test("an update waits for the open page and keeps its records", async ({
  page,
  context,
  site,
}) => {
  await firstVisit(page, site);
  await startSession(page);
  await recordLoss(page);
  await expectRounds(page, 1);
  let loads = 0;
  page.on("load", () => loads++);

  const oldFiles = await publishNextVersion(site);
  expect(oldFiles.join()).toMatch(/worker-.*\.js/);
  expect(oldFiles.join()).toMatch(/\.wasm/);
  await page.evaluate(
    async () => void (await (await navigator.serviceWorker.ready).update()),
  );
  await expect
    .poll(() =>
      page.evaluate(
        async () => (await navigator.serviceWorker.ready).waiting?.state,
      ),
    )
    .toBe("installed");
  site.stop();

  for (const file of oldFiles) {
    expect(
      await page.evaluate(async (url) => (await fetch(url)).status, file),
      file,
    ).toBe(200);
  }
  await recordLoss(page);
  await expectRounds(page, 2);
  expect(loads).toBe(0);

  const nextWorker = context.serviceWorkers().at(-1);
  await page.close();
  await expect
    .poll(() => nextWorker?.evaluate("self.serviceWorker.state"))
    .toBe("activated");

  const reopened = await context.newPage();
  await reopened.goto(site.url);
  await expect(reopened.locator("html")).toHaveAttribute(
    "data-release",
    NEXT_RELEASE,
  );
  await control(reopened, "home-resume").tap();
  await expectRounds(reopened, 2);
});
