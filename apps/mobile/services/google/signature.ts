import { fetchDiscoveryAsync } from "expo-auth-session";
import { createLocalJWKSet } from "jose/jwks/local";
import { compactVerify } from "jose/jws/compact/verify";
import { decodeJwt } from "jose/jwt/decode";
import type { Claims } from "./claims";
import { ISSUER } from "./settings";

export async function verifiedClaims(
  idToken: string,
): Promise<Claims | undefined> {
  const { discoveryDocument } = await fetchDiscoveryAsync(ISSUER);
  if (!discoveryDocument?.jwks_uri) throw new Error("The issuer lists no keys");
  const response = await fetch(discoveryDocument.jwks_uri);
  const keys = createLocalJWKSet(await response.json());
  try {
    await compactVerify(idToken, keys, { algorithms: ["RS256"] });
    return decodeJwt(idToken);
  } catch {
    return undefined;
  }
}
