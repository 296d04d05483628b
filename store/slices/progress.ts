import { createSlice } from "@reduxjs/toolkit";

import { generatedApi, type ProgressResponse } from "@/store/api/generated";
import { sessionEnded } from "@/store/session-actions";

const initialState: { latest: ProgressResponse | null } = { latest: null };

/** The latest figures of the Progress tab, for a cold start without a network. */
export const progressSlice = createSlice({
  name: "progress",
  initialState,
  reducers: {},
  extraReducers(builder) {
    builder
      .addCase(sessionEnded, () => initialState)
      .addMatcher(
        generatedApi.endpoints.getProgress.matchFulfilled,
        (state, { payload }) => {
          state.latest = payload;
        },
      );
  },
});
