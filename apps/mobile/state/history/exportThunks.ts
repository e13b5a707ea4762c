import { csvHeader, csvRounds } from "@/lib/csv";
import type { Database } from "@/storage/database";
import { type Place, readRoundsAfter } from "@/storage/roundLines";
import type { Session } from "@/storage/schema";
import { canPay, selectEntitlement } from "../entitlement/selectors";
import { oneAtATime } from "../oneAtATime";
import { selectProfileId } from "../profile/selectors";

/** Each page is read in a turn of its own, so saves are not held up. */
export const ROUNDS_PER_PAGE = 2000;

async function csvOf(database: Database, profileId: string, only?: Session) {
  const lastSession = only?.number ?? Number.MAX_SAFE_INTEGER;
  const pageAfter = (place: Place) =>
    database.read((select) =>
      readRoundsAfter(select, profileId, place, lastSession, ROUNDS_PER_PAGE),
    );
  let text = csvHeader();
  let rounds = await pageAfter({ session: only?.number ?? 0, number: 0 });
  for (let last = rounds.at(-1); last; last = rounds.at(-1)) {
    text += csvRounds(rounds);
    rounds = await pageAfter(last);
  }
  return text;
}

/** One session, or all of them. */
export const exportCsv = (only?: Session) =>
  oneAtATime<"done" | "needsPlan" | "failed">(
    "export",
    async (_dispatch, getState, { now, shareCsv, database }) => {
      if (!canPay(selectEntitlement(getState()), now())) return "needsPlan";
      try {
        await shareCsv(
          only
            ? `blackjack-session-${only.number}.csv`
            : "blackjack-history.csv",
          await csvOf(database, selectProfileId(getState()), only),
        );
        return "done";
      } catch {
        return "failed";
      }
    },
  );
