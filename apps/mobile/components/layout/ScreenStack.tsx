import { Stack } from "expo-router";
import { type ComponentProps, type ReactNode, useLayoutEffect } from "react";
import { strayTaps } from "../ui/tap/strayTaps";

/** For a screen with card keys: a thumb on their first column must not start the swipe back. */
export const WITH_KEYS = { gestureEnabled: false };

// iOS 26 would otherwise swipe back from anywhere on a screen.
const OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

/** How the swipe back and the browser's Back arrive. */
const SYSTEM_BACKS = ["POP", "RESET"];

const LISTENERS: ComponentProps<typeof Stack>["screenListeners"] = {
  blur: strayTaps.screenChanged,
  beforeRemove({ data }) {
    if (SYSTEM_BACKS.includes(data.action.type)) strayTaps.asked();
    strayTaps.screenChanged();
  },
};

/** A stack of screens that draw their own top bars. Only a screen with options of its own needs listing. */
export function ScreenStack({ children }: { children?: ReactNode }) {
  useLayoutEffect(() => strayTaps.screenChanged, []);
  return (
    <Stack screenOptions={OPTIONS} screenListeners={LISTENERS}>
      {children}
    </Stack>
  );
}
