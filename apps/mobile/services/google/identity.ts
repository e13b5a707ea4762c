import { AuthRequest, Prompt } from "expo-auth-session";
import { randomUUID } from "expo-crypto";
import { TimedOut, within } from "@/lib/within";
import { type Identity, identityFromClaims } from "./claims";
import { googleFlow } from "./flow";
import {
  AUTHORIZATION_ENDPOINT,
  CLIENT_ID,
  ISSUER,
  LONGEST_ANSWER_MS,
} from "./settings";

export type IdentityProblem =
  | "cancelled"
  | "refused"
  | "invalidToken"
  | "popupBlocked"
  | "timedOut"
  | "failed";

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
      if (error instanceof TimedOut) return { problem: "timedOut" };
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
  const result = await googleFlow.awaitUser(
    request.promptAsync({
      authorizationEndpoint: AUTHORIZATION_ENDPOINT,
    }),
  );
  if (result.type === "error") {
    const isRefusal = result.error?.code === "access_denied";
    return { problem: isRefusal ? "refused" : "failed" };
  }
  if (result.type !== "success") return { problem: "cancelled" };

  const claims = await within(
    LONGEST_ANSWER_MS,
    googleFlow.readClaims(request, result.params),
  );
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
