import {
  type HandOutcome,
  MONEY_UNIT,
  netOf,
  outcomesOf,
} from "@blackjack/rules";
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

const CENT = MONEY_UNIT / 100;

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

  const stake = parseStake(stakeText, formats.locale);

  return {
    round,
    hands,
    dealer,
    outcomes,
    suggested: net.result,
    bjPayout: bjPayoutOf(view),
    stakeText,
    stake,
    setStakeText: setTyped,
    setOutcome(index: number, outcome: HandOutcome) {
      setChanged({ ...changed, [index]: outcome });
      // A typed stake tells this round's bet, which is netted afresh when it divides into whole cents.
      const bet = (stake.value ?? Number.NaN) / net.stakes;
      const { stakes } = netOf(
        hands,
        outcomes.map((each, at) => (at === index ? outcome : each)),
      );
      if (typed !== null && bet % CENT === 0)
        setTyped(formats.editable(bet * stakes));
    },
  };
}
