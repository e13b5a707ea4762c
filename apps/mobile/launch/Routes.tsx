import {
  DarkTheme,
  DefaultTheme,
  LocaleProvider,
  Stack,
  ThemeProvider,
} from "expo-router";
import { useProfileLanguage } from "@/components/features/settings/useProfileLanguage";
import { ScreenStack, WITH_KEYS } from "@/components/layout/ScreenStack";
import { useAppSelector } from "@/state/hooks";
import { selectProfile } from "@/state/profile/selectors";
import { useSkin } from "@/theme/useSkin";

export function Routes() {
  const { dark, page, rightToLeft } = useSkin();
  const signedIn = useAppSelector((state) => !!selectProfile(state));
  const base = dark ? DarkTheme : DefaultTheme;
  useProfileLanguage();
  return (
    <ThemeProvider
      value={{ ...base, colors: { ...base.colors, background: page } }}
    >
      <LocaleProvider direction={rightToLeft ? "rtl" : "ltr"}>
        <ScreenStack>
          {/* Its layout guards it, so that "/" always leads somewhere. */}
          <Stack.Screen name="(play)" />
          <Stack.Protected guard={!signedIn}>
            <Stack.Screen name="(entry)" />
          </Stack.Protected>
          <Stack.Screen name="tutorial" options={WITH_KEYS} />
        </ScreenStack>
      </LocaleProvider>
    </ThemeProvider>
  );
}
