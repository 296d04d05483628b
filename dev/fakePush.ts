import type {
  DeviceToken,
  Push,
  PushPermissionStatus,
  ReceivedNotification,
  Reminder,
} from "@/services/push";

/** Records tokens, reminders and calls, and emits notifications on command. */
export class FakePush implements Push {
  permissionStatus: PushPermissionStatus = "undetermined";
  /** The user's answer to the system's permission prompt. */
  promptResult: "granted" | "denied" = "granted";
  reminders: Reminder[] = [];
  isRegistered = false;
  deviceToken: DeviceToken = {
    platform: "android",
    token: `fake-${Math.random().toString(36).slice(2)}`,
    isSandbox: false,
  };
  readonly calls: (keyof Push)[] = [];
  private readonly listeners = new Set<(notification: ReceivedNotification) => void>();

  async getPermissionStatus() {
    return this.permissionStatus;
  }

  async requestPermission() {
    this.calls.push("requestPermission");
    if (this.permissionStatus === "undetermined")
      this.permissionStatus = this.promptResult;
    return this.permissionStatus;
  }

  async openSystemSettings() {
    this.calls.push("openSystemSettings");
  }

  async configureChannels() {
    this.calls.push("configureChannels");
  }

  async registerToken() {
    this.calls.push("registerToken");
    this.isRegistered = true;
    return this.deviceToken;
  }

  async unregisterToken() {
    this.calls.push("unregisterToken");
    this.isRegistered = false;
  }

  async replaceReminders(reminders: Reminder[]) {
    this.calls.push("replaceReminders");
    this.reminders = reminders;
  }

  onReceive(listener: (notification: ReceivedNotification) => void) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  emitNotification(notification: ReceivedNotification) {
    this.listeners.forEach((listener) => listener(notification));
  }

  emitCheer() {
    this.emitNotification({ type: "cheer", wasOpened: false });
  }
}
