import { shoeSize } from "@blackjack/rules";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { TopBar } from "@/components/layout/TopBar";
import { Tag } from "@/components/ui/Tag";
import { Touch, type TouchProps } from "@/components/ui/Touch";
import { Txt } from "@/components/ui/Txt";
import { useAppSelector } from "@/state/hooks";
import { unconfirmedIn } from "@/state/records/selectors";
import { SPACE, TARGET, type ToneName } from "@/theme/tokens";
import { useRound, useTally } from "./roundContext";

function Chip({
  label,
  tone,
  ...rest
}: TouchProps & { label: string; tone: ToneName }) {
  return (
    <Touch {...rest} style={styles.chip}>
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
  return (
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
      {savingFails ? (
        <Chip
          testID="not-saved"
          aria-live="assertive"
          label={t("storage.notSaved")}
          tone="red"
          onPress={onNotSaved}
        />
      ) : (
        <Chip
          testID="shoe-badge"
          label={t(incomplete ? "table.incomplete" : "table.noGaps")}
          tone={incomplete ? "gold" : "green"}
          onPress={onShoe}
        />
      )}
      <Chip
        testID="open-rules"
        label={t(unconfirmed ? "table.unconfirmedRules" : "rules.title")}
        tone={unconfirmed ? "gold" : "neutral"}
        onPress={onRules}
      />
    </TopBar>
  );
}

const styles = StyleSheet.create({
  progress: { flex: 1, minHeight: TARGET, justifyContent: "center" },
  chip: {
    minWidth: TARGET,
    maxWidth: "29%",
    minHeight: TARGET,
    marginStart: SPACE.xs,
    justifyContent: "center",
  },
});
