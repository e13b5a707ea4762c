import {
  combineReducers,
  configureStore,
  type Middleware,
  type ThunkAction,
  type UnknownAction,
} from "@reduxjs/toolkit";
import type { Vault } from "@/storage/vault";
import { draftSlice } from "./draft/slice";
import type { Edges } from "./edges";
import { recordsEdited, recordsReducer } from "./records/slice";
import { savingChanged, statusSlice } from "./statusSlice";

const reducer = combineReducers({
  records: recordsReducer,
  draft: draftSlice.reducer,
  status: statusSlice.reducer,
});

export type State = ReturnType<typeof reducer>;
export type Thunk<Result = void> = ThunkAction<
  Result,
  State,
  Edges,
  UnknownAction
>;
export type Store = ReturnType<typeof makeStore>;

const autosave =
  (vault: Vault): Middleware =>
  () =>
  (next) =>
  (action) => {
    if (recordsEdited.match(action)) vault.save(action.payload);
    return next(action);
  };

export function makeStore(edges: Edges) {
  const store = configureStore({
    reducer,
    // Redux's browser extension would be handed every card and account.
    devTools: false,
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: edges },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(autosave(edges.vault)),
  });
  edges.vault.watch((failing) => store.dispatch(savingChanged({ failing })));
  return store;
}
