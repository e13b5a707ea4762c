import { createInstance } from "i18next";
import { LANGUAGE_CODES, LANGUAGES, resolveLanguage } from "./languages";

// Hermes has no plural rules of its own, so the app's polyfill must do the work.
delete Intl.PluralRules;
require("intl-pluralrules");

const flat = (tree, path = "") =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === "string"
      ? [[path + key, value]]
      : flat(value, `${path}${key}.`),
  );
const placeholders = (text) => [...new Set(text.match(/{{.*?}}/g))].sort();
const english = flat(LANGUAGES.en.strings());

test("there are 25 languages", () => {
  expect(LANGUAGE_CODES).toHaveLength(25);
});

describe.each(LANGUAGE_CODES)("%s", (code) => {
  const translation = LANGUAGES[code].strings();
  const strings = Object.fromEntries(flat(translation));

  test("has English's keys and placeholders, in its own plural forms", () => {
    const forms = new Intl.PluralRules(code).resolvedOptions().pluralCategories;
    const wanted = english.flatMap(([key, text]) => {
      if (key.endsWith("_one")) return [];
      const keys = key.endsWith("_other")
        ? forms.map((form) => key.replace(/other$/, form))
        : [key];
      return keys.map((each) => [each, placeholders(text)]);
    });
    const found = Object.entries(strings).map(([key, text]) => [
      key,
      placeholders(text),
    ]);
    expect(Object.fromEntries(found)).toEqual(Object.fromEntries(wanted));
  });

  test("words every count", () => {
    const i18n = createInstance();
    i18n.init({
      lng: code,
      fallbackLng: false,
      initAsync: false,
      resources: { [code]: { translation } },
    });
    for (const count of [0, 1, 2, 5, 11, 21, 100])
      expect(i18n.t("common.rounds", { count })).toContain(String(count));
  });

  // Text takes its direction from its first letter.
  if (LANGUAGES[code].rightToLeft)
    test("starts no sentence with a Latin word, or with a user's text", () => {
      const backwards = Object.values(strings).filter((text) =>
        /^\P{L}*\p{sc=Latin}.*[\p{sc=Arabic}\p{sc=Hebrew}]/u.test(
          text.replace(/{{(?!name|email).*?}}/g, ""),
        ),
      );
      expect(backwards).toEqual([]);
    });

  if (code === "en") return;
  test("is not left in English", () => {
    const same = english
      .filter(([key, text]) => strings[key] === text)
      .map(([, text]) => text);
    expect(
      same.filter((text) => text.replace(/{{.*?}}/g, "").length > 25),
    ).toEqual([]);
    expect(same.length).toBeLessThan(english.length / 6);
  });
});

test.each([
  ["system", ["de-AT"], "de", "de-AT"],
  ["system", ["pt-BR"], "pt", "pt-BR"],
  ["system", ["zh-TW"], "zh-Hant", "zh-TW"],
  ["system", ["zh-Hans-HK"], "zh-Hans", "zh-Hans-HK"],
  ["system", ["fi-FI", "sv-FI"], "sv", "sv-FI"],
  ["system", ["fi-FI"], "en", "en"],
  ["system", ["ar-EG"], "ar", "ar-EG"],
  ["es", ["en-GB"], "es", "es"],
])("the choice %s on %j gives %s", (choice, tags, code, locale) => {
  expect(resolveLanguage(choice, tags)).toEqual({ code, locale });
});
