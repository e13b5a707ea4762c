import type {
  Account,
  CardEntry,
  Entitlement,
  Profile,
  Records,
  Round,
  RuleSet,
  Session,
  Shoe,
  UndoAction,
} from "./schema";
import type { Select } from "./sql";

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
  const wanted = `FROM shoes WHERE sessionId = ? AND "index" IN (SELECT value FROM json_each(?))`;
  const inWanted = `FROM rounds WHERE shoeId IN (SELECT id ${wanted})`;
  const values = [sessionId, JSON.stringify([...indexes])];
  const [shoes, rounds, cards] = await Promise.all([
    select<Shoe>(`SELECT * ${wanted}`, ...values),
    select<Round>(`SELECT * ${inWanted}`, ...values),
    select<CardEntry>(
      `SELECT * FROM cards WHERE roundId IN (SELECT id ${inWanted})`,
      ...values,
    ),
  ]);
  return { shoes, rounds, cards };
}

export async function readSessionHead(select: Select, sessionId: string) {
  const [sessions, ruleSets, undoActions] = await Promise.all([
    select<Session>("SELECT * FROM sessions WHERE id = ?", sessionId),
    select<RuleSet>(
      "SELECT * FROM ruleSets WHERE id = (SELECT ruleSetId FROM sessions WHERE id = ?)",
      sessionId,
    ),
    select<UndoAction>(
      "SELECT * FROM undoActions WHERE sessionId = ? ORDER BY seq",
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
    select<Profile>("SELECT * FROM profiles WHERE id = ?", profileId),
    select<Entitlement>(
      "SELECT * FROM entitlements WHERE profileId = ?",
      profileId,
    ),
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

export async function findProfile(
  select: Select,
  kind: Profile["kind"],
  externalId: string | null,
) {
  const [profile] = await select<Profile>(
    "SELECT * FROM profiles WHERE kind = ? AND externalId IS ?",
    kind,
    externalId,
  );
  return profile;
}

export async function findAccount(select: Select, email: string) {
  const [account] = await select<Account>(
    "SELECT * FROM accounts WHERE email = ?",
    email,
  );
  return account;
}

export async function findEntitlement(select: Select, profileId: string) {
  const [entitlement] = await select<Entitlement>(
    "SELECT * FROM entitlements WHERE profileId = ?",
    profileId,
  );
  return entitlement;
}
