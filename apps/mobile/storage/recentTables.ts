import { type Money, RULE_KEYS } from "@blackjack/rules";
import type { Moment, RuleSet } from "./schema";
import type { Select } from "./sql";
import { decoded } from "./tables";

/** What tells one table from another. */
export const TABLE_KEYS = ["decks", ...RULE_KEYS] as const;
export type TableSetup = Pick<RuleSet, (typeof TABLE_KEYS)[number]>;

type LastVisit = {
  sessionId: string;
  name: string;
  stake: Money;
  playedAt: Moment;
};
export type RecentTable = LastVisit & { rules: TableSetup };

/** The latest session at each different table, newest first. */
export async function readRecentTables(
  select: Select,
  profileId: string,
  limit: number,
): Promise<RecentTable[]> {
  // Beside a lone max(), SQLite takes the other columns from the row that has it.
  const rows = await select<Record<string, unknown>>(
    `SELECT max(number) AS latest, sessions.id AS sessionId, name, defaultStake AS stake, createdAt AS playedAt, ${TABLE_KEYS}
     FROM sessions JOIN ruleSets ON ruleSets.id = ruleSetId
     WHERE sessions.profileId = ? GROUP BY ${TABLE_KEYS} ORDER BY latest DESC LIMIT ?`,
    profileId,
    limit,
  );
  return rows.map((row) => {
    const { latest, sessionId, name, stake, playedAt, ...rules } = decoded<
      "ruleSets",
      LastVisit & { latest: number }
    >("ruleSets", row);
    return { sessionId, name, stake, playedAt, rules };
  });
}
