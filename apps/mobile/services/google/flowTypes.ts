import type { AuthRequest, AuthRequestConfig } from "expo-auth-session";
import type { Claims } from "./claims";

export type GoogleFlow = {
  requestOptions(): Pick<
    AuthRequestConfig,
    "redirectUri" | "responseType" | "usePKCE"
  >;
  /** The user may take any time. Rejects if the issuer is what they are waiting for. */
  awaitUser<T>(reply: Promise<T>): Promise<T>;
  /** Undefined for a missing or unsound ID token. Rejects when a request fails. */
  readClaims(
    request: AuthRequest,
    reply: Record<string, string>,
  ): Promise<Claims | undefined>;
};
