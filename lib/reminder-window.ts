import { TZDate } from "@date-fns/tz";
import { format } from "date-fns/format";

/** iOS keeps at most 64 pending notifications. */
export const REMINDER_WINDOW_SIZE = 30;

export interface ReminderOccurrence {
  /** yyyy-MM-dd in the device's time zone. */
  localDate: string;
  triggerAt: Date;
}

interface ReminderWindowOptions {
  now: Date;
  timeZone: string;
  /** HH:mm. */
  reminderTime: string;
  /** yyyy-MM-dd. Can be later than today after westward travel. */
  lastCompletedDate: string | null;
}

/** Returns the next occurrences of `reminderTime`, one per date that is not yet completed. */
export function buildReminderWindow({
  now,
  timeZone,
  reminderTime,
  lastCompletedDate,
}: ReminderWindowOptions): ReminderOccurrence[] {
  const [hour = 0, minute = 0] = reminderTime.split(":").map(Number);
  const today = new TZDate(now, timeZone);
  const occurrences: ReminderOccurrence[] = [];

  for (let dayOffset = 0; occurrences.length < REMINDER_WINDOW_SIZE; dayOffset++) {
    const day = today.getDate() + dayOffset;
    const trigger = new TZDate(
      today.getFullYear(),
      today.getMonth(),
      day,
      hour,
      minute,
      timeZone,
    );
    const localDate = format(trigger, "yyyy-MM-dd");
    const isCompleted = lastCompletedDate !== null && localDate <= lastCompletedDate;
    if (trigger > now && !isCompleted) {
      occurrences.push({ localDate, triggerAt: new Date(trigger.getTime()) });
    }
  }
  return occurrences;
}
