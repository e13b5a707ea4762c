import { adviceFor, type Spot } from "../strategy/advice";
import type { KnownRules, TableRules } from "../strategy/tableRules";
import {
  cardsIn,
  cardsOfHand,
  myNewestCard,
  myNewestSeq,
  spotOf,
  withHand,
} from "./hands";
import { isBust, secondDealStart } from "./progress";
import {
  handAfter,
  pickedHand,
  pickHand,
  selectedHand,
  withPickMovedOn,
} from "./selection";
import { opensWithPair, splitHand } from "./splits";
import type { Card, Deal, Move, TimedMove } from "./types";

/** A card of mine goes to the selected hand. */
export function addCard(
  deal: Deal,
  card: Omit<Card, "handIndex">,
  rules: TableRules,
): Deal {
  const handIndex = card.row === "me" ? selectedHand(deal, rules) : 0;
  return { ...deal, cards: [...deal.cards, { ...card, handIndex }] };
}

export function advisedPlay(spot: Spot, rules: TableRules) {
  const advice = adviceFor(spot, rules);
  return advice.state === "play" ? advice.play : null;
}

export function canSplit(deal: Deal, rules: TableRules): boolean {
  const selected = selectedHand(deal, rules);
  return (
    cardsOfHand(deal, selected).length === 2 && opensWithPair(deal, selected)
  );
}

/** The hand that Double means: the selected one, or the one whose third card has just moved the selection on. */
export function handToDouble(deal: Deal, rules: TableRules): number | null {
  const selected = selectedHand(deal, rules);
  const spot = spotOf(deal, selected);
  const last = myNewestCard(deal)?.handIndex ?? selected;
  const left = spotOf(deal, last);
  if (
    pickedHand(deal) === null &&
    left.cards.length === 3 &&
    !left.doubled &&
    !isBust(left) &&
    !spot.doubled &&
    advisedPlay(spot, rules) !== "double"
  )
    return last;
  return spot.cards.length >= 2 || spot.doubled ? selected : null;
}

export function markDouble(deal: Deal, index: number, doubled: boolean): Deal {
  return withHand(deal, index, {
    doubledAfter: doubled ? myNewestSeq(deal) : null,
  });
}

/** The start of a second deal whose hand is far enough along for the player's moves to be meant for it. */
export function secondDealInPlay(
  deal: Deal,
  rules: KnownRules,
): Card | undefined {
  const first = secondDealStart(deal, rules);
  if (!first) return;
  const mine = cardsIn(deal, "me");
  const later = mine.filter(({ seq }) => seq >= first.seq).length;
  if (later >= 2 && later < mine.length) return first;
}

/** Records a move, or returns the same deal when there is nothing that it could mean. */
export function makeMove(deal: Deal, move: Move, rules: KnownRules): Deal {
  const picked =
    move.kind === "select" && move.hand < deal.hands.length
      ? pickHand(deal, move.hand)
      : deal;
  if (secondDealInPlay(deal, rules))
    return {
      ...picked,
      heldMoves: [...deal.heldMoves, { ...move, after: myNewestSeq(deal) }],
    };
  switch (move.kind) {
    case "select":
      return picked;
    case "toNextHand": {
      const next = handAfter(deal, rules);
      return next === null ? deal : pickHand(deal, next);
    }
    case "split":
      return canSplit(deal, rules)
        ? splitHand(deal, selectedHand(deal, rules))
        : deal;
    case "double": {
      const index = handToDouble(deal, rules);
      if (index === null) return deal;
      return withPickMovedOn(
        markDouble(deal, index, !spotOf(deal, index).doubled),
        rules,
      );
    }
  }
}

/** Enters cards again, with the moves that were made between them. */
export function replay(
  onto: Deal,
  cards: readonly Card[],
  moves: readonly TimedMove[],
  rules: KnownRules,
): Deal {
  const events = [
    ...cards.map((card) => ({
      at: card.seq,
      apply: (deal: Deal) => addCard(deal, card, rules),
    })),
    ...moves.map((move) => ({
      at: move.after + 0.5,
      apply: (deal: Deal) => makeMove(deal, move, rules),
    })),
  ];
  return events
    .sort((a, b) => a.at - b.at)
    .reduce((deal, { apply }) => apply(deal), onto);
}
