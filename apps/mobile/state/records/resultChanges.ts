import type { Edit, Records, Round } from "@/storage/schema";
import { applyEdits } from "./edits";

/** A round that is added has nothing before, and one that is removed has nothing after. */
export type ResultChange = { sessionId: string; before?: Round; after?: Round };

/** The rounds whose result or payout these edits change. */
export function resultChanges(
  records: Records,
  edits: readonly Edit[],
): ResultChange[] {
  const own = edits.filter(({ table }) => table === "rounds");
  const { rounds } = applyEdits(records, own);
  const ids = own.flatMap((edit) =>
    edit.op === "shift" ? [] : edit.op === "put" ? edit.record.id : edit.id,
  );
  return [...new Set(ids)].flatMap((id) => {
    const before = records.rounds.find((round) => round.id === id);
    const after = rounds.find((round) => round.id === id);
    const saved = [before, after].find((round) => round?.result);
    const same =
      before?.result === after?.result && before?.payout === after?.payout;
    return saved && !same ? { sessionId: saved.sessionId, before, after } : [];
  });
}
