import { RANKS } from "@blackjack/rules";

/** Two lines of seven places. The 10 takes two of them. */
export const KEY_LINES = [RANKS.slice(0, 7), RANKS.slice(7)];
