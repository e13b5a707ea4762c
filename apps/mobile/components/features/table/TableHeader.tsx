import { shoeSize, unconfirmedIn } from "@blackjack/rules";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { TopBar } from "@/components/layout/TopBar";
import { Icon } from "@/components/ui/Icon";
import { Tag } from "@/components/ui/Tag";
import { Txt } from "@/components/ui/Txt";
import { Touch, type TouchProps } from "@/components/ui/tap/Touch";
import { useAnnouncement } from "@/components/ui/useAnnouncement";
import { useAppSelector } from "@/state/hooks";
import { SPACE, TARGET, type ToneName } from "@/theme/tokens";
import { themed } from "@/theme/useSkin";
import { useCrowded, useTextScale } from "@/theme/useTextScale";
import { LayoutBoundary } from "./LayoutBoundary";
import { useRound } from "./roundContext";

const SEEN_HEIGHT = 14;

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
  const counts = useRound(({ seen, shoe }) => ({
    seen: seen.length,
    total: shoeSize(shoe.decks),
  }));
  return t("table.seen", counts);
}

function ShoeProgress() {
  const share = useRound(
    ({ seen, shoe }) => seen.length / shoeSize(shoe.decks),
  );
  return (
    <View style={[useProgressStyles().dealt, { width: `${share * 100}%` }]} />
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
    incomplete: view.gaps.length > 0,
    unconfirmed: unconfirmedIn(view.rules).length > 0,
  }));
  useAnnouncement(savingFails ? t("storage.notSaved") : undefined);
  const textScale = useTextScale();
  const { track } = useProgressStyles();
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
          anchor="shoeBadge"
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
          <View style={styles.count}>
            <Txt
              testID="rounds-recorded"
              variant="smallStrong"
              numberOfLines={1}
              style={styles.shrinking}
            >
              {t("common.rounds", { count })}
            </Txt>
            <Icon name="chevron-down" size={16} />
          </View>
          <View style={{ height: SEEN_HEIGHT * textScale }}>
            <LayoutBoundary>
              <Txt
                testID="cards-seen"
                variant="fine"
                ink="muted"
                numberOfLines={1}
              >
                <CardsSeen />
              </Txt>
            </LayoutBoundary>
          </View>
        </Touch>
        {!stacked && chips}
      </TopBar>
      {stacked && <View style={styles.chips}>{chips}</View>}
      <View style={track}>
        <LayoutBoundary>
          <ShoeProgress />
        </LayoutBoundary>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  progress: {
    flex: 1,
    paddingHorizontal: 2,
    minWidth: 100,
    minHeight: TARGET,
    justifyContent: "center",
  },
  count: { flexDirection: "row", alignItems: "center", gap: 2 },
  shrinking: { flexShrink: 1 },
  chip: {
    minWidth: TARGET,
    minHeight: TARGET,
    marginStart: SPACE.xs,
    justifyContent: "center",
  },
  beside: { maxWidth: "33%", flexShrink: 1 },
  below: { flexGrow: 1, flexShrink: 1 },
  chips: { flexDirection: "row", paddingEnd: SPACE.xs },
});

const useProgressStyles = themed((skin) => ({
  track: {
    height: 3,
    marginTop: -3,
    marginBottom: 3,
    marginHorizontal: SPACE.s,
    borderRadius: 2,
    backgroundColor: skin.border,
    pointerEvents: "none",
  },
  dealt: { height: 3, borderRadius: 2, backgroundColor: skin.tones.purple.ink },
}));
