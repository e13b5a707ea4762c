import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { RowName } from "@/storage/schema";
import { RADIUS } from "@/theme/tokens";
import { styleEach, themed } from "@/theme/useSkin";
import { useCrowded, useTextScale } from "@/theme/useTextScale";
import { ROW_TONES } from "../common/tones";
import { CardStrip, type OnCard } from "./CardStrip";
import { HandActions, HandTabs } from "./HandControls";
import { Keypad } from "./Keypad";
import { KEY_GAP, STRIP_HEIGHT } from "./metrics";
import { RowHeading } from "./RowHeading";

export function CardRow({ row, onCard }: { row: RowName; onCard: OnCard }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const height = STRIP_HEIGHT * useTextScale();
  const stacked = useCrowded() && row === "me";
  const cards = <CardStrip row={row} onCard={onCard} />;
  return (
    <View
      role="group"
      aria-label={t(`row.${row}`)}
      style={[styles.row, styles[row]]}
    >
      <View style={[styles.strip, stacked ? styles.spread : { height }]}>
        {row === "me" ? <HandTabs /> : <RowHeading row={row} />}
        {!stacked && cards}
        {row === "me" && <HandActions />}
      </View>
      {stacked && <View style={{ height }}>{cards}</View>}
      <Keypad row={row} />
    </View>
  );
}

const useStyles = themed((skin) => ({
  row: {
    flexGrow: 1,
    maxHeight: 320,
    gap: KEY_GAP,
    padding: KEY_GAP,
    paddingStart: 3,
    borderRadius: RADIUS.panel - 2,
    borderWidth: 1,
    borderStartWidth: 3,
    borderColor: skin.border,
    backgroundColor: skin.panel,
  },
  strip: { flexDirection: "row", gap: KEY_GAP },
  spread: { flexWrap: "wrap", justifyContent: "space-between" },
  ...styleEach(ROW_TONES, (tone) => ({
    borderStartColor: skin.tones[tone].ink,
  })),
}));
