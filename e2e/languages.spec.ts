import { readdirSync } from "node:fs";
import { expect, test } from "./support/player";

const CODES = readdirSync("apps/mobile/i18n/locales").map((file) =>
  file.replace(".json", ""),
);

/** Text that touches or leaves the edge of its control, keys that are small or off the screen, and any scrolling. */
function misfits() {
  const shown = (selector) =>
    [...document.querySelectorAll(selector)].filter(
      (node) => node.offsetParent,
    );
  const found = [];
  for (const control of shown(
    "button, [role=switch], [role=radio], [role=status], [data-testid=bust]",
  )) {
    const box = control.getBoundingClientRect();
    const range = document.createRange();
    for (const text of control.querySelectorAll("[dir=auto]")) {
      range.selectNodeContents(text);
      const ink = range.getBoundingClientRect();
      if (
        (ink.width > 0 && ink.left < box.left + 1) ||
        ink.right > box.right - 1 ||
        text.getBoundingClientRect().top < box.top ||
        text.getBoundingClientRect().bottom > box.bottom + 2
      )
        found.push(`${control.dataset.testid}: ${text.textContent}`);
    }
    if (
      /^key-/.test(control.dataset.testid) &&
      (box.width < 44 || box.height < 44 || box.bottom > innerHeight)
    )
      found.push(control.dataset.testid);
  }
  const scrolls = shown("div").some(
    (node) =>
      getComputedStyle(node).overflowY === "auto" &&
      node.scrollHeight > node.clientHeight,
  );
  return scrolls ? [...found, "scrolls"] : found;
}

const placesOf = (keys) =>
  keys.map((key) => JSON.stringify(key.getBoundingClientRect()));

// biome-ignore format: one state a line
const STATES = [
  "finish-round result-unresolved",
  "dA m10 m5",
  "table-insured m5 d7",
  "m6 d6 m5",
  "ask-yes m3 d10 d4",
  "ask-yes",
  "save-round bust plan-monthly dA m8 m8",
  "split m3",
  "next-hand mK hand-1 m10",
  "new-shoe confirm",
];

for (const code of CODES)
  test.describe(code, () => {
    test.use({ locale: code, deviceScaleFactor: 1.5 });
    test("the Table fits 360 × 616", async ({ page, player }) => {
      await player.sitDown();
      await expect(page.locator("html")).toHaveAttribute("lang", code);
      const found = await page.evaluate(misfits);
      const places = await player.at(/^key-/).evaluateAll(placesOf);
      for (const taps of STATES) {
        await player.enter(taps);
        await expect(player.at("key-me-A")).toBeVisible();
        found.push(...(await page.evaluate(misfits)));
        expect(await player.at(/^key-/).evaluateAll(placesOf), taps).toEqual(
          places,
        );
      }
      expect([...new Set(found)]).toEqual([]);
      const [ace, seven] = [
        await player.at("key-me-A").boundingBox(),
        await player.at("key-me-7").boundingBox(),
      ];
      expect(ace.x).toBeLessThan(seven.x);
    });

    test("a round's result fits at any stake", async ({ page, player }) => {
      await player.sitDown({ balance: "1000000" });
      const found = [];
      for (const stake of ["5", "75", "999999.99"])
        for (const result of ["blackjack", "surrender"]) {
          await player.tap("finish-round");
          await player.at("field-stake").fill(stake);
          await player.tap(`result-${result}`);
          found.push(...(await page.evaluate(misfits)));
        }
      await expect(player.at("rounds-recorded")).toContainText("6");
      expect(found).toEqual([]);
    });

    test("large amounts beside Insure move no key", async ({
      page,
      player,
    }) => {
      await player.sitDown({ balance: "125000", stake: "1250.50" });
      await player.finish("unresolved");
      const places = await player.at(/^key-/).evaluateAll(placesOf);
      for (const taps of [
        "dA",
        "table-insured",
        "stake-chip boxes-3 form-submit",
      ]) {
        await player.enter(taps);
        expect(await page.evaluate(misfits), taps).toEqual([]);
        expect(await player.at(/^key-/).evaluateAll(placesOf), taps).toEqual(
          places,
        );
      }
    });

    test("the round editor fits 360 × 616", async ({ page, player }) => {
      await player.sitDown();
      await player.finish("push", "push");
      await player.tap(
        "new-shoe",
        "confirm",
        "rounds-recorded",
        "history-round",
      );
      await expect(player.at("shoe-started-earlier")).toBeVisible();
      expect(await page.evaluate(misfits)).toEqual([]);
      await player.tap("shoe-started-earlier");
      await expect(player.at("remove-shuffle")).toBeVisible();
      expect(await page.evaluate(misfits)).toEqual([]);
      for (const taps of ["m10 m6 m2 d10 d9", "d5"]) {
        await player.enter(taps);
        expect(await page.evaluate(misfits), taps).toEqual([]);
      }
      await expect(player.at("part-deals")).toBeVisible();
    });
  });
