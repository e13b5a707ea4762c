import { useWindowDimensions } from "react-native";

/** How much the system enlarges text. The Table's fixed boxes grow by as much, and it then scrolls. */
export function useTextScale(): number {
  return Math.max(1, useWindowDimensions().fontScale);
}
