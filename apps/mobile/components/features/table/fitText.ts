/** Chinese, Japanese and Korean. */
const WIDE = /[\u3000-\ud7af\uff00-\uffef]/g;
/** Accents and vowel signs that sit on another letter, and direction marks. */
const WITHOUT_WIDTH =
  /[\u0300-\u036f\u064b-\u0652\u0941-\u094d\u0e31\u0e34-\u0e3a\u0e47-\u0e4e]|[\u2066-\u2069]/g;

/** A generous guess at a text's width, in multiples of its type size. Measuring would cost a frame. */
export function widthInEms(text: string, bold: boolean): number {
  const letters = text.replace(WITHOUT_WIDTH, "").length;
  const wide = text.match(WIDE)?.length ?? 0;
  const latin = text.match(/[ -\u024f\u1e00-\u1eff]/g)?.length ?? 0;
  const [ofLatin, ofOthers] = bold ? [0.54, 0.58] : [0.44, 0.52];
  return wide * 0.88 + latin * ofLatin + (letters - wide - latin) * ofOthers;
}

/** The largest size, within bounds, at which bold text stays on one line. */
export const sizeToFit = (
  text: string,
  width: number,
  smallest: number,
  largest: number,
) =>
  Math.floor(
    Math.max(smallest, Math.min(largest, width / widthInEms(text, true))),
  );
