import AsyncStorage from "@react-native-async-storage/async-storage";

type Key =
  | "profileId"
  | "language"
  | "lastAppOpenAdAt"
  | "recordsFile"
  | "recordsSetAside"
  | "recordsCreated"
  | "localAds"
  | "localBilling";

/** Settings of this device. No record is kept here. */
export const preferences = {
  get: (key: Key) => AsyncStorage.getItem(`blackjack.${key}`),
  set: (key: Key, value: string) =>
    AsyncStorage.setItem(`blackjack.${key}`, value),
  remove: (key: Key) => AsyncStorage.removeItem(`blackjack.${key}`),
};

export type Preferences = typeof preferences;
