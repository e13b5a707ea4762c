import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { FormError } from "@/components/ui/Note";
import { Sheet } from "@/components/ui/sheet/Sheet";
import { Txt } from "@/components/ui/Txt";
import { useCanPay } from "@/state/entitlement/useVip";
import { RewardedAdButton } from "../../ads/RewardedAdButton";
import { useFailure } from "../../common/useFailure";

/** The three ways out. It closes by itself once the win can be paid for, and the player then saves it. */
export function BlockedWinSheet({
  onSaveUnresolved,
  onPaywall,
  onClose,
}: {
  onSaveUnresolved: () => void;
  onPaywall: () => void;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const payable = useCanPay();
  const [failure, showFailure] = useFailure();

  useEffect(() => {
    if (payable) onClose();
  }, [payable, onClose]);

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
            onPress={onSaveUnresolved}
          />
        </>
      }
    >
      <Txt>{t("blocked.body")}</Txt>
    </Sheet>
  );
}
