import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";
import { useButtonStyles } from "@/components/ui/Button";
import { QuickTap } from "@/components/ui/QuickTap";
import { toast } from "@/components/ui/Toasts";
import { Txt } from "@/components/ui/Txt";
import { useAppSelector, useAppStore } from "@/state/hooks";
import { selectRoundView } from "@/state/records/roundView";
import { selectUndoable, undo } from "@/state/records/steps";
import { useSelectorAfterPaint } from "@/state/StoreProvider";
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

function NextStep() {
  const { t } = useTranslation();
  const roundId = useRoundId();
  const step = useSelectorAfterPaint((state) => selectUndoable(state, roundId));
  if (!step) return null;
  return (
    <Txt
      testID="undo-step"
      variant="fine"
      ink="muted"
      centered
      numberOfLines={1}
    >
      {stepText(t, step)}
    </Txt>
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
      onTap={undoStep}
      style={[dockStyles.button, buttons.outlined, width]}
    >
      <Txt variant="smallStrong" centered>
        {`${t("undo.button")} `}
      </Txt>
      <NextStep />
    </QuickTap>
  );
}
