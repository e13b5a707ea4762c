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
import { leftToRight } from "@/lib/isolate";
import { totalText } from "../totalText";
import { cardsText } from "./cardsText";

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
      <Txt figure>
        <Txt variant="strong" figure nested>
          {totalText(cards)}
        </Txt>
        <Txt variant="small" ink="muted" figure nested>
          {cards.length > 0 && `   ${cardsText(cards)}`}
        </Txt>
      </Txt>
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
  return hands.map(({ cards, doubled }, index) => {
    const name =
      hands.length > 1 ? t("row.hand", { number: index + 1 }) : t("row.me");
    const options = HAND_OUTCOMES.map((value) => ({
      value,
      label: t(`result.${value}`),
      testID: `outcome-${index + 1}-${value}`,
    }));
    return (
      <Line key={name}>
        <HandSummary
          name={doubled ? `${name} ${leftToRight("×2")}` : name}
          cards={cards}
        />
        <View style={styles.choice}>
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
  choice: { minWidth: "64%", maxWidth: "78%" },
});
