import {
  configureStore,
  createListenerMiddleware,
  type ThunkAction,
  type UnknownAction,
} from "@reduxjs/toolkit";
import { persistStore } from "redux-persist";

import type { Services } from "@/services";
import { baseApi } from "@/store/api/base";
import { alignLayoutDirection } from "@/store/restart-thunks";
import { createRootReducer } from "@/store/reducer";
import { sessionEnded } from "@/store/session-actions";
import { restoreSession } from "@/store/session-thunks";
import { appLaunched } from "@/store/slices/device";

export function createStore(services: Services) {
  const listener = createListenerMiddleware();
  listener.startListening({
    actionCreator: sessionEnded,
    async effect(_action, { dispatch }) {
      dispatch(baseApi.util.resetApiState());
      await Promise.all([
        services.tokenStorage.deleteToken(),
        services.audioCache.retainAudio([]),
        services.fileSharing.deleteSharedFiles(),
      ]);
    },
  });

  return configureStore({
    reducer: createRootReducer(services.storage),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // redux-persist's actions carry callbacks.
        serializableCheck: false,
        immutableCheck: false,
      })
        .prepend(listener.middleware)
        .concat(baseApi.middleware),
  });
}

/** Loads the stored state and session. Makes no request. */
export async function startStore(store: AppStore): Promise<void> {
  await new Promise<void>((resolve) => persistStore(store, null, resolve));
  try {
    await store.dispatch(restoreSession());
    await store.dispatch(alignLayoutDirection());
  } finally {
    store.dispatch(appLaunched());
  }
}

export type AppStore = ReturnType<typeof createStore>;
export type AppDispatch = AppStore["dispatch"];
export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;
export type AppThunk<Result> = ThunkAction<Result, RootState, Services, UnknownAction>;
