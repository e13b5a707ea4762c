import type { TextStyle } from "react-native";
import { FONTS } from "./tokens";

export type Face = { size: number; line: number; bold?: boolean };

/**
 * League Spartan is small for its size and sits high on its line, so it is
 * moved down a little, and other scripts are set a step smaller to match it.
 */
export function typeStyle(
  { size, line, bold }: Face,
  spartan: boolean,
): TextStyle {
  if (spartan)
    return {
      fontFamily: bold ? FONTS.bold : FONTS.regular,
      fontSize: size,
      lineHeight: line,
      position: "relative",
      top: Math.round(size / 11),
      includeFontPadding: false,
    };
  return {
    fontSize: Math.round(size * 0.86),
    lineHeight: line,
    fontWeight: bold ? "700" : "400",
  };
}
