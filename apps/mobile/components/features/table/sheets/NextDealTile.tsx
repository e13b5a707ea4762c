import { useTranslation } from "react-i18next";
import { Tile } from "@/components/ui/Tile";
import { useAppDispatch } from "@/state/hooks";
import { canStartDealAt, dealFrom, moveDeal } from "@/state/table/nextDeal";
import { ranksOf } from "@/state/table/roundView";
import type { CardEntry } from "@/storage/schema";
import { CardFaces } from "../../common/CardFaces";
import { useRound } from "../roundContext";

/** Sends a card and all after it to the next round. An open round needs its result first. */
export function NextDealTile({
  card,
  onFinishBefore,
  onMoved,
}: {
  card: CardEntry;
  onFinishBefore: () => void;
  onMoved: () => void;
}) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const view = useRound((whole) => whole);
  if (!canStartDealAt(view, card)) return null;

  function move() {
    dispatch(moveDeal(card));
    onMoved();
  }

  return (
    <Tile
      testID="move-next"
      title={t("card.nextDeal", { number: view.round.number + 1 })}
      detail={<CardFaces ranks={ranksOf(dealFrom(view, card))} />}
      onPress={view.round.result === null ? onFinishBefore : move}
    />
  );
}
