import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Scroller } from "@/components/layout/Page";
import { Button } from "@/components/ui/Button";
import { Field } from "@/components/ui/Field";
import { FormError } from "@/components/ui/Note";
import { Txt } from "@/components/ui/Txt";
import { parseConfirmation, parseEmail, parsePassword } from "@/lib/formChecks";
import { createAccount, signInWithEmail } from "@/state/profile/thunks";
import { Screen } from "../common/Screen";
import { useFieldFocus } from "../common/useFieldFocus";
import { useProblemText } from "../common/useProblemText";
import { useSigningIn } from "./useSigningIn";

/** Signs in to a local account, or creates one. */
export function AccountForm({ creating }: { creating: boolean }) {
  const { t } = useTranslation();
  const problemText = useProblemText();
  const { run, busy, error, clearError } = useSigningIn();
  const [typed, setTyped] = useState({ email: "", password: "", confirm: "" });
  const [submitted, setSubmitted] = useState(false);
  const { fieldProps, focusFirstProblem } = useFieldFocus<keyof typeof typed>(
    creating ? ["email", "password", "confirm"] : ["email", "password"],
  );

  const email = parseEmail(typed.email);
  const password = parsePassword(typed.password);
  const checks = {
    email,
    // At sign-in, a password that no account could have is simply a wrong one.
    password: creating ? password : {},
    confirm: creating ? parseConfirmation(typed.confirm, typed.password) : {},
  };

  function submit() {
    setSubmitted(true);
    if (
      email.problem ||
      Object.values(checks).some((check) => "problem" in check)
    )
      return focusFirstProblem(checks);
    run(
      (creating ? createAccount : signInWithEmail)(
        email.value,
        password.value ?? "",
      ),
    );
  }

  const field = (name: keyof typeof typed) => ({
    testID: `field-${name}`,
    value: typed[name],
    onChangeText: (text: string) => {
      clearError();
      setTyped((before) => ({ ...before, [name]: text }));
    },
    ...fieldProps(name, submit),
    autoCapitalize: "none" as const,
    autoCorrect: false,
    error: submitted ? problemText(checks[name]) : undefined,
  });

  return (
    <Screen title={t(creating ? "signIn.create" : "signIn.email")}>
      <Scroller
        dock={
          <>
            <FormError text={error} />
            <Button
              testID="form-submit"
              look="main"
              label={t(creating ? "signIn.create" : "signIn.submit")}
              busy={busy}
              disabled={busy}
              onPress={submit}
            />
          </>
        }
      >
        <Txt variant="small" ink="muted">
          {t(creating ? "signIn.createNote" : "signIn.emailNote")}
        </Txt>
        <Field
          {...field("email")}
          label={t("signIn.emailField")}
          inputMode="email"
          autoComplete="email"
        />
        <Field
          {...field("password")}
          label={t(
            creating ? "signIn.newPasswordField" : "signIn.passwordField",
          )}
          secureTextEntry
          autoComplete={creating ? "new-password" : "current-password"}
        />
        {creating && (
          <Field
            {...field("confirm")}
            label={t("signIn.confirmField")}
            secureTextEntry
            autoComplete="new-password"
          />
        )}
      </Scroller>
    </Screen>
  );
}
