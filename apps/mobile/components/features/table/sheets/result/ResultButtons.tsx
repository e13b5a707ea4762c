import {
  type Ending,
  endingAs,
  hasPlayersOutcome,
  RESULTS,
  resultNameOf,
  rowsOf,
} from "@blackjack/rules";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useButtonStyles } from "@/components/ui/Button";
import { Txt } from "@/components/ui/Txt";
import { Touch } from "@/components/ui/tap/Touch";
import { useFormats } from "@/i18n/LanguageProvider";
import { RADIUS, SPACE } from "@/theme/tokens";
import { useCrowded } from "@/theme/useTextScale";
import { RESULT_TONES } from "../../../common/tones";
import type { ResultForm } from "./useResultForm";

/** The spec's six results in fixed places, each with the amount that it would save. */
export function ResultButtons({
  form,
  suggests,
  onChoose,
}: {
  form: ResultForm;
  suggests: boolean;
  onChoose: (ending: Ending) => void;
}) {
  const { t } = useTranslation();
  const formats = useFormats();
  const buttons = useButtonStyles();
  const crowded = useCrowded();
  const { deal, rules, settlement, savedResult, isValid } = form;
  const netted = settlement.payout === null ? null : settlement.result;
  const whyMarked = savedResult
    ? "finish.saved"
    : hasPlayersOutcome(deal)
      ? "finish.asListed"
      : "finish.suggested";
  const rows = rowsOf(deal.cards, deal.hands.length);

  return (
    <View style={styles.results}>
      {RESULTS.map((result) => {
        const ending = endingAs(deal, result, rules);
        const marked = suggests && result === (savedResult ?? netted);
        const word = t(`result.${resultNameOf(result, rows)}`);
        const payout = isValid ? (ending?.payout ?? null) : null;
        const amount = payout === null ? "" : formats.change(payout);
        const setsAll =
          payout !== null && result !== netted && settlement.hands.length > 1;
        const note = setsAll ? t("finish.allHands", { amount }) : amount;
        return (
          <Touch
            key={result}
            testID={`result-${result}`}
            anchor={`result:${result}`}
            aria-label={`${word} ${note}${marked ? `. ${t(whyMarked)}` : ""}`}
            disabled={isValid && !ending}
            onPress={() =>
              isValid && ending ? onChoose(ending) : form.showProblems()
            }
            style={[
              styles.result,
              crowded && styles.paired,
              marked ? buttons.main : buttons.outlined,
            ]}
          >
            <Txt
              variant={crowded || word.length > 10 ? "smallStrong" : "strong"}
              ink={marked ? "onMain" : "neutral"}
              centered
            >
              {`${word} `}
            </Txt>
            {note !== "" && (
              <Txt
                variant={setsAll ? "fine" : "smallStrong"}
                ink={marked ? "onMain" : RESULT_TONES[result]}
                figure={!setsAll}
                centered
              >
                {note}
              </Txt>
            )}
          </Touch>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  results: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.s },
  result: {
    flexGrow: 1,
    flexBasis: "30%",
    minHeight: 56,
    paddingHorizontal: 3,
    justifyContent: "center",
    borderRadius: RADIUS.panel,
  },
  paired: { flexBasis: "45%" },
});
