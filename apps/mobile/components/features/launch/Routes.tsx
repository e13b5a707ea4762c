import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from "expo-router";
import { useAppSelector } from "@/state/hooks";
import { selectProfile } from "@/state/profile/selectors";
import { useSkin } from "@/theme/useSkin";
import { useProfileLanguage } from "../settings/useProfileLanguage";

export const NO_HEADER = { headerShown: false };

export function Routes() {
  const { dark, page } = useSkin();
  const signedIn = useAppSelector((state) => !!selectProfile(state));
  const base = dark ? DarkTheme : DefaultTheme;
  useProfileLanguage();
  return (
    <ThemeProvider
      value={{ ...base, colors: { ...base.colors, background: page } }}
    >
      <Stack screenOptions={NO_HEADER}>
        <Stack.Protected guard={signedIn}>
          <Stack.Screen name="(play)" />
        </Stack.Protected>
        <Stack.Protected guard={!signedIn}>
          <Stack.Screen name="(entry)" />
        </Stack.Protected>
        <Stack.Screen name="tutorial" />
      </Stack>
    </ThemeProvider>
  );
}
