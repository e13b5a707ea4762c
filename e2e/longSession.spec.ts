import { expect, test } from "@playwright/test";
import { openApp } from "../bench/app";
import { serve } from "../bench/site";

/** A screenful, one above and one below, and the first dozen, which the list always keeps. */
const MOST_ROWS = 70;

test("scrolling through 2,000 rounds reaches the first and mounts only the rows nearby", async () => {
  test.slow();
  const site = await serve();
  const phone = await openApp(site, { vip: true, stored: 2000, open: 2000 });
  try {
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
      while (!rows().at(-1).ariaLabel.startsWith("Round 1.")) await scroll(997);
      while (list.scrollTop > 0) await scroll(-997);
      return most;
    });
    expect(most).toBeLessThanOrEqual(MOST_ROWS);
  } finally {
    await phone.close();
    site.close();
  }
});
