import { getIosPushNotificationServiceEnvironmentAsync } from "expo-application";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { buildReminderWindow } from "@/lib/reminder-window";
import { createDevicePush } from "@/services/device-push";

jest.mock("expo-application");
jest.mock("expo-notifications", () => ({
  SchedulableTriggerInputTypes: { DATE: "date" },
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(async () => ({ data: "abc" })),
  cancelAllScheduledNotificationsAsync: jest.fn(async () => {
    mockScheduledRequests = [];
  }),
  scheduleNotificationAsync: jest.fn(async (request) => {
    mockScheduledRequests.push(request);
  }),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

let mockScheduledRequests = [];

function buildReminders(reminderTime = "18:00") {
  const options = { currentTime: new Date(), reminderTime, lastCompletedDate: null };
  return buildReminderWindow(options).map(({ localDate, triggerAt }) => ({
    id: localDate,
    triggerAt,
    title: "Title",
    body: "Body",
  }));
}

function listScheduledDates() {
  return mockScheduledRequests.map((request) => request.trigger.date);
}

test("two launches with an empty schedule leave one reminder per upcoming day", async () => {
  await createDevicePush().replaceReminders(buildReminders());
  await createDevicePush().replaceReminders(buildReminders());

  expect(listScheduledDates()).toEqual(
    buildReminders().map(({ triggerAt }) => triggerAt),
  );
});

test("overlapping replacements leave only the last one's reminders", async () => {
  const push = createDevicePush();
  const lastReminders = buildReminders("20:00");

  await Promise.all([
    push.replaceReminders(buildReminders("18:00")),
    push.replaceReminders(lastReminders),
  ]);

  expect(listScheduledDates()).toEqual(lastReminders.map(({ triggerAt }) => triggerAt));
});

test("a failed replacement does not block the next", async () => {
  const push = createDevicePush();
  Notifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error("refused"));
  await expect(push.replaceReminders(buildReminders())).rejects.toThrow("refused");

  await push.replaceReminders(buildReminders());

  expect(mockScheduledRequests).toHaveLength(30);
});

test.each([
  [{ granted: true, canAskAgain: true }, "granted"],
  [{ granted: false, canAskAgain: true, status: "denied" }, "undetermined"],
  [{ granted: false, canAskAgain: false }, "denied"],
])("the system permission %j is %s", async (permissions, expectedStatus) => {
  Notifications.getPermissionsAsync.mockResolvedValue(permissions);

  expect(await createDevicePush().getPermissionStatus()).toBe(expectedStatus);
});

test("only an iOS development build has a sandbox token", async () => {
  getIosPushNotificationServiceEnvironmentAsync.mockResolvedValue("development");

  expect(await createDevicePush().registerToken()).toEqual({
    platform: Platform.OS,
    token: "abc",
    isSandbox: Platform.OS === "ios",
  });
});

test("the tap that launched the app is reported", () => {
  const notification = { request: { content: { data: { type: "cheer" } } } };
  Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification });
  const listener = jest.fn();

  createDevicePush().onReceive(listener);

  expect(listener.mock.calls).toEqual([[{ type: "cheer", wasOpened: true }]]);
});
