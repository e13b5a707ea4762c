import type { TableRules } from "../strategy/tableRules";
import { cardsIn, handAt, withRoomAt } from "./hands";
import { pickedHand, selectedHand } from "./selection";
import type { Card, Deal } from "./types";

/** A card that couldn't be recorded when it was tapped. */
export type LateCard = Omit<Card, "handIndex"> & {
  /** The player's pick and the selected box at the time. */
  pick: Deal["pick"];
  box: number | null;
  /** The ids of my later cards that the player picked a hand for, since a deal keeps only the last pick. */
  chosen: readonly string[];
};

const isSamePick = (a: Deal["pick"], b: Deal["pick"]) =>
  a?.hand === b?.hand && a?.after === b?.after;

/** Takes note of the card of mine that has just been entered while this one waits. */
export function afterMyCard<Late extends Omit<LateCard, "id">>(
  late: Late,
  deal: Deal,
): Late {
  const mine = cardsIn(deal, "me");
  const newest = mine.pop();
  const picked =
    pickedHand({ ...deal, cards: mine }) !== null &&
    !isSamePick(late.pick, deal.pick);
  return newest && picked
    ? { ...late, chosen: [...late.chosen, newest.id] }
    : late;
}

/**
 * Puts a card back where it was first tapped. One of mine takes its turn, so my later cards are
 * dealt again after it, except those that the player put in another hand than the selected one.
 */
export function insertCard(
  deal: Deal,
  { pick, box, chosen, ...card }: LateCard,
  rules: TableRules,
): Deal {
  const spread = withRoomAt(deal, card.seq, 1);
  const cardsBefore = (seq: number) =>
    spread.cards.filter((each) => each.seq < seq);
  const cards = cardsBefore(card.seq);
  const later = spread.cards.slice(cards.length);
  if (card.row !== "me")
    return {
      ...spread,
      cards: [...cards, { ...card, handIndex: 0 }, ...later],
    };

  const lastPick = isSamePick(pick, deal.pick)
    ? pick
    : spread.pick && {
        ...spread.pick,
        after: Math.max(spread.pick.after, card.seq),
      };
  const handAfter = (dealt: readonly Card[], seq: number) =>
    selectedHand(
      {
        ...spread,
        cards: dealt,
        pick: lastPick && lastPick.after < seq ? lastPick : pick,
      },
      rules,
    );

  // A split since then has renumbered the hands.
  const inTurn = Math.min(handAfter(cards, card.seq), deal.hands.length - 1);
  const firstOfBox = deal.hands.findIndex((hand) => hand.box === box);
  const strays = firstOfBox >= 0 && handAt(deal, inTurn).box !== box;
  cards.push({ ...card, handIndex: strays ? firstOfBox : inTurn });
  for (const next of later) {
    const { id, row, seq, handIndex } = next;
    const followed =
      row === "me" &&
      !chosen.includes(id) &&
      handIndex === handAfter(cardsBefore(seq), seq);
    cards.push(followed ? { ...next, handIndex: handAfter(cards, seq) } : next);
  }
  return { ...spread, cards, pick: lastPick };
}
