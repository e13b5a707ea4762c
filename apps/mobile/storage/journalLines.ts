import type { Edit } from "./schema";

/** One action's edits. They take the count of all edits in `progress` from one number to the other. */
export type Pending = { from: number; to: number; edits: readonly Edit[] };

/** `format` is the version of the tables whose columns the edits name. */
export const lineOf = (format: number, pending: Pending) =>
  `${JSON.stringify({ format, ...pending })}\n`;

function parsed(line: string): (Pending & { format: number }) | null {
  try {
    // Format 3 kept all of its edits on one line, with only `from` beside them.
    const {
      format = 3,
      from,
      edits,
      to = from + edits.length,
    } = JSON.parse(line);
    return Array.isArray(edits) && from < to
      ? { format, from, to, edits }
      : null;
  } catch {
    return null;
  }
}

/** What the journal's copies hold beyond the `written` edits. Each is read up to its first bad line. */
export function unwritten(
  copies: readonly string[],
  format: number,
  written: number,
) {
  const actions: Pending[] = [];
  let isWhole = true;
  for (const copy of copies)
    for (const line of copy.split("\n").filter(Boolean).map(parsed)) {
      const from = actions.at(-1)?.to ?? written;
      if (line && line.to <= from) continue;
      if (line?.format !== format || line.from > from) {
        isWhole = false;
        break;
      }
      const edits = line.edits.slice(from - line.from);
      actions.push({ from, to: line.to, edits });
    }
  return { actions, isWhole };
}
