import type { RowName } from "@blackjack/rules";
import { sizeToFit } from "../fitText";
import { useMetrics } from "../metrics";
import { SizedTxt } from "../SizedTxt";

const WIDTH = 56;

/** In a box of its own size, so that no card moves when a soft total comes or goes. */
export function RowTotal({ row, text }: { row: RowName; text: string }) {
  const { roomy, textScale } = useMetrics();
  const largest = roomy ? 32 : 27;
  return (
    <SizedTxt
      testID={`total-${row}`}
      size={sizeToFit(text, WIDTH, 0, largest)}
      figure
      style={{ width: WIDTH * textScale, lineHeight: largest - 2 }}
    >
      {text}
    </SizedTxt>
  );
}
