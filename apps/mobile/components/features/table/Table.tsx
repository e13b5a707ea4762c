import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Page } from "@/components/layout/Page";
import { AdvicePanel } from "./AdvicePanel";
import { Board } from "./Board";
import { BustPanel } from "./BustPanel";
import { DockButton } from "./DockButton";
import { RoundResult } from "./RoundResult";
import { useRound } from "./roundContext";
import {
  type OpenSheet,
  type TableLinks,
  TableSheet,
} from "./sheets/TableSheet";
import { TableHeader } from "./TableHeader";
import { UndoButton } from "./UndoButton";
import { useScreenAwake } from "./useScreenAwake";

type Parts = { links: TableLinks; open: (sheet: OpenSheet) => void };

/** The last round's result stays where the advice was until the next card. */
function Panels({ links, open, sample }: Parts & { sample: boolean }) {
  const finished = useRound(({ cards, previous }) =>
    cards.length === 0 ? previous : undefined,
  );
  return (
    <>
      {finished ? (
        <RoundResult
          round={finished}
          onPress={() => links.round(finished.id)}
        />
      ) : (
        <AdvicePanel onPress={() => open({ kind: "chart" })} />
      )}
      <BustPanel sample={sample} onUnlock={links.paywall} />
    </>
  );
}

function Buttons({ open }: Pick<Parts, "open">) {
  const { t } = useTranslation();
  const shuffleAfter = useRound(({ round }) => round.shuffleAfter);
  return (
    <>
      <UndoButton onBlocked={(win) => open({ kind: "blocked", win })} />
      <DockButton
        testID="finish-round"
        look="main"
        share={7}
        label={t("table.finish")}
        onPress={() => open({ kind: "result" })}
      />
      <DockButton
        testID="new-shoe"
        look={shuffleAfter ? "marked" : "soft"}
        share={3.6}
        label={t(shuffleAfter ? "table.shuffleNext" : "table.newShoe")}
        onPress={() => open({ kind: "newShoe" })}
      />
      <DockButton
        testID="end-session"
        share={3.6}
        label={t("table.end")}
        onPress={() => open({ kind: "end" })}
      />
    </>
  );
}

/** The open round. It takes its navigation as props, so that the tutorial can show it too. */
export function Table({
  links,
  sample = false,
}: {
  links: TableLinks;
  sample?: boolean;
}) {
  const [sheet, open] = useState<OpenSheet | null>(null);
  useScreenAwake();
  return (
    <Page
      sheet={sheet && <TableSheet sheet={sheet} open={open} links={links} />}
    >
      <TableHeader
        onBack={sheet ? null : links.back}
        onRounds={links.rounds}
        onRules={links.rules}
        onShoe={() => open({ kind: "shoe" })}
        onNotSaved={() => open({ kind: "notSaved" })}
      />
      <Board
        onCard={(card) => open({ kind: "card", card })}
        panels={<Panels links={links} open={open} sample={sample} />}
        dock={<Buttons open={open} />}
      />
    </Page>
  );
}
