import { DECK_COUNTS, type Decks } from "@blackjack/rules";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Line, layout } from "@/components/ui/Panel";
import { Segments } from "@/components/ui/Segments";
import { Txt } from "@/components/ui/Txt";

const OPTIONS = DECK_COUNTS.map((value) => ({
  value,
  label: String(value),
  testID: `decks-${value}`,
}));

export function DeckChoice({
  value,
  onChange,
}: {
  value: Decks;
  onChange: (decks: Decks) => void;
}) {
  const { t } = useTranslation();
  return (
    <Line>
      <Txt style={layout.fill}>{t("newSession.decks")}</Txt>
      <View style={styles.choice}>
        <Segments
          label={t("newSession.decks")}
          options={OPTIONS}
          value={value}
          onChange={onChange}
        />
      </View>
    </Line>
  );
}

const styles = StyleSheet.create({ choice: { width: 124 } });
