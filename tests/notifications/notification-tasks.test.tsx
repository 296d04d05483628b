import { act, fireEvent, screen } from "@testing-library/react-native";

import { NotificationTasks } from "@/components/notifications/notification-tasks";
import { PermissionOffer } from "@/components/notifications/permission-offer";
import { dailyLoopApi } from "@/store/api/daily-loop";
import { signOut, startSession } from "@/store/session-thunks";
import { calendarRead, foregroundChanged } from "@/store/slices/device";
import { languageChosen } from "@/store/slices/preferences";

import { finishQuiz } from "../offline/attempt-helpers";
import { buildLesson, buildUser } from "../support/fixtures";
import { NO_CONTENT } from "../support/friends";
import { advanceTime, renderWithProviders } from "../support/render-app";
import { createSignedInPhone } from "../support/test-phone";
import { setDeviceTimeZone } from "../support/time-zone";

const TOKEN_ROUTE = "PUT /v1/device-token";

/** Launches at 07:30, with the reminder at 08:00. */
async function launchApp(permissionStatus = "granted") {
  jest.setSystemTime(new Date("2027-03-10T07:30:00Z"));
  const phone = await createSignedInPhone();
  const { push } = phone.services;
  push.permissionStatus = permissionStatus;
  phone.api.setRoute(TOKEN_ROUTE, NO_CONTENT);
  const { store } = await renderWithProviders(
    <>
      <NotificationTasks />
      <PermissionOffer />
    </>,
    phone,
  );
  async function dispatch(...actions) {
    for (const action of actions) {
      await act(async () => void store.dispatch(action));
      await advanceTime();
    }
  }
  const getFirstTrigger = () => push.reminders[0].triggerAt.toISOString().slice(0, 16);
  const returnToForeground = () =>
    dispatch(foregroundChanged(false), foregroundChanged(true));
  return { phone, store, push, dispatch, getFirstTrigger, returnToForeground };
}

function updateProfile(profile) {
  return dailyLoopApi.endpoints.updateMe.initiate(profile);
}

afterEach(() => setDeviceTimeZone("UTC"));

describe("reminders", () => {
  test("a lesson finished offline at 07:30 cancels today's and keeps tomorrow's", async () => {
    const { phone, store, dispatch, getFirstTrigger } = await launchApp();
    await dispatch(dailyLoopApi.endpoints.getHome.initiate());
    act(() => phone.setOnline(false));
    expect(getFirstTrigger()).toBe("2027-03-10T08:00");

    await act(() => finishQuiz(store, buildLesson()));

    expect(getFirstTrigger()).toBe("2027-03-11T08:00");
  });

  test("follow the language", async () => {
    const { push, dispatch } = await launchApp();

    await dispatch(languageChosen("he"));

    expect(new Set(push.reminders.map(({ title }) => title))).toEqual(
      new Set(["השיעור של היום מחכה לך"]),
    );
  });

  test("follow the reminder time", async () => {
    const { dispatch, getFirstTrigger } = await launchApp();

    await dispatch(updateProfile({ reminder_time: "19:15" }));

    expect(getFirstTrigger()).toBe("2027-03-10T19:15");
  });

  test("follow the time zone", async () => {
    const { dispatch, getFirstTrigger } = await launchApp();

    setDeviceTimeZone("America/New_York");
    await dispatch(calendarRead());

    expect(getFirstTrigger()).toBe("2027-03-10T13:00");
  });

  test("move forward when the app returns to the foreground", async () => {
    const { getFirstTrigger, returnToForeground } = await launchApp();

    jest.setSystemTime(new Date("2027-03-20T07:00:00Z"));
    await returnToForeground();

    expect(getFirstTrigger()).toBe("2027-03-20T08:00");
  });

  test("are removed when turned off", async () => {
    const { push, dispatch } = await launchApp();

    await dispatch(updateProfile({ reminder_enabled: false }));

    expect(push.reminders).toEqual([]);
  });

  test("start once permission is granted in the system settings", async () => {
    const { push, returnToForeground } = await launchApp("denied");
    expect(push.reminders).toEqual([]);

    push.permissionStatus = "granted";
    await returnToForeground();

    expect(push.reminders).toHaveLength(30);
  });

  test("start on a new phone once the offer is accepted", async () => {
    const { push } = await launchApp("undetermined");

    fireEvent.press(screen.getByText("Allow notifications"));
    await advanceTime();

    expect(push.reminders).toHaveLength(30);
  });
});

describe("the device token", () => {
  test("is saved for each account that signs in", async () => {
    const { phone, dispatch } = await launchApp();

    await dispatch(
      startSession({ session_token: "token-2", user: buildUser({ id: "user-2" }) }),
    );

    const sessionTokens = phone.api.getRequests(TOKEN_ROUTE).map(({ token }) => token);
    expect(sessionTokens).toEqual(["token-user-1", "token-2"]);
  });

  test("is retried until the server has it", async () => {
    const { phone, push, returnToForeground } = await launchApp();
    push.deviceToken = { ...push.deviceToken, token: "rotated" };
    phone.api.isReachable = false;
    await returnToForeground();

    phone.api.isReachable = true;
    await advanceTime(30_000);
    await advanceTime(60_000);

    const savedTokens = phone.api.getRequests(TOKEN_ROUTE).map(({ body }) => body.token);
    expect(savedTokens.slice(1)).toEqual(["rotated"]);
  });

  test("is not requested without permission", async () => {
    const { push } = await launchApp("denied");

    expect(push.calls).not.toContain("registerToken");
  });
});

test("an offline sign-out stops reminders and remote notifications", async () => {
  const { phone, push, dispatch } = await launchApp();
  act(() => phone.setOnline(false));

  await dispatch(signOut());

  expect(push.reminders).toEqual([]);
  expect(push.isRegistered).toBe(false);
});
