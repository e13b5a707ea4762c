import { cardsIn } from "@blackjack/rules";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Txt } from "@/components/ui/Txt";
import { useMetrics } from "../metrics";
import { useRound } from "../roundContext";
import type { OnCard } from "./CardChips";
import { CardStrip } from "./CardStrip";
import { RowHeading, stripStyles } from "./Row";

/** The other players' cards have no total, so their count is checked against the table. */
function OthersCount() {
  const { t } = useTranslation();
  const count = useRound(({ deal }) => cardsIn(deal, "others").length);
  return (
    <Txt testID="count-others" variant="smallStrong">
      {t("table.cards", { count })}
    </Txt>
  );
}

export function OthersStrip({ onCard }: { onCard: OnCard }) {
  const { strip, roomy } = useMetrics();
  return (
    <View style={stripStyles.line}>
      <RowHeading row="others">
        <OthersCount />
      </RowHeading>
      <CardStrip
        row="others"
        height={strip.others}
        lines={roomy ? 2 : 1}
        onCard={onCard}
      />
    </View>
  );
}
