import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { watchRewardedAd } from "@/state/entitlement/thunks";
import { useAppDispatch, useAppSelector } from "@/state/hooks";
import type { ShowFailure } from "../common/useFailure";

const FAILURES = {
  completed: null,
  skipped: "blocked.skipped",
  failed: "blocked.failed",
  offline: "common.offline",
} as const;

/** Shows the ad that restores the credits, and tells why if it gave none. */
export function RewardedAdButton({
  testID,
  showFailure,
  disabled,
}: {
  testID: string;
  showFailure: ShowFailure;
  disabled?: boolean;
}) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const busy = useAppSelector((state) => state.status.busy.ad);

  async function watch() {
    showFailure(null);
    const outcome = await dispatch(watchRewardedAd());
    if (outcome !== "busy") showFailure(FAILURES[outcome]);
  }

  return (
    <Button
      testID={testID}
      icon="play-circle"
      label={t("blocked.watchAd")}
      disabled={busy || disabled}
      onPress={watch}
    />
  );
}
