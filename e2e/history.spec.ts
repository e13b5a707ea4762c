import { expect, test } from "./support/player";

const clockOf = (page) => (time) => page.clock.setSystemTime(new Date(time));

test("End session leads to a review, from which the shoe can be taken up again", async ({
  page,
  player,
}) => {
  const clock = clockOf(page);
  await clock("2027-01-08T20:00");
  await player.sitDown();
  await player.finish("blackjack", "loss");
  await player.tap("new-shoe", "confirm");
  await player.finish("unresolved", "push");
  await clock("2027-01-08T21:30");
  await player.deal("me", "10 6");
  await player.finish("surrender");
  await player.tap("end-session", "confirm");

  for (const [name, text] of Object.entries({
    wins: "1",
    losses: "2",
    pushes: "1",
    net: "0",
  }))
    await expect(player.at(`session-${name}`)).toHaveText(text);
  await expect(player.at("session-time")).toContainText("1 h 30 min");
  await expect(player.at("history-shoe")).toHaveText([
    "Shoe 21 unresolved−5",
    "Shoe 1+5",
  ]);
  await expect(player.at("history-round").first()).toHaveText(
    /^Round 59:30\sPM.*Surrender−5$/,
  );
  await player.tap("session-rules");
  await expect(player.at("session-rule")).toHaveCount(8);

  await player.tap("reopen-session");
  await expect(player.at("cards-seen")).toHaveText(/^\D*2\D/);
  await player.finish("loss");
  await player.tap("open-rounds");
  await expect(player.at("history-shoe").first()).toHaveText(
    "Shoe 21 unresolved−15",
  );
  await expect(player.at("reopen-session")).toBeHidden();
});

test("History nets each month, and its list and Home's follow a correction and a deletion", async ({
  page,
  player,
}) => {
  await page.evaluate(() => localStorage.setItem("blackjack.localAds", "skip"));
  await player.tap("signin-guest");
  for (const [name, time, ...results] of [
    ["Trial", "2026-12-31T20:00", "loss"],
    ["Monday", "2027-01-04T20:00", "blackjack", "unresolved"],
    ["Friday", "2027-01-08T20:00", "surrender"],
  ]) {
    await clockOf(page)(time);
    await player.startSession({ name });
    await player.finish(...results);
    await player.tap("back");
  }
  await expect(player.at("home-session")).toHaveText([/^Monday/, /^Trial/]);
  await player.tap("home-history");
  await expect(player.at("history-month")).toHaveText([
    "January 20271 unresolved+10",
    "December 2026−10",
  ]);

  await player.at("history-session").nth(1).tap();
  await player.tap("edit-session");
  await expect(player.at("reopen-session")).toBeHidden();
  await player.at("field-name").fill("\u200b");
  await player.at("field-balance").fill("-1");
  await player.tap("form-submit");
  await expect(player.at("form-error")).toHaveText(/can't be negative/);
  await player.at("field-balance").fill("$200");
  await player.tap("form-submit");
  await expect(player.at("session-balance")).toHaveText("215");

  await player.tap("back", "history-session", "edit-session", "delete-session");
  await expect(player.at("delete-warning")).toContainText(
    "“\u2068Friday\u2069” from this device, with its 1 round",
  );
  await player.tap("confirm");
  await expect(player.at("history-session")).toHaveText([
    /^Session 2/,
    /^Trial/,
  ]);
  await player.tap("back");
  await expect(player.at("home-last-result")).toHaveText("+15");
  await expect(player.at("home-session")).toHaveText([/^Trial/]);
  await expect(player.at("home-resume")).toBeHidden();
});

test("deleting the session from above its own Table leads Home", async ({
  page,
  player,
}) => {
  await player.sitDown();
  await player.finish("loss");
  await player.tap(
    "key-me-5",
    "open-rounds",
    "edit-session",
    "delete-session",
    "confirm",
  );
  await expect(page.getByText("No sessions yet")).toBeVisible();
  await player.startSession();
  await expect(player.at("card-me")).toHaveCount(0);
});

test("a round resolved in its editor shows in the list and the totals behind it", async ({
  player,
}) => {
  await player.sitDown();
  await player.finish("unresolved", "push");
  await player.tap(
    "back",
    "home-history",
    "history-session",
    "rounds-unresolved",
  );
  await expect(player.at("history-round")).toHaveCount(1);
  await player.tap("resolve-round", "result-loss", "back");
  await expect(player.at("history-round")).toHaveText([/Push0$/, /Loss−10$/]);
  await expect(player.at("history-shoe")).toHaveText("Shoe 1−10");
  await player.tap("back");
  await expect(player.at("history-session")).toHaveText(/−100 unresolved$/);
});

test("times follow a change of time zone, on a new screen and on an open one", async ({
  page,
  context,
  player,
}) => {
  const browser = await context.newCDPSession(page);
  const travelTo = (timezoneId) =>
    browser.send("Emulation.setTimezoneOverride", { timezoneId });
  await travelTo("UTC");
  await clockOf(page)("2027-01-31T20:00Z");
  await player.sitDown();
  await player.tap("back", "home-history");
  await expect(player.at("history-session")).toHaveText(
    /Jan 31, 2027, 8:00\sPM/,
  );

  await travelTo("Asia/Tokyo");
  await player.tap("back", "home-history");
  await expect(player.at("history-session")).toHaveText(
    /Feb 1, 2027, 5:00\sAM/,
  );
  await expect(player.at("history-month")).toHaveText(/^February/);

  await travelTo("America/New_York");
  await page.evaluate(() =>
    document.dispatchEvent(new Event("visibilitychange")),
  );
  await expect(player.at("history-session")).toHaveText(
    /Jan 31, 2027, 3:00\sPM/,
  );
});
