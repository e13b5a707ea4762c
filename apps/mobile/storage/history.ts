import { type Review, type ReviewedRound, reviewOf } from "@blackjack/rules";
import type { Records, RuleSet, Session } from "./schema";
import { type Select, selectRecords } from "./sql";
import { readWorkingSet } from "./workingSet";

/** Records numbered below `before`, newest first. */
export type PageQuery = { before: number; limit: number };

export function readSessions(
  select: Select,
  profileId: string,
  { before, limit }: PageQuery,
) {
  return selectRecords(
    select,
    "sessions",
    "WHERE profileId = ? AND number < ? ORDER BY number DESC LIMIT ?",
    profileId,
    before,
    limit,
  );
}

export async function readSession(
  select: Select,
  profileId: string,
  sessionId: string,
) {
  const [session] = await selectRecords(
    select,
    "sessions",
    "WHERE id = ? AND profileId = ?",
    sessionId,
    profileId,
  );
  return session;
}

export type SessionSummary = {
  session: Session;
  rules: RuleSet;
  review: Review;
};

/** `resultNameOf` in SQL, so that a session's cards needn't be read to count its rounds. */
const RESULT_NAME = `iif(result = 'push' AND
  (SELECT min("row" <> 'me') FROM cards WHERE roundId = rounds.id AND NOT deleted), 'satOut', result)`;

export async function readSummary(
  select: Select,
  session: Session,
): Promise<SessionSummary> {
  const [[rules], rounds] = await Promise.all([
    selectRecords(select, "ruleSets", "WHERE id = ?", session.ruleSetId),
    select<ReviewedRound>(
      `SELECT shoes."index" AS shoe, ${RESULT_NAME} AS result, payout, createdAt
       FROM rounds JOIN shoes ON shoes.id = shoeId
       WHERE rounds.sessionId = ? AND rounds.result IS NOT NULL ORDER BY number`,
      session.id,
    ),
  ]);
  if (!rules) throw new Error("A session has lost its rules");
  return { session, rules, review: reviewOf(session.startBalance, rounds) };
}

/** What memory must hold of the session before this one, should that become the latest. */
export async function readSessionBefore(
  select: Select,
  { profileId, number }: Session,
): Promise<Partial<Records>> {
  const [before] = await select<{ id: string }>(
    `SELECT id FROM sessions WHERE profileId = ? AND number < ? ORDER BY number DESC LIMIT 1`,
    profileId,
    number,
  );
  return before ? readWorkingSet(select, before.id) : {};
}
