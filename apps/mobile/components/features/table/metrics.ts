import { createContext, useContext } from "react";
import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { PAGE_WIDTH } from "@/theme/tokens";
import { useCrowded, useCrowding, useTextScale } from "@/theme/useTextScale";

export const GUTTER = 4;
export const SMALLEST_CARD = 26;

/**
 * The heights of what lies between the keypads, at the lowest and tallest screen of each layout.
 * They grow evenly in between, and the keys share the rest. At the lowest, the keys are 44 high.
 */
// biome-ignore format: a table
const HEIGHTS = {
  compact: { screen: [616, 740], panel: [92, 128], dealer: [44, 50], me: [46, 66], others: [32, 42] },
  roomy: { screen: [740, 932], panel: [106, 164], dealer: [50, 70], me: [86, 108], others: [60, 80] },
} as const;

function metricsFor(
  screen: number,
  width: number,
  textScale: number,
  crowding: number,
  crowded: boolean,
) {
  const roomy = screen >= HEIGHTS.roomy.screen[0];
  const heights = HEIGHTS[roomy ? "roomy" : "compact"];
  const [lowest, tallest] = heights.screen;
  const growth = Math.min(
    1,
    Math.max(0, (screen - lowest) / (tallest - lowest)),
  );
  const grown = ([from, to]: readonly [number, number]) =>
    Math.round((from + (to - from) * growth) * textScale);
  return {
    /** There is room for a line of hands under their buttons, and for two lines of the others' cards. */
    roomy,
    crowded,
    textScale,
    width: Math.min(width, PAGE_WIDTH) - 2 * GUTTER,
    gap: roomy ? 6 : GUTTER,
    keyGap: roomy ? 4 : 2,
    // Crowded text wraps onto more lines.
    panel: Math.round(grown(heights.panel) * crowding),
    strip: {
      dealer: grown(heights.dealer),
      me: grown(heights.me),
      others: grown(heights.others),
    },
  };
}

export type Metrics = ReturnType<typeof metricsFor>;

/** `taken` is the height of anything that shares the screen. */
export function useScreenMetrics(taken = 0): Metrics {
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const textScale = useTextScale();
  const crowding = useCrowding();
  const crowded = useCrowded();
  return metricsFor(
    height - top - bottom - taken,
    width,
    textScale,
    crowding,
    crowded,
  );
}

export const MetricsContext = createContext(metricsFor(0, 0, 1, 1, false));

export const useMetrics = () => useContext(MetricsContext);
