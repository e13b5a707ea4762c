import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Line, layout } from "@/components/ui/Panel";
import { Tag } from "@/components/ui/Tag";
import { Txt } from "@/components/ui/Txt";
import { Touch } from "@/components/ui/tap/Touch";
import { useFormats } from "@/i18n/LanguageProvider";
import type { Session } from "@/storage/schema";
import { SPACE } from "@/theme/tokens";
import { Net } from "./Net";

export const openSession = (id: string) =>
  router.navigate({ pathname: "/session", params: { id } });

export function SessionRow({
  session,
  testID,
}: {
  session: Session;
  testID: string;
}) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { id, name, net, createdAt, roundCount, unresolvedCount } = session;
  return (
    <Touch
      testID={testID}
      onPress={() => openSession(id)}
      style={[layout.line, styles.row]}
    >
      <View style={layout.fill}>
        <Line>
          <Txt variant="strong" numberOfLines={2} style={styles.name}>
            {name}
          </Txt>
          {session.status === "active" && (
            <View>
              <Tag
                testID="history-active"
                tone="purple"
                label={t("history.active")}
              />
            </View>
          )}
        </Line>
        <Txt variant="fine" ink="muted" style={styles.detail}>
          {`${formats.dateTime(createdAt)} · ${t("common.rounds", { count: roundCount })}`}
        </Txt>
      </View>
      <View style={styles.totals}>
        <Net amount={net} />
        <Txt
          variant="fine"
          ink={unresolvedCount > 0 ? "gold" : "muted"}
          style={styles.detail}
        >
          {t("common.unresolved", { count: unresolvedCount })}
        </Txt>
      </View>
    </Touch>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 12, paddingVertical: 10 },
  name: { flexShrink: 1 },
  detail: { marginTop: SPACE.xs },
  totals: { alignItems: "flex-end", maxWidth: "50%" },
});
