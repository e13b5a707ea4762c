import type { Edit, Shoe } from "@/storage/schema";
import type { Dependencies } from "../dependencies";
import { put, set, shift } from "../records/edits";
import { newShoe } from "./newRecords";
import type { RoundView } from "./roundView";

/** Closes a shoe and adds one right after it, which is open if that one was. */
export function shuffleAfter(
  dependencies: Dependencies,
  { id, sessionId, index, decks, closedAt }: Shoe,
) {
  const added = newShoe(dependencies, sessionId, index + 1, decks);
  const shoe = { ...added, startedAt: closedAt ?? added.startedAt, closedAt };
  return {
    shoe,
    edits: [
      set("shoes", id, { closedAt: shoe.startedAt }),
      shift("shoes", sessionId, shoe.index, 1),
      put("shoes", shoe),
    ],
  };
}

/** A round that leaves its shoe without having been played hands the missed-cards mark to its neighbour there. */
export function markLeftBehind({ round, shoeRounds }: RoundView): Edit[] {
  if (!round.missedCards) return [];
  const place = shoeRounds.indexOf(round);
  const heir = shoeRounds[place - 1] ?? shoeRounds[place + 1];
  return [
    set("rounds", round.id, { missedCards: false }),
    ...(heir ? [set("rounds", heir.id, { missedCards: true })] : []),
  ];
}
