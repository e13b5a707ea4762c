import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Has a phone's screen reader say the text when it appears or changes. A browser does that for `role="alert"`. */
export function useAnnouncement(text: string | undefined) {
  useEffect(() => {
    if (text && process.env.EXPO_OS !== "web")
      AccessibilityInfo.announceForAccessibilityWithOptions(text, {
        queue: true,
      });
  }, [text]);
}
