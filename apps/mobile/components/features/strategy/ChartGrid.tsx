import {
  type ChartRow,
  chartCellAt,
  type HandKind,
  type Pips,
  type Play,
  pipsLabel,
  type TableRules,
  UPCARDS,
} from "@blackjack/rules";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Direction } from "@/components/ui/Direction";
import { useTints } from "@/components/ui/Panel";
import { Txt } from "@/components/ui/Txt";
import { RADIUS } from "@/theme/tokens";
import { themed } from "@/theme/useSkin";
import { PLAY_TONES } from "../common/tones";
import { handLabel } from "./adviceWords";

/** The letters that printed charts use in every language. */
export const PLAY_LETTERS: Record<Play, string> = {
  hit: "H",
  stand: "S",
  double: "D",
  split: "P",
  surrender: "R",
};

const span = (from: number, to: number) =>
  Array.from({ length: to - from + 1 }, (_, index) => from + index);

/** The first and last hard rows, and the last soft one, stand for all totals beyond them. */
const FIGURES: Record<HandKind, readonly number[]> = {
  hard: span(8, 18),
  soft: span(12, 20),
  pair: UPCARDS,
};
const OPEN_ENDED: Record<string, string> = {
  hard8: "4–8",
  hard18: "18+",
  soft20: "20+",
};

function shownFigure({ kind, figure }: ChartRow): number {
  return Math.min(
    Math.max(figure, Math.min(...FIGURES[kind])),
    Math.max(...FIGURES[kind]),
  );
}

export function ChartGrid({
  kind,
  rules,
  current,
}: {
  kind: HandKind;
  rules: TableRules;
  current: { row: ChartRow; upcard: Pips } | null;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const tints = useTints();
  const currentFigure =
    current?.row.kind === kind ? shownFigure(current.row) : null;

  function cell(figure: number, upcard: Pips) {
    const plays = chartCellAt({ kind, figure }, upcard, rules);
    const [play = "stand", fallback] = plays;
    const marked = figure === currentFigure && upcard === current?.upcard;
    const spot = t(`advice.spot.${kind}`, {
      hand: handLabel({ kind, figure }),
      upcard: pipsLabel(upcard),
    });
    const words = plays.map((each) => t(`play.${each}`)).join(" / ");
    return (
      <View
        key={upcard}
        testID={marked ? "chart-current" : undefined}
        accessible
        role="cell"
        aria-label={`${spot} ${words}${marked ? `. ${t("chart.current")}` : ""}`}
        style={[styles.cell, tints[PLAY_TONES[play]], marked && styles.marked]}
      >
        <Txt
          variant="fineStrong"
          ink={marked ? "onMain" : PLAY_TONES[play]}
          figure
          centered
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
        >
          {PLAY_LETTERS[play] +
            (fallback ? PLAY_LETTERS[fallback].toLowerCase() : "")}
        </Txt>
      </View>
    );
  }

  const heading = (
    text: string,
    role: "columnheader" | "rowheader",
    lit: boolean,
  ) => (
    <View
      key={text}
      role={role}
      style={role === "rowheader" ? styles.side : styles.cell}
    >
      <Txt
        variant={lit ? "smallStrong" : "fine"}
        ink={lit ? "neutral" : "muted"}
        figure
        centered
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
      >
        {text}
      </Txt>
    </View>
  );

  return (
    <Direction
      dir="ltr"
      role="table"
      aria-label={t(`chart.kind.${kind}`)}
      style={styles.grid}
    >
      <View role="row" style={styles.line}>
        <View role="cell" style={styles.side} />
        {UPCARDS.map((upcard) =>
          heading(
            pipsLabel(upcard),
            "columnheader",
            upcard === current?.upcard,
          ),
        )}
      </View>
      {FIGURES[kind].map((figure) => (
        <View key={figure} role="row" style={styles.line}>
          {heading(
            OPEN_ENDED[kind + figure] ?? handLabel({ kind, figure }),
            "rowheader",
            figure === currentFigure,
          )}
          {UPCARDS.map((upcard) => cell(figure, upcard))}
        </View>
      ))}
    </Direction>
  );
}

const CELL_HEIGHT = 22;
const GAP = 2;
/** Beyond this, eleven columns no longer hold "Dh" or "10" on one line. */
const MAX_TEXT_SCALE = 1.3;

const useStyles = themed((skin) => ({
  grid: {
    gap: GAP,
    minHeight: (FIGURES.hard.length + 1) * (CELL_HEIGHT + GAP),
  },
  line: { flexDirection: "row", gap: GAP },
  side: { flex: 1.5, justifyContent: "center" },
  cell: {
    flex: 1,
    minHeight: CELL_HEIGHT,
    justifyContent: "center",
    borderRadius: RADIUS.card,
  },
  marked: { backgroundColor: skin.main },
}));
