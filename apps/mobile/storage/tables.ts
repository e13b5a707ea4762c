import type { SQLiteBindValue } from "expo-sqlite";
import {
  type Column,
  type Columns,
  flag,
  integer,
  json,
  text,
} from "./columns";
import type { TableName, Tables } from "./schema";

// biome-ignore format: a table
const COLUMNS: { [T in TableName]: Columns<Tables[T]> } = {
  accounts: {
    id: text, email: text, passwordHash: text, salt: text, iterations: integer, createdAt: integer,
  },
  profiles: {
    id: text, kind: text, externalId: text, email: text, language: text, signedIn: flag, createdAt: integer,
  },
  entitlements: {
    id: text, profileId: text, vip: flag, plan: text, expiresAt: integer, credits: integer,
    roundsSinceAd: integer, updatedAt: integer,
  },
  ruleSets: {
    id: text, profileId: text, decks: integer, h17: flag, das: flag, doubleOn: text, surrender: flag,
    maxHands: integer, rsa: flag, bjPayout: text, peek: text, confirmed: json,
  },
  sessions: {
    id: text, profileId: text, number: integer, name: text, startBalance: integer, defaultStake: integer,
    boxes: integer, recentStakes: json, ruleSetId: text, status: text, roundCount: integer,
    unresolvedCount: integer, net: integer, createdAt: integer, endedAt: integer,
  },
  shoes: {
    id: text, sessionId: text, index: integer, decks: integer, startedAt: integer, closedAt: integer,
  },
  rounds: {
    id: text, sessionId: text, shoeId: text, number: integer,
    hands: json, bets: json, insurance: text, extra: integer, pick: json, heldMoves: json, oneDeal: flag,
    result: text, stake: integer, payout: integer, claimed: text, terms: json, creditSpent: flag,
    missedCards: flag, shuffleAfter: integer, nextBets: json, createdAt: integer,
  },
  cards: {
    id: text, roundId: text, row: text, handIndex: integer, rank: text, seq: integer, deleted: flag,
  },
  undoActions: {
    id: text, sessionId: text, seq: integer, type: text, payload: json, at: integer,
  },
};

function columnOf(table: TableName, name: string): Column {
  const columns: Record<string, Column> = COLUMNS[table];
  const column = columns[name];
  if (!column) throw new Error(`${table} has no column ${name}`);
  return column;
}

/** Fields as their columns hold them. */
export function encoded(
  table: TableName,
  fields: object,
): Record<string, SQLiteBindValue> {
  return Object.fromEntries(
    Object.entries(fields).map(([name, value]) => [
      name,
      columnOf(table, name).encode(value),
    ]),
  );
}

/** Turns a row into its record, in place. Columns that a query has added stay as they are. */
export function decoded<T extends TableName, Added = unknown>(
  table: T,
  row: Record<string, unknown>,
): Tables[T] & Added {
  const columns: Record<string, Column> = COLUMNS[table];
  for (const name in row) {
    const column = columns[name];
    if (column) row[name] = column.decode(row[name]);
  }
  return row as Tables[T] & Added;
}
