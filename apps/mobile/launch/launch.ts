import { v7 as uuid } from "uuid";
import { type LocalAds, localAds } from "@/services/ads";
import { localBilling } from "@/services/billing";
import { isOffline } from "@/services/connectivity";
import { googleIdentity } from "@/services/google/identity";
import { keepRecords } from "@/services/install";
import { shareCsv } from "@/services/shareFile";
import type { Store } from "@/state/makeStore";
import { openStore } from "@/state/openStore";
import { selectActiveSession } from "@/state/session/selectors";
import { type Failure, failureOf } from "@/storage/failures";
import { host } from "@/storage/host";
import { closeDatabase, openDatabase } from "@/storage/openDatabase";
import { preferences } from "@/storage/preferences";
import { findEntitlement } from "@/storage/profiles";

/** A reloading page lets go of the records well within this time. */
const OTHER_TAB_MS = 700;
const STALLED_MS = 5000;

export type Launch =
  { store: Store; ads: LocalAds; failure?: undefined } | { failure: Failure };

/** The browser may put this to the user, who should have records worth keeping by then. */
function keepRecordsOnceASessionStarts({ getState, subscribe }: Store) {
  const atLaunch = selectActiveSession(getState())?.id;
  const unsubscribe = subscribe(() => {
    const session = selectActiveSession(getState());
    if (!session || session.id === atLaunch) return;
    unsubscribe();
    keepRecords();
  });
}

/** The one place that picks the real storage and services. */
async function assemble() {
  const database = await openDatabase();
  const now = () => Date.now();
  const ads = localAds(() => preferences.get("localAds"));
  const store = await openStore({
    database,
    preferences,
    ads,
    billingFor: (profileId) =>
      localBilling({
        readStored: () =>
          database.read((select) => findEntitlement(select, profileId)),
        behaviour: () => preferences.get("localBilling"),
        now,
      }),
    identity: googleIdentity,
    isOffline,
    shareCsv,
    now,
    // Time-ordered ids keep the database's indexes appending at their ends.
    newId: () => uuid(),
  });
  keepRecordsOnceASessionStarts(store);
  return { store, ads };
}

let early: ReturnType<typeof assemble> | undefined;

/** Reads the records alongside the first render. The first launch takes it from there, and reports any failure. */
export function launchEarly() {
  early = assemble();
  early.catch(() => {});
}

/** `onWaiting` hears why a launch that may yet succeed is taking long. */
export async function launch(
  onWaiting: (reason: Failure) => void,
): Promise<Launch> {
  const otherTab = setTimeout(() => {
    if (host.isWaitingForClaim()) onWaiting({ kind: "otherTab" });
  }, OTHER_TAB_MS);
  const stalled = setInterval(() => {
    if (!host.isWaitingForClaim()) onWaiting({ kind: "stalled" });
  }, STALLED_MS);
  const assembling = early ?? assemble();
  early = undefined;
  try {
    return await assembling;
  } catch (error) {
    await closeDatabase();
    return { failure: failureOf(error) };
  } finally {
    clearTimeout(otherTab);
    clearInterval(stalled);
  }
}
