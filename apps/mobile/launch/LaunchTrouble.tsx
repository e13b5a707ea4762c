import { useContext, useState } from "react";
import { useTranslation } from "react-i18next";
import { RelaunchContext } from "@/components/features/trouble/relaunch";
import { TroublePage } from "@/components/features/trouble/TroublePage";
import { useOtherRecords } from "@/components/features/trouble/useOtherRecords";
import { Button } from "@/components/ui/Button";
import type { IconName } from "@/components/ui/Icon";
import { Note } from "@/components/ui/Note";
import type { Failure, FailureKind } from "@/storage/failures";

const LOOKS: Record<FailureKind, { icon?: IconName; canRetry: boolean }> = {
  otherTab: { icon: "copy", canRetry: false },
  insecure: { icon: "lock", canRetry: false },
  privateWindow: { icon: "eye-off", canRetry: false },
  newer: { canRetry: false },
  notLoaded: { icon: "wifi-off", canRetry: true },
  stalled: { icon: "clock", canRetry: true },
  full: { icon: "hard-drive", canRetry: true },
  damaged: { canRetry: true },
  unknown: { canRetry: true },
};

function Choices({ kind }: { kind: FailureKind }) {
  const { t } = useTranslation();
  const relaunch = useContext(RelaunchContext);
  const { hasSetAside, switchTo } = useOtherRecords();
  const [asking, setAsking] = useState(false);
  if (asking)
    return (
      <>
        <Note text={t("storage.setAsideBody")} />
        <Button
          testID="confirm"
          look="danger"
          label={t("storage.setAside")}
          onPress={() => switchTo("empty")}
        />
        <Button label={t("common.cancel")} onPress={() => setAsking(false)} />
      </>
    );
  return (
    <>
      <Button
        testID="retry"
        look="main"
        label={t("common.retry")}
        onPress={() => relaunch()}
      />
      {hasSetAside && kind !== "stalled" && (
        <Button
          testID="other-records"
          label={t("storage.otherRecords")}
          onPress={() => switchTo("setAside")}
        />
      )}
      {kind === "damaged" && (
        <Button
          testID="set-aside"
          label={t("storage.setAside")}
          onPress={() => setAsking(true)}
        />
      )}
    </>
  );
}

export function LaunchTrouble({ kind, detail }: Failure) {
  const { t } = useTranslation();
  const { icon, canRetry } = LOOKS[kind];
  return (
    <TroublePage
      testID={`trouble-${kind}`}
      icon={icon}
      title={t(`storage.${kind}.title`)}
      body={t(`storage.${kind}.body`)}
      detail={detail}
    >
      {canRetry && <Choices kind={kind} />}
    </TroublePage>
  );
}
