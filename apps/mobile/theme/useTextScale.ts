import { useWindowDimensions } from "react-native";

/** The narrowest screen that the layouts are drawn for. */
const DESIGN_WIDTH = 360;
const CROWDED_FROM = 1.15;

/** How much the system enlarges text. The Table's fixed boxes grow by as much, and it then scrolls. */
export function useTextScale(): number {
  return Math.max(1, useWindowDimensions().fontScale);
}

/** How much more of the screen's width text takes than it was drawn to, by its size or by zoom. */
export function useCrowding(): number {
  const { width } = useWindowDimensions();
  return Math.max(1, (useTextScale() * DESIGN_WIDTH) / width);
}

/** Whether things that sit side by side should stack. */
export const useCrowded = () => useCrowding() > CROWDED_FROM;
