/** Keeps signs, ranges and cards in left-to-right order inside Arabic or Hebrew text. */
export const leftToRight = (text: string) => `\u2066${text}\u2069`;
