import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Dock } from "@/components/layout/Page";
import { Button } from "@/components/ui/Button";
import { FormError } from "@/components/ui/Note";
import { exportCsv } from "@/state/history/exportThunks";
import { useAppDispatch, useAppSelector } from "@/state/hooks";
import type { Session } from "@/storage/schema";

/** Exports one session, or all of them. */
export function ExportButton({ session }: { session?: Session }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const busy = useAppSelector((state) => state.status.busy.export);
  const [failed, setFailed] = useState(false);

  async function run() {
    const outcome = await dispatch(exportCsv(session));
    setFailed(outcome === "failed");
    if (outcome === "needsPlan") router.navigate("/paywall");
  }

  return (
    <Dock>
      <FormError text={failed ? t("history.exportFailed") : null} />
      <Button
        testID="export-csv"
        icon="download"
        label={t("history.export")}
        busy={busy}
        onPress={run}
      />
    </Dock>
  );
}
