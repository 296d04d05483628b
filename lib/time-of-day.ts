import type { Language } from "@/store/api/generated";

/** A wall-clock time as `HH:MM`. */
export type TimeOfDay = string;

/**
 * The day is fixed, because on the day of a clock change some times do not exist. The year is
 * the current one, because Hermes, unlike the system's picker, ignores a zone's past offsets.
 */
export function convertTimeToDate(time: TimeOfDay): Date {
  return new Date(`${new Date().getFullYear()}-01-15T${time}:00`);
}

export function convertDateToTime(date: Date): TimeOfDay {
  return [date.getHours(), date.getMinutes()]
    .map((part) => String(part).padStart(2, "0"))
    .join(":");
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
  }).format(convertTimeToDate(time));
}
