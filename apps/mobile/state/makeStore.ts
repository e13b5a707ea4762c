import {
  combineReducers,
  configureStore,
  type Middleware,
  type ThunkAction,
  type UnknownAction,
} from "@reduxjs/toolkit";
import type { Database } from "@/storage/database";
import type { Dependencies } from "./dependencies";
import { draftSlice } from "./draft/slice";
import { selectProfile } from "./profile/selectors";
import { queries } from "./queries";
import { profileOpened, recordsEdited, recordsReducer } from "./records/slice";
import { savingChanged, statusSlice } from "./statusSlice";

const reducer = combineReducers({
  records: recordsReducer,
  draft: draftSlice.reducer,
  status: statusSlice.reducer,
  [queries.reducerPath]: queries.reducer,
});

export type State = ReturnType<typeof reducer>;
export type Thunk<Result = void> = ThunkAction<
  Result,
  State,
  Dependencies,
  UnknownAction
>;
export type Store = ReturnType<typeof makeStore>;

const autosave =
  (database: Database): Middleware =>
  () =>
  (next) =>
  (action) => {
    if (recordsEdited.match(action)) database.save(action.payload);
    return next(action);
  };

/** No profile may see what was read for another. */
const forgetQueries: Middleware<object, State> =
  ({ dispatch, getState }) =>
  (next) =>
  (action) => {
    if (!profileOpened.match(action)) return next(action);
    const before = selectProfile(getState());
    const result = next(action);
    if (before && before.id !== selectProfile(getState())?.id)
      dispatch(queries.util.resetApiState());
    return result;
  };

export function makeStore(dependencies: Dependencies) {
  const store = configureStore({
    reducer,
    // Redux's browser extension would be handed every card and account.
    devTools: false,
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: dependencies },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(
        autosave(dependencies.database),
        forgetQueries,
        queries.middleware,
      ),
  });
  dependencies.database.watch((failing) =>
    store.dispatch(savingChanged({ failing })),
  );
  return store;
}
