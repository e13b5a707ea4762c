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
import { StyleSheet, View } from "react-native";
import { Direction } from "@/components/ui/Direction";
import { FONTS } from "@/theme/tokens";
import { type Skin, styleEach, useSkin } from "@/theme/useSkin";
import { PLAY_TONES } from "../common/tones";
import { handLabel, spotText } from "./adviceWords";
import { ChartCell } from "./ChartCell";
import { CELL_HEIGHT } from "./cellLook";

const GAP = 2;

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

function looksIn(skin: Skin) {
  const bold = (color: string, backgroundColor?: string) => ({
    color,
    backgroundColor,
    fontFamily: FONTS.bold,
  });
  return {
    heading: { color: skin.muted, fontFamily: FONTS.regular },
    lit: bold(skin.text),
    marked: bold(skin.onMain, skin.main),
    ...styleEach(PLAY_TONES, (tone) =>
      bold(skin.tones[tone].ink, skin.tones[tone].tint),
    ),
  };
}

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
  const looks = looksIn(useSkin());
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
      <ChartCell
        key={upcard}
        testID={isMarked ? "chart-current" : undefined}
        role="cell"
        label={label}
        look={isMarked ? looks.marked : looks[play]}
        text={
          PLAY_LETTERS[play] +
          (fallback ? PLAY_LETTERS[fallback].toLowerCase() : "")
        }
      />
    );
  }

  const heading = (
    text: string,
    role: "columnheader" | "rowheader",
    lit: boolean,
  ) => (
    <ChartCell
      key={text}
      role={role}
      wide={role === "rowheader"}
      look={lit ? looks.lit : looks.heading}
      text={text}
    />
  );

  return (
    <Direction dir="ltr" role="table" aria-label={kindWord} style={styles.grid}>
      <View role="row" style={styles.line}>
        <ChartCell role="cell" wide look={looks.heading} text="" />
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

const styles = StyleSheet.create({
  grid: {
    gap: GAP,
    minHeight: (FIGURES.hard.length + 1) * (CELL_HEIGHT + GAP),
  },
  line: { flexDirection: "row", gap: GAP },
});
