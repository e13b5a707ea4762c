import type { Rank } from "@blackjack/rules";
import { useTranslation } from "react-i18next";
import { Notice } from "./Notice";
import { PanelButton } from "./PanelButton";

/** The shoe has no such card left, which most often means a shuffle that wasn't recorded. */
export function RefusalPanel({
  rank,
  onShuffle,
  onDismiss,
  onChart,
}: {
  rank: Rank;
  onShuffle: () => void;
  onDismiss: () => void;
  onChart: () => void;
}) {
  const { t } = useTranslation();
  return (
    <>
      <Notice
        testID="refusal"
        headline={t("table.overdrawn", { rank })}
        tone="red"
        framed
        beside={["narrow", "wide"]}
        onChart={onChart}
      />
      <PanelButton
        testID="dismiss-refusal"
        share="narrow"
        icon="x"
        label={t("common.close")}
        onPress={onDismiss}
      />
      <PanelButton
        testID="missed-shuffle"
        share="wide"
        icon="refresh-cw"
        label={t("panel.missedShuffle")}
        onPress={onShuffle}
      />
    </>
  );
}
