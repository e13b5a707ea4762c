import type { ChartCellProps } from "./cellLook";
import "./chartCell.css";

/** A plain element: over 132 cells, the hooks of react-native-web's Text cost more than the drawing. */
export function ChartCell({
  role,
  look,
  wide,
  label,
  testID,
  text,
}: ChartCellProps) {
  return (
    // biome-ignore lint/a11y/useAriaPropsSupportedByRole: each of the three roles takes a label
    <div
      role={role}
      aria-label={label}
      data-testid={testID}
      className={wide ? "chart-cell wide" : "chart-cell"}
      style={look}
    >
      {text}
    </div>
  );
}
