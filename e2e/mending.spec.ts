import { expect, test } from "./support/player";

test("mistakes are mended: a rank, a row, a round and a missed shuffle", async ({
  player,
}) => {
  await player.sitDown();
  await player.tap("key-me-10", "key-me-9", "key-dealer-5");
  await player.finish("loss");
  await player.tap("key-dealer-K", "card-dealer", "move-previous");
  await player.tap(
    "key-me-6",
    "card-me",
    "move-dealer",
    "key-me-4",
    "card-me",
    "edit-5",
    "key-me-6",
  );
  await expect(player.at("advice")).toHaveText("Double");
  await player.finish("push");
  await player.tap(
    "round-result",
    "shoe-started-here",
    "finish-round",
    "result-win",
    "back",
  );
  await expect(player.at("cards-seen")).toHaveText("3 / 312 seen");
  await expect(player.at("table-balance")).toHaveText("500");
  await player.tap("undo", "undo");
  await expect(player.at("cards-seen")).toHaveText("7 / 312 seen");
  await player.tap("key-me-2", "end-session", "finish-first", "result-loss");
  await expect(player.at("session-balance")).toHaveText("480");
  await expect(player.at("history-round")).toHaveCount(3);
});

test("a New shoe tapped a round late is moved back", async ({ player }) => {
  await player.sitDown();
  for (const ranks of ["2 3", "4 5 6"]) {
    await player.deal("me", ranks);
    await player.finish("loss");
  }
  await player.tap(
    "new-shoe",
    "confirm",
    "key-me-7",
    "rounds-recorded",
    "history-round",
  );
  await expect(player.at("shoe-started-earlier")).toHaveText(
    "Shoe 2 started here",
  );
  await player.tap("shoe-started-earlier");
  await expect(player.at("round-shoe")).toHaveText("Shoe 2");
  await player.tap("back", "back");
  await expect(player.at("cards-seen")).toHaveText("4 / 312 seen");
});

test("a long row shows its newest card in the frame that first draws it", async ({
  page,
  player,
}) => {
  await player.sitDown();
  await player.deal("others", "A 2 3 4 5 6 7 8 9 10 J");
  const firstDrawn = await page.evaluateHandle(() => {
    const cards = () => document.querySelectorAll("[data-testid=card-others]");
    const look = (resolve) =>
      cards()[11]
        ? resolve(cards()[11].getBoundingClientRect().right)
        : requestAnimationFrame(() => look(resolve));
    return { right: new Promise(look) };
  });
  await player.tap("key-others-K");
  expect(await firstDrawn.evaluate(({ right }) => right)).toBeLessThan(360);
  await expect(player.at("card-others").last()).toBeInViewport({ ratio: 1 });
  await expect(player.at("count-others")).toHaveText("12 cards");
  await expect(player.at("more-others")).toHaveText("+3");
});

test("Undo names a finished round that it would change, and moves no key", async ({
  player,
}) => {
  await player.sitDown();
  await player.finish("loss");
  await player.tap("key-others-5");
  const key = await player.at("key-others-K").boundingBox();
  await player.tap(
    "rounds-recorded",
    "history-round",
    "key-others-5",
    "back",
    "back",
  );
  await expect(player.at("undo")).toHaveText("Undo Round 1 Others 5");
  expect(await player.at("key-others-K").boundingBox()).toEqual(key);
  await player.tap("undo");
  await expect(player.at("undo")).toHaveText("Undo Others 5");
});
