import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { Panel } from "@/components/ui/Panel";
import { Txt } from "@/components/ui/Txt";
import { useAppSelector } from "@/state/hooks";
import { useOtherRecords } from "../trouble/useOtherRecords";

/** The way back to a file that was set aside. It waits until this one has everything saved. */
export function OtherRecords() {
  const { t } = useTranslation();
  const { hasSetAside, switchTo } = useOtherRecords();
  const savingFails = useAppSelector((state) => state.status.savingFails);
  if (!hasSetAside || savingFails) return null;
  return (
    <Panel>
      <Txt variant="small" ink="muted">
        {t("storage.otherRecordsNote")}
      </Txt>
      <Button
        testID="other-records"
        icon="archive"
        label={t("storage.otherRecords")}
        onPress={() => switchTo("setAside")}
      />
    </Panel>
  );
}
