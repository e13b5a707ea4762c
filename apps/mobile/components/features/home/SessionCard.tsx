import { shoeSize } from "@blackjack/rules";
import { LinearGradient } from "expo-linear-gradient";
import { router, useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Line } from "@/components/ui/Panel";
import { Label, Txt } from "@/components/ui/Txt";
import { Touch } from "@/components/ui/tap/Touch";
import { useFormats } from "@/i18n/LanguageProvider";
import { useAppSelector } from "@/state/hooks";
import { balanceOf, selectLatestSession } from "@/state/session/selectors";
import type { Session } from "@/storage/schema";
import { RADIUS, SPACE } from "@/theme/tokens";
import { themed, useSkin } from "@/theme/useSkin";
import { openSession } from "../history/SessionRow";
import { useRound } from "../table/roundContext";

/** In characters. A longer amount is set smaller, to stay on one line. */
const LONGEST_HERO = 9;

function Felt({ children }: { children: ReactNode }) {
  const { felt, feltGlow } = useSkin();
  return (
    <LinearGradient colors={[feltGlow, felt]} style={useStyles().felt}>
      {children}
    </LinearGradient>
  );
}

function ShoeProgress() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { index, ...counts } = useRound(({ seen, shoe }) => ({
    index: shoe.index,
    seen: seen.length,
    total: shoeSize(shoe.decks),
  }));
  return (
    <>
      <Txt variant="small" ink="feltMuted">
        {`${t("common.shoe", { number: index })} · ${t("table.seen", counts)}`}
      </Txt>
      <View style={styles.track}>
        <View
          style={[
            styles.filled,
            { width: `${(counts.seen / counts.total) * 100}%` },
          ]}
        />
      </View>
    </>
  );
}

function Figure({
  label,
  text,
  main,
  testID,
}: {
  label: string;
  text: string;
  main?: boolean;
  testID?: string;
}) {
  const styles = useStyles();
  return (
    <View style={!main && styles.second}>
      <Label ink="feltMuted">{label}</Label>
      <Txt
        testID={testID}
        variant={main && text.length <= LONGEST_HERO ? "hero" : "heading"}
        ink="feltText"
        figure
      >
        {text}
      </Txt>
    </View>
  );
}

function LatestSession({ session }: { session: Session }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const styles = useStyles();
  // Home stays mounted under the Table, where it must not redraw for each card.
  const focused = useIsFocused();
  const active = session.status === "active";
  const balance = formats.money(balanceOf(session));
  return (
    <Touch
      testID="home-card"
      onPress={() =>
        active ? router.navigate("/table") : openSession(session.id)
      }
    >
      <Felt>
        {!active && <Label ink="feltMuted">{t("home.last")}</Label>}
        <Txt variant="strong" ink="feltText" numberOfLines={2}>
          {session.name}
        </Txt>
        {active ? (
          <Line style={styles.figures}>
            <Figure
              main
              testID="home-balance"
              label={t("common.balance")}
              text={balance}
            />
            <Figure
              label={t("common.stake")}
              text={formats.money(session.defaultStake)}
            />
          </Line>
        ) : (
          <Line style={styles.figures}>
            <Figure
              main
              testID="home-last-result"
              label={t("history.net")}
              text={formats.change(session.net)}
            />
            <Figure label={t("common.balance")} text={balance} />
          </Line>
        )}
        <Txt variant="small" ink="feltMuted">
          <Txt testID="home-unresolved" variant="small" ink="feltText" nested>
            {t("common.unresolved", { count: session.unresolvedCount })}
          </Txt>
          {` · ${t("common.rounds", { count: session.roundCount })}`}
        </Txt>
        {active && (
          <View style={styles.progress}>{focused && <ShoeProgress />}</View>
        )}
      </Felt>
    </Touch>
  );
}

export function SessionCard() {
  const { t } = useTranslation();
  const styles = useStyles();
  const latest = useAppSelector(selectLatestSession);
  if (latest) return <LatestSession session={latest} />;
  return (
    <Felt>
      <View style={styles.empty}>
        <Txt variant="heading" ink="feltText" centered>
          {t("home.noSession")}
        </Txt>
        <Txt ink="feltMuted" centered>
          {t("home.noSessionHint")}
        </Txt>
      </View>
    </Felt>
  );
}

const useStyles = themed((skin) => ({
  felt: {
    paddingHorizontal: SPACE.m,
    paddingVertical: 12,
    gap: SPACE.xs,
    borderRadius: RADIUS.sheet,
    borderWidth: 8,
    borderColor: skin.feltRim,
  },
  figures: {
    alignItems: "flex-start",
    justifyContent: "space-between",
    flexWrap: "wrap",
    marginTop: SPACE.xs,
  },
  second: { alignItems: "flex-end" },
  empty: { paddingVertical: SPACE.m, gap: SPACE.s },
  progress: { minHeight: 28, gap: SPACE.xs },
  track: { height: 4, borderRadius: 2, backgroundColor: skin.feltTrack },
  filled: { height: 4, borderRadius: 2, backgroundColor: skin.feltProgress },
}));
