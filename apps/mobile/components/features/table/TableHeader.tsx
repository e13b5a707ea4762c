import { shoeSize, unconfirmedIn } from "@blackjack/rules";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { TopBar } from "@/components/layout/TopBar";
import { Tag } from "@/components/ui/Tag";
import { Txt } from "@/components/ui/Txt";
import { Touch, type TouchProps } from "@/components/ui/tap/Touch";
import { useAppSelector } from "@/state/hooks";
import { SPACE, TARGET, type ToneName } from "@/theme/tokens";
import { useCrowded } from "@/theme/useTextScale";
import { useRound, useTally } from "./roundContext";

function Chip({
  label,
  tone,
  style,
  ...rest
}: TouchProps & { label: string; tone: ToneName }) {
  return (
    <Touch {...rest} style={[styles.chip, style]}>
      <Tag label={label} tone={tone} />
    </Touch>
  );
}

function CardsSeen() {
  const { t } = useTranslation();
  const counts = useTally(({ seen, shoe }) => ({
    seen: seen.length,
    total: shoeSize(shoe.decks),
  }));
  return (
    <Txt testID="cards-seen" variant="fine" ink="muted" numberOfLines={1}>
      {t("table.seen", counts)}
    </Txt>
  );
}

export function TableHeader({
  onBack,
  onRounds,
  onShoe,
  onRules,
  onNotSaved,
}: {
  onBack: (() => void) | null;
  onRounds: () => void;
  onShoe: () => void;
  onRules: () => void;
  onNotSaved: () => void;
}) {
  const { t } = useTranslation();
  const savingFails = useAppSelector((state) => state.status.savingFails);
  const { count, incomplete, unconfirmed } = useRound((view) => ({
    count: view.session.roundCount,
    incomplete: view.incomplete,
    unconfirmed: unconfirmedIn(view.rules).length > 0,
  }));
  const stacked = useCrowded();
  const place = stacked ? styles.below : styles.beside;
  const chips = (
    <>
      {savingFails ? (
        <Chip
          style={place}
          testID="not-saved"
          aria-live="assertive"
          label={t("storage.notSaved")}
          tone="red"
          onPress={onNotSaved}
        />
      ) : (
        <Chip
          style={place}
          testID="shoe-badge"
          label={t(incomplete ? "table.incomplete" : "table.noGaps")}
          tone={incomplete ? "gold" : "green"}
          onPress={onShoe}
        />
      )}
      <Chip
        style={place}
        testID="open-rules"
        label={t(unconfirmed ? "table.unconfirmedRules" : "rules.title")}
        tone={unconfirmed ? "gold" : "neutral"}
        onPress={onRules}
      />
    </>
  );
  return (
    <>
      <TopBar onBack={onBack}>
        <Touch
          testID="open-rounds"
          accessibilityHint={t("table.openRounds")}
          onPress={onRounds}
          style={styles.progress}
        >
          <Txt testID="rounds-recorded" variant="smallStrong" numberOfLines={1}>
            {t("common.rounds", { count })}
          </Txt>
          <CardsSeen />
        </Touch>
        {!stacked && chips}
      </TopBar>
      {stacked && <View style={styles.chips}>{chips}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  progress: { flex: 1, minHeight: TARGET, justifyContent: "center" },
  chip: {
    minWidth: TARGET,
    minHeight: TARGET,
    marginStart: SPACE.xs,
    justifyContent: "center",
  },
  beside: { maxWidth: "29%" },
  below: { flexGrow: 1, flexShrink: 1 },
  chips: { flexDirection: "row", paddingEnd: SPACE.xs },
});
