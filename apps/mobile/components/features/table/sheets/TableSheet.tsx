import { useTranslation } from "react-i18next";
import { Sheet } from "@/components/ui/Sheet";
import { Txt } from "@/components/ui/Txt";
import type { CardEntry } from "@/storage/schema";
import { type BlockedWin, BlockedWinSheet } from "./BlockedWinSheet";
import { CardSheet } from "./CardSheet";
import { ChartSheet } from "./ChartSheet";
import { EndSheet } from "./EndSheet";
import { NewShoeSheet } from "./NewShoeSheet";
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
  | { kind: "result"; thenEnd?: boolean }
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
  const { t } = useTranslation();
  const close = () => open(null);
  switch (sheet.kind) {
    case "card":
      return <CardSheet card={sheet.card} onClose={close} />;
    case "result":
      return (
        <ResultSheet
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
      return <ChartSheet onClose={close} />;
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
      return (
        <Sheet title={t("storage.notSaved")} onClose={close}>
          <Txt>{t("storage.notSavedBody")}</Txt>
        </Sheet>
      );
  }
}
