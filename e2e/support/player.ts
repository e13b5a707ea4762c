import { test as base, expect } from "@playwright/test";
import { testIdsOf } from "../../apps/mobile/tests/shorthand";

/** Drives the app by its test ids, as a finger would. */
export function playerOn(page) {
  const at = (id) => page.getByTestId(id).filter({ visible: true });
  const tap = async (...ids) => {
    for (const id of ids) await at(id).first().tap();
  };
  const player = {
    at,
    tap,
    async deal(row, ranks) {
      await tap(...ranks.split(" ").map((rank) => `key-${row}-${rank}`));
    },
    enter: (taps) => tap(...testIdsOf(taps)),
    async followTutorial(until) {
      await expect(at("tutorial-step")).toBeVisible();
      while (!(await at(until).count())) {
        const next = (await at("tutorial-next").count())
          ? "tutorial-next"
          : "tutorial-target";
        const text = await at("tutorial-step").textContent();
        await expect(at(next)).toBeInViewport({ ratio: 0.95 });
        await tap(next);
        await expect(page.getByText(text)).toHaveCount(0);
        await expect(at("tutorial-step").or(at(until)).first()).toBeVisible();
      }
    },
    async startSession(fields = {}) {
      await tap("home-new-session");
      for (const [name, text] of Object.entries(fields))
        await at(`field-${name}`).fill(text);
      await tap("form-submit");
      await expect(at("finish-round")).toBeVisible();
    },
    async sitDown(fields = {}) {
      await tap("signin-guest");
      await player.startSession(fields);
    },
    async finish(...results) {
      for (const result of results)
        await tap("finish-round", `result-${result}`);
    },
    async buyVip() {
      await tap("bust", "plan-monthly");
      await expect(at("finish-round")).toBeVisible();
    },
    async restart() {
      await page.goto("/");
    },
  };
  return player;
}

export const test = base.extend({
  serviceWorkers: "block",
  reducedMotion: "reduce",
  player: async ({ page }, use) => {
    const errors = [];
    page.on("pageerror", (error) => errors.push(error.message));
    await page.goto("/");
    await use(playerOn(page));
    expect(errors).toEqual([]);
  },
});

export { expect };
