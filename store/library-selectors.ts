import { createSelector } from "@reduxjs/toolkit";

import type { RootState } from "@/store";
import { applyAttempts } from "@/store/home-selectors";
import { selectUnsentAttempts } from "@/store/slices/attempts";
import { selectCachedLesson } from "@/store/slices/cache";

const OFFLINE_LESSON_COUNT = 7;

/** The Library's lessons that open without a network, with unsent attempts counted in. */
export const selectSavedLessons = createSelector(
  [
    (state: RootState) => state.library.recentLessons,
    (state: RootState) => state.cache.lessons,
    selectUnsentAttempts,
  ],
  (recentLessons, cachedLessons, attempts) =>
    recentLessons
      .filter((summary) => cachedLessons.some(({ id }) => id === summary.id))
      .map((summary) => applyAttempts(summary, attempts)),
);

/** The lesson that Home offers without a network: an unfinished one, else the newest. */
export function selectOfflineLesson(
  state: RootState,
): { id: string; title: string } | undefined {
  return (
    selectSavedLessons(state).find(({ is_completed }) => !is_completed) ??
    state.cache.lessons[0]
  );
}

/** The lessons that must work offline, but whose text or audio URL the phone lacks. */
export function selectUnsavedLessonIds(state: RootState): string[] {
  return state.library.recentLessons
    .slice(0, OFFLINE_LESSON_COUNT)
    .map(({ id }) => id)
    .filter((id) => {
      const lesson = selectCachedLesson(state, id);
      return !lesson || lesson.audio_status === "pending";
    });
}
