import type { Result } from "../round/payout";
import { type Rows, resultNameOf } from "../round/rows";

export type GapReason = "missedCards" | "unresolved" | "satOut" | "fewCards";

/** Why a round leaves its shoe incomplete. While it is open, only the player's own mark does. */
export function gapsIn(
  { result, missedCards }: { result: Result | null; missedCards: boolean },
  rows: Rows,
): GapReason[] {
  const marked: GapReason[] = missedCards ? ["missedCards"] : [];
  if (!result) return marked;
  const name = resultNameOf(result, rows);
  if (name === "unresolved" || name === "satOut") return [...marked, name];
  return rows.hands.flat().length < 2 ? [...marked, "fewCards"] : marked;
}
