import type { RowName } from "@blackjack/rules";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Label } from "@/components/ui/Txt";
import { RADIUS } from "@/theme/tokens";
import { styleEach, themed } from "@/theme/useSkin";
import { LayoutBoundary } from "../LayoutBoundary";
import { useMetrics } from "../metrics";
import { Keypad, type OnKey } from "./Keypad";
import { useRowInks } from "./useRowInks";

/** A row's cards over its keypad, on the row's own tint. */
export function Row({
  row,
  onKey,
  children,
}: {
  row: RowName;
  onKey: OnKey;
  children: ReactNode;
}) {
  const { t } = useTranslation();
  const { keyGap } = useMetrics();
  return (
    <View
      role="group"
      aria-label={t(`row.${row}`)}
      style={[useGrounds()[row], { gap: keyGap, padding: keyGap }]}
    >
      {children}
      <Keypad row={row} onKey={onKey} />
    </View>
  );
}

/** The row's name, over a total or count of the given size. */
export function RowHeading({
  row,
  width,
  height,
  children,
}: {
  row: RowName;
  width: number;
  height: number;
  children: ReactNode;
}) {
  const { textScale } = useMetrics();
  const { t } = useTranslation();
  return (
    <View style={stripStyles.heading}>
      <Label style={useRowInks()[row]}>{t(`row.${row}`)}</Label>
      <View style={{ minWidth: width * textScale, height: height * textScale }}>
        <LayoutBoundary>{children}</LayoutBoundary>
      </View>
    </View>
  );
}

const useGrounds = themed((skin) =>
  styleEach(skin.rows, ({ ground }) => ({
    flexGrow: 1,
    borderRadius: RADIUS.panel,
    backgroundColor: ground,
  })),
);

export const stripStyles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: 4 },
  wrapping: { flexWrap: "wrap", justifyContent: "space-between" },
  heading: { minWidth: 62, paddingStart: 6, justifyContent: "center" },
});
