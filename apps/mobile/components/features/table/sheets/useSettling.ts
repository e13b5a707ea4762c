import { type HandOutcome, netOf, outcomesOf } from "@blackjack/rules";
import { useState } from "react";
import { useFormats } from "@/i18n/LanguageProvider";
import { parseStake } from "@/lib/amount";
import { useAppSelector } from "@/state/hooks";
import { dealFrom } from "@/state/records/nextDeal";
import { bjPayoutOf } from "@/state/records/resultThunks";
import { handsOf, ranksOf } from "@/state/records/roundView";
import { selectStakeStands } from "@/state/records/savedStake";
import type { CardEntry } from "@/storage/schema";
import { useRound } from "../roundContext";

/** The result sheet's form: the cards' suggestion, with the player's changes laid over it. */
export function useSettling(nextDeal: CardEntry | undefined) {
  const formats = useFormats();
  const view = useRound((whole) => whole);
  const [changed, setChanged] = useState<Record<number, HandOutcome> | null>(
    null,
  );
  const [typed, setTyped] = useState<string | null>(null);

  const { round, session, rules } = view;
  const handedOn = dealFrom(view, nextDeal);
  const cards = view.cards.filter((card) => !handedOn.includes(card));
  const hands = handsOf(cards, round.doubled);
  const dealer = ranksOf(cards.filter(({ row }) => row === "dealer"));
  const outcomes = outcomesOf(hands, dealer, rules).map(
    (outcome, index) => changed?.[index] ?? outcome,
  );
  const net = netOf(hands, outcomes);
  const stands = useAppSelector((state) => selectStakeStands(state, round.id));
  const stakeText =
    typed ??
    formats.editable(
      stands && !changed ? round.stake : session.defaultStake * net.stakes,
    );

  return {
    round,
    hands,
    dealer,
    outcomes,
    suggested: net.result,
    bjPayout: bjPayoutOf(view),
    stakeText,
    stake: parseStake(stakeText, formats.locale),
    setStakeText: setTyped,
    setOutcome(index: number, outcome: HandOutcome) {
      setChanged({ ...changed, [index]: outcome });
      setTyped(null);
    },
  };
}
