import { isWin, type Result } from "./payout";

export const FULL_CREDITS = 3;

/**
 * The credits left when a round's result changes, and whether the round then
 * holds a spent credit. Null when a win can't be paid for.
 */
export function creditsAfter(
  { credits, vip }: { credits: number; vip: boolean },
  round: { result: Result | null; creditSpent: boolean },
  next: Result | null,
): { credits: number; creditSpent: boolean } | null {
  if (isWin(round.result) === isWin(next))
    return { credits, creditSpent: round.creditSpent };
  if (vip) return { credits, creditSpent: false };
  if (isWin(next))
    return credits > 0 ? { credits: credits - 1, creditSpent: true } : null;
  return {
    credits: Math.min(FULL_CREDITS, credits + (round.creditSpent ? 1 : 0)),
    creditSpent: false,
  };
}
