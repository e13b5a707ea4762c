import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Label } from "@/components/ui/Txt";
import { useEarlierSessionsQuery } from "@/state/history/queries";
import { SPACE } from "@/theme/tokens";
import { QueryStatus } from "../common/QueryStatus";
import { useRefetchOnFocus } from "../common/useRefetchOnFocus";
import { useTimeZone } from "../common/useTimeZone";
import { JoinedRow } from "../history/JoinedRow";
import { SessionRow } from "../history/SessionRow";

const LISTED = 4;

/** The sessions that came before the one on the felt. */
export function EarlierSessions({ before }: { before: number }) {
  const { t } = useTranslation();
  const timeZone = useTimeZone();
  const query = useEarlierSessionsQuery({ before, limit: LISTED });
  const sessions = query.data ?? [];
  useRefetchOnFocus(query);
  if (query.isError) return <QueryStatus query={query} />;
  if (sessions.length === 0) return null;
  return (
    <View key={timeZone}>
      <Label role="heading" aria-level={2} style={styles.heading}>
        {t("home.earlier")}
      </Label>
      {sessions.map((session, place) => (
        <JoinedRow
          key={session.id}
          first={place === 0}
          last={place === sessions.length - 1}
        >
          <SessionRow testID="home-session" session={session} />
        </JoinedRow>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ heading: { marginBottom: SPACE.xs } });
