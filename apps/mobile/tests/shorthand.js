const ROWS = { d: "dealer", m: "me", o: "others" };

/** The card that "d6", "mA" or "o10" is short for. Any other tap has none. */
export function cardOf(tap) {
  const [, row, rank] = tap.match(/^([dmo])([\dAJQK]+)$/) ?? [];
  return row && { row: ROWS[row], rank };
}

/** A line of test ids, with cards short for their keys. */
export const testIdsOf = (taps) =>
  taps
    .trim()
    .split(" ")
    .map((tap) => {
      const card = cardOf(tap);
      return card ? `key-${card.row}-${card.rank}` : tap;
    });
