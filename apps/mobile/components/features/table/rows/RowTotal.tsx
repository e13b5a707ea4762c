import type { RowName } from "@blackjack/rules";
import type { RoundView } from "@/state/table/roundView";
import { sizeToFit } from "../fitText";
import { useMetrics } from "../metrics";
import { RoundText, useRound } from "../roundContext";
import { SizedTxt } from "../SizedTxt";
import { RowHeading } from "./Row";

const WIDTH = 56;

function Figure({
  row,
  largest,
  of,
}: {
  row: RowName;
  largest: number;
  of: (view: RoundView) => string;
}) {
  const size = useRound((view) => sizeToFit(of(view), WIDTH, 0, largest));
  return (
    <SizedTxt
      testID={`total-${row}`}
      size={size}
      figure
      style={{ lineHeight: largest - 2 }}
    >
      <RoundText of={of} />
    </SizedTxt>
  );
}

/** A row's name and total, in a box of their own so that no card moves when a soft total comes or goes. */
export function RowTotal({
  row,
  of,
}: {
  row: RowName;
  of: (view: RoundView) => string;
}) {
  const largest = useMetrics().roomy ? 32 : 27;
  return (
    <RowHeading row={row} width={WIDTH} height={largest - 2}>
      <Figure row={row} largest={largest} of={of} />
    </RowHeading>
  );
}
