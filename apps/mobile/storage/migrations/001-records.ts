export const records = `
CREATE TABLE accounts (
  id TEXT PRIMARY KEY,
  email TEXT NOT NULL UNIQUE,
  passwordHash TEXT NOT NULL,
  salt TEXT NOT NULL,
  iterations INTEGER NOT NULL,
  createdAt INTEGER NOT NULL
) STRICT;

CREATE TABLE profiles (
  id TEXT PRIMARY KEY,
  kind TEXT NOT NULL CHECK (kind IN ('guest', 'local', 'google')),
  externalId TEXT,
  email TEXT,
  language TEXT NOT NULL,
  createdAt INTEGER NOT NULL
) STRICT;

CREATE TABLE entitlements (
  id TEXT PRIMARY KEY,
  profileId TEXT NOT NULL UNIQUE REFERENCES profiles (id) ON DELETE CASCADE,
  vip INTEGER NOT NULL,
  plan TEXT,
  expiresAt INTEGER,
  credits INTEGER NOT NULL CHECK (credits BETWEEN 0 AND 3),
  roundsSinceAd INTEGER NOT NULL,
  updatedAt INTEGER NOT NULL
) STRICT;

CREATE TABLE ruleSets (
  id TEXT PRIMARY KEY,
  profileId TEXT NOT NULL REFERENCES profiles (id) ON DELETE CASCADE,
  decks INTEGER NOT NULL,
  h17 INTEGER NOT NULL,
  das INTEGER NOT NULL,
  doubleOn TEXT NOT NULL,
  surrender INTEGER NOT NULL,
  maxHands INTEGER NOT NULL,
  rsa INTEGER NOT NULL,
  bjPayout TEXT NOT NULL,
  confirmed TEXT NOT NULL
) STRICT;

CREATE TABLE sessions (
  id TEXT PRIMARY KEY,
  profileId TEXT NOT NULL REFERENCES profiles (id) ON DELETE CASCADE,
  number INTEGER NOT NULL,
  name TEXT NOT NULL,
  startBalance INTEGER NOT NULL,
  defaultStake INTEGER NOT NULL,
  ruleSetId TEXT NOT NULL,
  status TEXT NOT NULL CHECK (status IN ('active', 'ended')),
  roundCount INTEGER NOT NULL,
  unresolvedCount INTEGER NOT NULL,
  net INTEGER NOT NULL,
  createdAt INTEGER NOT NULL,
  endedAt INTEGER,
  UNIQUE (profileId, number)
) STRICT;

CREATE TABLE shoes (
  id TEXT PRIMARY KEY,
  sessionId TEXT NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
  "index" INTEGER NOT NULL,
  decks INTEGER NOT NULL,
  missedCards INTEGER NOT NULL,
  startedAt INTEGER NOT NULL,
  closedAt INTEGER,
  UNIQUE (sessionId, "index")
) STRICT;

CREATE TABLE rounds (
  id TEXT PRIMARY KEY,
  sessionId TEXT NOT NULL,
  shoeId TEXT NOT NULL REFERENCES shoes (id) ON DELETE CASCADE,
  number INTEGER NOT NULL,
  stake INTEGER NOT NULL CHECK (stake > 0),
  result TEXT,
  claimed TEXT,
  payout INTEGER,
  bjPayout TEXT,
  creditSpent INTEGER NOT NULL,
  doubled TEXT NOT NULL,
  currentHand INTEGER NOT NULL,
  shuffleAfter INTEGER NOT NULL,
  createdAt INTEGER NOT NULL,
  UNIQUE (sessionId, number)
) STRICT;
CREATE INDEX roundsByShoe ON rounds (shoeId);

CREATE TABLE cards (
  id TEXT PRIMARY KEY,
  roundId TEXT NOT NULL REFERENCES rounds (id) ON DELETE CASCADE,
  "row" TEXT NOT NULL CHECK ("row" IN ('dealer', 'me', 'others')),
  handIndex INTEGER NOT NULL,
  rank TEXT NOT NULL,
  seq INTEGER NOT NULL,
  deleted INTEGER NOT NULL
) STRICT;
CREATE INDEX cardsByRound ON cards (roundId, seq);

CREATE TABLE undoActions (
  id TEXT PRIMARY KEY,
  sessionId TEXT NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
  seq INTEGER NOT NULL,
  type TEXT NOT NULL,
  payload TEXT NOT NULL,
  at INTEGER NOT NULL,
  UNIQUE (sessionId, seq)
) STRICT;
`;
