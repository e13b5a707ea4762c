import {
  type ChartRow,
  chartCellAt,
  type HandKind,
  type Pips,
  type Play,
  type PlayAdvice,
  pipsLabel,
  type TableRules,
  UPCARDS,
} from "@blackjack/rules";
import { useTranslation } from "react-i18next";
import { Text, type TextStyle, View } from "react-native";
import { Direction } from "@/components/ui/Direction";
import { RADIUS } from "@/theme/tokens";
import { typeStyle } from "@/theme/typography";
import { styleEach, themed } from "@/theme/useSkin";
import { PLAY_TONES } from "../common/tones";
import { handLabel, spotText } from "./adviceWords";

const CELL_HEIGHT = 22;
const GAP = 2;
/** League Spartan sits high on its line. */
const TEXT_DROP = 2;
/** Beyond this, eleven columns no longer hold "Dh" or "10" on one line. */
const MAX_TEXT_SCALE = 1.3;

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

/** Each of its 132 cells is one bare Text with one ready style and no string to look up. */
export function ChartGrid({
  kind,
  rules,
  playWords,
  marked,
}: {
  kind: HandKind;
  rules: TableRules;
  playWords: Record<Play, string>;
  marked: PlayAdvice | null;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const kindWord = t(`chart.kind.${kind}`);
  const dealerWord = t("row.dealer");
  const mark = marked?.row.kind === kind ? marked : null;
  const markedFigure = mark && shownFigure(mark.row);

  function cell(figure: number, hand: string, upcard: Pips) {
    const plays = chartCellAt({ kind, figure }, upcard, rules);
    const [play = "stand", fallback] = plays;
    const isMarked = figure === markedFigure && upcard === mark?.upcard;
    const label = isMarked
      ? `${spotText(t, mark)} ${playWords[mark.play]}. ${t("chart.current")}`
      : `${kindWord} ${hand}, ${dealerWord} ${pipsLabel(upcard)}: ${plays.map((each) => playWords[each]).join(" / ")}`;
    return (
      <Text
        key={upcard}
        testID={isMarked ? "chart-current" : undefined}
        role="cell"
        aria-label={label}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        style={isMarked ? styles.marked : styles[play]}
      >
        {PLAY_LETTERS[play] +
          (fallback ? PLAY_LETTERS[fallback].toLowerCase() : "")}
      </Text>
    );
  }

  const heading = (
    text: string,
    role: "columnheader" | "rowheader",
    lit: boolean,
  ) => (
    <Text
      key={text}
      role={role}
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      style={[styles[role], lit && styles.lit]}
    >
      {text}
    </Text>
  );

  return (
    <Direction dir="ltr" role="table" aria-label={kindWord} style={styles.grid}>
      <View role="row" style={styles.line}>
        <Text role="cell" style={styles.rowheader} />
        {UPCARDS.map((upcard) =>
          heading(pipsLabel(upcard), "columnheader", upcard === mark?.upcard),
        )}
      </View>
      {FIGURES[kind].map((figure) => {
        const hand = OPEN_ENDED[kind + figure] ?? handLabel({ kind, figure });
        return (
          <View key={figure} role="row" style={styles.line}>
            {heading(hand, "rowheader", figure === markedFigure)}
            {UPCARDS.map((upcard) => cell(figure, hand, upcard))}
          </View>
        );
      })}
    </Direction>
  );
}

const useStyles = themed((skin) => {
  const face = { size: 13, line: CELL_HEIGHT - TEXT_DROP };
  const bold = typeStyle({ ...face, bold: true }, true);
  const plain: TextStyle = {
    ...typeStyle(face, true),
    flex: 1,
    top: 0,
    paddingTop: TEXT_DROP,
    textAlign: "center",
    color: skin.muted,
  };
  const filled = (color: string, backgroundColor: string): TextStyle => ({
    ...plain,
    fontFamily: bold.fontFamily,
    borderRadius: RADIUS.card,
    color,
    backgroundColor,
  });
  return {
    grid: {
      gap: GAP,
      minHeight: (FIGURES.hard.length + 1) * (CELL_HEIGHT + GAP),
    },
    line: { flexDirection: "row", gap: GAP },
    columnheader: plain,
    rowheader: { ...plain, flex: 1.5 },
    lit: { fontFamily: bold.fontFamily, color: skin.text },
    marked: filled(skin.onMain, skin.main),
    ...styleEach(PLAY_TONES, (tone) =>
      filled(skin.tones[tone].ink, skin.tones[tone].tint),
    ),
  };
});
