/** What the place the app runs in needs around its database. A phone runs one copy of the app. */
export const host = {
  canStore: () => true,
  claim: async (_onWaiting: () => void) => {},
  relaunch: (launchAgain: () => void) => launchAgain(),
};
