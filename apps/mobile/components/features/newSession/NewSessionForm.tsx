import { MONEY_UNIT, unconfirmedIn } from "@blackjack/rules";
import { router } from "expo-router";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Scroller } from "@/components/layout/Page";
import { Button } from "@/components/ui/Button";
import { Field } from "@/components/ui/Field";
import { Note } from "@/components/ui/Note";
import { Tile } from "@/components/ui/Tile";
import { useFormats } from "@/i18n/LanguageProvider";
import { parseBalance, parseStake } from "@/lib/amount";
import { parseName } from "@/lib/formChecks";
import { ownDirection } from "@/lib/textDirection";
import { selectDraftRules } from "@/state/draft/selectors";
import { type Draft, draftChanged } from "@/state/draft/slice";
import { useAppDispatch, useAppSelector } from "@/state/hooks";
import { selectLatestSession } from "@/state/session/selectors";
import { startSession } from "@/state/session/thunks";
import { DeckChoice } from "../common/DeckChoice";
import { Screen } from "../common/Screen";
import { useFieldFocus } from "../common/useFieldFocus";
import { useProblemText } from "../common/useProblemText";
import { progressText } from "../rules/RulesForm";

const FIRST_AMOUNTS = {
  startBalance: 500 * MONEY_UNIT,
  defaultStake: 10 * MONEY_UNIT,
};

export function NewSessionForm() {
  const { t } = useTranslation();
  const formats = useFormats();
  const dispatch = useAppDispatch();
  const problemText = useProblemText();
  const draft = useAppSelector((state) => state.draft);
  const rules = useAppSelector(selectDraftRules);
  const latest = useAppSelector(selectLatestSession);
  const [today] = useState(() => formats.date(Date.now()));
  const [submitted, setSubmitted] = useState(false);
  const started = useRef(false);
  const { fieldProps, focusFirstProblem } = useFieldFocus([
    "name",
    "balance",
    "stake",
  ]);

  const amounts = latest ?? FIRST_AMOUNTS;
  const balanceText = draft.balance ?? formats.editable(amounts.startBalance);
  const stakeText = draft.stake ?? formats.editable(amounts.defaultStake);
  const name = parseName(draft.name ?? "");
  const balance = parseBalance(balanceText, formats.locale);
  const stake = parseStake(stakeText, formats.locale);
  const change = (fields: Draft) => dispatch(draftChanged(fields));
  const errorOf: typeof problemText = (parsed) =>
    submitted ? problemText(parsed) : undefined;
  const confirmed = unconfirmedIn(rules).length === 0;

  function start() {
    if (name.problem || balance.problem || stake.problem) {
      setSubmitted(true);
      return focusFirstProblem({ name, balance, stake });
    }
    if (started.current) return;
    started.current = true;
    dispatch(
      startSession({
        name: name.value || today,
        startBalance: balance.value,
        defaultStake: stake.value,
      }),
    );
    router.replace("/table");
  }

  return (
    <Screen title={t("home.newSession")}>
      <Scroller
        dock={
          <Button
            testID="form-submit"
            look="main"
            label={t("newSession.start")}
            onPress={start}
          />
        }
      >
        {latest?.status === "active" && (
          <Note
            testID="ends-active"
            text={t("newSession.endsActive", { name: latest.name })}
          />
        )}
        <Field
          {...fieldProps("name")}
          testID="field-name"
          label={t("newSession.name")}
          placeholder={ownDirection(today)}
          value={draft.name ?? ""}
          onChangeText={(text) => change({ name: text })}
          error={errorOf(name)}
        />
        <Field
          {...fieldProps("balance")}
          testID="field-balance"
          label={t("newSession.balance")}
          inputMode="decimal"
          selectTextOnFocus
          value={balanceText}
          onChangeText={(text) => change({ balance: text })}
          error={errorOf(balance)}
        />
        <Field
          {...fieldProps("stake")}
          testID="field-stake"
          label={t("newSession.stake")}
          inputMode="decimal"
          selectTextOnFocus
          value={stakeText}
          onChangeText={(text) => change({ stake: text })}
          error={errorOf(stake)}
        />
        <DeckChoice
          value={rules.decks}
          onChange={(decks) => change({ decks })}
        />
        <Tile
          testID="open-rules"
          icon={confirmed ? "check" : "sliders"}
          tone={confirmed ? "green" : "gold"}
          title={t("rules.title")}
          detail={progressText(t, rules)}
          onPress={() => router.navigate("/new-rules")}
        />
      </Scroller>
    </Screen>
  );
}
