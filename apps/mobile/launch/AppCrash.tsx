import type { ErrorBoundaryProps } from "expo-router";
import { Crash } from "@/components/features/trouble/ScreenCrash";
import { LanguageProvider } from "@/i18n/LanguageProvider";
import { Appearance } from "./Appearance";

/** For an error outside every screen. Trying again starts the app afresh on the open records. */
export function AppCrash(props: ErrorBoundaryProps) {
  return (
    <LanguageProvider saved="system">
      <Appearance>
        <Crash {...props} />
      </Appearance>
    </LanguageProvider>
  );
}
