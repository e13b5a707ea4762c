import type { TFunction } from "i18next";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useButtonStyles } from "@/components/ui/Button";
import { toast } from "@/components/ui/Toasts";
import { Txt } from "@/components/ui/Txt";
import { QuickTap } from "@/components/ui/tap/QuickTap";
import { useAppSelector, useAppStore } from "@/state/hooks";
import type { State } from "@/state/makeStore";
import { selectLastStep } from "@/state/session/selectors";
import {
  OPEN_ROUND,
  selectHasRound,
  selectRoundView,
} from "@/state/table/roundView";
import { undo, undoAsUnresolved } from "@/state/undo/thunks";
import type { UndoAction } from "@/storage/schema";
import { TARGET } from "@/theme/tokens";
import { useTextScale } from "@/theme/useTextScale";
import { dockStyles, useDockShare } from "./DockButton";
import { sizeToFit } from "./fitText";
import { LayoutBoundary } from "./LayoutBoundary";
import { useRound, useRoundId } from "./roundContext";
import { SizedTxt } from "./SizedTxt";
import type { OpenSheet } from "./sheets/TableSheet";

const TITLE_WIDTH = 76;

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

/** The Table reaches every step. An editor reaches its round's corrections, and all that was done since it opened. */
function useUndoable(sessionId: string) {
  const roundId = useRoundId();
  const store = useAppStore();
  const [seqAtOpening] = useState(
    () => selectLastStep(store.getState(), sessionId)?.seq ?? 0,
  );
  return (state: State) => {
    const step = selectLastStep(state, sessionId);
    if (!step || roundId === OPEN_ROUND) return step;
    if (
      step.payload.finished &&
      (step.payload.roundId === roundId || step.seq > seqAtOpening)
    )
      return step;
  };
}

function NextStep({
  selectStep,
}: {
  selectStep: (state: State) => UndoAction | undefined;
}) {
  const { t } = useTranslation();
  const roundId = useRoundId();
  const step = useAppSelector(selectStep);
  if (!step) return null;
  const { finished, roundNumber } = step.payload;
  // These two name their round already.
  const elsewhere =
    roundId === OPEN_ROUND &&
    finished &&
    step.type !== "correctRound" &&
    step.type !== "removeRound";
  return (
    (elsewhere ? `${t("common.round", { number: roundNumber })}\n` : "") +
    stepText(t, step)
  );
}

export function UndoButton({ open }: { open: (sheet: OpenSheet) => void }) {
  const { t } = useTranslation();
  const buttons = useButtonStyles();
  const title = t("undo.button");
  const textScale = useTextScale();
  const width = useDockShare(5);
  const store = useAppStore();
  const roundId = useRoundId();
  const sessionId = useRound(({ session }) => session.id);
  const selectStep = useUndoable(sessionId);
  const possible = useAppSelector((state) => !!selectStep(state));

  function undoStep() {
    const step = selectStep(store.getState());
    if (!step) return;
    if (store.dispatch(undo(sessionId)))
      return open({
        kind: "blocked",
        asUnresolved: undoAsUnresolved(sessionId),
      });
    const state = store.getState();
    // A change to a round that isn't on the screen would otherwise go unseen.
    if (
      !selectHasRound(state, roundId) ||
      selectRoundView(state, roundId).round.id !== step.payload.roundId
    )
      toast(
        t("undo.inRound", {
          number: step.payload.roundNumber,
          step: stepText(t, step),
        }),
        "neutral",
      );
  }

  return (
    <QuickTap
      testID="undo"
      disabled={!possible}
      repeats
      onTap={undoStep}
      style={[
        dockStyles.button,
        buttons.outlined,
        width,
        { minHeight: TARGET * textScale },
      ]}
    >
      <LayoutBoundary style={styles.words}>
        <SizedTxt
          size={sizeToFit(title, TITLE_WIDTH, 12, 15)}
          centered
          style={styles.title}
        >{`${title} `}</SizedTxt>
        {possible && (
          <Txt
            testID="undo-step"
            variant="fine"
            ink="muted"
            centered
            numberOfLines={2}
            style={styles.step}
          >
            <NextStep selectStep={selectStep} />
          </Txt>
        )}
      </LayoutBoundary>
    </QuickTap>
  );
}

const styles = StyleSheet.create({
  words: { paddingHorizontal: 4, justifyContent: "center" },
  title: { lineHeight: 17 },
  step: { top: 0, lineHeight: 12 },
});
