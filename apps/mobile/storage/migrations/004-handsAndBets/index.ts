import type { SQLiteDatabase } from "expo-sqlite";
import { byRound, OLD_ROUNDS, type OldCard, type OldRound } from "./format3";
import { playOf } from "./rounds";
import { convertUndoSteps } from "./undoSteps";

const ROUNDS_PER_PAGE = 2000;

const ADD_COLUMNS = `
ALTER TABLE profiles ADD COLUMN signedIn INTEGER NOT NULL DEFAULT 0;
ALTER TABLE ruleSets ADD COLUMN peek TEXT NOT NULL DEFAULT 'both';
UPDATE ruleSets SET confirmed = json_set(confirmed, '$.peek', json('false'));
ALTER TABLE sessions ADD COLUMN boxes INTEGER NOT NULL DEFAULT 1;
ALTER TABLE sessions ADD COLUMN recentStakes TEXT NOT NULL DEFAULT '[]';
UPDATE sessions SET recentStakes = json_array(defaultStake);
ALTER TABLE rounds ADD COLUMN hands TEXT NOT NULL DEFAULT '[]';
ALTER TABLE rounds ADD COLUMN bets TEXT NOT NULL DEFAULT '[]';
ALTER TABLE rounds ADD COLUMN insurance TEXT NOT NULL DEFAULT 'none';
ALTER TABLE rounds ADD COLUMN extra INTEGER NOT NULL DEFAULT 0;
ALTER TABLE rounds ADD COLUMN pick TEXT NOT NULL DEFAULT 'null';
ALTER TABLE rounds ADD COLUMN heldMoves TEXT NOT NULL DEFAULT '[]';
ALTER TABLE rounds ADD COLUMN oneDeal INTEGER NOT NULL DEFAULT 0;
ALTER TABLE rounds ADD COLUMN terms TEXT NOT NULL DEFAULT 'null';
ALTER TABLE rounds ADD COLUMN nextBets TEXT NOT NULL DEFAULT 'null';
UPDATE rounds SET shuffleAfter = (SELECT coalesce(max(seq), 1) FROM cards WHERE roundId = rounds.id) WHERE shuffleAfter;
ALTER TABLE rounds ADD COLUMN missedCards INTEGER NOT NULL DEFAULT 0;
UPDATE rounds SET missedCards = 1 WHERE id IN (
  SELECT (SELECT id FROM rounds WHERE shoeId = shoes.id ORDER BY number) FROM shoes WHERE shoes.missedCards
);`;

const DROP_COLUMNS = `
ALTER TABLE rounds DROP COLUMN nettedStakes;
ALTER TABLE rounds DROP COLUMN chosenOutcomes;
ALTER TABLE rounds DROP COLUMN doubled;
ALTER TABLE rounds DROP COLUMN currentHand;
ALTER TABLE rounds DROP COLUMN bjPayout;
ALTER TABLE shoes DROP COLUMN missedCards;`;

const WRITE_PAGE = `
UPDATE rounds SET hands = value -> 'hands', bets = value -> 'bets', extra = value ->> 'extra',
  pick = value -> 'pick', terms = value -> 'terms'
FROM json_each(?) WHERE rounds.id = value ->> 'id'`;

async function convertRounds(db: SQLiteDatabase, afterId: string) {
  const rounds = await db.getAllAsync<OldRound>(
    `${OLD_ROUNDS} WHERE rounds.id > ? ORDER BY rounds.id LIMIT ?`,
    [afterId, ROUNDS_PER_PAGE],
  );
  const lastId = rounds.at(-1)?.id;
  if (lastId === undefined) return;
  // One hand that wasn't doubled converts without its cards.
  const cards = byRound(
    await db.getAllAsync<OldCard>(
      "SELECT * FROM cards WHERE roundId IN (SELECT id FROM rounds WHERE id > ? AND id <= ? AND doubled != '[false]')",
      [afterId, lastId],
    ),
  );
  const page = rounds.map((round) => ({
    id: round.id,
    ...playOf(round, cards.get(round.id) ?? []),
  }));
  await db.runAsync(WRITE_PAGE, [JSON.stringify(page)]);
  await convertRounds(db, lastId);
}

/** Gives each round its hands and bets. No round's result, stake or payout is touched. */
export async function handsAndBets(db: SQLiteDatabase) {
  await db.execAsync(ADD_COLUMNS);
  await convertRounds(db, "");
  await convertUndoSteps(db);
  await db.execAsync(DROP_COLUMNS);
}
