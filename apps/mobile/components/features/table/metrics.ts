/**
 * The Table's heights add up to 616: the top bar, three rows of a strip and two
 * lines of keys, the advice and the dock. Only the keys grow on a taller screen.
 */
export const STRIP_HEIGHT = 44;
export const ADVICE_HEIGHT = 78;
export const CARD_WIDTH = 38;
export const KEY_GAP = 2;
export const GUTTER = 4;
