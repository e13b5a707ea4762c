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
  expect(formats.editable(12_500)).toBe("12.5");
  expect(formats.percent(0.612)).toContain("61.2%");
  expect(formats.date(Date.UTC(2027, 0, 6, 12))).toContain("2027");
});

test.each([9e15, Number.NaN])("the impossible time %d is a dash", (at) => {
  const { month, date, time, dateTime } = formatsFor("en", false);
  for (const format of [month, date, time, dateTime])
    expect(format(at)).toBe("–");
});
