import { useEffect, useState, useSyncExternalStore } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Dock, Page } from "@/components/layout/Page";
import { Button } from "@/components/ui/Button";
import { layout } from "@/components/ui/Panel";
import { Dialog } from "@/components/ui/sheet/Dialog";
import { IconTile } from "@/components/ui/Tile";
import { Txt } from "@/components/ui/Txt";
import type { LocalAds, ShowingAd } from "@/services/ads";

function Showing({ ad }: { ad: ShowingAd }) {
  const { t } = useTranslation();
  const [left, setLeft] = useState(ad.seconds);
  useEffect(() => {
    const timer = setInterval(
      () => setLeft((seconds) => Math.max(1, seconds - 1)),
      1000,
    );
    return () => clearInterval(timer);
  }, []);
  return (
    <Dialog testID={`ad-${ad.kind}`} label={t("ad.title")} onDismiss={ad.skip}>
      <Page>
        <View style={layout.middle}>
          <IconTile icon="tv" tone="purple" />
          <Txt variant="title" centered>
            {t("ad.title")}
          </Txt>
          <Txt ink="muted" centered>
            {t("ad.note")}
          </Txt>
          <Txt variant="hero" ink="purple" figure centered>
            {left}
          </Txt>
          {ad.kind === "rewarded" && <Txt centered>{t("ad.reward")}</Txt>}
        </View>
        <Dock>
          <Button testID="ad-skip" label={t("ad.skip")} onPress={ad.skip} />
        </Dock>
      </Page>
    </Dialog>
  );
}

/** The screen of the local ad service. */
export function AdPlaceholder({ ads }: { ads: LocalAds }) {
  const ad = useSyncExternalStore(ads.subscribe, ads.showing);
  return ad && <Showing ad={ad} />;
}
