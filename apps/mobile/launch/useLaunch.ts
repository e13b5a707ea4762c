import Feather from "@expo/vector-icons/Feather";
import { LeagueSpartan_400Regular } from "@expo-google-fonts/league-spartan/400Regular";
import { LeagueSpartan_700Bold } from "@expo-google-fonts/league-spartan/700Bold";
import { useFonts } from "expo-font";
import { router } from "expo-router";
import { useEffect, useState } from "react";
import { host } from "@/storage/host";
import { closeDatabase } from "@/storage/openDatabase";
import { preferences } from "@/storage/preferences";
import { FONTS } from "@/theme/tokens";
import { type Launch, launch } from "./launch";

const FONT_FILES = {
  [FONTS.regular]: LeagueSpartan_400Regular,
  [FONTS.bold]: LeagueSpartan_700Bold,
  ...Feather.font,
};

/** Null until the fonts, the saved language and the records are ready for the first paint. */
export function useLaunch() {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const [language, setLanguage] = useState<string | null>(null);
  const [launched, setLaunched] = useState<Launch | null>(null);
  const [start] = useState(
    () => () => launch((failure) => setLaunched({ failure })).then(setLaunched),
  );

  useEffect(() => {
    start();
    preferences
      .get("language")
      .catch(() => null)
      .then((saved) => setLanguage(saved ?? "system"));
  }, [start]);

  const relaunch = (path?: "/") =>
    host.relaunch(async () => {
      // A launch that failed has closed its file, and one that is slow is still using it.
      if (!launched?.failure) {
        if (path) router.dismissTo(path);
        await closeDatabase();
      }
      setLaunched(null);
      start();
    }, path);

  if (!launched || !language || !(fontsLoaded || fontError)) return null;
  return { launched, language, relaunch };
}
