import { parseBalance, parseStake } from "./amount";

test.each([
  ["12.5", 12_500],
  ["12,5", 12_500],
  ["2,55", 2_550],
  ["0.01", 10],
  [".5", 500],
  ["5.", 5_000],
  [" +7 ", 7_000],
  ["1,000.50", 1_000_500],
  ["1.000,50", 1_000_500],
  ["1 000", 1_000_000],
  ["1\u202f000,5", 1_000_500],
  ["1'000.50", 1_000_500],
  ["1,00,000", 100_000_000],
  ["1,000,000", 1_000_000_000],
  ["1.000.000", 1_000_000_000],
  ["١٢٫٥", 12_500],
  ["١٬٠٠٠", 1_000_000],
  ["۱۲", 12_000],
  ["१२.५", 12_500],
  ["๑๒", 12_000],
  ["１２．５", 12_500],
])("%j is %d thousandths in any language", (text, value) => {
  for (const locale of ["en", "de", "fr", "ar", "ja"])
    expect(parseStake(text, locale)).toEqual({ value });
});

test.each([
  ["1,000", "en", { value: 1_000_000 }],
  ["1.000", "de", { value: 1_000_000 }],
  ["1.000", "es", { value: 1_000_000 }],
  ["1.000", "en", { problem: "ambiguous" }],
  ["1,000", "de", { problem: "ambiguous" }],
  ["1,000", "fr", { problem: "ambiguous" }],
])("a lone separator in %j under %s gives %j", (text, locale, parsed) => {
  expect(parseStake(text, locale)).toEqual(parsed);
});

test.each([
  ["0", "stakeZero"],
  ["0,00", "stakeZero"],
  ["-1", "negative"],
  ["−1", "negative"],
  ["", "blank"],
  ["  ", "blank"],
  ["1e3", "notNumber"],
  ["0x10", "notNumber"],
  ["Infinity", "notNumber"],
  [".", "notNumber"],
  ["1.2.3", "notNumber"],
  ["1 0", "notNumber"],
  ["1,000,5", "notNumber"],
  ["9".repeat(400), "notNumber"],
  ["0.001", "tooPrecise"],
  ["1.2345", "tooPrecise"],
  ["1000000.01", "stakeTooLarge"],
])("the stake %j is refused as %s", (text, problem) => {
  expect(parseStake(text, "en")).toEqual({ problem });
});

test.each([
  ["0", { value: 0 }],
  ["1,000,000,000", { value: 1_000_000_000_000 }],
  ["1000000000.01", { problem: "balanceTooLarge" }],
  ["-1", { problem: "negative" }],
])("the balance %j gives %j", (text, parsed) => {
  expect(parseBalance(text, "en")).toEqual(parsed);
});

test.each(
  "en es pt fr de it nl sv pl cs ro el ru uk tr ar he hi th vi id ja ko zh-Hans zh-Hant".split(
    " ",
  ),
)("amounts written the way %s writes them are read back", (locale) => {
  for (const value of [
    10, 2_550, 999_990, 1_000_000, 12_345_000, 123_456_780, 1_000_000_000,
  ])
    expect(parseStake((value / 1000).toLocaleString(locale), locale)).toEqual({
      value,
    });
});
