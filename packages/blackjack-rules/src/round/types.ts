import type { Rank } from "../ranks";
import type { Money, Result } from "./payout";
import type { CardPlace } from "./rows";

/** `seq` orders a round's cards as they were entered. */
export type Card = CardPlace & { id: string; rank: Rank; seq: number };

export type Outcome = Exclude<Result, "unresolved">;

/** One of my hands. Its cards are those whose `handIndex` is its place in the list. */
export type Hand = {
  box: number;
  /** The card of the pair that this hand was split with. */
  splitCard: Pick<Card, "id" | "rank"> | null;
  /** The `seq` of my newest card when the double was marked, which tells a mend whose double it is. */
  doubledAfter: number | null;
  /** Set by the player, in place of what the cards give. */
  outcome: Outcome | null;
  /** The player has said that it was neither doubled nor surrendered. */
  playedPlain: boolean;
};

/** "won" and "lost" are the player's word, for when the dealer's second card isn't recorded. */
export type Insurance = "none" | "taken" | "won" | "lost";

/** What the player does with their hands between cards. */
export type Move =
  | { kind: "split" | "double" | "toNextHand" }
  | { kind: "select"; hand: number };

/** `after` is the `seq` of my newest card at the time. */
export type TimedMove = Move & { after: number };

/** One round as it was dealt, played and bet. */
export type Deal = {
  /** In order, and without those that were deleted. */
  cards: readonly Card[];
  /** In playing order, box by box. Every box has at least one. */
  hands: readonly Hand[];
  /** For each box, before doubling or splitting. */
  bets: readonly Money[];
  insurance: Insurance;
  /** Gained or lost on side bets and anything else. */
  extra: Money;
  /** The hand that the player last chose, and the `seq` of my newest card then. */
  pick: { hand: number; after: number } | null;
  /** Moves made for a second deal whose cards are still in this one. */
  heldMoves: readonly TimedMove[];
  /** The player has said that all of these cards belong together. */
  oneDeal: boolean;
};

/** What the player puts down for a round. */
export type Wager = { stake: Money; boxes: number };
