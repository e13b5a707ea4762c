import { createContext, useContext } from "react";
import { useTranslation } from "react-i18next";
import { shallowEqual } from "react-redux";
import { toast } from "@/components/ui/Toasts";
import { useAppDispatch, useAppSelector } from "@/state/hooks";
import type { Attempt } from "@/state/records/commit";
import {
  OPEN_ROUND,
  type RoundView,
  selectRoundView,
} from "@/state/table/roundView";

/** The round that the three rows show: the open one, or a finished one being corrected. */
export const RoundContext = createContext(OPEN_ROUND);

export const useRoundId = () => useContext(RoundContext);

/** A part of the round. A component redraws only when that part changes. */
export function useRound<T>(pick: (view: RoundView) => T): T {
  const roundId = useRoundId();
  return useAppSelector(
    (state) => pick(selectRoundView(state, roundId)),
    shallowEqual,
  );
}

/** Dispatches, says so if the shoe can't hold the card, and tells whether it took effect. */
export function useAttempt() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (attempt: Attempt): boolean => {
    const refusal = dispatch(attempt);
    if (refusal?.code === "overdrawn")
      toast(t("table.overdrawn", { rank: refusal.rank }));
    return !refusal;
  };
}

/** Words or a figure that follow the round, inside a text element that need not redraw with them. */
export function RoundText({
  of,
}: {
  of: (view: RoundView) => string | number;
}) {
  return useRound(of);
}
