/** The zero of Arabic-Indic, Persian, Devanagari and Thai digits. */
const ZEROS = [0x660, 0x6f0, 0x966, 0xe50];

/** Rewrites digits as 0 to 9, the ones on the cards. */
export const latinDigits = (text: string) =>
  text.replace(
    /[\u0660-\u0669\u06f0-\u06f9\u0966-\u096f\u0e50-\u0e59]/g,
    (digit) => {
      const code = digit.charCodeAt(0);
      return String(code - Math.max(...ZEROS.filter((zero) => zero <= code)));
    },
  );
