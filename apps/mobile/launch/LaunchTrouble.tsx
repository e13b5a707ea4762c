import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Page, Scroller } from "@/components/layout/Page";
import { Button } from "@/components/ui/Button";
import { Note } from "@/components/ui/Note";
import { layout } from "@/components/ui/Panel";
import { IconTile } from "@/components/ui/Tile";
import { Txt } from "@/components/ui/Txt";
import { setRecordsAside } from "@/storage/openDatabase";
import type { Trouble } from "./launch";

export function LaunchTrouble({
  trouble,
  onRetry,
}: {
  trouble: Trouble;
  onRetry: () => void;
}) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);

  function setAside() {
    setAsking(false);
    setRecordsAside(Date.now()).then(onRetry, onRetry);
  }

  const choices = asking ? (
    <>
      <Note text={t("storage.setAsideBody")} />
      <Button
        testID="confirm"
        look="danger"
        label={t("storage.setAside")}
        onPress={setAside}
      />
      <Button label={t("common.cancel")} onPress={() => setAsking(false)} />
    </>
  ) : (
    <>
      <Button
        testID="retry"
        look="main"
        label={t("common.retry")}
        onPress={onRetry}
      />
      <Button
        testID="set-aside"
        label={t("storage.setAside")}
        onPress={() => setAsking(true)}
      />
    </>
  );
  return (
    <Page>
      <Scroller dock={trouble === "damaged" && choices}>
        <View testID={`trouble-${trouble}`} role="alert" style={layout.middle}>
          <IconTile
            icon={trouble === "otherTab" ? "copy" : "alert-triangle"}
            tone="gold"
          />
          <Txt role="heading" aria-level={1} variant="title" centered>
            {t(`storage.${trouble}.title`)}
          </Txt>
          <Txt ink="muted" centered>
            {t(`storage.${trouble}.body`)}
          </Txt>
        </View>
      </Scroller>
    </Page>
  );
}
