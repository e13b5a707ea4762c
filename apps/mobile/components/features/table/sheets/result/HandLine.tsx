import {
  markDouble,
  type Outcome,
  outcomesOpenTo,
  type SettledHand,
  setOutcome,
  spotOf,
} from "@blackjack/rules";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Line } from "@/components/ui/Panel";
import { Segments } from "@/components/ui/Segments";
import { Amount, Checkbox, HandSummary } from "./parts";
import type { ResultForm } from "./useResultForm";

/** In a plain round the six results are the hand's outcomes, so it needs none of its own. */
export function HandLine({
  form: { deal, change, isValid },
  hand: { index, outcome, amount },
  plain,
}: {
  form: ResultForm;
  hand: SettledHand;
  plain: boolean;
}) {
  const { t } = useTranslation();
  const { cards, doubled } = spotOf(deal, index);
  const number = index + 1;
  const name = deal.hands.length > 1 ? t("row.hand", { number }) : t("row.me");
  const options = outcomesOpenTo(deal, index).map((value) => ({
    value,
    label: t(`result.${value}`),
    testID: `outcome-${number}-${value}`,
  }));
  return (
    <View>
      <Line>
        <HandSummary name={name} cards={cards} />
        <Checkbox
          testID={`doubled-${number}`}
          label={t("table.double")}
          checked={doubled}
          onPress={() => change(markDouble(deal, index, !doubled))}
        />
        {!plain && (
          <Amount
            testID={`amount-${number}`}
            amount={isValid ? amount : null}
          />
        )}
      </Line>
      {!plain && (
        <Segments<Outcome | null>
          label={name}
          options={options}
          value={outcome}
          onChange={(chosen) => change(setOutcome(deal, index, chosen))}
        />
      )}
    </View>
  );
}
