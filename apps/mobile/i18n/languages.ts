import type en from "./locales/en.json";

export type Strings = typeof en;

type Language = {
  name: string;
  /** League Spartan covers Latin scripts only. */
  latin?: true;
  rightToLeft?: true;
  /** Evaluated only when the language is used. */
  strings: () => object;
};

// biome-ignore format: a table
const TABLE = {
  en: { name: "English", latin: true, strings: () => require("./locales/en.json") },
} satisfies Record<string, Language>;

export type LanguageCode = keyof typeof TABLE;
export const LANGUAGES: Record<LanguageCode, Language> = TABLE;
export const LANGUAGE_CODES = Object.keys(TABLE) as LanguageCode[];

/** Older Android versions report the retired codes of Hebrew and Indonesian. */
const RETIRED: Record<string, string> = { iw: "he", in: "id" };

function codeOf(tag: string): LanguageCode | undefined {
  const [language = ""] = tag.toLowerCase().split("-");
  const traditional = /-(hant|tw|hk|mo)\b/i.test(tag) && !/-hans\b/i.test(tag);
  const wanted =
    language === "zh"
      ? `zh-${traditional ? "Hant" : "Hans"}`
      : (RETIRED[language] ?? language);
  return LANGUAGE_CODES.find((code) => code === wanted);
}

/**
 * The language for a saved choice (a code, or "system"), and the locale for
 * its numbers and dates: the system's own variant of it where there is one.
 */
export function resolveLanguage(
  choice: string,
  systemTags: readonly string[],
): { code: LanguageCode; locale: string } {
  const code = [choice, ...systemTags].map(codeOf).find(Boolean) ?? "en";
  const variant = systemTags
    .find((tag) => codeOf(tag) === code)
    ?.match(/^[a-z]+(-[A-Z][a-z]{3})?(-[A-Z]{2}|-\d{3})?/);
  return { code, locale: variant?.[0] ?? code };
}
