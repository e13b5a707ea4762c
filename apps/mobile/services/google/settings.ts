import { Platform } from "react-native";

export const ISSUER =
  process.env.EXPO_PUBLIC_GOOGLE_ISSUER || "https://accounts.google.com";

// Not read from the discovery document: a popup has to open straight after the tap.
export const AUTHORIZATION_ENDPOINT = `${ISSUER}/o/oauth2/v2/auth`;

export const LONGEST_ANSWER_MS = 10_000;

export const CLIENT_ID = Platform.select({
  ios: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
  android: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
  web: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
});
