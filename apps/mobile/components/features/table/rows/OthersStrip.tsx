import { cardsIn } from "@blackjack/rules";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Txt } from "@/components/ui/Txt";
import { widthInEms } from "../fitText";
import { useMetrics } from "../metrics";
import { useRound } from "../roundContext";
import type { OnCard } from "./CardChips";
import { CardStrip } from "./CardStrip";
import { RowHeading, stripStyles } from "./Row";

const COUNT_SIZE = 15;
const MANY = 20;

function CardCount({ words }: { words: (count: number) => string }) {
  return words(useRound(({ deal }) => cardsIn(deal, "others").length));
}

/** The other players' cards have no total, so their count is checked against the table. */
export function OthersStrip({ onCard }: { onCard: OnCard }) {
  const { t } = useTranslation();
  const countText = (count: number) => t("table.cards", { count });
  const { strip, roomy } = useMetrics();
  return (
    <View style={stripStyles.line}>
      <RowHeading
        row="others"
        width={widthInEms(countText(MANY), true) * COUNT_SIZE}
        height={COUNT_SIZE + 2}
      >
        <Txt testID="count-others" variant="smallStrong" numberOfLines={1}>
          <CardCount words={countText} />
        </Txt>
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
