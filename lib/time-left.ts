import type { Translate } from "@/lib/i18n";

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

/** Names the days and hours that are left, or the hours, or in the last hour the minutes. */
export function formatTimeLeft(minuteCount: number, translate: Translate): string {
  const dayCount = Math.floor(minuteCount / MINUTES_PER_DAY);
  const hourCount = Math.floor((minuteCount % MINUTES_PER_DAY) / MINUTES_PER_HOUR);
  const days = translate("common.days", { count: dayCount });
  const hours = translate("league.hours", { count: hourCount });
  if (dayCount > 0) {
    return hourCount > 0 ? translate("league.daysAndHours", { days, hours }) : days;
  }
  return hourCount > 0 ? hours : translate("common.minutes", { count: minuteCount });
}
