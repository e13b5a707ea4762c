import { useTranslation } from "react-i18next";
import { useAppDispatch, useAppSelector } from "@/state/hooks";
import {
  canStartShoeAt,
  moveShoeStartTo,
  selectLateShoe,
  startShoeAt,
} from "@/state/table/shoeThunks";
import { DockButton } from "./DockButton";
import { useAttempt, useRound, useRoundId } from "./roundContext";

const SHARE = 6;

/** Mends a shuffle at this finished round that was never recorded, or recorded late. */
export function ShoeStartButton() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const roundId = useRoundId();
  const late = useAppSelector((state) => selectLateShoe(state, roundId));
  const { open, canStart } = useRound((view) => ({
    open: view.shoe.closedAt === null,
    canStart: canStartShoeAt(view),
  }));

  if (late)
    return (
      <DockButton
        testID="shoe-started-earlier"
        share={SHARE}
        label={t("shoe.startedEarlier", { number: late.index })}
        onPress={() => attempt(moveShoeStartTo(roundId))}
      />
    );
  return (
    open && (
      <DockButton
        testID="shoe-started-here"
        share={SHARE}
        disabled={!canStart}
        label={t("shoe.startedHere")}
        onPress={() => dispatch(startShoeAt(roundId))}
      />
    )
  );
}
