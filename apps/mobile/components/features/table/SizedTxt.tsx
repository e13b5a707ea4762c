import type { ComponentProps } from "react";
import { Txt } from "@/components/ui/Txt";
import { typeStyle } from "@/theme/typography";
import { useSkin } from "@/theme/useSkin";

export const LINE_IN_SIZES = 1.08;

/** Text whose size follows the screen, or its own length, rather than the type scale. */
export function SizedTxt({
  size,
  bold = true,
  style,
  ...rest
}: ComponentProps<typeof Txt> & { size: number; bold?: boolean }) {
  const { latin } = useSkin();
  const face = { size, bold, line: Math.round(size * LINE_IN_SIZES) };
  return (
    <Txt {...rest} style={[typeStyle(face, latin || !!rest.figure), style]} />
  );
}
