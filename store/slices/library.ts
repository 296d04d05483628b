import { createSlice } from "@reduxjs/toolkit";

import { generatedApi, type LessonSummary } from "@/store/api/generated";
import { sessionEnded } from "@/store/session-actions";

type LibraryState = {
  /** The unfiltered first page, newest first. Unlike `cache.lessons`, it has no superseded lesson. */
  recentLessons: LessonSummary[];
};

const initialState: LibraryState = { recentLessons: [] };

export const librarySlice = createSlice({
  name: "library",
  initialState,
  reducers: {},
  extraReducers(builder) {
    builder
      .addCase(sessionEnded, () => initialState)
      .addMatcher(
        generatedApi.endpoints.getLibraryPage.matchFulfilled,
        (state, { payload }) => {
          state.recentLessons = payload.lessons;
        },
      );
  },
});
