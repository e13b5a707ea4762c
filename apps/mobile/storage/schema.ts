import type {
  Card,
  Deal,
  Decks,
  KnownRules,
  Money,
  Result,
  SessionTotals,
  Terms,
} from "@blackjack/rules";

/** Milliseconds since 1970. Records are ordered by their numbers, never by time. */
export type Moment = number;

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

export type RuleSet = KnownRules & {
  id: string;
  profileId: string;
  decks: Decks;
};

export type Session = SessionTotals & {
  id: string;
  profileId: string;
  number: number;
  name: string;
  startBalance: Money;
  /** The bet on each box of a new round. */
  defaultStake: Money;
  boxes: number;
  /** Newest first. */
  recentStakes: Money[];
  ruleSetId: string;
  status: "active" | "ended";
  createdAt: Moment;
  endedAt: Moment | null;
};

export type Shoe = {
  id: string;
  sessionId: string;
  index: number;
  decks: Decks;
  startedAt: Moment;
  closedAt: Moment | null;
};

export type Round = Omit<Deal, "cards"> & {
  id: string;
  sessionId: string;
  shoeId: string;
  number: number;
  /** Null while the round is being played. It, the stake and the payout change only when the round is saved. */
  result: Result | null;
  stake: Money;
  payout: Money | null;
  /** The win that the player asked for when it was saved as unresolved. */
  claimed: Result | null;
  terms: Terms | null;
  creditSpent: boolean;
  missedCards: boolean;
  /** The `seq` of the newest card when the player said that a shuffle follows, or 0. */
  shuffleAfter: number;
  /** Bets that were set once this round was decided. A second deal among its cards was played for these. */
  nextBets: readonly Money[] | null;
  createdAt: Moment;
};

export type CardEntry = Card & { roundId: string; deleted: boolean };

export type StepType =
  | "add"
  | "edit"
  | "delete"
  | "move"
  | "split"
  | "unsplit"
  | "double"
  | "insurance"
  | "surrender"
  | "answer"
  | "stake"
  | "finishRound"
  | "correctRound"
  | "removeRound"
  | "newShoe"
  | "removeShoe"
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
    /** Whether that round was finished before the step. */
    finished: boolean;
    /** The shoes that must be in memory for the inverse to apply. */
    shoeIds: string[];
    card?: Pick<Card, "row" | "rank">;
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
