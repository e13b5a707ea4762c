import { fetchDiscoveryAsync, ResponseType } from "expo-auth-session";
import { within } from "@/lib/within";
import type { GoogleFlow } from "./flowTypes";
import { ISSUER, LONGEST_ANSWER_MS } from "./settings";

// Google's code flow for the web needs a client secret, which a static site can't keep.
export const googleFlow: GoogleFlow = {
  requestOptions: () => ({
    redirectUri: `${window.location.origin}/oauth.html`,
    responseType: ResponseType.IdToken,
    usePKCE: false,
  }),

  // A page can't see into its popup, so it asks the issuer for something itself.
  awaitUser: (reply) =>
    Promise.race([
      reply,
      within(LONGEST_ANSWER_MS, fetchDiscoveryAsync(ISSUER)).then(() => reply),
    ]),

  async readClaims(_request, { id_token: idToken }) {
    if (!idToken) return;
    const { verifiedClaims } = await import("./signature");
    return verifiedClaims(idToken);
  },
};
