import { StorageError } from "./failures";
import type { host as phoneHost } from "./host";

const LOCK = "blackjack.records";

let isWaiting = false;

/** Only one tab can open the database, so this waits for the others to close. */
const holdLock = () =>
  new Promise<void>((resolve, reject) => {
    navigator.locks
      .request(LOCK, () => {
        resolve();
        return new Promise(() => {});
      })
      .catch(reject);
  });

export const host: typeof phoneHost = {
  async claim() {
    if (!window.isSecureContext)
      throw new StorageError("insecure", `${location.origin} is not secure`);
    isWaiting = true;
    try {
      await Promise.all([navigator.storage.getDirectory(), holdLock()]);
    } catch (error) {
      throw new StorageError("privateWindow", String(error));
    } finally {
      isWaiting = false;
    }
  },

  isWaitingForClaim: () => isWaiting,

  // expo-sqlite's worker never recovers from a failed start.
  relaunch: (_launchAgain, path) =>
    path ? window.location.replace(path) : window.location.reload(),
  relaunchMendsSaving: true,
  // A write that finds no room throws through SQLite's WebAssembly and leaks its stack, which overflows after some 840.
  mostFailedWrites: 250,
};
