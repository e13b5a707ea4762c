import { MOST_HANDS } from "@blackjack/rules";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Txt } from "@/components/ui/Txt";
import { QuickTap } from "@/components/ui/tap/QuickTap";
import { useAppDispatch } from "@/state/hooks";
import {
  canSplit,
  canUnsplit,
  handToDouble,
  selectHand,
  splitHand,
  toggleDouble,
  unsplitHand,
} from "@/state/table/handThunks";
import { RADIUS, TARGET } from "@/theme/tokens";
import { themed } from "@/theme/useSkin";
import { KEY_GAP } from "./metrics";
import { RowHeading } from "./RowHeading";
import { useRound, useRoundId } from "./roundContext";
import { totalText } from "./totalText";

function HandTab({ index }: { index: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const roundId = useRoundId();
  const { total, doubled, selected } = useRound(({ hands, round }) => ({
    total: totalText(hands[index]?.cards ?? []),
    doubled: round.doubled[index],
    selected: round.currentHand === index,
  }));
  const number = index + 1;
  return (
    <QuickTap
      testID={`hand-${number}`}
      role="tab"
      aria-selected={selected}
      accessibilityHint={`${t("row.hand", { number })}${doubled ? `, ${t("table.doubled")}` : ""}`}
      onTap={() => dispatch(selectHand(roundId, index))}
      style={[styles.tab, selected && styles.selected]}
    >
      <Txt variant="fine" ink={selected ? "blue" : "muted"} figure centered>
        {doubled ? `#${number} ×2` : `#${number}`}
      </Txt>
      <Txt
        variant="smallStrong"
        ink={selected ? "neutral" : "muted"}
        figure
        centered
      >
        {total}
      </Txt>
    </QuickTap>
  );
}

/** The row's heading, or a tab for each hand once there are several. */
export function HandTabs() {
  const { t } = useTranslation();
  const styles = useStyles();
  const indexes = useRound(({ hands }) => [...hands.keys()]);
  if (indexes.length === 1) return <RowHeading row="me" />;
  return (
    <View role="tablist" aria-label={t("row.me")} style={styles.group}>
      {indexes.map((index) => (
        <HandTab key={index} index={index} />
      ))}
    </View>
  );
}

function DoubleButton() {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const roundId = useRoundId();
  const { possible, doubled } = useRound((view) => ({
    possible: handToDouble(view) !== null,
    doubled: !!view.round.doubled[view.round.currentHand],
  }));
  return (
    <QuickTap
      testID="double"
      role="switch"
      aria-checked={doubled}
      disabled={!possible}
      onTap={() => dispatch(toggleDouble(roundId))}
      style={[styles.action, doubled && styles.doubled]}
    >
      <Txt variant="fineStrong" ink={doubled ? "gold" : "neutral"} centered>
        {t("table.double")}
      </Txt>
      {doubled && (
        <Txt variant="fineStrong" ink="gold" figure centered>
          ×2
        </Txt>
      )}
    </QuickTap>
  );
}

function SplitButton() {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const roundId = useRoundId();
  const { possible, empty, full } = useRound((view) => ({
    possible: canSplit(view),
    empty: canUnsplit(view),
    full: view.hands.length === MOST_HANDS,
  }));
  if (full && !empty) return null;
  return (
    <QuickTap
      testID={empty ? "unsplit" : "split"}
      disabled={!possible && !empty}
      onTap={() => dispatch(empty ? unsplitHand(roundId) : splitHand(roundId))}
      style={styles.action}
    >
      <Txt variant="fineStrong" centered>
        {t(empty ? "table.unsplit" : "table.split")}
      </Txt>
    </QuickTap>
  );
}

export function HandActions() {
  return (
    <View style={useStyles().group}>
      <SplitButton />
      <DoubleButton />
    </View>
  );
}

const useStyles = themed((skin) => {
  const outlined = {
    minWidth: TARGET,
    minHeight: TARGET,
    justifyContent: "center",
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: skin.outline,
  } as const;
  return {
    group: { flexDirection: "row", gap: KEY_GAP },
    tab: { ...outlined, borderColor: skin.border },
    selected: {
      borderWidth: 2,
      borderColor: skin.tones.blue.ink,
      backgroundColor: skin.tones.blue.tint,
    },
    action: { ...outlined, minWidth: 52, paddingHorizontal: 3 },
    doubled: {
      borderColor: skin.tones.gold.ink,
      backgroundColor: skin.tones.gold.tint,
    },
  };
});
