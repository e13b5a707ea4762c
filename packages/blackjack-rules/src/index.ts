export { PIPS, type Pips, pipsLabel, pipsOf, RANKS, type Rank } from "./ranks";
export * from "./records";
export * from "./round";
export * from "./shoe";
export * from "./strategy";
export { isTwoCard21, totalOf } from "./totals";
