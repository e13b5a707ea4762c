import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Label, Txt } from "@/components/ui/Txt";
import { ranksOf } from "@/state/table/roundView";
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

/** The other players' cards have no total. Most scroll out of view, so their count is checked against the table. */
function OthersCount() {
  const { t } = useTranslation();
  const count = useTally(({ rows }) => rows.others.length);
  return (
    <Txt testID="count-others" variant="fine" ink="muted" style={styles.count}>
      {t("table.cards", { count })}
    </Txt>
  );
}

export function RowHeading({ row }: { row: RowName }) {
  const { t } = useTranslation();
  return (
    <View style={styles.heading}>
      <Label ink={ROW_TONES[row]}>{t(`row.${row}`)}</Label>
      {row === "others" ? <OthersCount /> : <RowTotal row={row} />}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    minWidth: 66,
    paddingStart: 5,
    paddingEnd: 2,
    justifyContent: "center",
  },
  count: { lineHeight: 22 },
});
