import { minutesPlayed } from "@blackjack/rules";
import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Line, Panel } from "@/components/ui/Panel";
import { Label, Txt } from "@/components/ui/Txt";
import { useFormats } from "@/i18n/LanguageProvider";
import { balanceOf } from "@/state/session/selectors";
import type { SessionSummary } from "@/storage/history";
import { RADIUS, SPACE } from "@/theme/tokens";
import { themed } from "@/theme/useSkin";
import { BalanceChart } from "./BalanceChart";
import { Net } from "./Net";
import { SessionRules } from "./SessionRules";

const COUNTED = ["wins", "losses", "pushes", "satOut"] as const;

function lengthText(t: TFunction, total: number) {
  const parts = { hours: Math.floor(total / 60), minutes: total % 60 };
  return t(parts.hours > 0 ? "history.hours" : "history.minutes", parts);
}

export function SessionReview({ session, rules, review }: SessionSummary) {
  const { t } = useTranslation();
  const formats = useFormats();
  const styles = useStyles();
  const { counts, balances, lastRoundAt } = review;
  const { unresolvedCount, roundCount } = session;
  return (
    <Panel>
      <Line style={styles.figures}>
        <View>
          <Label>{t("history.net")}</Label>
          <Net testID="session-net" amount={session.net} variant="title" />
        </View>
        <View style={styles.balance}>
          <Label>{t("common.balance")}</Label>
          <Txt testID="session-balance" variant="title" figure>
            {formats.money(balanceOf(session))}
          </Txt>
        </View>
      </Line>
      {balances.length > 1 && <BalanceChart balances={balances} />}
      <Line style={styles.counts}>
        {COUNTED.filter((name) => name !== "satOut" || counts.satOut > 0).map(
          (name) => (
            <View key={name} accessible style={styles.count}>
              <Txt testID={`session-${name}`} variant="heading" figure>
                {formats.count(counts[name])}
              </Txt>
              <Txt variant="fine" ink="muted">
                {t(`history.count.${name}`)}
              </Txt>
            </View>
          ),
        )}
      </Line>
      <View>
        <Txt testID="session-counts" variant="small" ink="muted">
          <Txt
            variant="small"
            ink={unresolvedCount > 0 ? "gold" : "muted"}
            nested
          >
            {t("common.unresolved", { count: unresolvedCount })}
          </Txt>
          {` · ${t("common.rounds", { count: roundCount })}`}
        </Txt>
        <Txt testID="session-time" variant="small" ink="muted">
          {`${formats.dateTime(session.createdAt)} · ${lengthText(t, minutesPlayed(session, lastRoundAt))}`}
        </Txt>
      </View>
      <SessionRules rules={rules} />
    </Panel>
  );
}

const useStyles = themed((skin) => ({
  figures: { justifyContent: "space-between", flexWrap: "wrap" },
  balance: { alignItems: "flex-end" },
  counts: { flexWrap: "wrap", gap: SPACE.xs },
  count: {
    flexGrow: 1,
    minWidth: 68,
    alignItems: "center",
    padding: 6,
    borderRadius: RADIUS.field,
    backgroundColor: skin.inset,
  },
}));
