import type { Card } from "@blackjack/rules";
import { useAppStore } from "@/state/hooks";
import type { Attempt } from "@/state/records/commit";
import type { RefusedCard } from "@/state/table/refusedCards";
import { selectRoundView } from "@/state/table/roundView";
import type { CardEntry } from "@/storage/schema";
import { ChartSheet } from "../../strategy/ChartSheet";
import { RoundContext, useRound } from "../roundContext";
import { BlockedWinSheet } from "./BlockedWinSheet";
import { CardSheet } from "./CardSheet";
import { EndSheet } from "./EndSheet";
import { NewShoeSheet } from "./NewShoeSheet";
import { NotSavedSheet } from "./NotSavedSheet";
import { RemoveRoundSheet } from "./RemoveRoundSheet";
import { ResultSheet } from "./result/ResultSheet";
import { ShoeSheet } from "./ShoeSheet";
import { StakeSheet } from "./StakeSheet";

export type TableLinks = {
  back(): void;
  rules(): void;
  paywall(): void;
  rounds(): void;
  round(roundId: string): void;
  end(): void;
};

type ResultRequest = {
  kind: "result";
  roundId: string;
  secondDeal?: Card;
  thenEnd?: boolean;
};

export type OpenSheet =
  | ResultRequest
  | { kind: "card"; card: CardEntry }
  | { kind: "blocked"; asUnresolved: Attempt }
  | { kind: "newShoe"; refused: readonly RefusedCard[]; onPlaced(): void }
  | { kind: "end"; roundId: string }
  | { kind: "chart" | "stake" | "shoe" | "removeRound" | "notSaved" };

export function TableSheet({
  sheet,
  open,
  links,
  missing = [],
}: {
  sheet: OpenSheet;
  open: (sheet: OpenSheet | null) => void;
  links: TableLinks;
  /** Refused cards of mine or the dealer's that the round lacks. */
  missing?: readonly RefusedCard[];
}) {
  const store = useAppStore();
  const { spot, rules } = useRound((view) => view);
  const close = () => open(null);

  /** A finished round that was parted leaves a second one, which needs its result too. */
  function afterSaving({ roundId, secondDeal, thenEnd }: ResultRequest) {
    if (thenEnd) return links.end();
    const { next } = selectRoundView(store.getState(), roundId);
    open(
      secondDeal && next?.result ? { kind: "result", roundId: next.id } : null,
    );
  }

  switch (sheet.kind) {
    case "card":
      return (
        <CardSheet
          card={sheet.card}
          onSecondDeal={() =>
            open({
              kind: "result",
              roundId: sheet.card.roundId,
              secondDeal: sheet.card,
            })
          }
          onClose={close}
        />
      );
    case "result":
      return (
        <RoundContext key={sheet.roundId} value={sheet.roundId}>
          <ResultSheet
            secondDeal={sheet.secondDeal}
            missing={missing}
            onSaved={() => afterSaving(sheet)}
            onPaywall={links.paywall}
            onClose={close}
          />
        </RoundContext>
      );
    case "blocked":
      return (
        <BlockedWinSheet
          onSaveUnresolved={() => {
            store.dispatch(sheet.asUnresolved);
            close();
          }}
          onPaywall={links.paywall}
          onClose={close}
        />
      );
    case "chart":
      return <ChartSheet spot={spot} rules={rules} onClose={close} />;
    case "stake":
      return <StakeSheet onClose={close} />;
    case "shoe":
      return <ShoeSheet onRound={links.round} onClose={close} />;
    case "newShoe":
      return (
        <NewShoeSheet
          refused={sheet.refused}
          onPlaced={sheet.onPlaced}
          onClose={close}
        />
      );
    case "end":
      return (
        <EndSheet
          onFinishFirst={() =>
            open({ kind: "result", roundId: sheet.roundId, thenEnd: true })
          }
          onEnd={links.end}
          onClose={close}
        />
      );
    case "removeRound":
      return <RemoveRoundSheet onRemoved={links.back} onClose={close} />;
    case "notSaved":
      return <NotSavedSheet onClose={close} />;
  }
}
