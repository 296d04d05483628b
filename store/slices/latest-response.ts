import { createSlice, type Action, type Reducer } from "@reduxjs/toolkit";

import { sessionEnded } from "@/store/session-actions";

type LatestResponseState<Response> = { latest: Response | null };

/** Keeps an endpoint's latest response until the session ends, for a launch without a network. */
export function createLatestResponseSlice<Response>(
  name: string,
  matchFulfilled: (action: Action) => action is Action & { payload: Response },
): { name: string; reducer: Reducer<LatestResponseState<Response>> } {
  const initialState: LatestResponseState<Response> = { latest: null };
  return createSlice({
    name,
    initialState,
    reducers: {},
    extraReducers(builder) {
      builder
        .addCase(sessionEnded, () => initialState)
        .addMatcher(matchFulfilled, (state, { payload }) => ({
          ...state,
          latest: payload,
        }));
    },
  });
}
