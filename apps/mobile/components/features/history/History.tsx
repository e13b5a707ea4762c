import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Tag } from "@/components/ui/Tag";
import { Tile } from "@/components/ui/Tile";
import { Txt } from "@/components/ui/Txt";
import { useFormats } from "@/i18n/LanguageProvider";
import { useAppSelector } from "@/state/hooks";
import { loadSessions } from "@/state/records/historyThunks";
import { selectLatestSession } from "@/state/records/selectors";
import type { Session } from "@/storage/schema";
import { Screen } from "../common/Screen";
import { toneOfChange } from "../common/tones";
import { ExportButton } from "./ExportButton";
import { PagedList } from "./PagedList";

function SessionRow({ session }: { session: Session }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { id, name, net, createdAt, roundCount, unresolvedCount } = session;
  return (
    <Tile
      testID="history-session"
      title={name}
      detail={`${formats.dateTime(createdAt)}\n${t("common.rounds", { count: roundCount })}`}
      onPress={() => router.navigate({ pathname: "/session", params: { id } })}
    >
      <View style={styles.totals}>
        <Txt variant="heading" ink={toneOfChange(net)} figure>
          {`${formats.change(net)} `}
        </Txt>
        <Tag
          tone={unresolvedCount > 0 ? "gold" : "neutral"}
          label={t("common.unresolved", { count: unresolvedCount })}
        />
      </View>
    </Tile>
  );
}

export function History() {
  const { t } = useTranslation();
  const any = useAppSelector((state) => !!selectLatestSession(state));
  return (
    <Screen title={t("history.title")}>
      <PagedList
        load={loadSessions}
        draw={(session) => <SessionRow session={session} />}
        empty={t("history.empty")}
      />
      {any && <ExportButton />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  totals: { alignItems: "flex-end", gap: 2 },
});
