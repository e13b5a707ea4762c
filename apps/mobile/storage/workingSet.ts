import type { Records, Shoe, TableName, UndoAction } from "./schema";
import { type Select, selectRecords } from "./sql";

/** A shoe is in memory if it is the one in view, a neighbour that a mend can reach, or one that Undo can. */
export function shoesNeeded(
  shoes: readonly Shoe[],
  inView: number,
  steps: readonly UndoAction[],
): Shoe[] {
  const undoable = new Set(steps.flatMap(({ payload }) => payload.shoeIds));
  return shoes.filter(
    ({ id, index }) => Math.abs(index - inView) <= 1 || undoable.has(id),
  );
}

export const lastShoeIndex = (shoes: readonly Shoe[]) =>
  Math.max(...shoes.map(({ index }) => index));

/** These shoes, with their rounds and cards. */
export async function readPlay(select: Select, shoes: Shoe[]) {
  const inShoes = "WHERE shoeId IN (SELECT value FROM json_each(?))";
  const ids = JSON.stringify(shoes.map(({ id }) => id));
  const [rounds, cards] = await Promise.all([
    selectRecords(select, "rounds", inShoes, ids),
    selectRecords(
      select,
      "cards",
      `WHERE roundId IN (SELECT id FROM rounds ${inShoes})`,
      ids,
    ),
  ]);
  return { shoes, rounds, cards };
}

/** `id` is SQL, so that a query which finds the session can go inside these, with no wait for its answer. */
async function readHead(select: Select, id: string, ...values: string[]) {
  const read = <T extends TableName>(table: T, rest: string) =>
    selectRecords(select, table, rest, ...values);
  const [shoes, sessions, ruleSets, undoActions] = await Promise.all([
    read("shoes", `WHERE sessionId = ${id}`),
    read("sessions", `WHERE id = ${id}`),
    read(
      "ruleSets",
      `WHERE id = (SELECT ruleSetId FROM sessions WHERE id = ${id})`,
    ),
    read("undoActions", `WHERE sessionId = ${id} ORDER BY seq`),
  ]);
  if (ruleSets.length < sessions.length)
    throw new Error("A session has lost its rules");
  return { shoes, sessions, ruleSets, undoActions };
}

/** A session with its rules, its undo steps and the list of its shoes. */
export async function readSessionHead(select: Select, sessionId: string) {
  const head = await readHead(select, "?", sessionId);
  if (head.sessions.length === 0) throw new Error("There is no such session");
  return head;
}

async function withPlay(
  select: Select,
  head: Awaited<ReturnType<typeof readHead>>,
) {
  const shoes = shoesNeeded(
    head.shoes,
    lastShoeIndex(head.shoes),
    head.undoActions,
  );
  return { ...head, ...(await readPlay(select, shoes)) };
}

/** What the Table and Undo need of a session. */
export const readWorkingSet = async (select: Select, sessionId: string) =>
  withPlay(select, await readSessionHead(select, sessionId));

/** A profile with its latest session; null when there is no such profile. */
async function readProfileBy(
  select: Select,
  id: string,
  ...values: string[]
): Promise<Partial<Records> | null> {
  const [profiles, entitlements, head] = await Promise.all([
    selectRecords(select, "profiles", `WHERE id = ${id}`, ...values),
    selectRecords(select, "entitlements", `WHERE profileId = ${id}`, ...values),
    readHead(
      select,
      `(SELECT id FROM sessions WHERE profileId = ${id} ORDER BY number DESC LIMIT 1)`,
      ...values,
    ),
  ]);
  if (profiles.length === 0) return null;
  if (entitlements.length === 0) throw new Error("A profile has lost its plan");
  const [latest] = head.sessions;
  if (!latest) return { profiles, entitlements };
  const play = await withPlay(select, head);
  if (
    latest.status === "active" &&
    !play.rounds.some(({ result }) => result === null)
  )
    throw new Error("The active session has lost its open round");
  return { profiles, entitlements, ...play };
}

export const readProfile = (select: Select, profileId: string) =>
  readProfileBy(select, "?", profileId);

export const readSignedInProfile = (select: Select) =>
  readProfileBy(select, "(SELECT id FROM profiles WHERE signedIn)");

export async function findRound(
  select: Select,
  profileId: string,
  roundId: string,
) {
  const [place] = await select<{ sessionId: string; shoeIndex: number }>(
    `SELECT rounds.sessionId, shoes."index" AS shoeIndex FROM rounds
     JOIN shoes ON shoes.id = shoeId JOIN sessions ON sessions.id = rounds.sessionId
     WHERE rounds.id = ? AND profileId = ?`,
    roundId,
    profileId,
  );
  return place;
}
