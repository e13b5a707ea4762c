import { MONEY_UNIT, type Money } from "@blackjack/rules";
import { leftToRight } from "./textDirection";

export type Formats = ReturnType<typeof formatsFor>;

/** League Spartan has no narrow no-break space. */
const spaced = (text: string) => text.replace(/\u202f/g, "\u00a0");

/** Making a formatter is slow, so each waits for its first use. */
function lazily<T>(make: () => T): () => T {
  let made: T | undefined;
  return () => {
    made ??= make();
    return made;
  };
}

export function formatsFor(locale: string, rightToLeft: boolean) {
  const numbers = (options: Intl.NumberFormatOptions) =>
    lazily(() => new Intl.NumberFormat(locale, options));
  const dates = (options: Intl.DateTimeFormatOptions) =>
    lazily(() => new Intl.DateTimeFormat(locale, options));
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
  const day = dates({ dateStyle: "medium" });
  const clock = dates({ timeStyle: "short" });
  const minute = dates({ dateStyle: "medium", timeStyle: "short" });

  // Hermes on iOS has no signDisplay. The isolate keeps a sign on the left of its digits.
  function signed(amount: Money, plus: string) {
    const sign = amount < 0 ? "−" : amount > 0 ? plus : "";
    const digits = amount % MONEY_UNIT === 0 ? grouped() : fractional();
    const text = sign + spaced(digits.format(Math.abs(amount) / MONEY_UNIT));
    return rightToLeft ? leftToRight(text) : text;
  }

  return {
    locale,
    count: (value: number) => spaced(grouped().format(value)),
    money: (amount: Money) => signed(amount, ""),
    change: (amount: Money) => signed(amount, "+"),
    editable: (amount: Money) => ungrouped().format(amount / MONEY_UNIT),
    percent: (share: number) => spaced(percent().format(share)),
    date: (at: number) => spaced(day().format(at)),
    time: (at: number) => spaced(clock().format(at)),
    dateTime: (at: number) => spaced(minute().format(at)),
  };
}
