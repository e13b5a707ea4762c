import type { Money, Play, Result } from "@blackjack/rules";
import type { RowName } from "@/storage/schema";
import type { ToneName } from "@/theme/tokens";

export const PLAY_TONES: Record<Play, ToneName> = {
  hit: "green",
  stand: "blue",
  double: "gold",
  split: "plum",
  surrender: "red",
};

export const RESULT_TONES: Record<Result, ToneName> = {
  win: "green",
  blackjack: "green",
  loss: "red",
  push: "blue",
  surrender: "red",
  unresolved: "gold",
};

export const ROW_TONES: Record<RowName, ToneName> = {
  dealer: "gold",
  me: "blue",
  others: "plum",
};

export function toneOfChange(amount: Money): ToneName {
  if (amount === 0) return "neutral";
  return amount > 0 ? "green" : "red";
}
