import { expect, test } from "./support/player";

const fontSize = (node) => Number.parseFloat(getComputedStyle(node).fontSize);

test.describe("at 390 × 760", () => {
  test.use({ viewport: { width: 390, height: 760 } });

  test("every advice word is at least 40 px, over the longest reasons too", async ({
    player,
  }) => {
    await player.sitDown();
    for (const [taps, word] of [
      ["dA m10 m5", "Hit"],
      ["dA m10 m7", "Stand"],
      ["d10 m6 m5", "Double"],
      ["dA m8 m8", "Split"],
      ["dA m10 m6 open-rules rule-surrender-true back", "Surrender"],
    ]) {
      await player.enter(taps);
      await expect(player.at("advice")).toHaveText(word);
      expect(
        await player.at("advice").evaluate(fontSize),
      ).toBeGreaterThanOrEqual(40);
      await player.enter("undo undo undo");
    }
  });

  test("18 of the others' cards and every hand of a three-way split are in view", async ({
    player,
  }) => {
    await player.sitDown();
    await player.enter(
      `d6 m8 m8 split m8 split m10 next-hand m3 m10 m2 m9 ${"o2 o10 oK ".repeat(6)}`,
    );
    await expect(player.at("hand-2")).toHaveText("831021");
    for (const each of await player.at(/^(card|hand)-/).all())
      await expect(each).toBeInViewport({ ratio: 1 });
  });
});

test("with four hands the selected one shows every card, and the row says that there are more", async ({
  player,
}) => {
  await player.sitDown();
  await player.enter("d6 m8 m8 split m8 split m8 split m2 m2 mA m4");
  await expect(player.at("card-me")).toHaveText(["8", "2", "2", "A", "4"]);
  for (const card of await player.at("card-me").all())
    await expect(card).toBeInViewport({ ratio: 1 });
  await expect(player.at("more-hands")).toHaveText("+3");
  await player.tap("hand-4");
  await expect(player.at("card-me")).toBeInViewport({ ratio: 1 });
});

test("the next step takes the advice's tone", async ({ player }) => {
  const fill = (node) => getComputedStyle(node).backgroundColor;
  await player.sitDown();
  for (const [taps, lit] of [
    ["d6 m8 m8", "split"],
    ["split m10", "next-hand"],
    ["next-hand m3", "double"],
  ]) {
    await player.enter(taps);
    const tone = await player.at("open-chart").locator("..").evaluate(fill);
    for (const button of await player.at(/^(split|next-hand|double)$/).all())
      expect((await button.evaluate(fill)) === tone).toBe(
        (await button.getAttribute("data-testid")) === lit,
      );
  }
});

test("a spent value looks so on all three pads", async ({ player }) => {
  await player.sitDown();
  await player.enter("o10 ".repeat(96));
  for (const key of await player.at(/^key-.*-(10|J|Q|K)$/).all())
    await expect(key.locator("[dir=auto]").first()).toHaveCSS(
      "text-decoration-line",
      "line-through",
    );
});

test("a double tap answers one question, and saves nothing", async ({
  page,
  player,
}) => {
  await player.sitDown();
  await player.enter("d6 m6 m5 m3 d10 d4");
  const { x, y, width, height } = await player.at("ask-yes").boundingBox();
  await player.tap("ask-yes");
  await page.touchscreen.tap(x + width / 2, y + height / 2);
  await expect(player.at("round-outcome")).toContainText("Loss −20");
  await expect(player.at("rounds-recorded")).toHaveText("0 rounds");
});

test.describe("the tutorial on a small screen", () => {
  test.use({ viewport: { width: 320, height: 520 } });

  test("keeps each target in sight, and has a way on from an empty stake and a closed sheet", async ({
    player,
  }) => {
    await player.tap("signin-tutorial");
    await player.followTutorial("result-unresolved");
    await player.at("field-stake").fill("");
    await player.tap("result-unresolved");
    await expect(player.at("form-error")).toHaveText("Enter an amount.");
    await player.tap("back");
    await expect(player.at("tutorial-step")).toContainText("Tap Finish round");
    await player.followTutorial("signin-guest");
  });
});
