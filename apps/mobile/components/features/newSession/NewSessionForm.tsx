import { router } from "expo-router";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Scroller } from "@/components/layout/Page";
import { Field } from "@/components/ui/Field";
import { Note } from "@/components/ui/Note";
import { layout } from "@/components/ui/Panel";
import { useFormats } from "@/i18n/LanguageProvider";
import { type ParsedAmount, parseBalance, parseStake } from "@/lib/amount";
import { parseName } from "@/lib/formChecks";
import { ownDirection } from "@/lib/textDirection";
import { selectDraftRules, selectOffered } from "@/state/draft/selectors";
import { type DraftChange, draftChanged } from "@/state/draft/slice";
import { useAppDispatch, useAppSelector } from "@/state/hooks";
import { selectLatestSession } from "@/state/session/selectors";
import { startSession } from "@/state/session/thunks";
import { useCrowded } from "@/theme/useTextScale";
import { DeckChoice } from "../common/DeckChoice";
import { Screen } from "../common/Screen";
import { useFieldFocus } from "../common/useFieldFocus";
import { useProblemText } from "../common/useProblemText";
import { ConfirmBar } from "../rules/ConfirmBar";
import { RecentTables } from "./RecentTables";
import { RulesSummary } from "./RulesSummary";

export function NewSessionForm() {
  const { t } = useTranslation();
  const formats = useFormats();
  const dispatch = useAppDispatch();
  const problemText = useProblemText();
  const draft = useAppSelector((state) => state.draft);
  const rules = useAppSelector(selectDraftRules);
  const latest = useAppSelector(selectLatestSession);
  const offered = useAppSelector(selectOffered);
  const crowded = useCrowded();
  const [submitted, setSubmitted] = useState(false);
  const started = useRef(false);
  const { fieldProps, focusFirstProblem } = useFieldFocus([
    "name",
    "balance",
    "stake",
  ]);

  const defaultName = t("newSession.defaultName", { number: offered.number });
  const name = parseName(draft.name ?? "");
  // A closing balance can have a third decimal, which a typed one can't.
  const balance: ParsedAmount =
    draft.balance === undefined
      ? { value: offered.balance }
      : parseBalance(draft.balance, formats.locale);
  const stakeText = draft.stake ?? formats.editable(offered.stake);
  const stake = parseStake(stakeText, formats.locale);
  const change = (fields: DraftChange) => dispatch(draftChanged(fields));
  const errorOf: typeof problemText = (parsed) =>
    submitted ? problemText(parsed) : undefined;

  function start() {
    if (name.problem || balance.problem || stake.problem) {
      setSubmitted(true);
      return focusFirstProblem({ name, balance, stake });
    }
    if (started.current) return;
    started.current = true;
    dispatch(
      startSession({
        name: name.value || defaultName,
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
          <ConfirmBar
            rules={rules}
            onChange={change}
            onward={{
              testID: "form-submit",
              label: t("newSession.start"),
              onPress: start,
            }}
          />
        }
      >
        {latest?.status === "active" && (
          <Note
            testID="ends-active"
            text={t("newSession.endsActive", {
              name: ownDirection(latest.name),
            })}
          />
        )}
        <Field
          {...fieldProps("name")}
          testID="field-name"
          label={t("newSession.name")}
          placeholder={ownDirection(defaultName)}
          value={draft.name ?? ""}
          onChangeText={(text) => change({ name: text })}
          error={errorOf(name)}
        />
        <View style={[styles.amounts, !crowded && styles.sideBySide]}>
          <View style={!crowded && layout.fill}>
            <Field
              {...fieldProps("balance")}
              testID="field-balance"
              label={t("newSession.balance")}
              inputMode="decimal"
              selectTextOnFocus
              value={draft.balance ?? formats.editable(offered.balance)}
              onChangeText={(text) => change({ balance: text })}
              error={errorOf(balance)}
            />
          </View>
          <View style={!crowded && layout.fill}>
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
          </View>
        </View>
        <DeckChoice
          value={rules.decks}
          onChange={(decks) => change({ decks })}
        />
        <RulesSummary
          rules={rules}
          onPress={() => router.navigate("/new-rules")}
        />
        <RecentTables />
      </Scroller>
    </Screen>
  );
}

const styles = StyleSheet.create({
  amounts: { gap: 12 },
  sideBySide: { flexDirection: "row" },
});
