import { readFileSync } from "node:fs";
import { test as base, expect } from "@playwright/test";
import { parse } from "csv-parse/sync";
import { openApp } from "../bench/app";
import { serve } from "../bench/site";

/** A screenful, one above and one below, and the first dozen, which the list always keeps. */
const MOST_ROWS = 70;

/** An active session of 2,000 rounds, after 70 short ones on the same day. */
const test = base.extend({
  // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's needs from this pattern
  phone: async ({}, use) => {
    const site = await serve();
    const phone = await openApp(site, {
      vip: true,
      stored: 5500,
      open: 2000,
      daysApart: 0,
    });
    await use(phone);
    await phone.close();
    site.close();
  },
});

test("a month's net is whole when its sessions fill more than a page", async ({
  phone,
}) => {
  await phone.control("home-history").tap();
  const shown = await phone.control("history-month").innerText();
  const download = phone.page.waitForEvent("download");
  await phone.control("export-csv").tap();
  const rounds = parse(readFileSync(await (await download).path()), {
    bom: true,
    columns: true,
    cast: true,
  });
  const net = shown.split("\n").at(-1).replace("−", "-").replace(",", "");
  expect(rounds).toHaveLength(5500);
  expect(Number(net)).toBe(rounds.reduce((sum, { payout }) => sum + payout, 0));
});

test("scrolling through 2,000 rounds reaches the first and mounts only the rows nearby", async ({
  phone,
}) => {
  test.slow();
  await phone.control("home-history").tap();
  await phone.control("history-session").tap();
  await phone.control("history-round").waitFor();
  const most = await phone.control("record-list").evaluate(async (list) => {
    const rows = () => [
      ...list.querySelectorAll('[data-testid="history-round"]'),
    ];
    let most = 0;
    async function scroll(by) {
      list.scrollTop += by;
      await new Promise(requestAnimationFrame);
      most = Math.max(most, rows().length);
    }
    while (rows().at(-1).querySelector("[dir]").textContent !== "Round 1")
      await scroll(997);
    while (list.scrollTop > 0) await scroll(-997);
    return most;
  });
  expect(most).toBeLessThanOrEqual(MOST_ROWS);
});
