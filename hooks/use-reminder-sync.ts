import { getDayOfYear } from "date-fns/getDayOfYear";
import { useEffect } from "react";

import { useAppSelector } from "@/hooks/redux";
import { useServices } from "@/hooks/use-services";
import { useTranslation } from "@/hooks/use-translation";
import type { Translate } from "@/lib/i18n";
import { buildReminderWindow, type ReminderOccurrence } from "@/lib/reminder-window";
import type { Reminder } from "@/services/push";
import type { RootState } from "@/store";
import { selectHomeView } from "@/store/home-selectors";

const BODY_KEYS = [
  "reminders.bodies.curious",
  "reminders.bodies.minutes",
  "reminders.bodies.listen",
] as const;

/** Returns null when no reminder should be scheduled. */
function selectReminderTime({ session: { user } }: RootState): string | null {
  return user?.reminder_enabled && user.topic_keys.length > 0 ? user.reminder_time : null;
}

function describeReminder(
  { localDate, triggerAt }: ReminderOccurrence,
  translate: Translate,
): Reminder {
  return {
    id: `reminder-${localDate}`,
    triggerAt,
    title: translate("reminders.title"),
    body: translate(
      BODY_KEYS[getDayOfYear(triggerAt) % BODY_KEYS.length] ?? BODY_KEYS[0],
    ),
  };
}

/** Keeps the scheduled reminders in step with the account and today's progress, offline too. */
export function useReminderSync(): void {
  const { push } = useServices();
  const { translate } = useTranslation();
  const reminderTime = useAppSelector(selectReminderTime);
  const permissionStatus = useAppSelector(
    (state) => state.notifications.permissionStatus,
  );
  const lastCompletedDate = useAppSelector(
    (state) => selectHomeView(state)?.streak.last_completed_date ?? null,
  );
  const timeZone = useAppSelector((state) => state.device.timeZone);
  const foregroundCount = useAppSelector((state) => state.notifications.foregroundCount);

  useEffect(() => {
    void push.configureChannels({
      reminders: translate("reminders.channels.reminders"),
      friends: translate("reminders.channels.friends"),
    });
  }, [push, translate]);

  // `timeZone` moves every trigger, and each return to the foreground extends the window.
  useEffect(() => {
    if (permissionStatus === undefined) {
      return;
    }
    const occurrences =
      reminderTime !== null && permissionStatus === "granted"
        ? buildReminderWindow({
            currentTime: new Date(),
            reminderTime,
            lastCompletedDate,
          })
        : [];
    void push.replaceReminders(
      occurrences.map((occurrence) => describeReminder(occurrence, translate)),
    );
  }, [
    foregroundCount,
    lastCompletedDate,
    permissionStatus,
    push,
    reminderTime,
    timeZone,
    translate,
  ]);
}
