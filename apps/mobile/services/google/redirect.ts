import Constants from "expo-constants";
import { Platform } from "react-native";

// Google takes the application id as the scheme, followed by a single slash.
export function phoneRedirectUri(): string {
  const applicationId = Platform.select({
    ios: Constants.expoConfig?.ios?.bundleIdentifier,
    android: Constants.expoConfig?.android?.package,
  });
  return `${applicationId}:/oauth`;
}
