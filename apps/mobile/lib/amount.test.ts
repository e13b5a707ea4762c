import { parseBalance, parseExtra, parseStake } from "./amount";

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

// biome-ignore format: a table
test.each([
  ["$10", 10], ["10 €", 10], ["10,-", 10], ["1000円", 1000], ["￥１０００", 1000], ["£2.50", 2.5], ["$.50", 0.5],
  ["R$ 1.000,50", 1000.5], ["€ 1.000,–", 1000], ["Fr. 10.-", 10], ["10:-", 10], ["Rs. 500/-", 500], ["100,- Kč", 100],
  ["25 zł", 25], ["50 kr", 50], ["100 руб.", 100], ["5000원", 5000], ["10 usd", 10], ["+$5", 5], ["₪١٠", 10],
])("%j, with its currency, is %d", (text, units) => {
  for (const locale of ["en", "de"])
    expect(parseStake(text, locale)).toEqual({ value: units * 1000 });
});

// biome-ignore format: a table
test.each([
  ["-$10", "negative"], ["$-10", "negative"], ["$", "notNumber"], ["10k", "notNumber"], ["$5m", "notNumber"],
  ["1万円", "notNumber"], ["50¢", "notNumber"], ["10€50", "notNumber"], ["10-", "notNumber"], ["1O", "notNumber"],
])("%j is not read as another amount", (text, problem) => {
  expect(parseStake(text, "en")).toEqual({ problem });
});

test.each([
  [" ", { value: 0 }],
  ["0", { value: 0 }],
  ["1,000,000,000", { value: 1_000_000_000_000 }],
  ["1000000000.01", { problem: "extraTooLarge" }],
  ["x", { problem: "notNumber" }],
])("the side bet %j gives %j", (text, parsed) => {
  expect(parseExtra(text, "en")).toEqual(parsed);
});
