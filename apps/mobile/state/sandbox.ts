import { FIRST_RULES, MONEY_UNIT } from "@blackjack/rules";
import type { Dependencies } from "./dependencies";
import { everyRuleMarked } from "./draft/confirmations";
import { draftChanged } from "./draft/slice";
import { makeStore, type Store } from "./makeStore";
import { newProfileEdits } from "./profile/thunks";
import { recordsEdited } from "./records/slice";
import { startSession } from "./session/thunks";

const absent = (): never => {
  throw new Error("The sandbox has no services");
};

/** A store with a practice session, handed nothing through which it could write, show an ad or read the real plan. */
export function makeSandbox(): Store {
  let ids = 0;
  const dependencies: Dependencies = {
    database: {
      save() {},
      watch() {},
      flush: absent,
      read: absent,
    },
    preferences: { get: absent, set: absent, remove: absent },
    ads: {
      showRewarded: absent,
      showInterstitial: absent,
      showAppOpen: absent,
    },
    identity: { isSetUp: false, signIn: absent },
    billingFor: absent,
    isOffline: absent,
    shareCsv: absent,
    now: Date.now,
    newId: () => String(++ids),
  };
  const store = makeStore(dependencies);
  store.dispatch(
    recordsEdited(
      newProfileEdits(dependencies, {
        kind: "guest",
        externalId: null,
        email: null,
      }),
    ),
  );
  store.dispatch(
    draftChanged({ ...FIRST_RULES, confirmed: everyRuleMarked(true) }),
  );
  store.dispatch(
    startSession({
      name: "",
      startBalance: 500 * MONEY_UNIT,
      defaultStake: 10 * MONEY_UNIT,
    }),
  );
  return store;
}
