import { Redirect, Stack } from "expo-router";
import { ScreenStack, WITH_KEYS } from "@/components/layout/ScreenStack";
import { useAppSelector } from "@/state/hooks";
import { selectProfile } from "@/state/profile/selectors";

export const unstable_settings = { anchor: "index" };

export default function PlayLayout() {
  const signedIn = useAppSelector((state) => !!selectProfile(state));
  if (!signedIn) return <Redirect href="/sign-in" />;
  return (
    <ScreenStack>
      <Stack.Screen name="index" />
      <Stack.Screen name="table" options={WITH_KEYS} />
      <Stack.Screen name="round" options={WITH_KEYS} />
    </ScreenStack>
  );
}
