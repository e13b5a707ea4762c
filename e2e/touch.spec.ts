import { expect, test } from "./support/player";

async function fingersOn(page, player) {
  const session = await page.context().newCDPSession(page);
  const send = (type, touchPoints) =>
    session.send("Input.dispatchTouchEvent", { type, touchPoints });
  async function centre(testId, id = 0) {
    await player.at(testId).tap({ trial: true });
    const { x, y, width, height } = await player.at(testId).boundingBox();
    return { id, x: x + width / 2, y: y + height / 2 };
  }
  async function tapAt(point) {
    await send("touchStart", [point]);
    await send("touchEnd", []);
  }
  return { send, centre, tapAt };
}

test("overlapping thumbs and quick taps all count, and a swipe doesn't", async ({
  page,
  player,
}) => {
  await player.sitDown();
  const { send, centre, tapAt } = await fingersOn(page, player);
  const [left, right] = [
    await centre("key-others-2", 1),
    await centre("key-dealer-7", 2),
  ];
  for (let round = 0; round < 10; round++) {
    await send("touchStart", [left]);
    await send("touchStart", [left, right]);
    await send("touchEnd", [left]);
    await send("touchEnd", []);
  }
  for (let tap = 0; tap < 10; tap++) await tapAt(left);
  await send("touchStart", [left]);
  await send("touchMove", [{ ...left, x: left.x + 90 }]);
  await send("touchEnd", []);
  await expect(player.at("card-others")).toHaveText(Array(20).fill("2"));
  await expect(player.at("card-dealer")).toHaveText(Array(10).fill("7"));
});

test("a mouse and a keyboard each record one card", async ({ player }) => {
  await player.sitDown();
  await player.at("key-me-4").click();
  await player.at("key-me-5").press("Enter");
  await player.at("key-me-6").press("Space");
  await expect(player.at("card-me")).toHaveText(["4", "5", "6"]);
});
