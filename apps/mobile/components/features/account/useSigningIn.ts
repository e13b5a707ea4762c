import { useAppDispatch, useAppSelector } from "@/state/hooks";
import type { Thunk } from "@/state/makeStore";
import type { SignInProblem } from "@/state/profile/thunks";
import { useFailure } from "../common/useFailure";

/** Runs a way of signing in, and words its failure. Success needs nothing: the routes follow the profile. */
export function useSigningIn() {
  const dispatch = useAppDispatch();
  const busy = useAppSelector((state) => state.status.busy.signIn);
  const [error, showFailure] = useFailure();

  async function run(
    attempt: Thunk<Promise<SignInProblem | "busy" | undefined>>,
  ) {
    showFailure(null);
    const problem = await dispatch(attempt);
    if (!problem || problem === "busy" || problem === "cancelled") return;
    showFailure(
      problem === "offline" ? "common.offline" : `signIn.problem.${problem}`,
    );
  }

  return { run, busy, error, clearError: () => showFailure(null) };
}
