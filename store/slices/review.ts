import { createSlice } from "@reduxjs/toolkit";

import { generatedApi, type ReviewResponse } from "@/store/api/generated";
import { sessionEnded } from "@/store/session-actions";

const initialState: { latest: ReviewResponse | null } = { latest: null };

/** The latest review that the server offered, for a cold start without a network. */
export const reviewSlice = createSlice({
  name: "review",
  initialState,
  reducers: {},
  extraReducers(builder) {
    builder
      .addCase(sessionEnded, () => initialState)
      .addMatcher(
        generatedApi.endpoints.getReview.matchFulfilled,
        (state, { payload }) => {
          state.latest = payload;
        },
      );
  },
});
