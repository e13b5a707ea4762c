/** Keeps signs, ranges and cards in left-to-right order inside Arabic or Hebrew text. */
export const leftToRight = (text: string) => `\u2066${text}\u2069`;

/** Lets text take its direction from its own letters, even in an empty field. */
export const ownDirection = (text: string) => `\u2068${text}\u2069`;
