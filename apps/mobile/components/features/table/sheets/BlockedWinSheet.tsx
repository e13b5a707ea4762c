import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { FormError } from "@/components/ui/Note";
import { Sheet } from "@/components/ui/sheet/Sheet";
import { Txt } from "@/components/ui/Txt";
import { selectEntitlement } from "@/state/entitlement/selectors";
import { useVip } from "@/state/entitlement/useVip";
import { useAppDispatch, useAppSelector } from "@/state/hooks";
import { type Settlement, saveResult } from "@/state/table/resultThunks";
import { RewardedAdButton } from "../../ads/RewardedAdButton";
import { useFailure } from "../../common/useFailure";

export type BlockedWin = Settlement & { roundId: string };

/** The three ways out. It closes by itself once the win can be paid for, and the player then saves it. */
export function BlockedWinSheet({
  win,
  onSaved,
  onPaywall,
  onClose,
}: {
  win: BlockedWin;
  onSaved: () => void;
  onPaywall: () => void;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasCredits = useAppSelector(
    (state) => selectEntitlement(state).credits > 0,
  );
  const payable = useVip() || hasCredits;
  const [failure, showFailure] = useFailure();

  useEffect(() => {
    if (payable) onClose();
  }, [payable, onClose]);

  function saveUnresolved() {
    const { roundId, result: claimed, ...rest } = win;
    dispatch(saveResult(roundId, { ...rest, result: "unresolved", claimed }));
    onSaved();
  }

  return (
    <Sheet
      title={t("blocked.title")}
      onClose={onClose}
      footer={
        <>
          <FormError text={failure} />
          <RewardedAdButton testID="watch-ad" showFailure={showFailure} />
          <Button
            testID="open-paywall"
            icon="star"
            label={t("blocked.getVip")}
            onPress={onPaywall}
          />
          <Button
            testID="save-unresolved"
            look="main"
            label={t("blocked.saveUnresolved")}
            onPress={saveUnresolved}
          />
        </>
      }
    >
      <Txt>{t("blocked.body")}</Txt>
    </Sheet>
  );
}
