import type { Totals } from "@blackjack/rules";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Line, layout } from "@/components/ui/Panel";
import { Txt } from "@/components/ui/Txt";
import { SPACE } from "@/theme/tokens";
import { Net } from "./Net";

/** Names a month or a shoe, with its confirmed net and, apart from that, its unresolved rounds. */
export function GroupHeading({
  title,
  totals,
  testID,
}: {
  title: string;
  totals?: Totals;
  testID?: string;
}) {
  const { t } = useTranslation();
  return (
    <Line testID={testID} style={styles.heading}>
      <Line style={[layout.fill, styles.words]}>
        <Txt role="heading" aria-level={2} variant="smallStrong" ink="muted">
          {title}
        </Txt>
        {totals && totals.unresolvedCount > 0 && (
          <Txt variant="small" ink="gold">
            {t("common.unresolved", { count: totals.unresolvedCount })}
          </Txt>
        )}
      </Line>
      {totals && <Net amount={totals.net} />}
    </Line>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: 13, paddingTop: SPACE.m, paddingBottom: 6 },
  words: { flexWrap: "wrap", rowGap: 0 },
});
