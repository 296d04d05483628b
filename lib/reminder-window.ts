import { addLocalDays, type LocalDate } from "@/lib/dates";
import { getLocalDate, getLocalInstant } from "@/lib/device-time";

/** iOS keeps at most 64 pending notifications. */
const REMINDER_WINDOW_SIZE = 30;

export type ReminderOccurrence = { localDate: LocalDate; triggerAt: Date };

type ReminderWindowOptions = {
  currentTime: Date;
  /** HH:mm in the device's time zone. */
  reminderTime: string;
  /** Can be later than today after westward travel. */
  lastCompletedDate: LocalDate | null;
};

/** Returns the next occurrences of `reminderTime`, one for each date not yet completed. */
export function buildReminderWindow({
  currentTime,
  reminderTime,
  lastCompletedDate,
}: ReminderWindowOptions): ReminderOccurrence[] {
  const occurrences: ReminderOccurrence[] = [];
  let localDate = getLocalDate(currentTime);
  while (occurrences.length < REMINDER_WINDOW_SIZE) {
    const triggerAt = getLocalInstant(localDate, reminderTime);
    const isCompleted = lastCompletedDate !== null && localDate <= lastCompletedDate;
    if (triggerAt > currentTime && !isCompleted) {
      occurrences.push({ localDate, triggerAt });
    }
    localDate = addLocalDays(localDate, 1);
  }
  return occurrences;
}
