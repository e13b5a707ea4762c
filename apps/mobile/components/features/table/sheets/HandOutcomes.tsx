import {
  HAND_OUTCOMES,
  type Hand,
  type HandOutcome,
  type Rank,
} from "@blackjack/rules";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Line, layout } from "@/components/ui/Panel";
import { Segments } from "@/components/ui/Segments";
import { Label, Txt } from "@/components/ui/Txt";
import { leftToRight } from "@/lib/textDirection";
import { SPACE } from "@/theme/tokens";
import { useCrowded } from "@/theme/useTextScale";
import { CardFaces } from "../../common/CardFaces";
import { totalText } from "../totalText";

export function HandSummary({
  name,
  cards,
}: {
  name: string;
  cards: readonly Rank[];
}) {
  return (
    <View style={layout.fill}>
      <Label>{name}</Label>
      <Line style={styles.cards}>
        <Txt variant="strong" figure style={styles.total}>
          {totalText(cards)}
        </Txt>
        <CardFaces ranks={cards} />
      </Line>
    </View>
  );
}

/** Doubles and splits, hand by hand, each with an outcome that can be changed. */
export function HandOutcomes({
  hands,
  outcomes,
  onChange,
}: {
  hands: readonly Hand[];
  outcomes: readonly (HandOutcome | null)[];
  onChange: (index: number, outcome: HandOutcome) => void;
}) {
  const { t } = useTranslation();
  const crowded = useCrowded();
  return hands.map(({ cards, doubled }, index) => {
    const name =
      hands.length > 1 ? t("row.hand", { number: index + 1 }) : t("row.me");
    const options = HAND_OUTCOMES.map((value) => ({
      value,
      label: t(`result.${value}`),
      testID: `outcome-${index + 1}-${value}`,
    }));
    return (
      <Line key={name} style={crowded && styles.stacked}>
        <HandSummary
          name={doubled ? `${name} ${leftToRight("×2")}` : name}
          cards={cards}
        />
        <View style={crowded ? styles.below : styles.choice}>
          <Segments<HandOutcome | null>
            label={name}
            options={options}
            value={outcomes[index] ?? null}
            onChange={(outcome) => outcome && onChange(index, outcome)}
          />
        </View>
      </Line>
    );
  });
}

const styles = StyleSheet.create({
  cards: { gap: SPACE.xs },
  total: { minWidth: 20, flexShrink: 0 },
  stacked: { flexWrap: "wrap" },
  below: { width: "100%" },
  choice: { minWidth: "64%", maxWidth: "78%" },
});
