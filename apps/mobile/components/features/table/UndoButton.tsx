import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useButtonStyles } from "@/components/ui/Button";
import { toast } from "@/components/ui/Toasts";
import { Txt } from "@/components/ui/Txt";
import { QuickTap } from "@/components/ui/tap/QuickTap";
import { useAppSelector, useAppStore } from "@/state/hooks";
import { useSelectorAfterPaint } from "@/state/StoreProvider";
import { OPEN_ROUND, selectRoundView } from "@/state/table/roundView";
import { selectUndoable, undo } from "@/state/undo/steps";
import type { UndoAction } from "@/storage/schema";
import { dockStyles, useDockShare } from "./DockButton";
import { useRoundId } from "./roundContext";
import type { BlockedWin } from "./sheets/BlockedWinSheet";

function stepText(
  t: TFunction,
  { type, payload: { card, roundNumber } }: UndoAction,
): string {
  return t(`undo.${type}`, {
    row: card && t(`row.${card.row}`),
    rank: card?.rank,
    number: roundNumber,
  });
}

function StepLine({ text, testID }: { text: string; testID?: string }) {
  return (
    <Txt
      testID={testID}
      variant="fine"
      ink="muted"
      centered
      numberOfLines={1}
      style={styles.step}
    >
      {text}
    </Txt>
  );
}

function NextStep() {
  const { t } = useTranslation();
  const roundId = useRoundId();
  const step = useSelectorAfterPaint((state) => selectUndoable(state, roundId));
  if (!step) return null;
  const { result, roundNumber } = step.payload;
  // A corrected result names its round already.
  const elsewhere =
    roundId === OPEN_ROUND && result !== null && step.type !== "correctRound";
  return (
    <>
      {elsewhere && (
        <StepLine text={`${t("common.round", { number: roundNumber })} `} />
      )}
      <StepLine testID="undo-step" text={stepText(t, step)} />
    </>
  );
}

export function UndoButton({
  onBlocked,
}: {
  onBlocked: (win: BlockedWin) => void;
}) {
  const { t } = useTranslation();
  const buttons = useButtonStyles();
  const width = useDockShare(5);
  const store = useAppStore();
  const roundId = useRoundId();
  const possible = useAppSelector((state) => !!selectUndoable(state, roundId));

  function undoStep() {
    const state = store.getState();
    const step = selectUndoable(state, roundId);
    if (!step) return;
    const { round } = selectRoundView(state, step.payload.roundId);
    const { result, roundNumber } = step.payload;
    const refused = store.dispatch(undo(roundId));
    if (refused && result)
      return onBlocked({ roundId: round.id, stake: round.stake, result });
    // A change to a round that isn't on the screen would otherwise go unseen.
    if (round.id !== selectRoundView(store.getState(), roundId).round.id)
      toast(
        t("undo.inRound", { number: roundNumber, step: stepText(t, step) }),
        "neutral",
      );
  }

  return (
    <QuickTap
      testID="undo"
      disabled={!possible}
      repeats
      onTap={undoStep}
      style={[dockStyles.button, buttons.outlined, width]}
    >
      <Txt variant="smallStrong" centered style={styles.title}>
        {`${t("undo.button")} `}
      </Txt>
      <NextStep />
    </QuickTap>
  );
}

// Leaves room for two lines below, since a taller button would move the keys.
const styles = StyleSheet.create({
  title: { lineHeight: 15 },
  step: { top: 0 },
});
