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

/** How far ink reaches from the middle of a line, in ems. League Spartan's is from its bounding box, and the other allows for Thai and Arabic. */
const SPARTAN_REACH = { up: 0.89, down: 0.54 };
const SYSTEM_REACH = { up: 0.8, down: 0.75 };

const firstOf = (...lengths: unknown[]) =>
  lengths.find((length) => typeof length === "number") ?? 0;

/** A phone cuts off ink outside a text's box. This pads the box, and takes as much off its margins. */
export function roomForAccents(text: TextStyle, fontScale: number): TextStyle {
  const { fontFamily, fontSize = 0, lineHeight = 0 } = text;
  const reach = fontFamily ? SPARTAN_REACH : SYSTEM_REACH;
  const beyondLine = (ems: number) =>
    Math.max(0, Math.ceil((ems * fontSize - lineHeight / 2) * fontScale));
  const [above, below] = [beyondLine(reach.up), beyondLine(reach.down)];
  const padding = firstOf(text.paddingVertical, text.padding);
  const margin = firstOf(text.marginVertical, text.margin);
  return {
    paddingTop: firstOf(text.paddingTop, padding) + above,
    marginTop: firstOf(text.marginTop, margin) - above,
    paddingBottom: firstOf(text.paddingBottom, padding) + below,
    marginBottom: firstOf(text.marginBottom, margin) - below,
  };
}
