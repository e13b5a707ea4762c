import type { CardEntry } from "@/storage/schema";
import { ChartSheet } from "../../strategy/ChartSheet";
import { useRound } from "../roundContext";
import { type BlockedWin, BlockedWinSheet } from "./BlockedWinSheet";
import { CardSheet } from "./CardSheet";
import { EndSheet } from "./EndSheet";
import { NewShoeSheet } from "./NewShoeSheet";
import { NotSavedSheet } from "./NotSavedSheet";
import { ResultSheet } from "./ResultSheet";
import { ShoeSheet } from "./ShoeSheet";

export type TableLinks = {
  back(): void;
  rules(): void;
  paywall(): void;
  rounds(): void;
  round(roundId: string): void;
  end(): void;
};

export type OpenSheet =
  | { kind: "card"; card: CardEntry }
  | { kind: "result"; thenEnd?: boolean; nextDeal?: CardEntry }
  | { kind: "blocked"; win: BlockedWin }
  | { kind: "chart" | "shoe" | "newShoe" | "end" | "notSaved" };

export function TableSheet({
  sheet,
  open,
  links,
}: {
  sheet: OpenSheet;
  open: (sheet: OpenSheet | null) => void;
  links: TableLinks;
}) {
  const { spot, rules } = useRound((view) => view);
  const close = () => open(null);
  switch (sheet.kind) {
    case "card":
      return (
        <CardSheet
          card={sheet.card}
          onFinishBefore={() => open({ kind: "result", nextDeal: sheet.card })}
          onClose={close}
        />
      );
    case "result":
      return (
        <ResultSheet
          nextDeal={sheet.nextDeal}
          onSaved={sheet.thenEnd ? links.end : close}
          onPaywall={links.paywall}
          onClose={close}
        />
      );
    case "blocked":
      return (
        <BlockedWinSheet
          win={sheet.win}
          onSaved={close}
          onPaywall={links.paywall}
          onClose={close}
        />
      );
    case "chart":
      return <ChartSheet spot={spot} rules={rules} onClose={close} />;
    case "shoe":
      return <ShoeSheet onRound={links.round} onClose={close} />;
    case "newShoe":
      return <NewShoeSheet onClose={close} />;
    case "end":
      return (
        <EndSheet
          onFinishFirst={() => open({ kind: "result", thenEnd: true })}
          onEnd={links.end}
          onClose={close}
        />
      );
    case "notSaved":
      return <NotSavedSheet onClose={close} />;
  }
}
