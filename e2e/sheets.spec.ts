import { expect, test } from "./support/player";

const sheet = (page) => page.getByRole("dialog");

test.beforeEach(({ player }) => player.sitDown());

test.describe("the browser's Back", () => {
  test("closes a sheet, and then the Table", async ({ page, player }) => {
    for (let time = 0; time < 3; time++) {
      await player.tap("finish-round");
      await expect(sheet(page)).toBeFocused();
      await page.goBack();
      await expect(sheet(page)).toBeHidden();
      await player.tap("key-others-5");
    }
    await expect(player.at("card-others")).toHaveCount(3);
    await page.goBack();
    await expect(player.at("home-resume")).toBeVisible();
    await page.goForward();
    await expect(player.at("card-others")).toHaveCount(3);
    await expect(page).toHaveURL("/table");
  });

  test("closes a sheet that took another's place", async ({ page, player }) => {
    await player.tap("key-me-5", "end-session", "finish-first");
    await expect(player.at("result-win")).toBeVisible();
    await page.goBack();
    await expect(sheet(page)).toBeHidden();
    await expect(player.at("card-me")).toHaveText(["5"]);
    await page.goBack();
    await expect(player.at("home-resume")).toBeVisible();
  });

  test("returns from a screen to the sheet that led there", async ({
    page,
    player,
  }) => {
    await player.finish("win", "win", "win", "win");
    await player.tap("open-paywall");
    await expect(page).toHaveURL("/paywall");
    await page.goBack();
    await expect(player.at("watch-ad")).toBeVisible();
    await page.goBack();
    await expect(player.at("watch-ad")).toBeHidden();
    await expect(page).toHaveURL("/table");
  });

  test("closes the sheet that a purchase returns to", async ({
    page,
    player,
  }) => {
    await player.finish("win", "win", "win", "win");
    await player.tap("open-paywall", "plan-monthly");
    await player.at("result-win").tap({ trial: true });
    await page.goBack();
    await expect(sheet(page)).toBeHidden();
    await player.tap("key-me-5");
    await page.goBack();
    await expect(player.at("home-resume")).toBeVisible();
  });

  test("is not what the app's own Back is taken for, when that uncovers a sheet", async ({
    page,
    player,
  }) => {
    await player.finish("unresolved");
    await player.tap("shoe-badge");
    const gap = sheet(page).getByRole("button", { name: /Round 1/ });
    await gap.tap();
    await expect(page).toHaveURL(/round/);
    await player.tap("finish-round", "back", "back");
    await expect(page).toHaveURL("/table");
    await expect(gap).toBeVisible();
  });

  test("leads Home from the screen that a sheet put in the Table's place", async ({
    page,
    player,
  }) => {
    await player.finish("loss");
    await player.tap("end-session", "confirm");
    await expect(page).toHaveURL(/session/);
    await page.goBack();
    await expect(player.at("home-new-session")).toBeVisible();
    await expect(page).toHaveURL("/");
  });

  test("skips an ad and leaves the sheet beneath", async ({ page, player }) => {
    await player.finish("win", "win", "win", "win");
    await player.tap("watch-ad");
    await expect(player.at("ad-skip")).toBeVisible();
    await page.goBack();
    await expect(player.at("form-error")).toBeVisible();
    await expect(player.at("watch-ad")).toBeVisible();
  });

  test("closes a sheet on a Table opened by its address", async ({
    page,
    player,
  }) => {
    await page.goto("/table?from=bookmark");
    await player.tap("finish-round");
    await expect(sheet(page)).toBeFocused();
    await page.goBack();
    await expect(sheet(page)).toBeHidden();
    await player.tap("key-me-5");
    await expect(player.at("card-me")).toHaveText(["5"]);
  });

  test("and the app's own each take one press after sheets were used", async ({
    page,
    player,
  }) => {
    await player.finish("loss", "push");
    await player.tap("open-rules", "back");
    await expect(page).toHaveURL("/table");
    await player.tap("back");
    await expect(page).toHaveURL("/");
    await player.tap("home-resume", "finish-round", "back");
    await page.goBack();
    await expect(player.at("home-resume")).toBeVisible();
    await expect(page).toHaveURL("/");
  });
});

test("a long drag closes a sheet, and a short one doesn't", async ({
  page,
  player,
}) => {
  await player.tap("finish-round");
  const title = sheet(page).getByRole("heading").first();
  await title.hover();
  const { y } = await title.boundingBox();
  const top = async () => Math.round((await title.boundingBox()).y - y);
  async function hold(by) {
    await page.mouse.move(100, y + 10);
    await page.mouse.down();
    await page.mouse.move(100, y + 10 + by, { steps: 4 });
    expect(await top()).toBe(by);
    await page.mouse.up();
  }
  await hold(80);
  await expect.poll(top).toBe(0);
  await hold(130);
  await expect(sheet(page)).toBeHidden();
});

test("a tap above a sheet closes it and records no card", async ({
  page,
  player,
}) => {
  const { x, y } = await player.at("key-dealer-2").boundingBox();
  await player.tap("end-session");
  await page.touchscreen.tap(x + 20, y + 20);
  await expect(sheet(page)).toBeHidden();
  await player.tap("key-dealer-7");
  await expect(player.at("card-dealer")).toHaveText(["7"]);
});

for (const [name, opener, field] of [
  ["result", ["finish-round"], "field-stake"],
  ["stake", ["stake-chip"], "field-stake"],
  ["session", ["open-rounds", "edit-session"], "field-balance"],
])
  test(`a tap above the ${name} sheet keeps what was typed`, async ({
    page,
    player,
  }) => {
    await player.tap(...opener);
    await player.at(field).fill("35");
    await expect(page.getByTestId("stray-tap-guard")).toHaveCount(0);
    await page.touchscreen.tap(180, 20);
    await expect(player.at(field)).not.toBeFocused();
    await expect(player.at(field)).toHaveValue("35");
    await sheet(page).getByTestId("back").tap();
    await expect(sheet(page)).toBeHidden();
  });

test("a sheet says when more lies below, until it is scrolled there", async ({
  page,
  player,
}) => {
  await page.setViewportSize({ width: 360, height: 616 });
  await player.enter(
    "dA m8 m8 split m8 split m10 next-hand m9 next-hand m10 finish-round",
  );
  await expect(page.getByTestId("more-below")).toBeVisible();
  await player.at("field-stake").hover();
  await page.mouse.wheel(0, 600);
  await expect(page.getByTestId("more-below")).toHaveCount(0);
});

test("the keyboard stays in a sheet, and Escape returns it to the opener", async ({
  page,
  player,
}) => {
  await player.tap("key-me-5");
  await player.at("end-session").press("Enter");
  await player.at("finish-first").press("Enter");
  await expect(player.at("result-win")).toBeVisible();
  for (const key of ["Shift+Tab", ...Array(15).fill("Tab")]) {
    await page.keyboard.press(key);
    await expect(page.locator("[role=dialog]:focus-within")).toHaveCount(1);
  }
  await player.at("field-stake").press("Escape");
  await expect(sheet(page)).toBeHidden();
  await expect(player.at("end-session")).toBeFocused();
});
