/** The product's name is not translated. */
export const APP_NAME = { first: "Blackjack", rest: "Card Counting Tool" };
