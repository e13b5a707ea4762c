import {
  DarkTheme,
  DefaultTheme,
  Redirect,
  Stack,
  ThemeProvider,
} from "expo-router";
import type { ReactNode } from "react";
import { useProfileLanguage } from "@/components/features/settings/useProfileLanguage";
import { useAppSelector } from "@/state/hooks";
import { selectProfile } from "@/state/profile/selectors";
import { selectActiveSession } from "@/state/session/selectors";
import { useSkin } from "@/theme/useSkin";

/** Unguarded, so that "/" always leads somewhere. */
const HOME = "(play)/index";
const ENTRY = ["sign-in", "email", "create"];
const PLAY = [
  "new-session",
  "new-rules",
  "history",
  "session",
  "round",
  "paywall",
  "settings",
  "language",
  "help",
];

const useSignedIn = () => useAppSelector((state) => !!selectProfile(state));

/** A phone keeps a leaving screen mounted while it slides away, and it must show nothing of the profile. */
function WhileSignedIn({
  name,
  children,
}: {
  name: string;
  children: ReactNode;
}) {
  if (useSignedIn()) return children;
  return name === HOME && <Redirect href="/sign-in" />;
}

/** One stack for every screen: React passes through some 65 components for each navigator above a tapped key. */
export function Routes() {
  const { dark, page } = useSkin();
  const signedIn = useSignedIn();
  const playing = useAppSelector((state) => !!selectActiveSession(state));
  const base = dark ? DarkTheme : DefaultTheme;
  useProfileLanguage();
  return (
    <ThemeProvider
      value={{ ...base, colors: { ...base.colors, background: page } }}
    >
      <Stack
        screenOptions={{ headerShown: false }}
        screenLayout={({ route, children }) =>
          route.name.startsWith("(play)") ? (
            <WhileSignedIn name={route.name}>{children}</WhileSignedIn>
          ) : (
            children
          )
        }
      >
        <Stack.Screen name={HOME} />
        <Stack.Protected guard={signedIn}>
          {PLAY.map((name) => (
            <Stack.Screen key={name} name={`(play)/${name}`} />
          ))}
        </Stack.Protected>
        <Stack.Protected guard={playing}>
          {/* A thumb on the first column of keys must not start the swipe back. */}
          <Stack.Screen
            name="(play)/table"
            options={{ gestureEnabled: false }}
          />
          <Stack.Screen name="(play)/rules" />
        </Stack.Protected>
        <Stack.Protected guard={!signedIn}>
          {ENTRY.map((name) => (
            <Stack.Screen key={name} name={`(entry)/${name}`} />
          ))}
        </Stack.Protected>
        <Stack.Screen name="tutorial" />
      </Stack>
    </ThemeProvider>
  );
}
