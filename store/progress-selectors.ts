import { createSelector } from "@reduxjs/toolkit";

import { addLocalDays, type LocalDate } from "@/lib/dates";
import type { RootState } from "@/store";
import type { ProgressResponse, WeekProgress } from "@/store/api/generated";
import { selectHomeView } from "@/store/home-selectors";

/** Shifts `weeks` forward with empty weeks until the last one contains `today`. */
function advanceWeeks(weeks: WeekProgress[], today: LocalDate): WeekProgress[] {
  const nextWeekStart = addLocalDays(weeks.at(-1)?.week_start ?? today, 7);
  if (nextWeekStart > today) {
    return weeks;
  }
  const nextWeek = { week_start: nextWeekStart, lesson_count: 0 };
  return advanceWeeks([...weeks.slice(1), nextWeek], today);
}

/** The stored figures, brought up to Home's date and streak. */
export const selectProgressView = createSelector(
  [(state: RootState) => state.progress.latest, selectHomeView],
  (progress, home): ProgressResponse | null =>
    progress && home
      ? {
          ...progress,
          best_streak: Math.max(progress.best_streak, home.streak.best),
          weeks: advanceWeeks(progress.weeks, home.today),
        }
      : progress,
);
