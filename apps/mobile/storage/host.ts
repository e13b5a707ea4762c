/** What the place the app runs in needs around its database. A phone runs one copy of the app. */
export const host = {
  /** Resolves once this copy of the app may open the records. */
  claim: async () => {},
  isWaitingForClaim: () => false,
  relaunch: (launchAgain: () => void, _path?: string) => launchAgain(),
  /** Whether a relaunch restarts the database and keeps what was queued for it. */
  relaunchMendsSaving: false,
  mostFailedWrites: Infinity,
};
