import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Dock } from "@/components/layout/Page";
import { Button } from "@/components/ui/Button";
import { FormError } from "@/components/ui/Note";
import { Line } from "@/components/ui/Panel";
import { exportCsv } from "@/state/history/exportThunks";
import { useAppDispatch, useAppSelector } from "@/state/hooks";
import type { Session } from "@/storage/schema";

/** Exports one session, or all of them. Its children are buttons beside that one. */
export function ExportDock({
  session,
  children,
}: {
  session?: Session;
  children?: ReactNode;
}) {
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
      <Line style={styles.buttons}>
        {children}
        <Button
          testID="export-csv"
          icon="download"
          label={t("history.export")}
          busy={busy}
          onPress={run}
          style={styles.button}
        />
      </Line>
    </Dock>
  );
}

const styles = StyleSheet.create({
  buttons: { flexWrap: "wrap" },
  button: { flexGrow: 1, flexShrink: 1 },
});
