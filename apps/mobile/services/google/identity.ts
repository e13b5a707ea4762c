import { AuthRequest, Prompt } from "expo-auth-session";
import { randomUUID } from "expo-crypto";
import { identityFromClaims } from "./claims";
import { googleFlow } from "./flow";
import { AUTHORIZATION_ENDPOINT, CLIENT_ID, ISSUER } from "./settings";

export type IdentityProblem =
  "cancelled" | "refused" | "invalidToken" | "popupBlocked" | "failed";

export type Identity = { subject: string; email: string };

type SignInOutcome =
  | { identity: Identity; problem?: undefined }
  | { problem: IdentityProblem; identity?: undefined };

export type IdentityService = {
  isSetUp: boolean;
  signIn(): Promise<SignInOutcome>;
};

export const googleIdentity: IdentityService = {
  isSetUp: Boolean(CLIENT_ID),

  async signIn() {
    if (!CLIENT_ID) return { problem: "failed" };
    try {
      return await askGoogle(CLIENT_ID);
    } catch (error) {
      return { problem: isPopupBlocked(error) ? "popupBlocked" : "failed" };
    }
  },
};

async function askGoogle(clientId: string): Promise<SignInOutcome> {
  const nonce = randomUUID();
  const request = new AuthRequest({
    ...googleFlow.requestOptions(),
    clientId,
    scopes: ["openid", "email"],
    prompt: Prompt.SelectAccount,
    state: randomUUID(),
    extraParams: { nonce },
  });
  const result = await request.promptAsync({
    authorizationEndpoint: AUTHORIZATION_ENDPOINT,
  });
  if (result.type === "error") {
    const isRefusal = result.error?.code === "access_denied";
    return { problem: isRefusal ? "refused" : "failed" };
  }
  if (result.type !== "success") return { problem: "cancelled" };

  const claims = await googleFlow.readClaims(request, result.params);
  const expected = { issuer: ISSUER, clientId, nonce, nowMs: Date.now() };
  const identity = claims && identityFromClaims(claims, expected);
  return identity ? { identity } : { problem: "invalidToken" };
}

function isPopupBlocked(error: unknown): boolean {
  return (
    error instanceof Error &&
    "code" in error &&
    error.code === "ERR_WEB_BROWSER_BLOCKED"
  );
}
