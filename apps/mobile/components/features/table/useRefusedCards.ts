import { afterMyCard } from "@blackjack/rules";
import { useEffect, useEffectEvent, useState } from "react";
import { useAppStore } from "@/state/hooks";
import { recordCard } from "@/state/table/cardThunks";
import {
  type RefusedCard,
  recordRefused,
  refusedAt,
} from "@/state/table/refusedCards";
import { OPEN_ROUND, selectRoundView } from "@/state/table/roundView";
import { useRound } from "./roundContext";
import type { OnKey } from "./rows/Keypad";

/**
 * Records the Table's cards, and keeps those that the shoe refuses until a shuffle is placed. A refusal
 * stays in the advice's place while a card of mine or the dealer's is missing, since the advice would be wrong.
 */
export function useRefusedCards() {
  const store = useAppStore();
  const { roundId, shoeId } = useRound(({ round }) => ({
    roundId: round.id,
    shoeId: round.shoeId,
  }));
  const [refused, setRefused] = useState<readonly RefusedCard[]>([]);
  const [shown, show] = useState<RefusedCard>();
  const inRound = refused.filter((card) => card.roundId === roundId);
  const inHands = inRound.filter(({ row }) => row !== "others");
  const current = shown?.roundId === roundId ? shown : undefined;
  const openRound = () => selectRoundView(store.getState(), OPEN_ROUND);

  const retry = useEffectEvent(() => {
    if (refused.length === 0) return;
    const left = store.dispatch(recordRefused(refused));
    setRefused(left);
    show(left.at(-1));
  });
  useEffect(() => {
    if (shoeId) retry();
  }, [shoeId]);

  const record: OnKey = (row, rank) => {
    if (!store.dispatch(recordCard(OPEN_ROUND, row, rank))) {
      if (row === "me" && inHands.length > 0) {
        const { deal } = openRound();
        setRefused((cards) => cards.map((card) => afterMyCard(card, deal)));
      }
      if (shown) show(inHands[0]);
      return true;
    }
    const card = refusedAt(openRound(), { row, rank });
    setRefused((cards) => [...cards, card]);
    show(card);
    return false;
  };

  return {
    record,
    /** The cards that tell where a shuffle must go. */
    placing() {
      // Another player's card may be a slip, unless only it can tell which of two deals followed the shuffle.
      const telling =
        openRound().standing.state === "secondDeal" ? inRound : inHands;
      return current || telling.length > 0 ? refused : [];
    },
    /** This round's, of mine or the dealer's. */
    inHands,
    shown: current,
    /** The cards go on waiting, for a shuffle after this round. */
    hide: () => show(undefined),
    discard() {
      setRefused([]);
      show(undefined);
    },
  };
}
