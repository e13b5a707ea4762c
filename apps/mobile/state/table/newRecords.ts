import { betsOf, type Deal, type Decks, emptyDeal } from "@blackjack/rules";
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
    startedAt: now(),
    closedAt: null,
  };
}

export const nextBets = ({ defaultStake, boxes }: Session) =>
  betsOf({ stake: defaultStake, boxes });

/** The deal's cards, if it has any, are records of their own. */
export function newRound(
  { newId, now }: Dependencies,
  session: Session,
  shoe: Shoe,
  number: number,
  { cards: _cards, ...deal }: Deal = emptyDeal(nextBets(session)),
): Round {
  return {
    ...deal,
    id: newId(),
    sessionId: session.id,
    shoeId: shoe.id,
    number,
    result: null,
    stake: session.defaultStake,
    payout: null,
    claimed: null,
    terms: null,
    creditSpent: false,
    missedCards: false,
    shuffleAfter: 0,
    nextBets: null,
    createdAt: now(),
  };
}
