import type { Records, Session, Shoe, UndoAction } from "./schema";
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

/** A session with its rules, its undo steps and the list of its shoes. */
export async function readSessionHead(select: Select, sessionId: string) {
  const [shoes, sessions, ruleSets, undoActions] = await Promise.all([
    selectRecords(select, "shoes", "WHERE sessionId = ?", sessionId),
    selectRecords(select, "sessions", "WHERE id = ?", sessionId),
    selectRecords(
      select,
      "ruleSets",
      "WHERE id = (SELECT ruleSetId FROM sessions WHERE id = ?)",
      sessionId,
    ),
    selectRecords(
      select,
      "undoActions",
      "WHERE sessionId = ? ORDER BY seq",
      sessionId,
    ),
  ]);
  if (ruleSets.length !== 1) throw new Error("A session has lost its rules");
  return { shoes, sessions, ruleSets, undoActions };
}

/** What the Table and Undo need of a session. */
export async function readWorkingSet(select: Select, sessionId: string) {
  const head = await readSessionHead(select, sessionId);
  const shoes = shoesNeeded(
    head.shoes,
    lastShoeIndex(head.shoes),
    head.undoActions,
  );
  return { ...head, ...(await readPlay(select, shoes)) };
}

/** A profile with its latest session; null when there is no such profile. */
export async function readProfile(
  select: Select,
  profileId: string,
): Promise<Partial<Records> | null> {
  const [profiles, entitlements, [latest]] = await Promise.all([
    selectRecords(select, "profiles", "WHERE id = ?", profileId),
    selectRecords(select, "entitlements", "WHERE profileId = ?", profileId),
    select<Pick<Session, "id" | "status">>(
      `SELECT id, status FROM sessions WHERE profileId = ? ORDER BY number DESC LIMIT 1`,
      profileId,
    ),
  ]);
  if (profiles.length === 0) return null;
  if (entitlements.length === 0) throw new Error("A profile has lost its plan");
  if (!latest) return { profiles, entitlements };
  const play = await readWorkingSet(select, latest.id);
  if (
    latest.status === "active" &&
    !play.rounds.some(({ result }) => result === null)
  )
    throw new Error("The active session has lost its open round");
  return { profiles, entitlements, ...play };
}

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
