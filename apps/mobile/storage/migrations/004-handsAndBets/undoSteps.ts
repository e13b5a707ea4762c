import type { SQLiteDatabase } from "expo-sqlite";
import { byRound, OLD_ROUNDS, type OldCard, type OldRound } from "./format3";
import { playOf } from "./rounds";

type Fields = Record<string, unknown>;
/** An inverse of format 3 only ever sets fields and drops records. */
type OldEdit = {
  op: "set" | "drop";
  table: string;
  id: string;
  fields?: Fields;
};
type OldPayload = {
  inverse: OldEdit[];
  shoeIndex: number;
  result: string | null;
};
type OldShoe = { id: string; index: number; missedCards: number };
type OldPlay = { shoes: OldShoe[]; rounds: OldRound[]; cards: OldCard[] };

const asStored = (value: unknown) =>
  Array.isArray(value) ? JSON.stringify(value) : value;

function undone(play: OldPlay, inverse: readonly OldEdit[]): OldPlay {
  const tables: Record<string, { id: string }[] | undefined> = { ...play };
  for (const { op, table, id, fields = {} } of inverse) {
    const stored = Object.fromEntries(
      Object.entries(fields).map(([name, value]) => [name, asStored(value)]),
    );
    tables[table] = tables[table]?.flatMap((row) => {
      if (row.id !== id) return row;
      return op === "drop" ? [] : { ...row, ...stored };
    });
  }
  return tables as OldPlay;
}

/** Each round's fields in format 4, but for those that no step changes. */
function convertedRounds({
  shoes,
  rounds,
  cards,
}: OldPlay): Map<string, Fields> {
  const cardsOf = byRound(cards);
  const marked = shoes
    .filter(({ missedCards }) => missedCards)
    .map(({ id }) => rounds.find(({ shoeId }) => shoeId === id));
  return new Map(
    rounds.map((round) => {
      const { id, shoeId, result, stake, payout, claimed, createdAt } = round;
      const kept = { shoeId, result, stake, payout, claimed, createdAt };
      const marks = {
        missedCards: marked.includes(round),
        shuffleAfter: Number(round.shuffleAfter),
      };
      return [
        id,
        { ...kept, ...marks, ...playOf(round, cardsOf.get(id) ?? []) },
      ];
    }),
  );
}

/** The edits that take the converted rounds after a step back to the converted rounds before it. */
function convertedInverse(
  inverse: readonly OldEdit[],
  before: Map<string, Fields>,
  after: Map<string, Fields>,
) {
  const rounds = [...before]
    .filter(
      ([id, fields]) =>
        inverse.some((edit) => edit.id === id) ||
        JSON.stringify(fields) !== JSON.stringify(after.get(id)),
    )
    .map(([id, fields]) => ({ op: "set", table: "rounds", id, fields }));
  // A session's totals now follow from its rounds, and the missed-cards mark is a round's.
  const others = inverse.filter(
    ({ op, table, fields = {} }) =>
      op === "drop" ||
      !(table === "rounds" || table === "sessions" || "missedCards" in fields),
  );
  return [...rounds, ...others];
}

async function readPlay(
  db: SQLiteDatabase,
  sessionId: string,
  indexes: number[],
): Promise<OldPlay> {
  const shoes = `FROM shoes WHERE sessionId = ? AND "index" IN (SELECT value FROM json_each(?))`;
  const inShoes = `WHERE shoeId IN (SELECT id ${shoes})`;
  const read = <Row>(sql: string) =>
    db.getAllAsync<Row>(sql, [sessionId, JSON.stringify(indexes)]);
  return {
    shoes: await read(`SELECT * ${shoes}`),
    rounds: await read(`${OLD_ROUNDS} ${inShoes} ORDER BY rounds.number`),
    cards: await read(
      `SELECT * FROM cards WHERE roundId IN (SELECT id FROM rounds ${inShoes})`,
    ),
  };
}

const around = (index: number) => [index - 1, index, index + 1];

/** Walks a session's steps from the newest back, as Undo would. */
async function convertSession(db: SQLiteDatabase, sessionId: string) {
  const rows = await db.getAllAsync<{ id: string; payload: string }>(
    "SELECT id, payload FROM undoActions WHERE sessionId = ? ORDER BY seq DESC",
    [sessionId],
  );
  const steps = rows.map(({ id, payload }) => ({
    id,
    ...(JSON.parse(payload) as OldPayload),
  }));
  let play = await readPlay(
    db,
    sessionId,
    steps.flatMap(({ shoeIndex }) => around(shoeIndex)),
  );
  let after = convertedRounds(play);
  for (const { id, inverse, shoeIndex, result, ...label } of steps) {
    const shoeIds = play.shoes
      .filter(({ index }) => around(shoeIndex).includes(index))
      .map((shoe) => shoe.id);
    play = undone(play, inverse);
    const before = convertedRounds(play);
    const payload = {
      ...label,
      inverse: convertedInverse(inverse, before, after),
      finished: result !== null,
      shoeIds,
    };
    await db.runAsync("UPDATE undoActions SET payload = ? WHERE id = ?", [
      JSON.stringify(payload),
      id,
    ]);
    after = before;
  }
}

export async function convertUndoSteps(db: SQLiteDatabase) {
  const sessions = await db.getAllAsync<{ sessionId: string }>(
    "SELECT DISTINCT sessionId FROM undoActions",
    [],
  );
  for (const { sessionId } of sessions) await convertSession(db, sessionId);
}
