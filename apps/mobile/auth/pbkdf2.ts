import { isRunningInExpoGo } from "expo";

const HASH_BYTES = 32;

// Loaded on first use: Expo Go lacks the native module, and requiring it there is fatal.
const library = (): typeof import("react-native-quick-crypto") =>
  require("react-native-quick-crypto");

export const canHash = () => !isRunningInExpoGo();

export function randomHex(bytes: number): string {
  return library().randomBytes(bytes).toString("hex");
}

export function pbkdf2Hex(
  password: string,
  salt: string,
  iterations: number,
): Promise<string> {
  return new Promise((resolve, reject) =>
    library().pbkdf2(
      password,
      salt,
      iterations,
      HASH_BYTES,
      "sha256",
      (error, key) => (key ? resolve(key.toString("hex")) : reject(error)),
    ),
  );
}
