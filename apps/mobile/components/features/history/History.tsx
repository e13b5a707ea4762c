import { runsOf, totalsOf } from "@blackjack/rules";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { layout } from "@/components/ui/Panel";
import { IconTile } from "@/components/ui/Tile";
import { Txt } from "@/components/ui/Txt";
import { useFormats } from "@/i18n/LanguageProvider";
import { useSessionsInfiniteQuery } from "@/state/history/queries";
import { useAppSelector } from "@/state/hooks";
import { selectLatestSession } from "@/state/session/selectors";
import type { Session } from "@/storage/schema";
import { Screen } from "../common/Screen";
import { useTimeZone } from "../common/useTimeZone";
import { ExportDock } from "./ExportDock";
import { RecordList } from "./RecordList";
import { SessionRow } from "./SessionRow";

const drawSession = (session: Session) => (
  <SessionRow testID="history-session" session={session} />
);

function SessionsByMonth() {
  const { t } = useTranslation();
  const formats = useFormats();
  const query = useSessionsInfiniteQuery();
  const months = runsOf(query.data?.pages.flat() ?? [], ({ createdAt }) =>
    formats.month(createdAt),
  ).map(({ key, records }) => ({
    title: key,
    totals: totalsOf(records),
    records,
  }));
  return (
    <RecordList
      query={query}
      // The last month may go on in the next page, and its net would be wrong.
      groups={query.hasNextPage ? months.slice(0, -1) : months}
      groupTestID="history-month"
      draw={drawSession}
      empty={t("history.empty")}
    />
  );
}

function NoSessions() {
  const { t } = useTranslation();
  return (
    <View style={layout.middle}>
      <IconTile icon="clock" tone="blue" />
      <Txt ink="muted" centered>
        {t("history.empty")}
      </Txt>
      <Button
        testID="history-new-session"
        look="main"
        icon="plus"
        label={t("home.newSession")}
        onPress={() => router.replace("/new-session")}
      />
    </View>
  );
}

export function History() {
  const { t } = useTranslation();
  const timeZone = useTimeZone();
  const any = useAppSelector((state) => !!selectLatestSession(state));
  return (
    <Screen title={t("history.title")}>
      {any ? (
        <>
          <SessionsByMonth key={timeZone} />
          <ExportDock />
        </>
      ) : (
        <NoSessions />
      )}
    </Screen>
  );
}
