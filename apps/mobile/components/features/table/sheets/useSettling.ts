import {
  type HandOutcome,
  netOf,
  outcomesOf,
  type Result,
  renetted,
} from "@blackjack/rules";
import { useState } from "react";
import { useFormats } from "@/i18n/LanguageProvider";
import { parseStake } from "@/lib/amount";
import { dealFrom } from "@/state/table/nextDeal";
import { bjPayoutOf, type Settlement } from "@/state/table/resultThunks";
import { handsOf, ranksOf } from "@/state/table/roundView";
import type { CardEntry } from "@/storage/schema";
import { useRound } from "../roundContext";

/** The result sheet's form: the cards' suggestion, with the player's changes laid over it. */
export function useSettling(nextDeal: CardEntry | undefined) {
  const formats = useFormats();
  const view = useRound((whole) => whole);
  const { round, rules } = view;
  const handedOn = dealFrom(view, nextDeal);
  const cards = view.cards.filter((card) => !handedOn.includes(card));
  const hands = handsOf(cards, round.doubled);
  const dealer = ranksOf(cards.filter(({ row }) => row === "dealer"));
  const handByHand = hands.length > 1 || round.doubled.includes(true);

  // Outcomes that were set before a Split or Double was mended belong to other hands.
  const [chosenOutcomes, choose] = useState(
    handByHand && round.chosenOutcomes.length === hands.length
      ? round.chosenOutcomes
      : [],
  );
  const outcomes = outcomesOf(hands, dealer, rules).map(
    (outcome, index) => chosenOutcomes[index] ?? outcome,
  );
  const net = netOf(hands, outcomes);

  // The latest amount from the round or the player, and how many first stakes it was.
  const [given, give] = useState({
    text: formats.editable(round.stake),
    stakes: round.result ? (round.nettedStakes ?? net.stakes) : 1,
    typed: round.nettedStakes === null,
  });
  const amount = parseStake(given.text, formats.locale).value;
  const stakeText =
    amount && given.stakes !== net.stakes
      ? formats.editable(renetted(amount, given.stakes, net.stakes))
      : given.text;
  const stake = parseStake(stakeText, formats.locale);

  return {
    round,
    hands,
    handByHand,
    dealer,
    outcomes,
    suggested: net.result,
    bjPayout: bjPayoutOf(view),
    stakeText,
    stake,
    setStakeText: (text: string) =>
      give({ text, stakes: net.stakes, typed: true }),
    setOutcome: (index: number, outcome: HandOutcome) =>
      choose(
        hands.map((_, at) =>
          at === index ? outcome : (chosenOutcomes[at] ?? null),
        ),
      ),
    settlementAs(result: Result): Settlement | undefined {
      if (stake.problem) return;
      // An amount typed for a result that the split hands don't add up to tells no first stake.
      const playersOwn =
        given.typed &&
        hands.length > 1 &&
        result !== "unresolved" &&
        result !== net.result;
      const nettedStakes = playersOwn ? null : net.stakes;
      return {
        result,
        stake: stake.value,
        netting: { nettedStakes, chosenOutcomes },
        nextDeal,
      };
    },
  };
}
