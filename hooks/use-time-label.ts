import { useCalendars } from "expo-localization";

import { useTranslation } from "@/hooks/use-translation";
import { formatTimeOfDay, type TimeOfDay } from "@/lib/time-of-day";

/** Formats `time` with the phone's 12- or 24-hour clock. */
export function useTimeLabel(time: TimeOfDay): string {
  const { language } = useTranslation();
  const is24Hour = useCalendars()[0]?.uses24hourClock ?? true;
  return formatTimeOfDay(time, language, is24Hour);
}
