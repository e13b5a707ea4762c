import { type HandOutcome, netOf, outcomesOf } from "@blackjack/rules";
import { useState } from "react";
import { useFormats } from "@/i18n/LanguageProvider";
import { parseStake } from "@/lib/amount";
import { bjPayoutOf } from "@/state/records/resultThunks";
import { ranksOf } from "@/state/records/roundView";
import { useRound } from "../roundContext";

/** The result sheet's form: the cards' suggestion, with the player's changes laid over it. */
export function useSettling() {
  const formats = useFormats();
  const view = useRound((whole) => whole);
  const [changed, setChanged] = useState<Record<number, HandOutcome> | null>(
    null,
  );
  const [typed, setTyped] = useState<string | null>(null);

  const { round, hands, session, rules } = view;
  const dealer = ranksOf(view.rows.dealer);
  const outcomes = outcomesOf(hands, dealer, rules).map(
    (outcome, index) => changed?.[index] ?? outcome,
  );
  const net = netOf(hands, outcomes);
  // An unresolved round whose stake was never overridden is netted like an open one.
  const overridden = round.stake !== session.defaultStake;
  const keepsStake = !changed && (round.payout !== null || overridden);
  const stakeText =
    typed ??
    formats.editable(
      keepsStake ? round.stake : session.defaultStake * net.stakes,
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
