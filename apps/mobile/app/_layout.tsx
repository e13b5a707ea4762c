import { hideAsync, preventAutoHideAsync } from "expo-splash-screen";
import { useEffect } from "react";
import { Provider } from "react-redux";
import { AdPlaceholder } from "@/components/features/ads/AdPlaceholder";
import { LossToast } from "@/components/features/trouble/LossToast";
import { RelaunchContext } from "@/components/features/trouble/relaunch";
import { ScreenCrash } from "@/components/features/trouble/ScreenCrash";
import { LanguageProvider } from "@/i18n/LanguageProvider";
import { Appearance } from "@/launch/Appearance";
import { LaunchTrouble } from "@/launch/LaunchTrouble";
import { Routes } from "@/launch/Routes";
import { useLaunch } from "@/launch/useLaunch";

export const unstable_settings = {
  anchor: "(play)",
  screenErrorBoundary: ScreenCrash,
};

export { AppCrash as ErrorBoundary } from "@/launch/AppCrash";

preventAutoHideAsync();

export default function RootLayout() {
  const app = useLaunch();
  const ready = app !== null;

  useEffect(() => {
    if (ready) hideAsync();
  }, [ready]);

  if (!app) return null;
  const { launched, language, relaunch } = app;
  return (
    <LanguageProvider saved={language}>
      <Appearance>
        <RelaunchContext value={relaunch}>
          {launched.failure ? (
            <LaunchTrouble {...launched.failure} />
          ) : (
            <Provider store={launched.store}>
              <Routes />
              <AdPlaceholder ads={launched.ads} />
              <LossToast />
            </Provider>
          )}
        </RelaunchContext>
      </Appearance>
    </LanguageProvider>
  );
}
