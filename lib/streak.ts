import { addLocalDays, type LocalDate } from "@/lib/dates";

/** The streaks at which the companion gains a leaf. */
export const LEAF_STREAKS = [7, 30, 100] as const;

export type StreakState = {
  current: number;
  best: number;
  last_completed_date: LocalDate | null;
  is_today_done: boolean;
};

/** Returns the streak of `completedDates`, in any order, as it stands on `today`. */
export function calculateStreak(
  completedDates: LocalDate[],
  today: LocalDate,
): StreakState {
  let lastDate: LocalDate | null = null;
  let runLength = 0;
  let best = 0;
  for (const date of [...new Set(completedDates)].sort()) {
    runLength = lastDate === addLocalDays(date, -1) ? runLength + 1 : 1;
    best = Math.max(best, runLength);
    lastDate = date;
  }
  const isUnbroken = lastDate !== null && lastDate >= addLocalDays(today, -1);
  return {
    current: isUnbroken ? runLength : 0,
    best,
    last_completed_date: lastDate,
    is_today_done: lastDate !== null && lastDate >= today,
  };
}

/** Returns the server's `streak` as it stands on `today`, given more `completedDates`. */
export function projectStreak(
  streak: StreakState,
  completedDates: LocalDate[],
  today: LocalDate,
): StreakState {
  const lastDate = streak.last_completed_date;
  const runDates =
    lastDate === null
      ? []
      : Array.from({ length: Math.max(streak.current, 1) }, (_, index) =>
          addLocalDays(lastDate, -index),
        );
  const projected = calculateStreak([...runDates, ...completedDates], today);
  return { ...projected, best: Math.max(streak.best, projected.best) };
}

/** Returns null once the companion has every leaf. */
export function countDaysToNextLeaf(dayCount: number): number | null {
  const leafStreak = LEAF_STREAKS.find((streak) => streak > dayCount);
  return leafStreak === undefined ? null : leafStreak - dayCount;
}
