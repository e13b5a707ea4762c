import { createAction, type UnknownAction } from "@reduxjs/toolkit";
import type { Edit, Records, TableName } from "@/storage/schema";
import { lastShoeIndex, shoesNeeded } from "@/storage/workingSet";
import { applyEdits } from "./edits";

/** One action of the user's: applied here and written by autosave, both as a whole. */
export const recordsEdited = createAction<Edit[]>("records/edited");
export const recordsLoaded = createAction<Partial<Records>>("records/loaded");
export const recordsTrimmed = createAction("records/trimmed");
/** Replaces everything in memory; null signs out. */
export const profileOpened = createAction<Partial<Records> | null>(
  "records/profileOpened",
);

const NONE: Records = {
  accounts: [],
  profiles: [],
  entitlements: [],
  ruleSets: [],
  sessions: [],
  shoes: [],
  rounds: [],
  cards: [],
  undoActions: [],
};

export function latestSession({ sessions }: Records) {
  return sessions.reduce<Records["sessions"][number] | undefined>(
    (latest, session) =>
      latest && latest.number > session.number ? latest : session,
    undefined,
  );
}

/** What is already in memory is at least as new as what was read. */
function merged(records: Records, loaded: Partial<Records>): Records {
  const next: Record<TableName, { id: string }[]> = { ...records };
  for (const table of Object.keys(loaded) as TableName[]) {
    const known = new Set(next[table].map(({ id }) => id));
    next[table] = [
      ...next[table],
      ...(loaded[table] ?? []).filter(({ id }) => !known.has(id)),
    ];
  }
  return next as Records;
}

/** Keeps what the Table and Undo need, so that a tap costs the same in any round. */
function trimmed(records: Records): Records {
  const session = latestSession(records);
  if (!session) return records;
  const undoActions = records.undoActions.filter(
    ({ sessionId }) => sessionId === session.id,
  );
  const ownShoes = records.shoes.filter(
    ({ sessionId }) => sessionId === session.id,
  );
  const shoes = shoesNeeded(ownShoes, lastShoeIndex(ownShoes), undoActions);
  const shoeIds = new Set(shoes.map(({ id }) => id));
  const rounds = records.rounds.filter(({ shoeId }) => shoeIds.has(shoeId));
  const roundIds = new Set(rounds.map(({ id }) => id));
  return {
    ...records,
    sessions: [session],
    ruleSets: records.ruleSets.filter(({ id }) => id === session.ruleSetId),
    undoActions,
    shoes,
    rounds,
    cards: records.cards.filter(({ roundId }) => roundIds.has(roundId)),
  };
}

// A plain reducer: this is on a tap's path, where Immer's drafts and freezing would add to every card.
export function recordsReducer(records = NONE, action: UnknownAction): Records {
  if (recordsEdited.match(action)) return applyEdits(records, action.payload);
  if (recordsLoaded.match(action)) return merged(records, action.payload);
  if (recordsTrimmed.match(action)) return trimmed(records);
  if (profileOpened.match(action)) return { ...NONE, ...action.payload };
  return records;
}
