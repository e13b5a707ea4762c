import type { Money } from "@blackjack/rules";
import type { Session } from "./schema";
import { type Select, selectRecords } from "./sql";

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
