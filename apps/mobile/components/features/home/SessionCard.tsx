import { shoeSize } from "@blackjack/rules";
import { LinearGradient } from "expo-linear-gradient";
import { useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Line } from "@/components/ui/Panel";
import { Label, Txt } from "@/components/ui/Txt";
import { useFormats } from "@/i18n/LanguageProvider";
import { useAppSelector } from "@/state/hooks";
import { balanceOf, selectLatestSession } from "@/state/session/selectors";
import type { Session } from "@/storage/schema";
import { RADIUS, SPACE } from "@/theme/tokens";
import { themed, useSkin } from "@/theme/useSkin";
import { useRound } from "../table/roundContext";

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

function ActiveSession({ session }: { session: Session }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const styles = useStyles();
  // Home stays mounted under the Table, where it must not redraw for each card.
  const focused = useIsFocused();
  const balance = formats.money(balanceOf(session));
  return (
    <>
      <Txt variant="strong" ink="feltText" numberOfLines={2}>
        {session.name}
      </Txt>
      <Line style={styles.figures}>
        <View>
          <Label ink="feltMuted">{t("common.balance")}</Label>
          <Txt
            testID="home-balance"
            variant={balance.length > 9 ? "heading" : "hero"}
            ink="feltText"
            figure
          >
            {balance}
          </Txt>
        </View>
        <View>
          <Label ink="feltMuted">{t("common.stake")}</Label>
          <Txt variant="heading" ink="feltText" figure>
            {formats.money(session.defaultStake)}
          </Txt>
        </View>
      </Line>
      <Txt variant="small" ink="feltMuted">
        <Txt testID="home-unresolved" variant="small" ink="feltText" nested>
          {t("common.unresolved", { count: session.unresolvedCount })}
        </Txt>
        {` · ${t("common.rounds", { count: session.roundCount })}`}
      </Txt>
      <View style={styles.progress}>{focused && <ShoeProgress />}</View>
    </>
  );
}

function EndedSession({ session }: { session: Session }) {
  const { t } = useTranslation();
  const formats = useFormats();
  return (
    <>
      <Txt ink="feltMuted" centered numberOfLines={2}>
        {session.name}
      </Txt>
      <Txt testID="home-last-result" variant="strong" ink="feltText" centered>
        {`${t("history.net")} ${formats.change(session.net)}`}
      </Txt>
      <Txt variant="small" ink="feltMuted" centered>
        {`${t("common.unresolved", { count: session.unresolvedCount })} · ${t("common.rounds", { count: session.roundCount })}`}
      </Txt>
    </>
  );
}

export function SessionCard() {
  const { t } = useTranslation();
  const latest = useAppSelector(selectLatestSession);
  return (
    <Felt>
      {latest?.status === "active" ? (
        <ActiveSession session={latest} />
      ) : (
        <>
          <Txt variant="heading" ink="feltText" centered>
            {t(latest ? "home.noActiveSession" : "home.noSession")}
          </Txt>
          {latest ? (
            <EndedSession session={latest} />
          ) : (
            <Txt ink="feltMuted" centered>
              {t("home.noSessionHint")}
            </Txt>
          )}
        </>
      )}
    </Felt>
  );
}

const useStyles = themed((skin) => ({
  felt: {
    flexGrow: 1,
    maxHeight: 300,
    paddingHorizontal: SPACE.m,
    paddingVertical: 12,
    gap: SPACE.xs,
    justifyContent: "center",
    borderRadius: RADIUS.sheet,
    borderWidth: 8,
    borderColor: skin.feltRim,
  },
  figures: {
    alignItems: "flex-start",
    justifyContent: "space-between",
    flexWrap: "wrap",
    marginTop: SPACE.s,
  },
  progress: { minHeight: 28, gap: SPACE.xs },
  track: { height: 4, borderRadius: 2, backgroundColor: skin.feltTrack },
  filled: { height: 4, borderRadius: 2, backgroundColor: skin.feltProgress },
}));
