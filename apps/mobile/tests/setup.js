jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock.js"),
);
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
// quick-crypto has node:crypto's API.
jest.mock("react-native-quick-crypto", () => require("node:crypto"));
jest.mock("expo-sqlite", () => require("./fakes/sqlite.js"));
// jest-expo poses as Expo Go.
jest.mock("expo/src/environment/ExpoGo", () => ({
  isRunningInExpoGo: () => false,
  getExpoGoProjectConfig: () => null,
}));
