import { useEffect, useState, useSyncExternalStore } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Dock, Page } from "@/components/layout/Page";
import { Button } from "@/components/ui/Button";
import { layout } from "@/components/ui/Panel";
import { useModal } from "@/components/ui/sheet/useModal";
import { IconTile } from "@/components/ui/Tile";
import { Txt } from "@/components/ui/Txt";
import { useStrayTapGuard } from "@/components/ui/tap/StrayTapGuard";
import type { LocalAds, ShowingAd } from "@/services/ads";

function Showing({ ad }: { ad: ShowingAd }) {
  const { t } = useTranslation();
  const overlay = useModal(ad.skip);
  const [left, setLeft] = useState(ad.seconds);
  useStrayTapGuard();
  useEffect(() => {
    const timer = setInterval(
      () => setLeft((seconds) => Math.max(1, seconds - 1)),
      1000,
    );
    return () => clearInterval(timer);
  }, []);
  return (
    <View
      ref={overlay}
      testID={`ad-${ad.kind}`}
      role="dialog"
      aria-modal
      aria-label={t("ad.title")}
      tabIndex={-1}
      style={styles.overlay}
    >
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
    </View>
  );
}

/** The screen of the local ad service. */
export function AdPlaceholder({ ads }: { ads: LocalAds }) {
  const ad = useSyncExternalStore(ads.subscribe, ads.showing);
  return ad && <Showing ad={ad} />;
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, outlineWidth: 0 },
});
