import type { NativeIntent } from "expo-router";
import { phoneRedirectUri } from "../services/google/redirect";

// Android also hands Google's redirect to the router, which has no screen for it.
export const redirectSystemPath: NativeIntent["redirectSystemPath"] = ({
  path,
  initial,
}) => {
  if (!path.startsWith(phoneRedirectUri())) return path;
  return initial ? "/" : null;
};
