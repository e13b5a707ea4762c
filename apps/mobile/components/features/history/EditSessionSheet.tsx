import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "@/components/ui/Button";
import { Field } from "@/components/ui/Field";
import { Line } from "@/components/ui/Panel";
import { Sheet } from "@/components/ui/sheet/Sheet";
import { useFormats } from "@/i18n/LanguageProvider";
import { parseBalance } from "@/lib/amount";
import { parseName } from "@/lib/formChecks";
import { useAppDispatch } from "@/state/hooks";
import { correctSession } from "@/state/session/editThunks";
import type { Session } from "@/storage/schema";
import { useFieldFocus } from "../common/useFieldFocus";
import { useProblemText } from "../common/useProblemText";
import { DeleteSessionSheet } from "./DeleteSessionSheet";

export function EditSessionSheet({
  session,
  onClose,
}: {
  session: Session;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const formats = useFormats();
  const dispatch = useAppDispatch();
  const problemText = useProblemText();
  const [nameText, setNameText] = useState(session.name);
  const [balanceText, setBalanceText] = useState(
    formats.editable(session.startBalance),
  );
  const [submitted, setSubmitted] = useState(false);
  const [deleting, setDeleting] = useState(false);
  const { fieldProps, focusFirstProblem } = useFieldFocus(["name", "balance"]);
  const name = parseName(nameText);
  const balance = parseBalance(balanceText, formats.locale);
  const defaultName = t("newSession.defaultName", { number: session.number });

  function save() {
    setSubmitted(true);
    if (name.problem || balance.problem)
      return focusFirstProblem({ name, balance });
    dispatch(
      correctSession(session.id, {
        name: name.value || defaultName,
        startBalance: balance.value,
      }),
    );
    onClose();
  }

  if (deleting)
    return (
      <DeleteSessionSheet
        session={session}
        onClose={() => setDeleting(false)}
      />
    );
  return (
    <Sheet
      title={t("history.edit")}
      edited={
        nameText !== session.name || balance.value !== session.startBalance
      }
      onClose={onClose}
      footer={
        <Line style={styles.buttons}>
          <Button
            testID="delete-session"
            look="danger"
            style={styles.button}
            label={t("history.delete")}
            onPress={() => setDeleting(true)}
          />
          <Button
            testID="form-submit"
            look="main"
            label={t("history.save")}
            onPress={save}
            style={styles.button}
          />
        </Line>
      }
    >
      <Field
        {...fieldProps("name")}
        testID="field-name"
        label={t("newSession.name")}
        placeholder={defaultName}
        value={nameText}
        onChangeText={setNameText}
        error={submitted ? problemText(name) : undefined}
      />
      <Field
        {...fieldProps("balance", save)}
        testID="field-balance"
        label={t("newSession.balance")}
        inputMode="decimal"
        selectTextOnFocus
        value={balanceText}
        onChangeText={setBalanceText}
        error={submitted ? problemText(balance) : undefined}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Delete stays on the bottom line, where its confirmation has Cancel.
  buttons: { flexWrap: "wrap-reverse" },
  button: { flexGrow: 1, flexShrink: 1, minWidth: "45%" },
});
