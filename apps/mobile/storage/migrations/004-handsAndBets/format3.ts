import type { Card, Money, Result, Terms } from "@blackjack/rules";

/** A round as format 3 stored it, with two facts of its session. */
export type OldRound = {
  id: string;
  shoeId: string;
  number: number;
  result: Result | null;
  stake: Money;
  payout: Money | null;
  claimed: Result | null;
  /** How many bets were netted into `stake`, where that was known. */
  nettedStakes: number | null;
  /** JSON: for each hand, the outcome that the player set. */
  chosenOutcomes: string;
  /** JSON: for each hand, whether it was doubled. */
  doubled: string;
  currentHand: number;
  bjPayout: Terms["bjPayout"] | null;
  shuffleAfter: number;
  createdAt: number;
  h17: number;
  defaultStake: Money;
};

export type OldCard = Card & { roundId: string; deleted: number };

export const OLD_ROUNDS = `SELECT rounds.*, h17, defaultStake FROM rounds
  JOIN sessions ON sessions.id = sessionId JOIN ruleSets ON ruleSets.id = ruleSetId`;

/** Each round's cards in order, without the deleted ones. */
export function byRound(cards: readonly OldCard[]): Map<string, Card[]> {
  const lists = new Map<string, Card[]>();
  for (const card of cards
    .filter(({ deleted }) => !deleted)
    .sort((a, b) => a.seq - b.seq))
    lists.set(card.roundId, [...(lists.get(card.roundId) ?? []), card]);
  return lists;
}
