import type { Language } from "@/store/api/generated";

/** A wall-clock time as `HH:MM`. */
export type TimeOfDay = string;

/** The zone of the dates that carry a `TimeOfDay`. Unlike the device's, it skips no time. */
export const TIME_OF_DAY_ZONE = "UTC";

export function convertTimeToDate(time: TimeOfDay): Date {
  return new Date(`2000-01-01T${time}Z`);
}

export function convertDateToTime(date: Date): TimeOfDay {
  return date.toISOString().slice(11, 16);
}

export function formatTimeOfDay(
  time: TimeOfDay,
  language: Language,
  is24Hour: boolean,
): string {
  if (is24Hour) {
    return time;
  }
  return new Intl.DateTimeFormat(language, {
    hour: "numeric",
    minute: "2-digit",
    hour12: true,
    timeZone: TIME_OF_DAY_ZONE,
  }).format(convertTimeToDate(time));
}
