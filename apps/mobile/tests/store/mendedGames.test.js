import { dealBefore, endingOf, RANKS, ROWS, rowsOf } from "@blackjack/rules";
import { set } from "@/state/records/edits";
import { recordsEdited } from "@/state/records/slice";
import {
  correctRank,
  deleteCard,
  moveWithinRound,
} from "@/state/table/cardThunks";
import { mendSplit } from "@/state/table/handThunks";
import { removeRound, saveResult } from "@/state/table/resultThunks";
import { OPEN_ROUND } from "@/state/table/roundView";
import { removeShuffle, startShoeAt } from "@/state/table/shoeThunks";
import {
  dice,
  playRound,
  shuffledShoe,
} from "../../../../packages/blackjack-rules/testing/casino";
import { sandboxTable } from "./play";

const GAMES = 2000;

function sitDown(wager) {
  const table = sandboxTable(wager);
  const [{ id }] = table.state().records.entitlements;
  table.run(
    recordsEdited([
      set("entitlements", id, { vip: true, expiresAt: Infinity }),
    ]),
  );
  return Object.assign(table, {
    tap: (tap) => (tap.row ? table.deal(tap.row, tap.rank) : table.enter(tap)),
    newest: () => table.view().cards.at(-1),
    moveTo: (card, { row, hand }) =>
      table.run(moveWithinRound(card, { row, handIndex: hand })),
    /** Saves the highlighted result. Insurance is marked in the sheet. */
    settle(roundId, { taps }, secondDeal) {
      const { deal, rules } = table.view(roundId);
      const insurance = taps.includes("insure") ? "taken" : "none";
      const ending = endingOf(
        { ...(secondDeal ? dealBefore(deal, secondDeal) : deal), insurance },
        rules,
      );
      table.run(saveResult(roundId, { ending, secondDeal }));
    },
  });
}

/** Each enters one card wrongly, and mends it. */
const SLIPS = {
  wrongRank(table, tap, { oneOf }) {
    table.tap({ ...tap, rank: oneOf(RANKS) });
    table.run(correctRank(table.newest(), tap.rank));
  },
  wrongRow(table, tap, { oneOf }) {
    table.tap({ ...tap, row: oneOf(ROWS.filter((row) => row !== tap.row)) });
    table.moveTo(table.newest(), tap);
  },
  strayCard(table, tap, { oneOf, chance }) {
    table.tap({ row: oneOf(ROWS), rank: oneOf(RANKS) });
    if (chance(0.5)) table.undo();
    else table.run(deleteCard(table.newest()));
    table.tap(tap);
  },
};

/** Each leaves out a button, enters the card that follows, and then mends it. */
const OVERSIGHTS = {
  split(table, card) {
    const { cards, selected } = table.view();
    table.tap(card);
    table.run(
      mendSplit(
        cards.find(
          ({ row, handIndex }) => row === "me" && handIndex === selected,
        ),
      ),
    );
  },
  double(table, card) {
    table.tap(card);
    table.move("select", card.hand);
    table.move("double");
  },
  toNextHand(table, card) {
    table.tap(card);
    table.moveTo(table.newest(), card);
  },
};

function enterCarelessly(table, taps, random, made) {
  for (let at = 0; at < taps.length; at++) {
    const tap = taps[at];
    const mistake = tap.row
      ? random.chance(0.1) && random.oneOf(Object.keys(SLIPS))
      : tap in OVERSIGHTS &&
        taps[at + 1]?.row === "me" &&
        random.chance(0.4) &&
        tap;
    if (!mistake) table.tap(tap);
    else if (tap.row) SLIPS[mistake](table, tap, random);
    else OVERSIGHTS[mistake](table, taps[++at]);
    made.add(mistake);
  }
}

/** Each gets wrong what lies between the first two rounds. It returns the mend, if that waits until the game's end. */
const LAPSES = {
  none({ enter, saveFirst, shuffle, saveSecond }) {
    saveFirst();
    shuffle();
    enter();
    saveSecond();
  },
  noSaveNoticedSoon({ table, first, second, saveSecond, placeShuffle }) {
    const { round, cards } = table.view();
    second.taps.forEach(table.tap);
    table.settle(round.id, first, table.view().cards[cards.length]);
    placeShuffle(table.view().round.id);
    saveSecond();
  },
  noSaveNoticedLate({ table, first, second, placeShuffle }) {
    const { round, cards } = table.view();
    second.taps.forEach(table.tap);
    table.finish("unresolved");
    return () => {
      table.settle(round.id, first, table.view(round.id).cards[cards.length]);
      const { id } = table.view(round.id).next;
      table.settle(id, second);
      placeShuffle(id);
    };
  },
  strayRound(game) {
    game.saveFirst();
    const id = game.table.finish("loss");
    LAPSES.none({ ...game, saveFirst() {} });
    return () => game.table.run(removeRound(id));
  },
  wrongShuffle(game) {
    const { table, shuffles, placeShuffle } = game;
    LAPSES.none({
      ...game,
      shuffle: () => shuffles || table.run(startShoeAt(OPEN_ROUND)),
    });
    const { id } = table.view().previous;
    return () => (shuffles ? placeShuffle(id) : table.run(removeShuffle(id)));
  },
};

function recordOf(table) {
  const { rounds } = table.state().records;
  const { session, selected, unseen } = table.view();
  return {
    selected,
    unseen,
    totals: [session.roundCount, session.unresolvedCount, session.net],
    rounds: rounds
      .toSorted((a, b) => a.number - b.number)
      .map(({ id, number, bets, hands, result, stake, payout }) => {
        const { cards, shoe } = table.view(id);
        const splits = hands.map(({ box, splitCard }) => [
          box,
          splitCard?.rank,
        ]);
        return {
          ...rowsOf(cards, 0),
          hands: table.hands(id),
          splits,
          number,
          shoe: shoe.index,
          bets,
          result,
          stake,
          payout,
        };
      }),
  };
}

test(`${GAMES} games entered with mistakes and mended equal the same games entered cleanly`, () => {
  const random = dice(21);
  const made = new Set();
  let shoe = [];
  for (let count = 0; count < GAMES; count++) {
    if (shoe.length < 120) shoe = shuffledShoe(random);
    const wager = { stake: 25_000, boxes: random.oneOf([1, 1, 2, 3]) };
    const bets = Array(wager.boxes).fill(wager.stake);
    const [first, second, third] = [1, 2, 3].map(() =>
      playRound(random, shoe, {
        bets: random.chance(0.05) ? [] : bets,
        others: Number(random.chance(0.3)),
        rules: {},
      }),
    );
    const underWay = third.taps.slice(0, random.oneOf([...third.taps.keys()]));
    const shuffles = random.chance(0.3);

    function record(lapse, enterTaps) {
      const table = sitDown(wager);
      const placeShuffle = (roundId) =>
        shuffles && table.run(startShoeAt(roundId));
      enterTaps(table, first.taps);
      const mend = LAPSES[lapse]({
        ...{ table, first, second, shuffles, placeShuffle },
        shuffle: () => placeShuffle(OPEN_ROUND),
        enter: () => enterTaps(table, second.taps),
        saveFirst: () => table.settle(OPEN_ROUND, first),
        saveSecond: () => table.settle(OPEN_ROUND, second),
      });
      enterTaps(table, underWay);
      mend?.();
      made.add(lapse);
      return recordOf(table);
    }

    const lapse = random.oneOf(Object.keys(LAPSES));
    const mended = record(lapse, (table, taps) =>
      enterCarelessly(table, taps, random, made),
    );
    const clean = record("none", (table, taps) => taps.forEach(table.tap));
    expect({ [lapse]: mended }).toEqual({ [lapse]: clean });
  }
  expect([...made]).toEqual(
    expect.arrayContaining(Object.keys({ ...SLIPS, ...OVERSIGHTS, ...LAPSES })),
  );
});
