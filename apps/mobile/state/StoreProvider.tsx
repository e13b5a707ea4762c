import { createContext, type ReactNode, useMemo } from "react";
import {
  createSelectorHook,
  Provider,
  type ReactReduxContextValue,
} from "react-redux";
import type { State, Store } from "./makeStore";

/** Any delay puts a timer behind the work that the frame itself has queued. */
const AFTER_FRAME_MS = 4;

const AfterPaintContext = createContext<ReactReduxContextValue | null>(null);

/** The same store, except that it tells of a change once the next frame is painted. */
function heardAfterPaint(store: Store): Store {
  return {
    ...store,
    subscribe(listener) {
      let waiting = false;
      function tell() {
        waiting = false;
        listener();
      }
      return store.subscribe(() => {
        if (!waiting)
          requestAnimationFrame(() => setTimeout(tell, AFTER_FRAME_MS));
        waiting = true;
      });
    },
  };
}

export function StoreProvider({
  store,
  children,
}: {
  store: Store;
  children: ReactNode;
}) {
  const afterPaint = useMemo(() => heardAfterPaint(store), [store]);
  return (
    <Provider store={store}>
      <Provider store={afterPaint} context={AfterPaintContext}>
        {children}
      </Provider>
    </Provider>
  );
}

/** For figures that change with every card but can follow it by a frame. */
export const useSelectorAfterPaint =
  createSelectorHook(AfterPaintContext).withTypes<State>();
