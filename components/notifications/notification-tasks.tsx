import { useDeviceTokenSync } from "@/hooks/use-device-token-sync";
import { usePushPermission } from "@/hooks/use-push-permission";
import { useReminderSync } from "@/hooks/use-reminder-sync";

/** Mounted for guests too, since a sign-out must clear the reminders and the device token. */
export function NotificationTasks(): null {
  usePushPermission();
  useReminderSync();
  useDeviceTokenSync();
  return null;
}
