import { useEffect } from "react";
import { useLanguage } from "@/i18n/LanguageProvider";
import { useAppDispatch, useAppSelector } from "@/state/hooks";
import { selectProfile } from "@/state/profile/selectors";
import { saveLanguage } from "@/state/profile/thunks";

/** A profile that has chosen a language brings it along when it signs in. */
export function useProfileLanguage() {
  const dispatch = useAppDispatch();
  const { choice, choose } = useLanguage();
  const saved = useAppSelector(
    (state) => selectProfile(state)?.language ?? "system",
  );
  useEffect(() => {
    if (saved === "system" || saved === choice) return;
    choose(saved);
    dispatch(saveLanguage(saved));
  }, [saved, choice, choose, dispatch]);
}
