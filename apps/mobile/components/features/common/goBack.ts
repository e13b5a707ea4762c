import { router } from "expo-router";

/** A screen that was opened by its address has nothing behind it. */
export function goBack() {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}
