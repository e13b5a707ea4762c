import { cardsIn, ranksOf } from "@blackjack/rules";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useMetrics } from "../metrics";
import { bestTotalText } from "../totalText";
import type { OnCard } from "./CardChips";
import { CardStrip } from "./CardStrip";
import { stripStyles } from "./Row";
import { RowTotal } from "./RowTotal";

export function DealerStrip({
  onCard,
  children,
}: {
  onCard: OnCard;
  children: ReactNode;
}) {
  const { strip, crowded } = useMetrics();
  return (
    <View style={[stripStyles.line, crowded && stripStyles.wrapping]}>
      <RowTotal
        row="dealer"
        of={({ deal }) => bestTotalText(ranksOf(cardsIn(deal, "dealer")))}
      />
      <CardStrip row="dealer" height={strip.dealer} onCard={onCard} />
      {children}
    </View>
  );
}
