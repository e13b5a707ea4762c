import { readdirSync } from "node:fs";
import { expect, test } from "./support/player";

const routesOf = (group) =>
  readdirSync(`apps/mobile/app/${group}`)
    .filter((file) => !file.startsWith("_"))
    .map((file) => `/${file.replace(/(index)?\.tsx$/, "")}`);

// As a host does that answers every address with the app.
test.beforeEach(({ page }) =>
  page.route(/\/(_sitemap|nowhere)$/, (route) =>
    route.fulfill({ path: "apps/mobile/dist/404.html" }),
  ),
);

test("signed out, every address of play leads to sign-in", async ({
  page,
  player,
}) => {
  await expect(player.at("signin-guest")).toBeVisible();
  for (const route of [...routesOf("(play)"), "/_sitemap", "/nowhere"]) {
    await page.goto(route);
    await expect(player.at("signin-guest"), route).toBeVisible();
  }
});

test("signing in leads Home, whatever address was opened", async ({
  page,
  player,
}) => {
  await expect(player.at("signin-guest")).toBeVisible();
  for (const route of ["/settings", "/sign-in"]) {
    await page.goto(route);
    await player.tap("signin-guest", "home-settings", "sign-out");
    await expect(player.at("signin-guest")).toBeVisible();
  }
  await page.goBack();
  await expect(page).toHaveURL("/sign-in");
  await expect(player.at("signin-guest")).toBeVisible();
});

test("signed in, sign-in's addresses and unknown ones lead Home", async ({
  page,
  player,
}) => {
  await player.sitDown();
  await player.tap("key-me-5");
  for (const route of [...routesOf("(entry)"), "/_sitemap", "/nowhere"]) {
    await page.goto(route);
    await expect(player.at("home-resume"), route).toBeVisible();
    await expect(page).toHaveURL("/");
  }
});

test("a screen opened by its address has a way back", async ({
  page,
  player,
}) => {
  await expect(player.at("signin-guest")).toBeVisible();
  await page.goto("/email");
  await player.tap("back", "signin-tutorial");
  await expect(page).toHaveURL("/tutorial");
  await page.reload();
  await player.tap("tutorial-exit", "signin-guest", "home-help");
  await expect(page).toHaveURL("/help");
  await page.reload();
  await player.tap("back");
  await expect(player.at("home-new-session")).toBeVisible();
});
