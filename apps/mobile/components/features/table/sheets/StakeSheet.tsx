import { areBetsClosed, BOX_COUNTS, type Money } from "@blackjack/rules";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Field } from "@/components/ui/Field";
import { Line, layout } from "@/components/ui/Panel";
import { Segments } from "@/components/ui/Segments";
import { Sheet } from "@/components/ui/sheet/Sheet";
import { Txt } from "@/components/ui/Txt";
import { useFormats } from "@/i18n/LanguageProvider";
import { parseStake } from "@/lib/amount";
import { useAppDispatch } from "@/state/hooks";
import { changeWager } from "@/state/table/stakeThunks";
import { useProblemText } from "../../common/useProblemText";
import { useRound } from "../roundContext";
import { betsInForce } from "../Wager";

const BOX_OPTIONS = BOX_COUNTS.map((value) => ({
  value,
  label: String(value),
  testID: `boxes-${value}`,
}));

export function StakeSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const dispatch = useAppDispatch();
  const problemText = useProblemText();
  const view = useRound((whole) => whole);
  const { session, deal, rules } = view;
  const current = betsInForce(view)[0] ?? session.defaultStake;
  const [text, setText] = useState(formats.editable(current));
  const [boxes, setBoxes] = useState(session.boxes);
  const [submitted, setSubmitted] = useState(false);
  const typed = parseStake(text, formats.locale);

  function choose(stake: Money) {
    dispatch(changeWager({ stake, boxes }));
    onClose();
  }

  const submit = () =>
    typed.problem ? setSubmitted(true) : choose(typed.value);

  return (
    <Sheet
      title={t("common.stake")}
      edited={typed.value !== current || boxes !== session.boxes}
      onClose={onClose}
      footer={
        <Button
          testID="form-submit"
          look="main"
          label={t("stake.set")}
          onPress={submit}
        />
      }
    >
      {areBetsClosed(deal, rules) ? (
        <Txt testID="stake-note" variant="small" ink="gold">
          {t("stake.fromNextRound")}
        </Txt>
      ) : (
        <Txt testID="stake-note" variant="small" ink="muted">
          {t("stake.fromNow")}
        </Txt>
      )}
      <View style={styles.recent}>
        {[...session.recentStakes]
          .sort((a, b) => a - b)
          .map((stake) => (
            <Button
              key={stake}
              testID="stake-recent"
              look={stake === current ? "outlined" : "soft"}
              label={formats.money(stake)}
              onPress={() => choose(stake)}
              style={styles.amount}
            />
          ))}
      </View>
      <Field
        testID="field-stake"
        inline
        label={t("stake.field")}
        inputMode="decimal"
        selectTextOnFocus
        value={text}
        onChangeText={setText}
        onSubmitEditing={submit}
        error={submitted ? problemText(typed) : undefined}
      />
      <Line>
        <Txt style={layout.fill}>{t("stake.boxes")}</Txt>
        <View style={styles.boxes}>
          <Segments<number>
            label={t("stake.boxes")}
            options={BOX_OPTIONS}
            value={boxes}
            onChange={setBoxes}
          />
        </View>
      </Line>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  recent: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  amount: { minWidth: "23%" },
  boxes: { width: 150 },
});
