import axe from "axe-core";
import { expect, test } from "./support/player";

const WCAG = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"];

// biome-ignore format: one screen a line
const TOUR = [
  [],
  ["signin-create", "form-submit"],
  ["back", "signin-guest", "home-new-session"],
  ["open-rules"],
  ["back", "form-submit", "key-dealer-6", "key-me-8", "key-me-8", "split", "key-me-3", "key-others-K"],
  ["open-chart"],
  ["back", "card-me"],
  ["back", "stake-chip"],
  ["back", "key-me-10", "key-me-K", "key-dealer-10", "key-dealer-4"],
  ["ask-yes"],
  ["key-me-2"],
  ["new-shoe"],
  ["back", "finish-round", "add-extra"],
  ["result-unresolved", "shoe-badge"],
  ["back", "bust"],
  ["back", "back"],
  ["home-history", "history-session"],
  ["back", "back", "home-settings"],
  ["open-help"],
  ["help-tutorial"],
];

for (const colorScheme of ["dark", "light"])
  test(`axe finds nothing on the main screens in ${colorScheme}`, async ({
    page,
    player,
  }) => {
    await page.emulateMedia({ colorScheme });
    await expect(player.at("signin-guest")).toBeVisible();
    await page.evaluate(axe.source);
    const found = [];
    for (const taps of TOUR) {
      await player.tap(...taps);
      // Lets the pressed look and the double-tap shield pass.
      await page.waitForTimeout(500);
      const { violations } = await page.evaluate(
        (runOnly) => window.axe.run({ runOnly }),
        WCAG,
      );
      found.push(
        ...violations.map(
          ({ id, nodes }) =>
            `${taps.at(-1)}: ${id}: ${nodes[0].html.slice(0, 200)}`,
        ),
      );
    }
    expect(found).toEqual([]);
  });
