import { addLocalDays, type LocalDate } from "@/lib/dates";
import { formatNumber } from "@/lib/format";
import { createTranslate } from "@/lib/i18n";
import { projectStreak, type StreakState } from "@/lib/streak";
import type { Language } from "@/store/api/generated";

/** Holds no null, because iOS stores it in a property list. */
export type WidgetState = {
  /** The streak's number, or the app's name when signed out. */
  headline: string;
  caption: string;
  /** Empty when signed out. */
  status: string;
  isTodayDone: boolean;
};

/** In date order. Each entry applies from its local midnight, and the last one for good. */
export type WidgetTimeline = { date: LocalDate; state: WidgetState }[];

/** A streak is 0 two days after its last date, which travel can put a day ahead of today. */
const TIMELINE_DAY_COUNT = 4;

/** Returns what the widget shows on `date`. `streak` is null when nobody is signed in. */
export function getWidgetState(
  streak: StreakState | null,
  date: LocalDate,
  language: Language,
): WidgetState {
  const translate = createTranslate(language);
  if (!streak) {
    return {
      headline: translate("common.appName"),
      caption: translate("widget.signedOut"),
      status: "",
      isTodayDone: false,
    };
  }
  const { current, is_today_done: isTodayDone } = projectStreak(streak, [], date);
  return {
    headline: formatNumber(current, language),
    caption: translate("widget.streakUnit", { count: current }),
    status: translate(isTodayDone ? "widget.done" : "widget.notDone"),
    isTodayDone,
  };
}

export function buildWidgetTimeline(
  streak: StreakState | null,
  today: LocalDate,
  language: Language,
): WidgetTimeline {
  return Array.from({ length: TIMELINE_DAY_COUNT }, (_, dayIndex) => {
    const date = addLocalDays(today, dayIndex);
    return { date, state: getWidgetState(streak, date, language) };
  });
}
