import type { host as phoneHost } from "./host";

const LOCK = "blackjack.records";
/** A reloading page lets go of the lock well within this time. */
const PATIENCE_MS = 700;

let claimed: Promise<void> | null = null;

export const host: typeof phoneHost = {
  canStore: () => window.isSecureContext,

  /** Only one tab can open the database, so this waits for the others to close. */
  claim(onWaiting) {
    claimed ??= new Promise((resolve, reject) => {
      const timer = setTimeout(onWaiting, PATIENCE_MS);
      navigator.locks
        .request(LOCK, () => {
          clearTimeout(timer);
          resolve();
          return new Promise(() => {});
        })
        .catch(reject);
    });
    return claimed;
  },

  // expo-sqlite's worker never recovers from a failed start.
  relaunch: () => window.location.reload(),
};
