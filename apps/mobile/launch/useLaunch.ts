import { router } from "expo-router";
import { useEffect, useState } from "react";
import { host } from "@/storage/host";
import { closeDatabase } from "@/storage/openDatabase";
import { preferences } from "@/storage/preferences";
import { loadFonts } from "./fonts";
import { type Launch, launch } from "./launch";

/** Null until the fonts, the saved language and the records are ready for the first paint. */
export function useLaunch() {
  const [hasFonts, setHasFonts] = useState(false);
  const [language, setLanguage] = useState<string | null>(null);
  const [launched, setLaunched] = useState<Launch | null>(null);
  const [start] = useState(
    () => () => launch((failure) => setLaunched({ failure })).then(setLaunched),
  );

  useEffect(() => {
    start();
    loadFonts().then(() => setHasFonts(true));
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

  if (!launched || !language || !hasFonts) return null;
  return { launched, language, relaunch };
}
