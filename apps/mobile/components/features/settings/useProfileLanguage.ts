import { useEffect } from "react";
import { useLanguage } from "@/i18n/LanguageProvider";
import { useAppDispatch, useAppSelector } from "@/state/hooks";
import { selectProfile } from "@/state/profile/selectors";
import { saveLanguage } from "@/state/profile/thunks";

/** A profile brings its language along when it signs in, even if that is the system's. */
export function useProfileLanguage() {
  const dispatch = useAppDispatch();
  const { choice, choose } = useLanguage();
  const saved = useAppSelector((state) => selectProfile(state)?.language);
  useEffect(() => {
    if (!saved || saved === choice) return;
    choose(saved);
    dispatch(saveLanguage(saved));
  }, [saved, choice, choose, dispatch]);
}
