import { isDeepStrictEqual } from "node:util";
import { isWin, payoutOf, pipsOf, RANKS, RESULTS } from "@blackjack/rules";
import fc from "fast-check";
import { buyPlan } from "@/state/entitlement/thunks";
import { changeRules } from "@/state/session/ruleThunks";
import {
  correctRank,
  deleteCard,
  moveToPreviousRound,
  moveWithinRound,
  recordCard,
} from "@/state/table/cardThunks";
import {
  keepAsOneDeal,
  mendSplit,
  playMove,
  unsplit,
} from "@/state/table/handThunks";
import { loadRound } from "@/state/table/loadRound";
import { removeRound, saveResult } from "@/state/table/resultThunks";
import { OPEN_ROUND } from "@/state/table/roundView";
import {
  changeDecks,
  removeShuffle,
  shuffleAfterRound,
  startNextShoeAt,
  startShoeAt,
  toggleMissedCards,
} from "@/state/table/shoeThunks";
import { changeWager, markInsurance } from "@/state/table/stakeThunks";
import { selectRecords } from "@/storage/sql";
import { atTable, byId, DAY, pass, TABLES } from "./phone";

const SEED = 21;

/** Jest's own comparison is slow on whole tables, so it runs only to show a difference. */
function expectSame(actual, expected) {
  if (!isDeepStrictEqual(actual, expected)) expect(actual).toEqual(expected);
}

const pick = (list, n) => list[n % list.length];

/** A button of the result sheet, unless it is off. */
function press(phone, id, ...choice) {
  const saving = phone.saving(id, ...choice);
  return saving.ending && phone.run(saveResult(id, saving));
}

/** Each is at most one undo step on the round `id`. */
const STEPS = {
  card: (phone, { id, row, rank }) => phone.run(recordCard(id, row, rank)),
  myEight: (phone, { id }) => phone.run(recordCard(id, "me", "8")),
  changeRank: (phone, { card, rank }) =>
    card && phone.run(correctRank(card, rank)),
  deleteCard: (phone, { card }) => card && phone.run(deleteCard(card)),
  moveCard(phone, { id, card, row, n }) {
    const handIndex = row === "me" ? n % phone.hands(id).length : 0;
    return card && phone.run(moveWithinRound(card, { row, handIndex }));
  },
  moveBack: (phone, { card }) => card && phone.run(moveToPreviousRound(card)),
  split: (phone, { id }) => phone.run(playMove(id, { kind: "split" })),
  mendSplit: (phone, { card }) => card && phone.run(mendSplit(card)),
  secondDeal: (phone, { id, card, result }) =>
    card !== phone.view(id).cards[0] &&
    press(phone, id, result, undefined, card),
  oneDeal: (phone, { id }) => phone.run(keepAsOneDeal(id)),
  unsplit: (phone, { id }) => phone.run(unsplit(id)),
  double: (phone, { id }) => phone.run(playMove(id, { kind: "double" })),
  insure: (phone, { id }) => phone.run(markInsurance(id)),
  wager: (phone, { stake, n }) =>
    phone.run(changeWager({ stake, boxes: 1 + (n % 3) })),
  // A stake typed for the open round is a step of its own.
  result: (phone, { id, result, stake }) =>
    press(phone, id, result, id === OPEN_ROUND ? undefined : stake),
  win: (phone, { id }) => press(phone, id, "win"),
  removeRound: (phone, { id }) => phone.run(removeRound(id)),
  newShoe: (phone, { id }) => phone.run(startShoeAt(id)),
  lateShoe: (phone, { id }) => phone.run(startNextShoeAt(id)),
  removeShuffle: (phone, { id }) => phone.run(removeShuffle(id)),
  shuffleAfter: (phone, { n }) => phone.run(shuffleAfterRound(n % 2 === 0)),
  decks: (phone, { n }) => phone.run(changeDecks(pick([6, 8], n))),
  missedCards: (phone) => phone.run(toggleMissedCards()),
};

const EVENTS = {
  undo: (phone, { id }) => phone.undo(id),
  undoMany(phone, { n }) {
    for (let left = n % 6; left > 0; left--) phone.undo();
  },
  aces(phone, { id }) {
    for (let left = 15; left > 0; left--)
      phone.run(recordCard(id, "others", "A"));
  },
  splitEights(phone, move) {
    STEPS.myEight(phone, move);
    STEPS.myEight(phone, move);
    STEPS.split(phone, move);
  },
  typedResult: (phone, { id, result, stake }) =>
    press(phone, id, result, stake),
  tab: (phone, { id, n }) =>
    phone.run(playMove(id, { kind: "select", hand: n % 3 })),
  rules: (phone, { n }) =>
    phone.run(changeRules({ bjPayout: pick(["3:2", "6:5"], n) })),
  newSession: (phone, { n }) => n % 3 === 0 && phone.start(),
  ad(phone, { n }) {
    phone.adBehaviour = pick([null, "skip", "fail"], n);
    return phone.watchAd();
  },
  buy(phone, { n }) {
    phone.billingBehaviour = pick([null, "fail"], n);
    return phone.run(buyPlan("monthly"));
  },
  clock(phone, { n }) {
    phone.time += pick([70, 70, -10], n) * DAY;
  },
  async restart(phone) {
    const { session, cards, unseen } = phone.view();
    const before = { plan: phone.plan(), session, cards, unseen };
    await phone.restart();
    expect({ ...phone.view(), plan: phone.plan() }).toMatchObject(before);
  },
};

const movesOf = (kinds, minLength) =>
  fc.array(
    fc.record({
      kind: fc.constantFrom(...kinds),
      onOldRound: fc.constantFrom(false, false, true),
      trouble: fc.constantFrom(...Array(10).fill(null), "full", "misreport"),
      n: fc.nat(999),
      row: fc.constantFrom("me", "dealer", "others"),
      rank: fc.constantFrom("A", "A", "A", ...RANKS),
      result: fc.constantFrom(...RESULTS),
      stake: fc.integer({ min: 1, max: 5000 }).map((cents) => cents * 10),
    }),
    { minLength, maxLength: minLength + 20 },
  );

const check = (moves, numRuns, holds) =>
  fc.assert(fc.asyncProperty(moves, holds), {
    seed: SEED,
    numRuns,
    endOnFailure: true,
  });

/** Opens the round that a move is made on: the open one, or any finished one of any session. */
async function aim(phone, move) {
  await phone.database.flush();
  const finished = phone.disk.rows(
    "SELECT id FROM rounds WHERE result IS NOT NULL ORDER BY id",
  );
  const id = (move.onOldRound && pick(finished, move.n)?.id) || OPEN_ROUND;
  if (id !== OPEN_ROUND) expect(await phone.run(loadRound(id))).toBe(true);
  return { ...move, id, card: pick(phone.view(id).cards, move.n) };
}

async function readAll(phone) {
  await phone.database.flush();
  const select = async (sql) => phone.disk.rows(sql);
  const all = {};
  for (const table of TABLES)
    all[table] = await selectRecords(select, table, "");
  return byId(all);
}

function expectMemoryStored(phone, stored) {
  const inMemory = phone.records();
  const same = {};
  for (const table of TABLES) {
    const ids = new Set(inMemory[table].map(({ id }) => id));
    same[table] = stored[table].filter(({ id }) => ids.has(id));
  }
  expectSame(same, inMemory);
}

function expectCountsSound(phone, { shoes, rounds, cards }) {
  const roundOf = new Map(rounds.map((round) => [round.id, round]));
  const live = cards.filter(({ deleted }) => !deleted);
  for (const shoe of shoes) {
    const unseen = {};
    for (const rank of RANKS)
      unseen[pipsOf(rank)] = (unseen[pipsOf(rank)] ?? 0) + 4 * shoe.decks;
    for (const { roundId, rank } of live)
      if (roundOf.get(roundId).shoeId === shoe.id) unseen[pipsOf(rank)]--;
    expect(Math.min(...Object.values(unseen))).toBeGreaterThanOrEqual(0);
    if (shoe.id === phone.view().shoe.id)
      expect(phone.view().unseen).toEqual(unseen);
  }
  expect(
    live.filter(
      ({ roundId, handIndex }) =>
        handIndex >= roundOf.get(roundId).hands.length,
    ),
  ).toEqual([]);
  expect(
    rounds.filter(({ pick, hands }) => pick && pick.hand >= hands.length),
  ).toEqual([]);
}

function expectMoneySound({ sessions, rounds }) {
  expect(rounds.filter(({ result }) => result === null)).toHaveLength(1);
  for (const session of sessions) {
    const finished = rounds.filter(
      ({ sessionId, result }) => sessionId === session.id && result,
    );
    const payouts = finished.map(({ result, stake, terms }) =>
      payoutOf(result, stake, terms.bjPayout),
    );
    expect(finished.map(({ payout }) => payout)).toEqual(payouts);
    expect(session).toMatchObject({
      net: payouts.reduce((sum, payout) => sum + (payout ?? 0), 0),
      roundCount: finished.length,
      unresolvedCount: payouts.filter((payout) => payout === null).length,
    });
  }
}

function expectNumberedInOrder({ sessions, shoes, rounds }) {
  const ascending = (numbers) => numbers.toSorted((a, b) => a - b);
  for (const { id } of sessions) {
    const own = rounds
      .filter(({ sessionId }) => sessionId === id)
      .sort((a, b) => a.number - b.number);
    const ownShoes = shoes.filter(({ sessionId }) => sessionId === id);
    const theirShoes = own.map(
      ({ shoeId }) => ownShoes.find((shoe) => shoe.id === shoeId).index,
    );
    expect(own.map(({ number }) => number)).toEqual(own.map((_, at) => at + 1));
    expect(ascending(ownShoes.map(({ index }) => index))).toEqual(
      ownShoes.map((_, at) => at + 1),
    );
    expect(theirShoes).toEqual(ascending(theirShoes));
  }
}

const winsIn = ({ rounds }) =>
  rounds.filter(({ result }) => isWin(result)).length;
const creditsIn = ({ entitlements }) => entitlements[0].credits;

test("counts, money, credits and the disk stay sound through any sequence of actions", () =>
  check(
    movesOf(
      [
        ...Object.keys(STEPS),
        ...Object.keys(EVENTS),
        "card",
        "result",
        "win",
        "win",
        "undo",
      ],
      60,
    ),
    20,
    async (moves) => {
      const phone = await atTable();
      let before = await readAll(phone);
      for (const move of moves) {
        const aimed = await aim(phone, move);
        const vip = phone.isVip();
        if (move.kind !== "restart") {
          if (move.trouble === "full") phone.disk.room = move.n % 4;
          phone.disk.misreportsCommit = move.trouble === "misreport";
        }
        const outcome = await (STEPS[move.kind] ?? EVENTS[move.kind])(
          phone,
          aimed,
        );
        if (move.trouble) await pass();
        Object.assign(phone.disk, { room: Infinity, misreportsCommit: false });

        const after = await readAll(phone);
        expect(phone.state().status.savingFails).toBe(false);
        expect(phone.state().status.loss).toBeNull();
        expectMemoryStored(phone, after);
        expectCountsSound(phone, after);
        expectMoneySound(after);
        expectNumberedInOrder(after);

        const gained = creditsIn(after) - creditsIn(before);
        expect([0, 1, 2, 3]).toContain(creditsIn(after));
        if (outcome === "completed") expect(creditsIn(after)).toBe(3);
        else if (vip) expect(gained).toBe(0);
        else expect(gained).toBeLessThanOrEqual(winsIn(before) - winsIn(after));
        before = after;
      }
    },
  ));

test("without ads or VIP, wins and credits always add up to 3", () =>
  check(
    movesOf(
      [
        "win",
        "win",
        "result",
        "result",
        "undo",
        "undoMany",
        "newSession",
        "restart",
      ],
      50,
    ),
    12,
    async (moves) => {
      const phone = await atTable();
      for (const move of moves) {
        await (STEPS[move.kind] ?? EVENTS[move.kind])(
          phone,
          await aim(phone, move),
        );
        const stored = await phone.stored();
        expect(winsIn(stored) + creditsIn(stored)).toBe(3);
      }
    },
  ));

test("undo retraces every step exactly, across restarts", () =>
  check(
    movesOf(
      [
        ...Object.keys(STEPS),
        "myEight",
        "myEight",
        "myEight",
        "split",
        "split",
        "result",
      ],
      50,
    ),
    12,
    async (moves) => {
      const phone = await atTable();
      const trail = [];
      for (const move of moves) {
        const aimed = await aim(phone, move);
        const [before, steps] = [await phone.stored(), phone.steps()];
        STEPS[move.kind](phone, aimed);
        if (phone.steps() > steps)
          trail.push({ before, restarts: move.trouble });
        else expectSame(await phone.stored(), before);
      }
      for (const { before, restarts } of trail.reverse()) {
        if (restarts) await phone.restart();
        expect(phone.undo()).toBeUndefined();
        expectSame(await phone.stored(), before);
      }
      expect(phone.steps()).toBe(0);
    },
  ));
