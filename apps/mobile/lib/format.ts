import { MONEY_UNIT, type Money } from "@blackjack/rules";
import { latinDigits } from "./digits";
import { leftToRight } from "./textDirection";

export type Formats = ReturnType<typeof formatsFor>;

const NO_DATE = "–";
const MARKS: Record<string, string> = {
  // League Spartan has no narrow no-break space.
  "\u202f": "\u00a0",
  "\u066a": "%",
  "\u066b": ".",
  "\u066c": ",",
};

/** In the digits of the cards. Hermes on iOS can't be asked for a numbering system. */
const plain = (text: string) =>
  latinDigits(text).replace(
    /[\u202f\u066a-\u066c]/g,
    (mark) => MARKS[mark] ?? mark,
  );

/** Making a formatter is slow, so each waits for its first use. */
function lazily<T>(make: () => T): () => T {
  let made: T | undefined;
  return () => {
    made ??= make();
    return made;
  };
}

/** A formatter keeps the time zone that it was made in, so each one serves a single redraw. */
function dateFormat(locale: string, options: Intl.DateTimeFormatOptions) {
  let formatter: Intl.DateTimeFormat | undefined;
  return (at: number) => {
    if (Number.isNaN(new Date(at).getTime())) return NO_DATE;
    if (!formatter) {
      formatter = new Intl.DateTimeFormat(locale, options);
      queueMicrotask(() => {
        formatter = undefined;
      });
    }
    return plain(formatter.format(at));
  };
}

export function formatsFor(locale: string, rightToLeft: boolean) {
  const numbers = (options: Intl.NumberFormatOptions) =>
    lazily(() => new Intl.NumberFormat(locale, options));
  const grouped = numbers({});
  const fractional = numbers({
    minimumFractionDigits: 2,
    maximumFractionDigits: 3,
  });
  const ungrouped = numbers({ useGrouping: false });
  const percent = numbers({
    style: "percent",
    minimumFractionDigits: 1,
    maximumFractionDigits: 1,
  });

  // Hermes on iOS has no signDisplay. The isolate keeps a sign on the left of its digits.
  function signed(amount: Money, plus: string) {
    const sign = amount < 0 ? "−" : amount > 0 ? plus : "";
    const digits = amount % MONEY_UNIT === 0 ? grouped() : fractional();
    const text = sign + plain(digits.format(Math.abs(amount) / MONEY_UNIT));
    return rightToLeft ? leftToRight(text) : text;
  }

  return {
    locale,
    count: (value: number) => plain(grouped().format(value)),
    money: (amount: Money) => signed(amount, ""),
    change: (amount: Money) => signed(amount, "+"),
    editable: (amount: Money) => plain(ungrouped().format(amount / MONEY_UNIT)),
    percent: (share: number) => plain(percent().format(share)),
    month: dateFormat(locale, { year: "numeric", month: "long" }),
    date: dateFormat(locale, { dateStyle: "medium" }),
    time: dateFormat(locale, { timeStyle: "short" }),
    dateTime: dateFormat(locale, { dateStyle: "medium", timeStyle: "short" }),
  };
}
