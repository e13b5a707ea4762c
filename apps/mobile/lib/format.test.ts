import { resolveLanguage } from "@/i18n/languages";
import { formatsFor } from "./format";

test.each([
  [1_050_000, "1,050"],
  [1_050_500, "1,050.50"],
  [3_825, "3.825"],
  [-5, "−0.005"],
])("%i thousandths read %s", (amount, text) => {
  expect(formatsFor("en", false).money(amount)).toBe(text);
});

test("Arabic amounts and dates use the digits of the cards", () => {
  const { locale } = resolveLanguage("system", ["ar-EG"]);
  const formats = formatsFor(locale, true);
  expect(formats.money(1_050_500)).toContain("1,050.50");
  expect(formats.date(Date.UTC(2027, 0, 6, 12))).toContain("2027");
});
