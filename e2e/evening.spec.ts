import { readFileSync } from "node:fs";
import { parse } from "csv-parse/sync";
import { expect, test } from "./support/player";

// The tally here shares no code with the app: its plays come from the published chart.
const CHART = parse(
  readFileSync("packages/blackjack-rules/fixtures/strategy-chart.csv"),
  { columns: true },
).filter(
  (row) =>
    `${row.h17} ${row.das} ${row.doubleOn} ${row.surrender}` ===
    "false true any false",
);
const RANKS = "A 2 3 4 5 6 7 8 9 10 J Q K".split(" ");
const WORDS = { H: "Hit", S: "Stand", D: "Double", P: "Split" };
const label = (rank) => ("JQK".includes(rank) ? "10" : rank);

function score(cards) {
  const low = cards.reduce(
    (sum, rank) => sum + (rank === "A" ? 1 : Number(label(rank))),
    0,
  );
  const soft = cards.includes("A") && low < 12;
  return { soft, total: soft ? low + 10 : low };
}

function playFor(cards, upcard, handCount) {
  if (handCount > 1 && cards[0] === "A") return "S";
  const { soft, total } = score(cards);
  const pair =
    cards.length === 2 && label(cards[0]) === label(cards[1]) && handCount < 4;
  const name = pair
    ? `pair${label(cards[0])}`
    : `${soft ? "soft" : "hard"}${total}`;
  const [first, second] = CHART.find((row) => row.hand === name)[
    label(upcard)
  ].toUpperCase();
  return first === "D" && cards.length > 2 ? second : first;
}

test("20 seeded rounds at a full table match an independent tally", async ({
  player,
}) => {
  test.setTimeout(300_000);
  let seed = 20270106;
  let shoe = [];
  const fill = () => {
    shoe = RANKS.flatMap((rank) => Array(24).fill(rank));
  };
  async function draw(row, wanted) {
    seed = (seed * 48271) % 2147483647;
    const [rank] = shoe.splice(
      wanted ? shoe.indexOf(wanted) : seed % shoe.length,
      1,
    );
    await player.tap(`key-${row}-${rank}`);
    return rank;
  }

  fill();
  await player.sitDown({ balance: "500", stake: "10" });
  await player.buyVip();
  let balance = 500;
  const played = new Set();
  const stacked = {
    2: ["6", "8", "8"],
    5: ["5", "6", "5"],
    12: ["7", "A", "A"],
    16: ["4", "9", "9"],
  };

  for (let round = 1; round <= 20; round++) {
    const [up, first, second] = stacked[round] ?? [];
    const dealer = [await draw("dealer", up)];
    const hands = [
      { cards: [await draw("me", first), await draw("me", second)], bet: 10 },
    ];
    for (let card = 0; card < 12; card++) await draw("others");
    const natural = score(hands[0].cards).total === 21;

    for (let index = 0; index < hands.length && !natural; index++) {
      const hand = hands[index];
      if (hands.length > 1) await player.tap(`hand-${index + 1}`);
      while (true) {
        if (hand.cards.length === 1) hand.cards.push(await draw("me"));
        if (
          score(hand.cards).total >= 21 ||
          (hands.length > 1 && hand.cards[0] === "A")
        )
          break;
        if (round === 2 && index === 1) {
          await player.restart();
          await player.tap("home-resume");
        }
        const play = playFor(hand.cards, dealer[0], hands.length);
        await expect(player.at("advice")).toHaveText(WORDS[play]);
        played.add(play);
        if (play === "S") break;
        if (play === "P") {
          await player.tap("split");
          hands.splice(index + 1, 0, { cards: [hand.cards.pop()], bet: 10 });
          continue;
        }
        if (play === "D") await player.tap("double");
        hand.cards.push(await draw("me"));
        if (play !== "D") continue;
        hand.bet = 20;
        break;
      }
    }
    while (score(dealer).total < 17) dealer.push(await draw("dealer"));

    const theirs = score(dealer).total;
    const dealerNatural = theirs === 21 && dealer.length === 2;
    let net = 0;
    for (const { cards, bet } of hands) {
      const mine = score(cards).total;
      if (natural) net += dealerNatural ? 0 : 15;
      else if (mine > 21 || dealerNatural) net -= bet;
      else net += theirs > 21 ? bet : Math.sign(mine - theirs) * bet;
    }
    balance += net;
    await player.finish(
      net === 15 ? "blackjack" : ["loss", "push", "win"][Math.sign(net) + 1],
    );

    await expect(player.at("round-result")).toContainText(
      `Balance ${balance} `,
    );
    await expect(player.at("cards-seen")).toHaveText(
      `${312 - shoe.length} / 312 seen`,
    );
    await expect(player.at(/^unseen-/)).toHaveText(
      RANKS.slice(0, 10).map((value) =>
        String(shoe.filter((rank) => label(rank) === value).length),
      ),
    );
    if (round !== 10) continue;
    await player.tap("new-shoe", "confirm");
    fill();
  }
  expect([...played].sort()).toEqual(["D", "H", "P", "S"]);
});
