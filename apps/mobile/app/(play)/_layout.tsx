import { Stack } from "expo-router";
import { NO_HEADER } from "@/components/features/launch/Routes";
import { useAppSelector } from "@/state/hooks";
import { selectProfile } from "@/state/profile/selectors";
import { selectActiveSession } from "@/state/records/selectors";

export const unstable_settings = { anchor: "index" };

export default function PlayLayout() {
  const signedIn = useAppSelector((state) => !!selectProfile(state));
  const playing = useAppSelector((state) => !!selectActiveSession(state));
  // A phone keeps a leaving screen mounted while it slides away, and it must show nothing of the profile.
  if (!signedIn) return null;
  return (
    <Stack screenOptions={NO_HEADER}>
      <Stack.Screen name="index" />
      <Stack.Protected guard={playing}>
        {/* A thumb on the first column of keys must not start the swipe back. */}
        <Stack.Screen name="table" options={{ gestureEnabled: false }} />
        <Stack.Screen name="rules" />
      </Stack.Protected>
    </Stack>
  );
}
