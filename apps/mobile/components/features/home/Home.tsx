import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Page, Scroller } from "@/components/layout/Page";
import { Button } from "@/components/ui/Button";
import { Line, layout, usePanelStyles } from "@/components/ui/Panel";
import { Tag } from "@/components/ui/Tag";
import { IconTile } from "@/components/ui/Tile";
import { Txt } from "@/components/ui/Txt";
import { Touch } from "@/components/ui/tap/Touch";
import { selectEntitlement } from "@/state/entitlement/selectors";
import { useVip } from "@/state/entitlement/useVip";
import { useAppSelector } from "@/state/hooks";
import {
  selectActiveSession,
  selectLatestSession,
} from "@/state/session/selectors";
import { SPACE, TARGET } from "@/theme/tokens";
import { useCrowded } from "@/theme/useTextScale";
import { HomeScreenNote } from "../account/HomeScreenNote";
import { Banner } from "../ads/Banner";
import { useHomeAds } from "../ads/useHomeAds";
import { Wordmark } from "../common/Wordmark";
import { NotSavedNote } from "../trouble/SavingNotes";
import { EarlierSessions } from "./EarlierSessions";
import { SessionCard } from "./SessionCard";

const PLACES = [
  { name: "history", icon: "clock", tone: "blue" },
  { name: "tutorial", icon: "play", tone: "green" },
  { name: "help", icon: "help-circle", tone: "gold" },
  { name: "settings", icon: "settings", tone: "plum" },
] as const;

function CreditsBadge() {
  const { t } = useTranslation();
  const vip = useVip();
  const count = useAppSelector((state) => selectEntitlement(state).credits);
  return (
    <Touch onPress={() => router.navigate("/paywall")} style={styles.badge}>
      <Tag
        testID="home-credits"
        tone="purple"
        label={vip ? t("common.vip") : t("common.credits", { count })}
      />
    </Touch>
  );
}

export function Home() {
  const { t } = useTranslation();
  const { panel } = usePanelStyles();
  const active = useAppSelector((state) => !!selectActiveSession(state));
  const latest = useAppSelector(
    (state) => selectLatestSession(state)?.number ?? 0,
  );
  const crowded = useCrowded();
  useHomeAds();
  return (
    <Page>
      <NotSavedNote />
      <Scroller
        dock={
          <>
            <Line>
              <Button
                testID="home-new-session"
                look={active ? "outlined" : "main"}
                label={t("home.newSession")}
                onPress={() => router.navigate("/new-session")}
                style={styles.action}
              />
              {active && (
                <Button
                  testID="home-resume"
                  look="main"
                  label={t("home.resume")}
                  onPress={() => router.navigate("/table")}
                  style={styles.action}
                />
              )}
            </Line>
            <Banner />
          </>
        }
      >
        <Line>
          <View style={layout.fill}>
            <Wordmark />
          </View>
          <CreditsBadge />
        </Line>
        {latest === 0 && <HomeScreenNote />}
        <SessionCard />
        <View style={styles.places}>
          {PLACES.map(({ name, icon, tone }) => (
            <Touch
              key={name}
              testID={`home-${name}`}
              onPress={() => router.navigate(`/${name}`)}
              style={[panel, styles.place, crowded && styles.wide]}
            >
              <IconTile icon={icon} tone={tone} />
              <Txt variant="smallStrong" style={layout.fill}>
                {t(`${name}.title`)}
              </Txt>
            </Touch>
          ))}
        </View>
        {latest > 1 && <EarlierSessions before={latest} />}
      </Scroller>
    </Page>
  );
}

const styles = StyleSheet.create({
  badge: { minHeight: TARGET, minWidth: TARGET, justifyContent: "center" },
  action: { flex: 1, minHeight: 56 },
  places: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.s },
  place: {
    flexGrow: 1,
    flexBasis: "45%",
    flexDirection: "row",
    alignItems: "center",
    padding: 6,
    paddingEnd: 2,
  },
  wide: { flexBasis: "100%" },
});
