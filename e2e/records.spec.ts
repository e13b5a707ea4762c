import { readFileSync } from "node:fs";
import { parse } from "csv-parse/sync";
import { expect, playerOn, test } from "./support/player";

test("a second tab waits for the first, and then has every card", async ({
  page,
  player,
  context,
}) => {
  await player.sitDown();
  await player.deal("me", "7 9");
  const tab = await context.newPage();
  const second = playerOn(tab);
  await second.restart();
  await expect(second.at("trouble-otherTab")).toBeVisible();
  await page.close();
  await second.tap("home-resume");
  await expect(second.at("card-me")).toHaveText(["7", "9"]);
});

test("a reload straight after a tap loses no card", async ({
  page,
  player,
}) => {
  await player.sitDown();
  for (let count = 2; count <= 12; count += 2) {
    await player.deal("others", "2 3");
    await page.reload();
    await expect(player.at("card-others")).toHaveCount(count);
  }
});

test("bad amounts are named, and a decimal comma is read as meant", async ({
  player,
}) => {
  await player.tap("signin-guest", "home-new-session");
  await player.at("field-balance").fill("abc");
  await player.at("field-stake").fill("0");
  await player.tap("form-submit");
  await expect(player.at("form-error")).toHaveText([
    /isn't a number/,
    /greater than 0/,
  ]);
  await player.at("field-balance").fill("1 000");
  await player.at("field-stake").fill("2,55");
  await player.tap("form-submit");
  await player.finish("blackjack");
  await expect(player.at("round-result")).toContainText("+3.825");
});

test("a guest's run exports a CSV file and asks no other host for anything", async ({
  page,
  player,
  context,
  baseURL,
}) => {
  const origins = new Set();
  context.on("request", (request) =>
    origins.add(new URL(request.url()).origin),
  );
  await player.restart();
  const name = '=1+1, "Zoë" 夜';
  await player.sitDown({ name });
  await player.tap("key-dealer-6", "key-me-8", "key-me-8", "split", "key-me-3");
  await player.finish("loss");
  await player.buyVip();
  await player.tap(
    "back",
    "home-help",
    "back",
    "home-tutorial",
    "tutorial-exit",
    "home-history",
  );
  const download = page.waitForEvent("download");
  await player.tap("export-csv");
  const rows = parse(readFileSync(await (await download).path()), {
    bom: true,
    columns: true,
  });
  expect(rows).toMatchObject([
    { session: `'${name}`, payout: "-20", myCards: "[8 3] [8]" },
  ]);
  expect([...origins]).toEqual([baseURL]);
});

test("offline, a purchase says so and the plan stays", async ({
  player,
  context,
}) => {
  await player.sitDown();
  await context.setOffline(true);
  await player.tap("bust", "plan-annual");
  await expect(player.at("form-error")).toHaveText("Unavailable offline");
  await player.tap("back");
  await expect(player.at("bust")).toContainText("locked");
});

test("a local account keeps its own records, until it is deleted", async ({
  page,
  player,
}) => {
  async function submit(form, email, password) {
    await player.tap(form);
    await player.at("field-email").fill(email);
    await player.at("field-password").fill(password);
    if (form === "signin-create")
      await player.at("field-confirm").fill(password);
    await player.tap("form-submit");
  }
  await submit("signin-create", "player@example.com", "long enough");
  await player.startSession({ name: "Mine" });
  await player.tap("back", "home-settings", "sign-out", "signin-guest");
  await expect(page.getByText("No sessions yet")).toBeVisible();
  await player.tap("home-settings", "sign-out");
  await submit("signin-email", "player@example.com", "not the one");
  await expect(player.at("form-error")).toHaveText("Wrong email or password.");
  await player.tap("back");
  await submit("signin-email", " Player@Example.com ", "long enough");
  await expect(player.at("home-resume")).toBeVisible();
  await player.tap("home-settings", "delete-account", "confirm");
  await submit("signin-create", "player@example.com", "long enough");
  await expect(page.getByText("No sessions yet")).toBeVisible();
});
