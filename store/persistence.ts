import type { Reducer } from "@reduxjs/toolkit";
import { FLUSH, persistReducer, type PersistedState } from "redux-persist";
import * as struct from "superstruct";

import type { KeyValueStorage } from "@/services/key-value-storage";
import type { AppThunk } from "@/store";

/** Raise it, with a step in `migrate`, when a released field changes shape. */
const STATE_VERSION = 1;

/**
 * Persists the fields that `schema` names, under the slice's own key. A stored value that
 * fails `schema` is dropped, so one corrupt slice costs no other.
 */
export function persistSlice<State, Fields, Shape extends object>(
  storage: KeyValueStorage,
  { name, reducer }: { name: string; reducer: Reducer<State> },
  schema: struct.Struct<Fields, Shape>,
): Reducer<State> {
  return persistReducer(
    {
      key: name,
      storage,
      version: STATE_VERSION,
      whitelist: Object.keys(schema.schema),
      // The default of 5 s would start with empty state on a slow phone, then overwrite the stored one.
      timeout: 0,
      migrate: async (state: PersistedState) =>
        struct.is(state, schema) ? state : undefined,
    },
    reducer,
  ) as unknown as Reducer<State>;
}

/** Resolves once every persisted slice has been written. */
export function flushPersistedState(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const writes: Promise<unknown>[] = [];
    dispatch({ type: FLUSH, result: (write: Promise<unknown>) => writes.push(write) });
    await Promise.all(writes);
  };
}
