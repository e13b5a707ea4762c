import { pbkdf2Hex, randomHex } from "./pbkdf2";

/** OWASP's figure for PBKDF2 with SHA-256. */
const ITERATIONS = 600_000;
const SALT_BYTES = 16;

type Hashed = { passwordHash: string; salt: string; iterations: number };

/** Hashed for an unknown email, so that it takes as long as a wrong password. */
const NO_ACCOUNT: Hashed = {
  passwordHash: "",
  salt: "none",
  iterations: ITERATIONS,
};

export async function hashPassword(password: string): Promise<Hashed> {
  const salt = randomHex(SALT_BYTES);
  return {
    passwordHash: await pbkdf2Hex(password, salt, ITERATIONS),
    salt,
    iterations: ITERATIONS,
  };
}

export async function passwordMatches(
  password: string,
  stored: Hashed = NO_ACCOUNT,
): Promise<boolean> {
  return (
    (await pbkdf2Hex(password, stored.salt, stored.iterations)) ===
    stored.passwordHash
  );
}
