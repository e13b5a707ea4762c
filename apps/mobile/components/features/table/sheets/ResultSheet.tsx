import { isWin, payoutOf, RESULTS, type Result } from "@blackjack/rules";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useButtonStyles } from "@/components/ui/Button";
import { Field } from "@/components/ui/Field";
import { Line } from "@/components/ui/Panel";
import { Sheet } from "@/components/ui/sheet/Sheet";
import { Txt } from "@/components/ui/Txt";
import { Touch } from "@/components/ui/tap/Touch";
import { useFormats } from "@/i18n/LanguageProvider";
import { selectEntitlement } from "@/state/entitlement/selectors";
import { useVip } from "@/state/entitlement/useVip";
import { useAppDispatch, useAppSelector } from "@/state/hooks";
import { saveResult } from "@/state/table/resultThunks";
import type { CardEntry } from "@/storage/schema";
import { RADIUS, SPACE } from "@/theme/tokens";
import { useCrowded } from "@/theme/useTextScale";
import { RESULT_TONES } from "../../common/tones";
import { useProblemText } from "../../common/useProblemText";
import { useResultWords } from "../../common/useResultWords";
import { type BlockedWin, BlockedWinSheet } from "./BlockedWinSheet";
import { HandOutcomes, HandSummary } from "./HandOutcomes";
import { useSettling } from "./useSettling";

function ResultButton({
  result,
  amount,
  suggested,
  onPress,
}: {
  result: Result;
  amount: string;
  suggested: boolean;
  onPress: () => void;
}) {
  const { t } = useTranslation();
  const buttons = useButtonStyles();
  const crowded = useCrowded();
  const word = t(`result.${result}`);
  return (
    <Touch
      testID={`result-${result}`}
      aria-label={`${word} ${amount}${suggested ? `. ${t("finish.suggested")}` : ""}`}
      onPress={onPress}
      style={[
        styles.result,
        crowded && styles.paired,
        suggested ? buttons.main : buttons.outlined,
      ]}
    >
      <Txt
        variant={crowded || word.length > 10 ? "smallStrong" : "strong"}
        ink={suggested ? "onMain" : "neutral"}
        centered
      >
        {`${word} `}
      </Txt>
      <Txt
        variant="smallStrong"
        ink={suggested ? "onMain" : RESULT_TONES[result]}
        figure
        centered
      >
        {amount}
      </Txt>
    </Touch>
  );
}

export function ResultSheet({
  nextDeal,
  onSaved,
  onPaywall,
  onClose,
}: {
  nextDeal?: CardEntry;
  onSaved: () => void;
  onPaywall: () => void;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const formats = useFormats();
  const dispatch = useAppDispatch();
  const problemText = useProblemText();
  const words = useResultWords();
  const vip = useVip();
  const credits = useAppSelector((state) => selectEntitlement(state).credits);
  const form = useSettling(nextDeal);
  const [blocked, setBlocked] = useState<BlockedWin | null>(null);
  const [submitted, setSubmitted] = useState(false);
  const { round, hands, handByHand } = form;
  const stake = form.stake.value;

  if (blocked)
    return (
      <BlockedWinSheet
        win={blocked}
        onSaved={onSaved}
        onPaywall={onPaywall}
        onClose={() => setBlocked(null)}
      />
    );

  function save(result: Result) {
    const settlement = form.settlementAs(result);
    if (!settlement) return setSubmitted(true);
    // The round is named by its id, so a second tap can't finish the next one.
    if (dispatch(saveResult(round.id, settlement)))
      setBlocked({ ...settlement, roundId: round.id });
    else onSaved();
  }

  function amountOf(result: Result) {
    const payout =
      stake === undefined ? null : payoutOf(result, stake, form.bjPayout);
    return payout === null ? "–" : formats.change(payout);
  }

  return (
    <Sheet
      title={t(round.result ? "finish.correctTitle" : "finish.title", {
        number: round.number,
      })}
      onClose={onClose}
      footer={
        <>
          <Field
            testID="field-stake"
            inline
            label={t("finish.stake")}
            inputMode="decimal"
            selectTextOnFocus
            value={form.stakeText}
            onChangeText={form.setStakeText}
            error={submitted ? problemText(form.stake) : undefined}
          />
          <View style={styles.results}>
            {RESULTS.map((result) => (
              <ResultButton
                key={result}
                result={result}
                amount={amountOf(result)}
                suggested={result === form.suggested}
                onPress={() => save(result)}
              />
            ))}
          </View>
          {!vip && !isWin(round.result) && (
            <Txt testID="credit-note" variant="fine" ink="muted" centered>
              {t("finish.creditNote", { credits })}
            </Txt>
          )}
        </>
      }
    >
      {round.claimed && (
        <Txt testID="claimed" variant="small" ink="gold">
          {words.claim(round.claimed)}
        </Txt>
      )}
      <Line>
        <HandSummary name={t("row.dealer")} cards={form.dealer} />
        {!handByHand && (
          <HandSummary name={t("row.me")} cards={hands[0]?.cards ?? []} />
        )}
      </Line>
      {handByHand && (
        <HandOutcomes
          hands={hands}
          outcomes={form.outcomes}
          onChange={form.setOutcome}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  results: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.s },
  result: {
    flexGrow: 1,
    flexBasis: "30%",
    minHeight: 56,
    justifyContent: "center",
    borderRadius: RADIUS.panel,
  },
  paired: { flexBasis: "45%" },
});
