import type { Card } from "@blackjack/rules";
import { useEffect, useState } from "react";
import { shallowEqual } from "react-redux";
import { useAppStore } from "@/state/hooks";

export type RefusedCard = Pick<Card, "row" | "rank">;

/** The cards that the shoe has refused since the records last changed. The same key again is a retry. */
export function useRefusedCards() {
  const store = useAppStore();
  const [refused, setRefused] = useState<readonly RefusedCard[]>([]);
  const waiting = refused.length > 0;

  useEffect(() => {
    if (!waiting) return;
    const { records } = store.getState();
    return store.subscribe(
      () => store.getState().records !== records && setRefused([]),
    );
  }, [store, waiting]);

  return {
    refused,
    refuse: (card: RefusedCard) =>
      setRefused((cards) =>
        shallowEqual(cards.at(-1), card) ? cards : [...cards, card],
      ),
    dismiss: () => setRefused([]),
  };
}
