import type { Vault } from "./vault";

/** What the place the app runs in needs around its database. A phone runs one copy of the app. */
export const host = {
  canStore: () => true,
  claim: async (_onWaiting: () => void) => {},
  guardUnsaved: (_vault: Vault) => {},
  relaunch: (launchAgain: () => void) => launchAgain(),
};
