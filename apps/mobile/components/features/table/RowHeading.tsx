import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Label, Txt } from "@/components/ui/Txt";
import { ranksOf } from "@/state/records/roundView";
import type { RowName } from "@/storage/schema";
import { ROW_TONES } from "../common/tones";
import { useTally } from "./roundContext";
import { totalText } from "./totalText";

function RowTotal({ row }: { row: Exclude<RowName, "others"> }) {
  return (
    <Txt testID={`total-${row}`} variant="strong" figure>
      {useTally(({ rows }) => totalText(ranksOf(rows[row])))}
    </Txt>
  );
}

/** The other players' cards are many hands, so their row has no total. */
export function RowHeading({ row }: { row: RowName }) {
  const { t } = useTranslation();
  return (
    <View style={styles.heading}>
      <Label ink={ROW_TONES[row]}>{t(`row.${row}`)}</Label>
      {row !== "others" && <RowTotal row={row} />}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { minWidth: 66, paddingHorizontal: 5, justifyContent: "center" },
});
