import type { Money } from "../round";

/** `net` is of the confirmed rounds alone. */
export type Totals = {
  net: Money;
  roundCount: number;
  unresolvedCount: number;
};

export function totalsOf(parts: readonly Totals[]): Totals {
  const totals = { net: 0, roundCount: 0, unresolvedCount: 0 };
  for (const { net, roundCount, unresolvedCount } of parts) {
    totals.net += net;
    totals.roundCount += roundCount;
    totals.unresolvedCount += unresolvedCount;
  }
  return totals;
}

/** Groups neighbours that share a key, so the order of the records is kept. */
export function runsOf<T, Key>(
  records: readonly T[],
  keyOf: (record: T) => Key,
) {
  const runs: { key: Key; records: [T, ...T[]] }[] = [];
  for (const record of records) {
    const key = keyOf(record);
    const last = runs.at(-1);
    if (last?.key === key) last.records.push(record);
    else runs.push({ key, records: [record] });
  }
  return runs;
}
