import type { Records, Session, UndoAction } from "./schema";
import { type Select, selectRecords } from "./sql";

/**
 * The shoes that must be in memory: the given one, those that an undo step
 * touches, and the one before each, where a card can be moved to.
 */
export function shoesNeeded(
  index: number,
  steps: readonly UndoAction[],
): Set<number> {
  const indexes = [index, ...steps.map(({ payload }) => payload.shoeIndex)];
  return new Set(
    indexes.flatMap((each) => [each - 1, each]).filter((each) => each > 0),
  );
}

export async function readShoes(
  select: Select,
  sessionId: string,
  indexes: Iterable<number>,
) {
  const wanted = `WHERE sessionId = ? AND "index" IN (SELECT value FROM json_each(?))`;
  const inWanted = `WHERE shoeId IN (SELECT id FROM shoes ${wanted})`;
  const values = [sessionId, JSON.stringify([...indexes])];
  const [shoes, rounds, cards] = await Promise.all([
    selectRecords(select, "shoes", wanted, ...values),
    selectRecords(select, "rounds", inWanted, ...values),
    selectRecords(
      select,
      "cards",
      `WHERE roundId IN (SELECT id FROM rounds ${inWanted})`,
      ...values,
    ),
  ]);
  return { shoes, rounds, cards };
}

export async function readSessionHead(select: Select, sessionId: string) {
  const [sessions, ruleSets, undoActions] = await Promise.all([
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
  return { sessions, ruleSets, undoActions };
}

/** A profile with its latest session; null when there is no such profile. */
export async function readProfile(
  select: Select,
  profileId: string,
): Promise<Partial<Records> | null> {
  const [profiles, entitlements, [latest]] = await Promise.all([
    selectRecords(select, "profiles", "WHERE id = ?", profileId),
    selectRecords(select, "entitlements", "WHERE profileId = ?", profileId),
    select<Pick<Session, "id" | "status"> & { lastShoe: number }>(
      `SELECT id, status, (SELECT max("index") FROM shoes WHERE sessionId = sessions.id) AS lastShoe
       FROM sessions WHERE profileId = ? ORDER BY number DESC LIMIT 1`,
      profileId,
    ),
  ]);
  if (profiles.length === 0) return null;
  if (entitlements.length === 0) throw new Error("A profile has lost its plan");
  if (!latest) return { profiles, entitlements };
  const head = await readSessionHead(select, latest.id);
  const play = await readShoes(
    select,
    latest.id,
    shoesNeeded(latest.lastShoe, head.undoActions),
  );
  if (
    latest.status === "active" &&
    !play.rounds.some(({ result }) => result === null)
  )
    throw new Error("The active session has lost its open round");
  return { profiles, entitlements, ...head, ...play };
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
