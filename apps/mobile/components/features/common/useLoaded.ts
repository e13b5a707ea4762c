import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";
import { useAppDispatch } from "@/state/hooks";
import type { Thunk } from "@/state/makeStore";

export type Loaded<T> = {
  value: T | undefined;
  failed: boolean;
  reload(): void;
};

/** Reads again whenever the screen comes back into view. `load` must keep its identity between renders. */
export function useLoaded<T>(load: () => Thunk<Promise<T>>): Loaded<T> {
  const dispatch = useAppDispatch();
  const [state, setState] = useState<{ value?: T; failed: boolean }>({
    failed: false,
  });

  const reload = useCallback(() => {
    let wanted = true;
    dispatch(load()).then(
      (value) => wanted && setState({ value, failed: false }),
      () => wanted && setState({ failed: true }),
    );
    return () => {
      wanted = false;
    };
  }, [dispatch, load]);

  useFocusEffect(reload);
  return { value: state.value, failed: state.failed, reload };
}
