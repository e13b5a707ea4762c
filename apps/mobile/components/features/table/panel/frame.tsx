import { useTranslation } from "react-i18next";
import { Icon } from "@/components/ui/Icon";
import { Touch } from "@/components/ui/tap/Touch";
import { RADIUS, TARGET } from "@/theme/tokens";
import { styleEach, themed, useSkin } from "@/theme/useSkin";
import { useMetrics } from "../metrics";

const PADDING = 12;
/** What the chart's icon takes of a panel's first line. */
export const CORNER = 22;

/** The parts of the line's width that stand beside a panel. */
export const SHARES = { wide: 0.27, narrow: 0.2 } as const;
export type Share = keyof typeof SHARES;

/** The room for a panel's text, in the sizes that text is set in. */
export function useTextRoom(beside: readonly Share[]) {
  const { width, gap, panel, textScale } = useMetrics();
  const taken = beside.reduce(
    (sum, share) => sum + width * SHARES[share] + gap,
    2 * PADDING + 2,
  );
  return { width: (width - taken) / textScale, height: panel / textScale - 6 };
}

/** In the corner of every panel. `whole` makes all of the panel its target. */
export function ChartButton({
  lit,
  whole,
  onPress,
}: {
  lit?: boolean;
  whole?: boolean;
  onPress: () => void;
}) {
  const { t } = useTranslation();
  const frames = usePanelFrames();
  const { onLit, muted } = useSkin();
  return (
    <Touch
      testID="open-chart"
      aria-label={t("chart.title")}
      onPress={onPress}
      style={[frames.chart, whole && frames.whole]}
    >
      <Icon name="grid" size={16} color={lit ? onLit : muted} />
    </Touch>
  );
}

export const usePanelFrames = themed((skin) => ({
  frame: {
    borderRadius: RADIUS.panel,
    borderWidth: 1,
    borderColor: skin.border,
    backgroundColor: skin.panel,
  },
  main: { flex: 1, minWidth: 0 },
  words: { flex: 1, paddingHorizontal: PADDING, justifyContent: "center" },
  side: {
    paddingHorizontal: 5,
    alignItems: "center",
    justifyContent: "center",
  },
  clearOfCorner: { marginEnd: CORNER },
  chart: {
    position: "absolute",
    top: 0,
    end: 0,
    width: TARGET,
    height: TARGET,
    padding: 8,
    alignItems: "flex-end",
  },
  whole: { width: "100%", height: "100%" },
  ...styleEach(skin.lit, (fill) => ({
    borderColor: skin.dark ? fill : skin.onLit,
    backgroundColor: fill,
  })),
}));
