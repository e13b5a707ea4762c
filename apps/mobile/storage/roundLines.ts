import {
  type Rank,
  type Result,
  type RowName,
  type Rows,
  rowsOf,
} from "@blackjack/rules";
import type { PageQuery } from "./history";
import type { Round, Session } from "./schema";
import type { Select } from "./sql";

/** A finished round as a list or the CSV file shows it. */
export type RoundLine = Rows &
  Pick<
    Round,
    "id" | "number" | "stake" | "claimed" | "payout" | "createdAt"
  > & {
    result: Result;
    shoe: number;
  };

/** A round's place in a profile's history, by the numbers of its session and of itself. */
export type Place = { session: number; number: number };

type Stored<Line> = Omit<Line, keyof Rows> & {
  handCount: number;
  cards: string;
};

const LINE_COLUMNS = `rounds.id, rounds.number, stake, result, claimed, payout, rounds.createdAt,
  shoes."index" AS shoe, json_array_length(hands) AS handCount,
  (SELECT json_group_array(json_array("row", handIndex, rank)) FROM
    (SELECT * FROM cards WHERE roundId = rounds.id AND NOT deleted ORDER BY seq)) AS cards`;

function withRows<Line>({ handCount, cards, ...line }: Stored<Line>) {
  const places: [RowName, number, Rank][] = JSON.parse(cards);
  return {
    ...line,
    ...rowsOf(
      places.map(([row, handIndex, rank]) => ({ row, handIndex, rank })),
      handCount,
    ),
  };
}

export async function readRoundLines(
  select: Select,
  sessionId: string,
  { before, limit }: PageQuery,
  onlyUnresolved = false,
): Promise<RoundLine[]> {
  const filter = onlyUnresolved ? "AND result = 'unresolved'" : "";
  const lines = await select<Stored<RoundLine>>(
    `SELECT ${LINE_COLUMNS} FROM rounds JOIN shoes ON shoes.id = shoeId
      WHERE rounds.sessionId = ? AND result IS NOT NULL ${filter} AND number < ?
      ORDER BY number DESC LIMIT ?`,
    sessionId,
    before,
    limit,
  );
  return lines.map(withRows<RoundLine>);
}

type ExportLine = RoundLine & Place & Pick<Session, "name">;

/** The finished rounds that follow a place, oldest first, to the end of session `lastSession`. */
export async function readRoundsAfter(
  select: Select,
  profileId: string,
  after: Place,
  lastSession: number,
  limit: number,
): Promise<ExportLine[]> {
  const lines = await select<Stored<ExportLine>>(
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
  return lines.map(withRows<ExportLine>);
}
