import { hideAsync, preventAutoHideAsync } from "expo-splash-screen";
import { useEffect } from "react";
import { AdPlaceholder } from "@/components/features/ads/AdPlaceholder";
import { LanguageProvider } from "@/i18n/LanguageProvider";
import { Appearance } from "@/launch/Appearance";
import { LaunchTrouble } from "@/launch/LaunchTrouble";
import { Routes } from "@/launch/Routes";
import { useLaunch } from "@/launch/useLaunch";
import { StoreProvider } from "@/state/StoreProvider";

export const unstable_settings = { anchor: "(play)" };

preventAutoHideAsync();

export default function RootLayout() {
  const app = useLaunch();
  const ready = app !== null;

  useEffect(() => {
    if (ready) hideAsync();
  }, [ready]);

  if (!app) return null;
  const { launched, language, retry } = app;
  return (
    <LanguageProvider saved={language}>
      <Appearance>
        {launched.trouble ? (
          <LaunchTrouble trouble={launched.trouble} onRetry={retry} />
        ) : (
          <StoreProvider store={launched.store}>
            <Routes />
            <AdPlaceholder ads={launched.ads} />
          </StoreProvider>
        )}
      </Appearance>
    </LanguageProvider>
  );
}
