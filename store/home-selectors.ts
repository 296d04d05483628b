import { createSelector } from "@reduxjs/toolkit";

import type { LocalDate } from "@/lib/dates";
import { projectStreak, type StreakState } from "@/lib/streak";
import type { RootState } from "@/store";
import type { HomeResponse, LessonSummary } from "@/store/api/generated";
import type { QueuedAttempt } from "@/store/attempt-storage";
import { selectUnsentAttempts } from "@/store/slices/attempts";

/** The cached Home as it stands now, with the unsent attempts counted in. */
export type HomeView = {
  today: LocalDate;
  /** Null until the server has today's daily lesson. */
  lesson: LessonSummary | null;
  extraLessons: LessonSummary[];
  streak: StreakState;
  completedDates: LocalDate[];
  weeklyPoints: number;
  leagueTier: HomeResponse["league_tier"];
  leagueRank: number | null;
  isPremium: boolean;
};

export function applyAttempts(
  summary: LessonSummary,
  attempts: QueuedAttempt[],
): LessonSummary {
  const attempt = attempts.find(({ request }) => request.lesson_id === summary.id);
  return attempt && !summary.is_completed
    ? { ...summary, is_completed: true, correct_count: attempt.correctCount }
    : summary;
}

/** Skips an attempt whose reply was lost but whose points `home` already holds. */
function sumUnsentPoints(home: HomeResponse, attempts: QueuedAttempt[]): number {
  const completedLessonIds = [home.lesson, ...home.extra_lessons].flatMap((summary) =>
    summary?.is_completed ? [summary.id] : [],
  );
  return attempts
    .filter(({ request }) => !completedLessonIds.includes(request.lesson_id))
    .reduce((total, attempt) => total + attempt.points, 0);
}

export const selectHomeView = createSelector(
  [
    (state: RootState) => state.cache.home,
    (state: RootState) => state.cache.homeFetchDate,
    selectUnsentAttempts,
    (state: RootState) => state.device.date,
    (state: RootState) => state.device.leagueWeekStart,
  ],
  (home, homeFetchDate, attempts, deviceDate, deviceWeekStart): HomeView | null => {
    if (!home) {
      return null;
    }
    // The server's date wins over a wrong device clock, until the device's date moves on.
    const isCurrentDay = homeFetchDate === deviceDate || deviceDate <= home.local_date;
    const isCurrentWeek = deviceWeekStart <= home.week_start;
    const today = isCurrentDay ? home.local_date : deviceDate;
    const completedDates = [
      ...home.recent_completed_dates,
      ...attempts.map((attempt) => attempt.localDate),
    ];
    return {
      today,
      lesson: isCurrentDay && home.lesson ? applyAttempts(home.lesson, attempts) : null,
      extraLessons: isCurrentDay
        ? home.extra_lessons.map((summary) => applyAttempts(summary, attempts))
        : [],
      streak: projectStreak(home.streak, completedDates, today),
      completedDates,
      weeklyPoints:
        (isCurrentWeek ? home.weekly_points : 0) + sumUnsentPoints(home, attempts),
      leagueTier: home.league_tier,
      leagueRank: isCurrentWeek ? home.league_rank : null,
      isPremium: home.is_premium,
    };
  },
);

export function selectIsPremium(state: RootState): boolean {
  return state.cache.home?.is_premium ?? false;
}
