export { runsOf, type Totals, totalsOf } from "./groups";
export { minutesPlayed } from "./length";
export { type Review, type ReviewedRound, reviewOf } from "./review";
