import type { Money, Result } from "@blackjack/rules";
import type { Round, Session } from "./schema";
import { type Select, selectRecords } from "./sql";

/** Records numbered below `before`, newest first. */
export type PageQuery = { before: number; limit: number };

/** A finished round with each row's ranks as text; my hands are separated by "|". */
export type RoundLine = Pick<
  Round,
  "id" | "number" | "stake" | "claimed" | "payout" | "createdAt"
> & {
  result: Result;
  shoe: number;
  dealer: string;
  me: string;
  others: string;
};

const ranksWhere = (condition: string) =>
  `coalesce((SELECT group_concat(rank, ' ') FROM (SELECT rank FROM cards
    WHERE roundId = rounds.id AND NOT deleted AND ${condition} ORDER BY seq)), '')`;

const LINE_COLUMNS = `rounds.id, rounds.number, stake, result, claimed, payout, rounds.createdAt, shoes."index" AS shoe,
    ${ranksWhere(`"row" = 'dealer'`)} AS dealer,
    (SELECT group_concat(${ranksWhere(`"row" = 'me' AND handIndex = hand.key`)}, '|')
      FROM json_each(doubled) AS hand) AS me,
    ${ranksWhere(`"row" = 'others'`)} AS others`;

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

export function readRoundLines(
  select: Select,
  sessionId: string,
  { before, limit }: PageQuery,
  onlyUnresolved = false,
) {
  const filter = onlyUnresolved ? "AND result = 'unresolved'" : "";
  return select<RoundLine>(
    `SELECT ${LINE_COLUMNS} FROM rounds JOIN shoes ON shoes.id = shoeId
      WHERE rounds.sessionId = ? AND result IS NOT NULL ${filter} AND number < ?
      ORDER BY number DESC LIMIT ?`,
    sessionId,
    before,
    limit,
  );
}

/** A round's place in a profile's history, by the numbers of its session and of itself. */
export type Place = { session: number; number: number };

/** The finished rounds that follow a place, oldest first, to the end of session `lastSession`. */
export function readRoundsAfter(
  select: Select,
  profileId: string,
  after: Place,
  lastSession: number,
  limit: number,
) {
  return select<RoundLine & Place & Pick<Session, "name">>(
    `SELECT name, sessions.number AS session, ${LINE_COLUMNS} FROM sessions
      JOIN rounds ON rounds.sessionId = sessions.id JOIN shoes ON shoes.id = shoeId
      WHERE profileId = ?1 AND sessions.number BETWEEN ?2 AND ?4 AND result IS NOT NULL
        AND rounds.number > iif(sessions.number = ?2, ?3, 0)
      ORDER BY sessions.number, rounds.number LIMIT ?5`,
    profileId,
    after.session,
    after.number,
    lastSession,
    limit,
  );
}

/** The confirmed balance at the start and after each confirmed round. */
export async function readBalances(
  select: Select,
  session: Session,
): Promise<Money[]> {
  const payouts = await select<{ payout: Money }>(
    "SELECT payout FROM rounds WHERE sessionId = ? AND payout IS NOT NULL ORDER BY number",
    session.id,
  );
  let balance = session.startBalance;
  const balances = [balance];
  for (const { payout } of payouts) {
    balance += payout;
    balances.push(balance);
  }
  return balances;
}
