import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Page } from "@/components/layout/Page";
import { Board } from "./Board";
import { DockButton } from "./DockButton";
import { Panels } from "./panel/Panels";
import { RefusalPanel } from "./panel/RefusalPanel";
import { useRound } from "./roundContext";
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
    shuffleNext: round.shuffleAfter > 0,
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
  const [sheet, open] = useState<OpenSheet | null>(null);
  const { record, placing, inHands, shown, hide, discard } = useRefusedCards();
  const openNewShoe = () =>
    open({ kind: "newShoe", refused: placing(), onPlaced: hide });
  useScreenAwake();

  return (
    <Page
      sheet={
        sheet && (
          <TableSheet
            sheet={sheet}
            open={open}
            links={links}
            missing={inHands.filter(({ afterRound }) => !afterRound)}
          />
        )
      }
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
          shown ? (
            <RefusalPanel
              rank={shown.rank}
              onShuffle={openNewShoe}
              onDismiss={discard}
              onChart={() => open({ kind: "chart" })}
            />
          ) : (
            <Panels
              links={links}
              open={open}
              sample={sample}
              onNewShoe={openNewShoe}
            />
          )
        }
        dock={<Buttons open={open} onNewShoe={openNewShoe} />}
      />
    </Page>
  );
}
