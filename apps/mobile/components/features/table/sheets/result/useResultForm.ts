import {
  type Card,
  type Deal,
  dealBefore,
  type Money,
  settle,
} from "@blackjack/rules";
import { useState } from "react";
import { useFormats } from "@/i18n/LanguageProvider";
import { type ParsedAmount, parseExtra, parseStake } from "@/lib/amount";
import { useFieldFocus } from "../../../common/useFieldFocus";
import { useProblemText } from "../../../common/useProblemText";
import { useRound } from "../../roundContext";

type FieldName = `bet${number}` | "extra";

/** The round, with what the player has set and typed in the sheet laid over it. Nothing is saved from here. */
export function useResultForm(secondDeal: Card | undefined) {
  const formats = useFormats();
  const problemText = useProblemText();
  const view = useRound((whole) => whole);
  const [draft, change] = useState(() =>
    secondDeal ? dealBefore(view.deal, secondDeal) : view.deal,
  );
  const [saved] = useState(draft);
  const [typed, setTyped] = useState<Partial<Record<FieldName, string>>>({});
  const [extraSign, setExtraSign] = useState(Math.sign(saved.extra));
  const [submitted, setSubmitted] = useState(false);

  /** A field that wasn't touched keeps its amount, to the thousandth. */
  function fieldOf(name: FieldName, amount: Money, parse: typeof parseStake) {
    const text = typed[name];
    const parsed: ParsedAmount =
      text === undefined ? { value: amount } : parse(text, formats.locale);
    return {
      name,
      text: text ?? (amount > 0 ? formats.editable(amount) : ""),
      ...parsed,
      value: parsed.value ?? amount,
    };
  }

  const bets = saved.bets.map((bet, box) =>
    fieldOf(`bet${box}`, bet, parseStake),
  );
  const extra = fieldOf("extra", Math.abs(saved.extra), parseExtra);
  const fields = Object.fromEntries(
    [...bets, extra].map((field) => [field.name, field]),
  );
  const focus = useFieldFocus(Object.keys(fields));
  const deal: Deal = {
    ...draft,
    bets: bets.map(({ value }) => value),
    extra: extraSign * extra.value || 0,
  };

  return {
    round: view.round,
    /** What was saved for two deals mixed says nothing of the first alone. */
    savedResult: secondDeal ? null : view.round.result,
    rules: view.rules,
    deal,
    change,
    settlement: settle(deal, view.rules),
    /** Zero until the player asks for a further amount. */
    extraSign,
    setExtraSign,
    edited: draft !== saved || Object.keys(typed).length > 0,
    isValid: Object.values(fields).every(({ problem }) => !problem),
    showProblems() {
      setSubmitted(true);
      focus.focusFirstProblem(fields);
    },
    fieldProps: (name: FieldName) => ({
      ...focus.fieldProps(name),
      inline: true,
      inputMode: "decimal" as const,
      selectTextOnFocus: true,
      value: fields[name]?.text,
      onChangeText: (text: string) => setTyped({ ...typed, [name]: text }),
      error: submitted ? problemText(fields[name] ?? {}) : undefined,
    }),
  };
}

export type ResultForm = ReturnType<typeof useResultForm>;
