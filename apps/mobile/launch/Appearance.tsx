import { StatusBar } from "expo-status-bar";
import { type ReactNode, useEffect } from "react";
import { Direction } from "@/components/ui/Direction";
import { layout } from "@/components/ui/Panel";
import { Toasts } from "@/components/ui/Toasts";
import { StrayTapGuard } from "@/components/ui/tap/StrayTapGuard";
import { useLanguage } from "@/i18n/LanguageProvider";
import { LANGUAGES } from "@/i18n/languages";
import { SkinProvider } from "@/theme/useSkin";

/** Gives every screen the chosen language's script and direction, with no restart. */
export function Appearance({ children }: { children: ReactNode }) {
  const { code } = useLanguage();
  const { latin = false, rightToLeft = false } = LANGUAGES[code];

  useEffect(() => {
    if (process.env.EXPO_OS === "web") document.documentElement.lang = code;
  }, [code]);

  return (
    <SkinProvider latin={latin} rightToLeft={rightToLeft}>
      <Direction dir={rightToLeft ? "rtl" : "ltr"} style={layout.fill}>
        {children}
        <Toasts />
      </Direction>
      <StrayTapGuard />
      <StatusBar style="auto" />
    </SkinProvider>
  );
}
