import { readSessionBefore } from "@/storage/history";
import type { Session } from "@/storage/schema";
import type { Thunk } from "../makeStore";
import { queries } from "../queries";
import { drop, put, set } from "../records/edits";
import { profileOpened, recordsEdited, recordsTrimmed } from "../records/slice";
import { newRound } from "../table/newRecords";
import { selectLatestSession } from "./selectors";

const sessionsChanged = () => queries.util.invalidateTags(["sessions"]);

export const correctSession =
  (id: string, fields: Pick<Session, "name" | "startBalance">): Thunk =>
  (dispatch) => {
    dispatch(recordsEdited([set("sessions", id, fields)]));
    dispatch(sessionsChanged());
  };

/** Carries on with the latest session, in the shoe that it ended in. */
export const reopenSession =
  (id: string): Thunk =>
  (dispatch, getState, dependencies) => {
    const session = selectLatestSession(getState());
    if (session?.id !== id || session.status === "active") return;
    dispatch(recordsTrimmed());
    const { shoes, undoActions } = getState().records;
    const shoe = shoes.reduce((a, b) => (a.index > b.index ? a : b));
    dispatch(
      recordsEdited([
        set("sessions", id, { status: "active", endedAt: null }),
        set("shoes", shoe.id, { closedAt: null }),
        put(
          "rounds",
          newRound(dependencies, session, shoe, session.roundCount + 1),
        ),
        // The inverse of a mend made since the end knows nothing of this round.
        ...undoActions.map((step) => drop("undoActions", step.id)),
      ]),
    );
  };

/**
 * The database removes its shoes, rounds and cards with it, and no credit comes
 * back. Rejects, with nothing changed, if the records can't be read.
 */
export const deleteSession =
  (session: Session): Thunk<Promise<void>> =>
  async (dispatch, getState, { database }) => {
    const before = await database.read((select) =>
      readSessionBefore(select, session),
    );
    const wasLatest = selectLatestSession(getState())?.id === session.id;
    dispatch(
      recordsEdited([
        drop("sessions", session.id),
        drop("ruleSets", session.ruleSetId),
      ]),
    );
    const { profiles, entitlements } = getState().records;
    dispatch(
      wasLatest
        ? profileOpened({ profiles, entitlements, ...before })
        : recordsTrimmed(),
    );
    dispatch(sessionsChanged());
  };
