export const CELL_HEIGHT = 22;

/** In the few properties that a phone and a browser spell alike. */
export type CellLook = {
  color: string;
  backgroundColor?: string;
  fontFamily: string;
};

export type ChartCellProps = {
  role: "cell" | "columnheader" | "rowheader";
  look: CellLook;
  wide?: boolean;
  label?: string;
  testID?: string;
  text: string;
};
