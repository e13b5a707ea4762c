import { ResponseType } from "expo-auth-session";
import type { GoogleFlow } from "./flowTypes";

// Google's code flow for the web needs a client secret, which a static site can't keep.
export const googleFlow: GoogleFlow = {
  requestOptions: () => ({
    redirectUri: `${window.location.origin}/oauth.html`,
    responseType: ResponseType.IdToken,
    usePKCE: false,
  }),

  async readClaims(_request, { id_token: idToken }) {
    if (!idToken) return;
    const { verifiedClaims } = await import("./signature");
    return verifiedClaims(idToken);
  },
};
