import { getIosPushNotificationServiceEnvironmentAsync } from "expo-application";
import * as Notifications from "expo-notifications";
import { Linking, Platform } from "react-native";

import type {
  DeviceToken,
  NotificationChannel,
  Push,
  PushPermissionStatus,
  ReceivedNotification,
  Reminder,
} from "./push";

const REMINDER_CHANNEL: NotificationChannel = "reminders";

export function createDevicePush(): Push {
  // Without a handler, notifications that arrive in the foreground are hidden.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  let pendingReplacement = Promise.resolve();

  return {
    getPermissionStatus: () =>
      Notifications.getPermissionsAsync().then(mapPermissionStatus),
    requestPermission: () =>
      Notifications.requestPermissionsAsync().then(mapPermissionStatus),
    openSystemSettings: () => Linking.openSettings(),
    configureChannels,
    registerToken,
    async unregisterToken() {
      await Notifications.dismissAllNotificationsAsync();
      await Notifications.unregisterForNotificationsAsync();
    },
    replaceReminders(reminders) {
      const replace = () => replaceScheduledNotifications(reminders);
      pendingReplacement = pendingReplacement.then(replace, replace);
      return pendingReplacement;
    },
    onReceive: subscribeToNotifications,
  };
}

// Android 13+ reports the status "denied" before the first prompt, so `canAskAgain` decides.
function mapPermissionStatus({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PushPermissionStatus {
  if (granted) return "granted";
  return canAskAgain ? "undetermined" : "denied";
}

async function configureChannels(names: Record<NotificationChannel, string>) {
  if (Platform.OS !== "android") return;
  for (const [channelId, name] of Object.entries(names)) {
    await Notifications.setNotificationChannelAsync(channelId, {
      name,
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  }
}

async function registerToken(): Promise<DeviceToken> {
  const { data: token } = await Notifications.getDevicePushTokenAsync();
  if (Platform.OS === "android") return { platform: "android", token, isSandbox: false };
  // The environment is null in App Store builds, which have no provisioning profile.
  const environment = await getIosPushNotificationServiceEnvironmentAsync();
  return { platform: "ios", token, isSandbox: environment === "development" };
}

async function replaceScheduledNotifications(reminders: Reminder[]) {
  await Notifications.cancelAllScheduledNotificationsAsync();
  for (const { id, triggerAt, title, body } of reminders) {
    // iOS rejects a trigger that passed while earlier calls were being applied.
    if (triggerAt.getTime() <= Date.now()) continue;
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { type: "reminder" } },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: triggerAt,
        channelId: REMINDER_CHANNEL,
      },
    });
  }
}

function subscribeToNotifications(
  listener: (notification: ReceivedNotification) => void,
) {
  function report(notification: Notifications.Notification, wasOpened: boolean) {
    const type = notification.request.content.data?.type;
    if (type === "reminder" || type === "cheer") listener({ type, wasOpened });
  }

  function reportResponse(response: Notifications.NotificationResponse) {
    Notifications.clearLastNotificationResponse();
    report(response.notification, true);
  }

  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) reportResponse(launchResponse);

  const subscriptions = [
    Notifications.addNotificationReceivedListener((received) => report(received, false)),
    Notifications.addNotificationResponseReceivedListener(reportResponse),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
