import type { AuthRequest, AuthRequestConfig } from "expo-auth-session";
import type { Claims } from "./claims";

export type GoogleFlow = {
  requestOptions(): Pick<
    AuthRequestConfig,
    "redirectUri" | "responseType" | "usePKCE"
  >;
  /** Undefined for a missing or unsound ID token. Rejects when a request fails. */
  readClaims(
    request: AuthRequest,
    reply: Record<string, string>,
  ): Promise<Claims | undefined>;
};
