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
  es: { name: "Español", latin: true, strings: () => require("./locales/es.json") },
  pt: { name: "Português", latin: true, strings: () => require("./locales/pt.json") },
  fr: { name: "Français", latin: true, strings: () => require("./locales/fr.json") },
  de: { name: "Deutsch", latin: true, strings: () => require("./locales/de.json") },
  it: { name: "Italiano", latin: true, strings: () => require("./locales/it.json") },
  nl: { name: "Nederlands", latin: true, strings: () => require("./locales/nl.json") },
  sv: { name: "Svenska", latin: true, strings: () => require("./locales/sv.json") },
  pl: { name: "Polski", latin: true, strings: () => require("./locales/pl.json") },
  cs: { name: "Čeština", latin: true, strings: () => require("./locales/cs.json") },
  ro: { name: "Română", latin: true, strings: () => require("./locales/ro.json") },
  el: { name: "Ελληνικά", strings: () => require("./locales/el.json") },
  ru: { name: "Русский", strings: () => require("./locales/ru.json") },
  uk: { name: "Українська", strings: () => require("./locales/uk.json") },
  tr: { name: "Türkçe", latin: true, strings: () => require("./locales/tr.json") },
  ar: { name: "العربية", rightToLeft: true, strings: () => require("./locales/ar.json") },
  he: { name: "עברית", rightToLeft: true, strings: () => require("./locales/he.json") },
  hi: { name: "हिन्दी", strings: () => require("./locales/hi.json") },
  th: { name: "ไทย", strings: () => require("./locales/th.json") },
  vi: { name: "Tiếng Việt", latin: true, strings: () => require("./locales/vi.json") },
  id: { name: "Bahasa Indonesia", latin: true, strings: () => require("./locales/id.json") },
  ja: { name: "日本語", strings: () => require("./locales/ja.json") },
  ko: { name: "한국어", strings: () => require("./locales/ko.json") },
  "zh-Hans": { name: "简体中文", strings: () => require("./locales/zh-Hans.json") },
  "zh-Hant": { name: "繁體中文", strings: () => require("./locales/zh-Hant.json") },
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
