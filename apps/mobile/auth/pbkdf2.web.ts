const HASH_BITS = 256;

const hex = (bytes: Uint8Array) =>
  Array.from(bytes, (byte) => byte.toString(16).padStart(2, "0")).join("");

export const canHash = () => true;

export function randomHex(bytes: number): string {
  return hex(crypto.getRandomValues(new Uint8Array(bytes)));
}

export async function pbkdf2Hex(
  password: string,
  salt: string,
  iterations: number,
): Promise<string> {
  const text = new TextEncoder();
  const key = await crypto.subtle.importKey(
    "raw",
    text.encode(password),
    "PBKDF2",
    false,
    ["deriveBits"],
  );
  const settings = {
    name: "PBKDF2",
    hash: "SHA-256",
    salt: text.encode(salt),
    iterations,
  };
  return hex(
    new Uint8Array(await crypto.subtle.deriveBits(settings, key, HASH_BITS)),
  );
}
