import { useLocales } from "expo-localization";
import { createInstance } from "i18next";
import {
  createContext,
  type ReactNode,
  useContext,
  useMemo,
  useState,
} from "react";
import { I18nextProvider } from "react-i18next";
import { type Formats, formatsFor } from "@/lib/format";
import {
  LANGUAGES,
  type LanguageCode,
  resolveLanguage,
  type Strings,
} from "./languages";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: Strings };
  }
}

type Spoken = {
  /** A language code, or "system". */
  choice: string;
  choose(choice: string): void;
  code: LanguageCode;
  formats: Formats;
};

const SpokenContext = createContext<Spoken | null>(null);

function translatorFor(code: LanguageCode) {
  const instance = createInstance();
  instance.init({
    lng: code,
    fallbackLng: false,
    resources: { [code]: { translation: LANGUAGES[code].strings() } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return instance;
}

export function LanguageProvider({
  saved,
  children,
}: {
  saved: string;
  children: ReactNode;
}) {
  const [choice, choose] = useState(saved);
  const { code, locale } = resolveLanguage(
    choice,
    useLocales().map(({ languageTag }) => languageTag),
  );
  const translator = useMemo(() => translatorFor(code), [code]);
  const spoken = useMemo(
    () => ({
      choice,
      choose,
      code,
      formats: formatsFor(locale, !!LANGUAGES[code].rightToLeft),
    }),
    [choice, code, locale],
  );
  return (
    <I18nextProvider i18n={translator}>
      <SpokenContext value={spoken}>{children}</SpokenContext>
    </I18nextProvider>
  );
}

export function useLanguage(): Spoken {
  const spoken = useContext(SpokenContext);
  if (!spoken) throw new Error("LanguageProvider is missing");
  return spoken;
}

export const useFormats = () => useLanguage().formats;
