import { type Ending, resultNameOf, rowsOf } from "@blackjack/rules";
import { RESULT_TONES } from "../common/tones";
import { useResultWords } from "../common/useResultWords";

export function useEndingWords() {
  const words = useResultWords();
  return ({ result, payout, deal }: Omit<Ending, "stake">) => {
    const name = resultNameOf(result, rowsOf(deal.cards, deal.hands.length));
    return {
      headline: words.headline(name, name === "satOut" ? null : payout),
      tone: RESULT_TONES[name],
    };
  };
}
