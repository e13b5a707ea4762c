import { useRef } from "react";
import type { TextInput } from "react-native";

/** Moves the cursor between a form's fields, which also scrolls them clear of the keyboard. */
export function useFieldFocus<Name extends string>(names: readonly Name[]) {
  const inputs = useRef<Partial<Record<Name, TextInput | null>>>({});
  const focus = (name: Name | undefined) =>
    name && inputs.current[name]?.focus();

  return {
    /** Return goes to the next field, and in the last it calls `onLast`. */
    fieldProps(name: Name, onLast?: () => void) {
      const next = names[names.indexOf(name) + 1];
      return {
        ref(input: TextInput | null) {
          inputs.current[name] = input;
        },
        returnKeyType: next ? ("next" as const) : ("done" as const),
        // react-native-web doesn't know submitBehavior.
        blurOnSubmit: !next,
        onSubmitEditing: next ? () => focus(next) : onLast,
      };
    },
    focusFirstProblem: (checks: Record<Name, { problem?: string }>) =>
      focus(names.find((name) => checks[name].problem)),
  };
}
