import type { Money, Play, ResultName } from "@blackjack/rules";
import type { LitTone, ToneName } from "@/theme/tokens";

export const PLAY_TONES: Record<Play, LitTone> = {
  hit: "green",
  stand: "blue",
  double: "gold",
  split: "plum",
  surrender: "red",
};

export const RESULT_TONES: Record<ResultName, ToneName> = {
  win: "green",
  blackjack: "green",
  loss: "red",
  push: "neutral",
  satOut: "neutral",
  surrender: "red",
  unresolved: "gold",
};

export function toneOfChange(amount: Money): ToneName {
  if (amount === 0) return "neutral";
  return amount > 0 ? "green" : "red";
}
