import { cardsIn, ranksOf } from "@blackjack/rules";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useMetrics } from "../metrics";
import { useRound } from "../roundContext";
import { bestTotalText } from "../totalText";
import type { OnCard } from "./CardChips";
import { CardStrip } from "./CardStrip";
import { RowHeading, stripStyles } from "./Row";
import { RowTotal } from "./RowTotal";

function DealerTotal() {
  return (
    <RowTotal
      row="dealer"
      text={useRound(({ deal }) =>
        bestTotalText(ranksOf(cardsIn(deal, "dealer"))),
      )}
    />
  );
}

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
      <RowHeading row="dealer">
        <DealerTotal />
      </RowHeading>
      <CardStrip row="dealer" height={strip.dealer} onCard={onCard} />
      {children}
    </View>
  );
}
