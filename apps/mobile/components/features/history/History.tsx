import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Line, layout, usePanelStyles } from "@/components/ui/Panel";
import { Tag } from "@/components/ui/Tag";
import { IconTile } from "@/components/ui/Tile";
import { Txt } from "@/components/ui/Txt";
import { Touch } from "@/components/ui/tap/Touch";
import { useFormats } from "@/i18n/LanguageProvider";
import { loadSessions } from "@/state/history/thunks";
import { useAppSelector } from "@/state/hooks";
import { selectLatestSession } from "@/state/session/selectors";
import type { Session } from "@/storage/schema";
import { SPACE } from "@/theme/tokens";
import { Screen } from "../common/Screen";
import { toneOfChange } from "../common/tones";
import { ExportButton } from "./ExportButton";
import { PagedList } from "./PagedList";

function SessionRow({ session }: { session: Session }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { panel } = usePanelStyles();
  const { id, name, net, createdAt, roundCount, unresolvedCount } = session;
  return (
    <Touch
      testID="history-session"
      onPress={() => router.navigate({ pathname: "/session", params: { id } })}
      style={[panel, styles.row]}
    >
      <Line>
        <Txt variant="strong" numberOfLines={2} style={layout.fill}>
          {name}
        </Txt>
        {session.status === "active" && (
          <Tag
            testID="history-active"
            tone="purple"
            label={t("history.active")}
          />
        )}
      </Line>
      <Line>
        <Txt
          variant="small"
          ink="muted"
          style={layout.fill}
        >{`${formats.dateTime(createdAt)}\n${t("common.rounds", { count: roundCount })}`}</Txt>
        <View style={styles.totals}>
          <Txt variant="heading" ink={toneOfChange(net)} figure>
            {`${formats.change(net)} `}
          </Txt>
          <Tag
            tone={unresolvedCount > 0 ? "gold" : "neutral"}
            label={t("common.unresolved", { count: unresolvedCount })}
          />
        </View>
      </Line>
    </Touch>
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
  const any = useAppSelector((state) => !!selectLatestSession(state));
  return (
    <Screen title={t("history.title")}>
      {any ? (
        <>
          <PagedList
            load={loadSessions}
            draw={(session) => <SessionRow session={session} />}
            empty={t("history.empty")}
          />
          <ExportButton />
        </>
      ) : (
        <NoSessions />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { gap: 0, paddingVertical: SPACE.s },
  totals: { alignItems: "flex-end", gap: 2 },
});
