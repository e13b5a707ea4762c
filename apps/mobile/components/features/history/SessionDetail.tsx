import { runsOf } from "@blackjack/rules";
import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { Segments } from "@/components/ui/Segments";
import {
  useRoundsInfiniteQuery,
  useSessionSummaryQuery,
} from "@/state/history/queries";
import { useAppDispatch, useAppSelector } from "@/state/hooks";
import { reopenSession } from "@/state/session/editThunks";
import { selectLatestSession } from "@/state/session/selectors";
import type { RoundLine } from "@/storage/roundLines";
import { SPACE } from "@/theme/tokens";
import { QueryStatus } from "../common/QueryStatus";
import { Screen } from "../common/Screen";
import { useRefetchOnFocus } from "../common/useRefetchOnFocus";
import { useTimeZone } from "../common/useTimeZone";
import { EditSessionSheet } from "./EditSessionSheet";
import { ExportDock } from "./ExportDock";
import { RecordList } from "./RecordList";
import { RoundRow } from "./RoundRow";
import { SessionReview } from "./SessionReview";

const drawRound = (round: RoundLine) => <RoundRow round={round} />;

function ReopenButton({ id }: { id: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const latest = useAppSelector(selectLatestSession);
  if (latest?.id !== id || latest.status === "active") return null;
  return (
    <Button
      testID="reopen-session"
      icon="rotate-ccw"
      label={t("history.reopen")}
      onPress={() => {
        dispatch(reopenSession(id));
        router.replace("/table");
      }}
      style={styles.reopen}
    />
  );
}

export function SessionDetail({ id }: { id: string }) {
  const { t } = useTranslation();
  const timeZone = useTimeZone();
  const [filtered, setFiltered] = useState(false);
  const [editing, setEditing] = useState(false);
  const query = useSessionSummaryQuery(id);
  const summary = query.currentData;
  const canFilter = (summary?.session.unresolvedCount ?? 0) > 0;
  const rounds = useRoundsInfiniteQuery({
    sessionId: id,
    onlyUnresolved: filtered && canFilter,
  });
  useRefetchOnFocus(query);

  if (!summary || query.isError)
    return (
      <Screen title={t("history.title")}>
        <QueryStatus query={query} />
      </Screen>
    );

  const { session, review } = summary;
  const shoes = runsOf(rounds.data?.pages.flat() ?? [], ({ shoe }) => shoe).map(
    ({ key, records }) => ({
      title: t("common.shoe", { number: key }),
      totals: review.shoes[key],
      records,
    }),
  );
  const filters = [
    { value: false, label: t("history.allRounds"), testID: "rounds-all" },
    { value: true, label: t("result.unresolved"), testID: "rounds-unresolved" },
  ];
  return (
    <Screen
      title={session.name}
      trailing={
        <IconButton
          testID="edit-session"
          icon="edit-2"
          label={t("history.edit")}
          onPress={() => setEditing(true)}
        />
      }
      sheet={
        editing && (
          <EditSessionSheet
            session={session}
            onClose={() => setEditing(false)}
          />
        )
      }
    >
      <RecordList
        key={timeZone}
        query={rounds}
        groups={shoes}
        groupTestID="history-shoe"
        draw={drawRound}
        empty={t("history.noRounds")}
        header={
          <View style={styles.header}>
            <SessionReview {...summary} />
            {canFilter && (
              <Segments
                label={t("history.allRounds")}
                options={filters}
                value={filtered}
                onChange={setFiltered}
              />
            )}
          </View>
        }
      />
      <ExportDock session={session}>
        <ReopenButton id={id} />
      </ExportDock>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACE.xs, gap: SPACE.s },
  reopen: { flexGrow: 1 },
});
