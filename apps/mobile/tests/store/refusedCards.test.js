import { recordRefused, refusedAt } from "@/state/table/refusedCards";
import {
  dice,
  shuffledShoe,
} from "../../../../packages/blackjack-rules/testing/casino";
import { STAKE, sandboxTable } from "./play";

const recordOf = (table) => ({
  cards: table
    .view()
    .cards.map(({ row, rank, handIndex }) => [row, rank, handIndex]),
  selected: table.view().selected,
});

test("any cards of a deal that go in late leave the record of a clean one", () => {
  const random = dice(5);
  for (let count = 0; count < 500; count++) {
    const boxes = random.oneOf([1, 2, 3]);
    const shoe = shuffledShoe(random);
    const wager = { stake: STAKE, boxes };
    const [clean, mended] = [sandboxTable(wager), sandboxTable(wager)];
    const eachBox = Array(boxes).fill("me");
    const refused = [];
    for (const row of [...eachBox, "others", "dealer", ...eachBox, "others"]) {
      const rank = shoe.pop();
      clean.deal(row, rank);
      if (random.chance(0.3))
        refused.push(refusedAt(mended.view(), { row, rank }));
      else mended.deal(row, rank);
    }
    expect(mended.run(recordRefused(refused))).toEqual([]);
    expect(recordOf(mended)).toEqual(recordOf(clean));
  }
});
