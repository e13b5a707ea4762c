import { useTranslation } from "react-i18next";
import { Note } from "@/components/ui/Note";
import { leftToRight } from "@/lib/textDirection";
import type { RefusedCard } from "@/state/table/refusedCards";

export function WaitingCards({ cards }: { cards: readonly RefusedCard[] }) {
  const { t } = useTranslation();
  const ranks = leftToRight(cards.map(({ rank }) => rank).join(", "));
  return <Note text={t("shoe.waiting", { cards: ranks })} />;
}
