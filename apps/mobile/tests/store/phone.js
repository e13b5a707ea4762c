import AsyncStorage from "@react-native-async-storage/async-storage";
import { openDatabaseAsync } from "expo-sqlite";
import { localAds } from "@/services/ads";
import { localBilling } from "@/services/billing";
import { isVip, selectEntitlement } from "@/state/entitlement/selectors";
import { watchRewardedAd } from "@/state/entitlement/thunks";
import { makeStore } from "@/state/makeStore";
import { continueAsGuest, resumeProfile } from "@/state/profile/thunks";
import { openDatabase } from "@/storage/openDatabase";
import { preferences } from "@/storage/preferences";
import { findEntitlement } from "@/storage/profiles";
import { makeDisk } from "./disk";
import { playOn } from "./play";

jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn() }));

export { NewerRecordsError, setRecordsAside } from "@/storage/openDatabase";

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
  let ids = 0;
  const files = { "records.db": await makeDisk(bytes) };
  openDatabaseAsync.mockImplementation(async (name) => {
    files[name] ??= await makeDisk();
    return files[name].connect();
  });
  const now = () => phone.time;

  const phone = {
    disk: files["records.db"],
    time: Date.UTC(2026, 0, 15, 12),
    offline: false,
    adBehaviour: null,
    billingBehaviour: null,
    /** Methods that replace the local billing service's own. */
    billing: {},
    shared: [],

    async launch() {
      const database = await openDatabase();
      phone.database = database;
      phone.ads = localAds(async () => phone.adBehaviour);
      phone.store = makeStore({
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
        identity: { isSetUp: false },
        isOffline: async () => phone.offline,
        shareCsv: async (name, text) => void phone.shared.push({ name, text }),
        now,
        newId: () => `${bytes ? "later" : "id"}-${++ids}`,
      });
      await phone.run(resumeProfile());
    },
    /** Kills the app with whatever it had not yet written, and launches it again. */
    async crash() {
      jest.clearAllTimers();
      for (const file of Object.values(files)) file.close();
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
