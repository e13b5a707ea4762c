import { type Pips, pipsOf, type Rank } from "../ranks";
import { isTwoCard21, pairOf, totalOf } from "../totals";
import {
  type ChartRow,
  chartCell,
  chartCellAt,
  offeredIn,
  type Play,
} from "./chart";
import { type Ask, askingOf, type Position } from "./questions";
import type { TableRules } from "./tableRules";

/** No supported table splits a box further. */
const MOST_HANDS = 4;

/** What about the hand itself, at any table, rules out a better play than the advised one. */
export type Obstacle =
  | "doubleNeedsTwoCards"
  | "surrenderTooLate"
  | "fourHands"
  | "splitAceGetsOneCard"
  | "alreadyDoubled";

type Reading = { play: Play; row: ChartRow; obstacle: Obstacle | null };

export type Advice =
  | { state: "needsUpcard" | "needsCard" | "blackjack" | "bust"; spot: Spot }
  | PlayAdvice;
export type PlayAdvice = Reading & { state: "play"; spot: Spot; upcard: Pips };

/** One hand against the dealer, with all that bears on how it may be played. */
export type Spot = {
  cards: readonly Rank[];
  doubled: boolean;
  /** The hand began as one of two aces that were split. */
  splitAce: boolean;
  /** More than one once this hand's box has been split. */
  handsInBox: number;
  upcard: Rank | undefined;
};

export function positionOf(
  { cards, handsInBox }: Spot,
  upcard: Pips,
): Position {
  const { best, soft } = totalOf(cards);
  return { total: best, soft, handsInBox, upcard };
}

/** Asks only about the rules that it comes to. */
export function readChart(
  { cards, doubled, splitAce }: Spot,
  { total, soft, handsInBox, upcard }: Position,
  ask: Ask,
): Reading {
  const byTotal: ChartRow = { kind: soft ? "soft" : "hard", figure: total };
  if (doubled)
    return { play: "stand", row: byTotal, obstacle: "alreadyDoubled" };

  const pair = pairOf(cards);
  const byPair: ChartRow | null = pair && { kind: "pair", figure: pair };
  // A split ace can't hit, so it is resplit even where the chart hits A,A.
  if (splitAce)
    return byPair?.figure === 1 && ask("rsa") && ask("maxHands")
      ? { play: "split", row: byPair, obstacle: null }
      : { play: "stand", row: byTotal, obstacle: "splitAceGetsOneCard" };

  const row = byPair && ask("maxHands") ? byPair : byTotal;
  const cell = chartCell(row, upcard, ask);
  const [best = cell[0], fallback = best] = offeredIn(cell, ask);
  const outOfHands =
    byPair &&
    handsInBox >= MOST_HANDS &&
    chartCell(byPair, upcard, ask).includes("split");
  const reading = (play: Play, obstacle: Obstacle | null = null): Reading => ({
    play,
    row,
    obstacle: outOfHands ? "fourHands" : obstacle,
  });

  const drawn = cards.length > 2;
  const split = handsInBox > 1;
  if (best === "surrender" && (drawn || split))
    return reading(fallback, "surrenderTooLate");
  if (best === "double" && drawn)
    return reading(fallback, "doubleNeedsTwoCards");
  if (best === "double" && split && !ask("das")) return reading(fallback);
  return reading(best);
}

export function adviceFor(spot: Spot, rules: TableRules): Advice {
  const { cards, doubled, handsInBox } = spot;
  if (totalOf(cards).best > 21) return { state: "bust", spot };
  if (handsInBox === 1 && isTwoCard21(cards))
    return { state: "blackjack", spot };
  if (!spot.upcard) return { state: "needsUpcard", spot };
  if (cards.length < (doubled ? 3 : 2)) return { state: "needsCard", spot };

  const upcard = pipsOf(spot.upcard);
  const at = positionOf(spot, upcard);
  const { play, row, obstacle } = readChart(spot, at, askingOf(rules, at));
  return { state: "play", spot, play, row, obstacle, upcard };
}

/** Whether the cell for this hand is where its advice comes from. */
export function isOnChart(
  { play, row, upcard, obstacle }: PlayAdvice,
  rules: TableRules,
): boolean {
  if (obstacle === "alreadyDoubled" || obstacle === "splitAceGetsOneCard")
    return false;
  return chartCellAt(row, upcard, rules).includes(play);
}

/** What the dealer offers under an ace, before the hand is played. Basic strategy declines both. */
export function offerToDecline(
  { cards, doubled, handsInBox, upcard }: Spot,
  { bjPayout }: TableRules,
): "insurance" | "evenMoney" | null {
  if (upcard !== "A" || cards.length !== 2 || handsInBox > 1 || doubled)
    return null;
  // Insuring a blackjack comes to even money only where it pays 3:2.
  return isTwoCard21(cards) && bjPayout === "3:2" ? "evenMoney" : "insurance";
}
