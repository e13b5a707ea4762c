import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Page } from "@/components/layout/Page";
import { useAppDispatch } from "@/state/hooks";
import { recordCard } from "@/state/table/cardThunks";
import { OPEN_ROUND } from "@/state/table/roundView";
import { Board } from "./Board";
import { DockButton } from "./DockButton";
import { Panels } from "./panel/Panels";
import { RefusalPanel } from "./panel/RefusalPanel";
import { useRound } from "./roundContext";
import type { OnKey } from "./rows/Keypad";
import {
  type OpenSheet,
  type TableLinks,
  TableSheet,
} from "./sheets/TableSheet";
import { TableHeader } from "./TableHeader";
import { UndoButton } from "./UndoButton";
import { useRefusedCards } from "./useRefusedCards";
import { useScreenAwake } from "./useScreenAwake";
import { Wager } from "./Wager";

function Buttons({
  open,
  onNewShoe,
}: {
  open: (sheet: OpenSheet) => void;
  onNewShoe: () => void;
}) {
  const { t } = useTranslation();
  const { roundId, shuffleNext } = useRound(({ round }) => ({
    roundId: round.id,
    shuffleNext: round.shuffleAfter,
  }));
  return (
    <>
      <UndoButton open={open} />
      <DockButton
        testID="finish-round"
        anchor="finishRound"
        look="main"
        share={5.6}
        label={t("table.finish")}
        onPress={() => open({ kind: "result", roundId })}
      />
      <DockButton
        testID="new-shoe"
        look={shuffleNext ? "marked" : "plain"}
        share={4.2}
        label={t(shuffleNext ? "table.shuffleNext" : "table.newShoe")}
        onPress={onNewShoe}
      />
      <DockButton
        testID="end-session"
        share={4.2}
        label={t("table.end")}
        onPress={() => open({ kind: "end", roundId })}
      />
    </>
  );
}

/** The open round. It takes its navigation as props, so that the tutorial can show it too. */
export function Table({
  links,
  sample = false,
  heightTaken,
}: {
  links: TableLinks;
  sample?: boolean;
  heightTaken?: number;
}) {
  const dispatch = useAppDispatch();
  const [sheet, open] = useState<OpenSheet | null>(null);
  const { refused, refuse, dismiss } = useRefusedCards();
  const lastRefused = refused.at(-1);
  useScreenAwake();

  const record: OnKey = (row, rank) => {
    const refusal = dispatch(recordCard(OPEN_ROUND, row, rank));
    if (refusal) refuse({ row, rank });
    return !refusal;
  };

  function recordRefused() {
    for (const { row, rank } of refused) record(row, rank);
  }

  const openNewShoe = () =>
    open({ kind: "newShoe", refused, onPlaced: recordRefused });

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
        heightTaken={heightTaken}
        onKey={record}
        onCard={(card) => open({ kind: "card", card })}
        onFelt={<Wager onStake={() => open({ kind: "stake" })} />}
        panels={
          lastRefused ? (
            <RefusalPanel
              rank={lastRefused.rank}
              onShuffle={openNewShoe}
              onDismiss={dismiss}
              onChart={() => open({ kind: "chart" })}
            />
          ) : (
            <Panels links={links} open={open} sample={sample} />
          )
        }
        dock={<Buttons open={open} onNewShoe={openNewShoe} />}
      />
    </Page>
  );
}
