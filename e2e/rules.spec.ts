import { expect, test } from "./support/player";

const KEYS = "h17 das doubleOn surrender maxHands rsa bjPayout peek".split(" ");

test.describe("at 390 × 800", () => {
  test.use({ viewport: { width: 390, height: 800 } });

  test("all eight rules fit one screen, and are confirmed singly or at once", async ({
    player,
  }) => {
    await player.sitDown();
    await player.tap("open-rules");
    for (const key of KEYS) {
      await expect(player.at(`row-${key}`)).toBeInViewport({ ratio: 1 });
      await expect(player.at(`row-${key}`)).toContainText("Unconfirmed");
    }
    await expect(player.at("rules-assumed")).toBeInViewport({ ratio: 1 });

    await player.tap("confirm-peek");
    await expect(player.at("rules-left")).toHaveText("7 unconfirmed");
    await player.tap("confirm-all", "rule-h17-true", "rule-das-true");
    await expect(player.at("rules-left")).toHaveText("1 unconfirmed");
    await expect(player.at("row-h17")).toContainText("Unconfirmed");
    await player.tap("confirm-h17", "rules-done");
    await expect(player.at("open-rules")).toHaveText("Rules");
  });
});

test("three taps lead back to the same table, with its exact closing balance", async ({
  player,
}) => {
  await player.tap(
    "signin-guest",
    "home-new-session",
    "decks-8",
    "open-rules",
    "rule-h17-true",
    "back",
  );
  await player.at("field-stake").fill("2.55");
  await player.tap("form-submit");
  await player.finish("blackjack");
  await player.tap("end-session", "confirm");
  await player.restart();

  await player.tap("home-new-session");
  await expect(player.at("field-name")).toHaveAttribute(
    "placeholder",
    /Session 2/,
  );
  await expect(player.at("field-balance")).toHaveValue("503.825");
  await expect(player.at("field-stake")).toHaveValue("2.55");
  await expect(player.at("value-h17")).toHaveText("Yes");
  for (const key of KEYS)
    await expect(player.at(`value-${key}`)).toBeInViewport({ ratio: 1 });
  await player.tap("confirm-all", "form-submit");
  await expect(player.at("open-rules")).toHaveText("Rules");
  await expect(player.at("cards-seen")).toContainText("416");
  await player.restart();
  await expect(player.at("home-balance")).toContainText("503.825");
});

test("a recent table is one tap, and starts unconfirmed", async ({
  player,
}) => {
  await player.tap(
    "signin-guest",
    "home-new-session",
    "open-rules",
    "rule-peek-never",
    "back",
    "form-submit",
  );
  await expect(player.at("finish-round")).toBeVisible();
  await player.restart();
  await player.tap(
    "home-new-session",
    "decks-8",
    "open-rules",
    "rule-peek-both",
    "back",
    "form-submit",
  );
  await expect(player.at("finish-round")).toBeVisible();
  await player.restart();

  await player.tap("home-new-session", "confirm-all");
  await expect(player.at("recent-table")).toHaveText([
    /Session 2/,
    /Session 1/,
  ]);
  await player.at("recent-table").last().tap();
  await expect(player.at("value-peek")).toHaveText("Never");
  await expect(player.at("decks-6")).toBeChecked();
  await expect(player.at("open-rules")).toContainText("8 unconfirmed");
});

test("the advice, its reason and the chart follow the dealer's check", async ({
  player,
}) => {
  await player.sitDown();
  await player.deal("dealer", "K");
  await player.deal("me", "6 5");
  await expect(player.at("advice")).toHaveText("Double");
  await expect(player.at("advice-reason")).toContainText(
    "Hit if there's no blackjack check.",
  );
  await player.tap("open-rules", "rule-peek-ace", "confirm-all", "back");
  await expect(player.at("advice")).toHaveText("Hit");
  await expect(player.at("advice-reason")).toHaveText(
    "Hard 11 v 10. Dealer hasn't checked for blackjack.",
  );
  await player.tap("open-chart");
  await expect(player.at("chart-current")).toHaveText("H");
});

test("the marked cell speaks the real total, and a doubled hand has none", async ({
  player,
}) => {
  await player.sitDown();
  await player.deal("dealer", "5");
  await player.deal("me", "6 5 9");
  await player.tap("open-chart");
  await expect(player.at("chart-current")).toHaveAccessibleName(
    "Hard 20 v 5. Stand. Your hand now",
  );
  await player.tap("back", "double", "open-chart");
  await expect(player.at("chart-reason")).toContainText("A doubled hand");
  await expect(player.at("chart-current")).toHaveCount(0);
});

test("the chart opens with no cards, and marks no cell for a split ace", async ({
  player,
}) => {
  await player.sitDown();
  await player.tap("open-chart", "chart-pair");
  await expect(player.at("chart-current")).toHaveCount(0);
  await player.tap("back");
  await player.deal("dealer", "5");
  await player.deal("me", "A A");
  await player.tap("split");
  await player.deal("me", "9 6");
  await player.tap("open-chart");
  await expect(player.at("chart-reason")).toContainText("Stand · Soft 17 v 5.");
  await expect(player.at("chart-current")).toHaveCount(0);
});

test("a split in one box leaves another its insurance, surrender and unchecked cell", async ({
  player,
}) => {
  await player.sitDown();
  await player.tap(
    "open-rules",
    "rule-peek-never",
    "rule-surrender-true",
    "confirm-all",
    "back",
  );
  await player.tap("stake-chip", "boxes-2", "form-submit");
  await player.deal("dealer", "A");
  await player.deal("me", "9 8 9 8");
  await player.tap("split", "hand-3");
  await expect(player.at("advice")).toHaveText("Surrender");
  await expect(player.at("advice-reason")).toHaveText(
    "8,8 v A. Decline insurance. Dealer hasn't checked for blackjack.",
  );
});
