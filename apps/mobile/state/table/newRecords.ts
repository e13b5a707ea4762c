import type { Decks } from "@blackjack/rules";
import type { Round, Session, Shoe } from "@/storage/schema";
import type { Dependencies } from "../dependencies";

export function newShoe(
  { newId, now }: Dependencies,
  sessionId: string,
  index: number,
  decks: Decks,
): Shoe {
  return {
    id: newId(),
    sessionId,
    index,
    decks,
    missedCards: false,
    startedAt: now(),
    closedAt: null,
  };
}

export function newRound(
  { newId, now }: Dependencies,
  session: Session,
  shoe: Shoe,
  number: number,
): Round {
  return {
    id: newId(),
    sessionId: session.id,
    shoeId: shoe.id,
    number,
    stake: session.defaultStake,
    nettedStakes: 1,
    chosenOutcomes: [],
    result: null,
    claimed: null,
    payout: null,
    bjPayout: null,
    creditSpent: false,
    doubled: [false],
    currentHand: 0,
    shuffleAfter: false,
    createdAt: now(),
  };
}
