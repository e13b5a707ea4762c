import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAppDispatch, useAppSelector } from "@/state/hooks";
import type { Thunk } from "@/state/makeStore";
import type { SignInProblem } from "@/state/profile/thunks";

/** Runs a way of signing in, and words its failure. Success needs nothing: the routes follow the profile. */
export function useSigningIn() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const busy = useAppSelector((state) => state.status.busy);
  const [error, setError] = useState<string | null>(null);

  async function run(
    attempt: Thunk<Promise<SignInProblem | "busy" | undefined>>,
  ) {
    setError(null);
    const problem = await dispatch(attempt);
    if (!problem || problem === "busy" || problem === "cancelled") return;
    setError(
      t(problem === "offline" ? "common.offline" : `signIn.problem.${problem}`),
    );
  }

  return { run, busy, error };
}
