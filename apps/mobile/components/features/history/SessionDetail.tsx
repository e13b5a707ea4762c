import type { Money } from "@blackjack/rules";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Line, layout, Panel } from "@/components/ui/Panel";
import { Segments } from "@/components/ui/Segments";
import { Label, Txt } from "@/components/ui/Txt";
import { useFormats } from "@/i18n/LanguageProvider";
import { loadRoundLines, loadSessionSummary } from "@/state/history/thunks";
import { balanceOf } from "@/state/session/selectors";
import type { PageQuery } from "@/storage/history";
import type { Session } from "@/storage/schema";
import { Pending } from "../common/Pending";
import { Screen } from "../common/Screen";
import { toneOfChange } from "../common/tones";
import { useLoaded } from "../common/useLoaded";
import { BalanceChart } from "./BalanceChart";
import { ExportButton } from "./ExportButton";
import { PagedList } from "./PagedList";
import { RoundRow } from "./RoundRow";

function Summary({
  session,
  balances,
}: {
  session: Session;
  balances: Money[];
}) {
  const { t } = useTranslation();
  const formats = useFormats();
  return (
    <Panel>
      <Line style={styles.figures}>
        <View>
          <Label>{t("common.balance")}</Label>
          <Txt testID="session-balance" variant="title" figure>
            {formats.money(balanceOf(session))}
          </Txt>
        </View>
        <View>
          <Label>{t("history.net")}</Label>
          <Txt variant="title" ink={toneOfChange(session.net)} figure>
            {formats.change(session.net)}
          </Txt>
        </View>
      </Line>
      <Txt testID="session-counts" variant="small" ink="muted">
        {[
          t("common.unresolved", { count: session.unresolvedCount }),
          t("common.rounds", { count: session.roundCount }),
          formats.date(session.createdAt),
        ].join(" · ")}
      </Txt>
      {balances.length > 1 && <BalanceChart balances={balances} />}
    </Panel>
  );
}

export function SessionDetail({ id }: { id: string }) {
  const { t } = useTranslation();
  const [filtered, setFiltered] = useState(false);
  const summary = useLoaded(useCallback(() => loadSessionSummary(id), [id]));
  const canFilter = (summary.value?.session.unresolvedCount ?? 0) > 0;
  const onlyUnresolved = filtered && canFilter;
  const load = useCallback(
    (page: PageQuery) => loadRoundLines(id, page, onlyUnresolved),
    [id, onlyUnresolved],
  );

  if (!summary.value)
    return (
      <Screen title={t("history.title")}>
        <Pending loaded={summary} />
      </Screen>
    );

  const filters = [
    { value: false, label: t("history.allRounds"), testID: "rounds-all" },
    { value: true, label: t("result.unresolved"), testID: "rounds-unresolved" },
  ];
  return (
    <Screen title={summary.value.session.name}>
      <PagedList
        load={load}
        draw={(round) => <RoundRow round={round} />}
        empty={t("history.noRounds")}
        header={
          <View style={layout.stack}>
            <Summary {...summary.value} />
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
      <ExportButton session={summary.value.session} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  figures: { justifyContent: "space-between", flexWrap: "wrap" },
});
