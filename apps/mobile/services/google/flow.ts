import {
  exchangeCodeAsync,
  fetchDiscoveryAsync,
  ResponseType,
} from "expo-auth-session";
import type { Claims } from "./claims";
import type { GoogleFlow } from "./flowTypes";
import { phoneRedirectUri } from "./redirect";
import { ISSUER } from "./settings";

export const googleFlow: GoogleFlow = {
  requestOptions: () => ({
    redirectUri: phoneRedirectUri(),
    responseType: ResponseType.Code,
    usePKCE: true,
  }),

  // The system's sheet covers the app, shows its own errors and has a Cancel button.
  awaitUser: (reply) => reply,

  async readClaims({ clientId, redirectUri, codeVerifier }, { code }) {
    if (!code || !codeVerifier) return;
    const { idToken } = await exchangeCodeAsync(
      {
        clientId,
        redirectUri,
        code,
        extraParams: { code_verifier: codeVerifier },
      },
      await fetchDiscoveryAsync(ISSUER),
    );
    return idToken ? decodePayload(idToken) : undefined;
  },
};

// Straight from the token endpoint, TLS stands in for the signature (OpenID Connect Core 1.0, 3.1.3.7).
function decodePayload(idToken: string): Claims | undefined {
  const [, payload = ""] = idToken.split(".");
  const base64 = payload
    .replace(/-/g, "+")
    .replace(/_/g, "/")
    .padEnd(Math.ceil(payload.length / 4) * 4, "=");
  try {
    const bytes = Uint8Array.from(atob(base64), (char) => char.charCodeAt(0));
    return { ...JSON.parse(new TextDecoder().decode(bytes)) };
  } catch {
    return undefined;
  }
}
