import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Line, layout, usePanelStyles } from "@/components/ui/Panel";
import { Txt } from "@/components/ui/Txt";
import { Touch } from "@/components/ui/tap/Touch";
import { useFormats } from "@/i18n/LanguageProvider";
import { useRecentTablesQuery } from "@/state/draft/queries";
import { returnToTable } from "@/state/draft/recentThunks";
import { isSameTable, selectDraftRules } from "@/state/draft/selectors";
import { useAppDispatch, useAppSelector } from "@/state/hooks";
import { type RecentTable, TABLE_KEYS } from "@/storage/recentTables";
import { RADIUS, SPACE, TARGET } from "@/theme/tokens";
import { themed } from "@/theme/useSkin";
import { valueLabel } from "../rules/ruleWords";

/** Shown once there is a choice: the form already holds the latest table. */
export function RecentTables() {
  const { t } = useTranslation();
  const formats = useFormats();
  const styles = useStyles();
  const { panel } = usePanelStyles();
  const dispatch = useAppDispatch();
  const drafted = useAppSelector(selectDraftRules);
  const tables = useRecentTablesQuery().data ?? [];
  if (tables.length < 2) return null;

  const differing = TABLE_KEYS.filter(
    (key) => new Set(tables.map(({ rules }) => rules[key])).size > 1,
  );
  const differences = ({ rules }: RecentTable) =>
    differing
      .map((key) =>
        key === "decks"
          ? t("newSession.deckCount", { decks: rules.decks })
          : `${t(`rules.name.${key}`)}: ${valueLabel(t, key, rules)}`,
      )
      .join(" · ");

  return (
    <View
      role="radiogroup"
      aria-label={t("newSession.recent")}
      style={styles.list}
    >
      <Txt variant="small" ink="muted">
        {t("newSession.recent")}
      </Txt>
      {tables.map((table) => {
        const chosen = isSameTable(table.rules, drafted);
        return (
          <Touch
            key={table.sessionId}
            testID="recent-table"
            role="radio"
            aria-checked={chosen}
            onPress={() => dispatch(returnToTable(table))}
            style={[panel, styles.table, chosen && styles.chosen]}
          >
            <Line>
              <Txt variant="smallStrong" numberOfLines={1} style={layout.fill}>
                {table.name}
              </Txt>
              <Txt variant="fine" ink={chosen ? "purple" : "muted"}>
                {formats.date(table.playedAt)}
              </Txt>
            </Line>
            <Txt variant="fine" ink={chosen ? "purple" : "muted"}>
              {differences(table)}
            </Txt>
          </Touch>
        );
      })}
    </View>
  );
}

const useStyles = themed((skin) => ({
  list: { gap: SPACE.xs },
  table: {
    minHeight: TARGET,
    paddingVertical: 6,
    gap: 2,
    borderRadius: RADIUS.field,
  },
  chosen: {
    borderColor: skin.tones.purple.ink,
    backgroundColor: skin.tones.purple.tint,
  },
}));
