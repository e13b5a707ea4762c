import { v7 as uuid } from "uuid";
import { type LocalAds, localAds } from "@/services/ads";
import { localBilling } from "@/services/billing";
import { isOffline } from "@/services/connectivity";
import { googleIdentity } from "@/services/google/identity";
import { shareCsv } from "@/services/shareFile";
import { makeStore, type Store } from "@/state/makeStore";
import { resumeProfile } from "@/state/profile/thunks";
import { host } from "@/storage/host";
import { NewerRecordsError, openDatabase } from "@/storage/openDatabase";
import { preferences } from "@/storage/preferences";
import { findEntitlement } from "@/storage/profiles";

export type Trouble = "otherTab" | "newer" | "damaged" | "insecure";
export type Launch =
  { store: Store; ads: LocalAds; trouble?: undefined } | { trouble: Trouble };

/** The one place that picks the real storage and services. */
export async function launch(onWaiting: () => void): Promise<Launch> {
  if (!host.canStore()) return { trouble: "insecure" };
  try {
    await host.claim(onWaiting);
    const database = await openDatabase();
    const now = () => Date.now();
    const ads = localAds(() => preferences.get("localAds"));
    const store = makeStore({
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
    await store.dispatch(resumeProfile());
    return { store, ads };
  } catch (error) {
    return {
      trouble: error instanceof NewerRecordsError ? "newer" : "damaged",
    };
  }
}
