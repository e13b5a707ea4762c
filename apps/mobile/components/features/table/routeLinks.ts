import { router } from "expo-router";
import { useMemo } from "react";
import { useAppStore } from "@/state/hooks";
import { selectActiveSession } from "@/state/session/selectors";
import { closeSession } from "@/state/session/thunks";
import { goBack } from "../common/goBack";
import type { TableLinks } from "./sheets/TableSheet";

/** Where the Table's controls lead in the app proper. */
export function useRouteLinks(): TableLinks {
  const store = useAppStore();
  return useMemo(
    () => ({
      back: goBack,
      rules: () => router.navigate("/rules"),
      paywall: () => router.navigate("/paywall"),
      rounds: () =>
        router.navigate({
          pathname: "/session",
          params: { id: selectActiveSession(store.getState())?.id },
        }),
      round: (id) => router.navigate({ pathname: "/round", params: { id } }),
      end: () => store.dispatch(closeSession()),
    }),
    [store],
  );
}
