import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { FormError } from "@/components/ui/Note";
import { useAppDispatch } from "@/state/hooks";
import { watchRewardedAd } from "@/state/plan/thunks";

const PROBLEMS = {
  skipped: "blocked.skipped",
  failed: "blocked.failed",
  offline: "common.offline",
} as const;

/** Shows the ad that restores the credits, and says why if it gave none. */
export function RewardedAdButton({ testID }: { testID: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [problem, setProblem] = useState<keyof typeof PROBLEMS | null>(null);

  async function watch() {
    const outcome = await dispatch(watchRewardedAd());
    if (outcome !== "completed" && outcome !== "busy") setProblem(outcome);
  }

  return (
    <>
      <FormError text={problem && t(PROBLEMS[problem])} />
      <Button
        testID={testID}
        icon="play-circle"
        label={t("blocked.watchAd")}
        onPress={watch}
      />
    </>
  );
}
