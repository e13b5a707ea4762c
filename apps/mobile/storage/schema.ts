import type {
  Confirmations,
  Decks,
  HandOutcome,
  Money,
  Rank,
  Result,
  TableRules,
} from "@blackjack/rules";

/** Milliseconds since 1970. Records are ordered by their numbers, never by time. */
export type Moment = number;

export const ROWS = ["dealer", "me", "others"] as const;
export type RowName = (typeof ROWS)[number];
export type PlanId = "monthly" | "sixMonth" | "annual";

export type Account = {
  id: string;
  email: string;
  passwordHash: string;
  salt: string;
  iterations: number;
  createdAt: Moment;
};

export type Profile = {
  id: string;
  kind: "guest" | "local" | "google";
  /** The local account's id, or Google's subject. */
  externalId: string | null;
  email: string | null;
  language: string;
  /** True for one profile at most. */
  signedIn: boolean;
  createdAt: Moment;
};

export type Entitlement = {
  id: string;
  profileId: string;
  vip: boolean;
  plan: PlanId | null;
  expiresAt: Moment | null;
  credits: number;
  roundsSinceAd: number;
  updatedAt: Moment;
};

export type RuleSet = TableRules & {
  id: string;
  profileId: string;
  decks: Decks;
  confirmed: Confirmations;
};

export type Session = {
  id: string;
  profileId: string;
  number: number;
  name: string;
  startBalance: Money;
  defaultStake: Money;
  ruleSetId: string;
  status: "active" | "ended";
  /** Totals over the finished rounds, written with each of them. */
  roundCount: number;
  unresolvedCount: number;
  net: Money;
  createdAt: Moment;
  endedAt: Moment | null;
};

export type Shoe = {
  id: string;
  sessionId: string;
  index: number;
  decks: Decks;
  missedCards: boolean;
  startedAt: Moment;
  closedAt: Moment | null;
};

export type Round = {
  id: string;
  sessionId: string;
  shoeId: string;
  number: number;
  stake: Money;
  /** How many first stakes were netted into `stake`. Null when that isn't known. */
  nettedStakes: number | null;
  /** For each hand, the outcome that the player set in place of the cards'. Empty when none was set. */
  chosenOutcomes: (HandOutcome | null)[];
  /** Null while the round is being played. */
  result: Result | null;
  /** The win that the player asked for when it was saved as unresolved. */
  claimed: Result | null;
  payout: Money | null;
  bjPayout: TableRules["bjPayout"] | null;
  creditSpent: boolean;
  /** One entry for each of the player's hands. */
  doubled: boolean[];
  currentHand: number;
  shuffleAfter: boolean;
  createdAt: Moment;
};

export type CardEntry = {
  id: string;
  roundId: string;
  row: RowName;
  handIndex: number;
  rank: Rank;
  seq: number;
  deleted: boolean;
};

export type StepType =
  | "add"
  | "edit"
  | "delete"
  | "move"
  | "split"
  | "unsplit"
  | "double"
  | "finishRound"
  | "correctRound"
  | "newShoe"
  | "decks"
  | "missedCards";

export type UndoAction = {
  id: string;
  sessionId: string;
  seq: number;
  type: StepType;
  payload: {
    inverse: Edit[];
    roundId: string;
    roundNumber: number;
    shoeIndex: number;
    /** The round's result before the step. */
    result: Result | null;
    card?: { row: RowName; rank: Rank };
  };
  at: Moment;
};

export type Tables = {
  accounts: Account;
  profiles: Profile;
  entitlements: Entitlement;
  ruleSets: RuleSet;
  sessions: Session;
  shoes: Shoe;
  rounds: Round;
  cards: CardEntry;
  undoActions: UndoAction;
};
export type TableName = keyof Tables;
export type Records = { [T in TableName]: Tables[T][] };

/** The column that numbers a session's records, from 1 and with no gaps. */
export const NUMBERED_BY = { rounds: "number", shoes: "index" } as const;

/** Renumbers all of a session's rounds or shoes from one number on, whether or not they are in memory. */
export type Shift = {
  op: "shift";
  table: keyof typeof NUMBERED_BY;
  sessionId: string;
  from: number;
  by: number;
};

/** One change. Memory and the database apply the same edits. */
export type Edit =
  | Shift
  | {
      [T in TableName]:
        | { op: "put"; table: T; record: Tables[T] }
        | { op: "set"; table: T; id: string; fields: Partial<Tables[T]> }
        | { op: "drop"; table: T; id: string };
    }[TableName];
