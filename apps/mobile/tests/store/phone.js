import AsyncStorage from "@react-native-async-storage/async-storage";
import { localAds } from "@/services/ads";
import { localBilling } from "@/services/billing";
import { isVip, selectEntitlement } from "@/state/entitlement/selectors";
import { watchRewardedAd } from "@/state/entitlement/thunks";
import { openStore } from "@/state/openStore";
import { continueAsGuest } from "@/state/profile/thunks";
import { openDatabase } from "@/storage/openDatabase";
import { preferences } from "@/storage/preferences";
import { findEntitlement } from "@/storage/profiles";
import { diskOf, killProcess, resetDatabases } from "../fakes/sqlite";
import { playOn } from "./play";

export const HOUR = 60 * 60 * 1000;
export const DAY = 24 * HOUR;
export { STAKE } from "./play";
// biome-ignore format: one list
export const TABLES = ["accounts", "profiles", "entitlements", "ruleSets", "sessions", "shoes", "rounds", "cards", "undoActions"];

beforeEach(() => jest.useFakeTimers({ doNotFake: ["nextTick"] }));
afterEach(() => jest.clearAllTimers());

export const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

export const byId = (records) =>
  Object.fromEntries(
    Object.entries(records).map(([table, list]) => [
      table,
      [...list].sort((a, b) => (a.id < b.id ? -1 : 1)),
    ]),
  );

/** The real store and database, with a clock, a disk and services that a test controls. Not yet launched. */
export async function makePhone(bytes) {
  jest.clearAllTimers();
  await AsyncStorage.clear();
  await resetDatabases();
  let ids = 0;
  const now = () => phone.time;

  const phone = {
    disk: diskOf("records.db", bytes),
    time: Date.UTC(2026, 0, 15, 12),
    offline: false,
    adBehaviour: null,
    billingBehaviour: null,
    /** Methods that replace the local billing service's own. */
    billing: {},
    identity: { isSetUp: false },
    shared: [],

    async launch() {
      const database = await openDatabase();
      phone.database = database;
      phone.ads = localAds(async () => phone.adBehaviour);
      phone.store = await openStore({
        database,
        preferences,
        ads: phone.ads,
        billingFor: (profileId) => ({
          ...localBilling({
            readStored: () =>
              database.read((select) => findEntitlement(select, profileId)),
            behaviour: async () => phone.billingBehaviour,
            now,
          }),
          ...phone.billing,
        }),
        identity: phone.identity,
        isOffline: async () => phone.offline,
        shareCsv: async (name, text) => void phone.shared.push({ name, text }),
        now,
        newId: () => `${bytes ? "later" : "id"}-${++ids}`,
      });
    },
    /** Kills the app with whatever it had not yet written, and launches it again. */
    async crash() {
      jest.clearAllTimers();
      killProcess();
      phone.disk.life = Infinity;
      await phone.launch();
    },
    async restart() {
      await phone.database.flush();
      await phone.crash();
    },

    run: (action) => phone.store.dispatch(action),
    state: () => phone.store.getState(),
    records: () => byId(phone.state().records),
    plan: () => selectEntitlement(phone.state()),
    credits: () => phone.plan().credits,
    isVip: () => isVip(phone.plan(), phone.time),
    steps: () => phone.state().records.undoActions.length,
    onDisk: () =>
      Object.fromEntries(
        TABLES.map((table) => [
          table,
          phone.disk.rows(`SELECT * FROM ${table} ORDER BY id`),
        ]),
      ),
    async stored() {
      await phone.database.flush();
      return phone.onDisk();
    },

    async watchAd() {
      const outcome = phone.run(watchRewardedAd());
      await pass(3000);
      return outcome;
    },
  };
  return Object.assign(phone, playOn(phone));
}

/** A guest at the table of a new session. */
export async function atTable(settings) {
  const phone = await makePhone();
  await phone.launch();
  await phone.run(continueAsGuest());
  phone.start(settings);
  await phone.database.flush();
  return phone;
}
