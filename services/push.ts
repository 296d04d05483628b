/** `undetermined` means that the system's permission prompt can still be shown. */
export type PushPermissionStatus = "granted" | "denied" | "undetermined";

export type NotificationType = "reminder" | "cheer";

export type NotificationChannel = "reminders" | "friends";

export interface DeviceToken {
  platform: "ios" | "android";
  token: string;
  isSandbox: boolean;
}

export interface Reminder {
  /** Stable for a local date, so that scheduling it again replaces it. */
  id: string;
  triggerAt: Date;
  title: string;
  body: string;
}

export interface ReceivedNotification {
  type: NotificationType;
  /** True if the user tapped it; false if it arrived while the app was in the foreground. */
  wasOpened: boolean;
}

/** Local reminders and remote push notifications. */
export interface Push {
  getPermissionStatus(): Promise<PushPermissionStatus>;
  requestPermission(): Promise<PushPermissionStatus>;
  openSystemSettings(): Promise<void>;
  /** Creates or renames the channels that Android lists in its settings. */
  configureChannels(names: Record<NotificationChannel, string>): Promise<void>;
  /** Registers with APNs or FCM. Rejects if that service is unreachable. */
  registerToken(): Promise<DeviceToken>;
  /** Stops remote notifications on this device and dismisses the displayed ones. */
  unregisterToken(): Promise<void>;
  /** Makes `reminders` the only scheduled notifications. Calls apply in order. */
  replaceReminders(reminders: Reminder[]): Promise<void>;
  /** Also reports the tap that launched the app. Returns the unsubscribe function. */
  onReceive(listener: (notification: ReceivedNotification) => void): () => void;
}
