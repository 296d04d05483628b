import { countDaysToNextLeaf, type StreakState } from "@/lib/streak";

export type DayPeriod = "morning" | "afternoon" | "evening";

export function getDayPeriod(hour: number): DayPeriod {
  if (hour >= 5 && hour < 12) {
    return "morning";
  }
  return hour >= 12 && hour < 18 ? "afternoon" : "evening";
}

export type GreetingKind =
  "first" | "returning" | "nextLeaf" | "streak" | "evening" | "secondDay";

/** Chooses what the companion says above a lesson that is still to do. It never scolds. */
export function getGreetingKind(streak: StreakState, period: DayPeriod): GreetingKind {
  if (streak.last_completed_date === null) {
    return "first";
  }
  if (streak.current === 0) {
    return "returning";
  }
  if (!streak.is_today_done && countDaysToNextLeaf(streak.current) === 1) {
    return "nextLeaf";
  }
  if (period === "evening") {
    return "evening";
  }
  return streak.current === 1 ? "secondDay" : "streak";
}
