import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { AppState } from "react-native";

import { subscribeToDevice } from "@/store/device-subscription";
import { restartApp } from "@/store/restart-thunks";
import { connectivityChanged, foregroundChanged } from "@/store/slices/device";

import { buildUser } from "../support/fixtures";
import { advanceTime, renderApp } from "../support/render-app";
import { createSignedInPhone, TestPhone } from "../support/test-phone";
import { setDeviceTimeZone } from "../support/time-zone";
import { pressControl } from "../support/user-actions";

afterEach(() => setDeviceTimeZone("UTC"));

describe("a UI that mounts again on the same store", () => {
  async function remountAfter(action) {
    const phone = new TestPhone();
    const store = await phone.launchStore();
    store.dispatch(action);
    AppState.currentState = "active";
    subscribeToDevice(store, phone.services.connectivity)();
    return store.getState().device;
  }

  test("is in the foreground", async () => {
    const device = await remountAfter(foregroundChanged(false));

    expect(device.isForeground).toBe(true);
  });

  test("sees that the network has returned", async () => {
    const device = await remountAfter(connectivityChanged(false));

    expect(device.isOnline).toBe(true);
  });
});

test("a change of time zone moves the local date and time, without a restart", async () => {
  const phone = await createSignedInPhone();
  const { store } = await renderApp(phone);

  setDeviceTimeZone("Pacific/Honolulu");
  await advanceTime(15_000);

  expect(store.getState().device).toMatchObject({
    date: "2027-03-09",
    dayPeriod: "evening",
  });
  expect(phone.restarts).toEqual([]);
});

describe("restart", () => {
  test("it returns to the same screen, and does not consume the launch link again", async () => {
    const phone = await createSignedInPhone();
    const store = await phone.launchStore();
    await store.dispatch(restartApp("/settings"));
    const requestSpy = jest.spyOn(phone.api.httpClient, "request");

    await renderApp(phone, "/sign-in-link?token=consumed-token");

    expect(screen.getByLabelText(/^Autoplay audio/)).toBeVisible();
    expect(JSON.stringify(requestSpy.mock.calls)).not.toContain("consumed-token");
  });
});

describe("navigation", () => {
  test("a double tap opens a lesson once", async () => {
    await renderApp(await createSignedInPhone());
    const startButton = screen.getByLabelText("Start lesson");

    act(() => {
      fireEvent.press(startButton);
      fireEvent.press(startButton);
    });
    await advanceTime();
    await pressControl("Back");

    expect(screen.getByLabelText("Start lesson")).toBeVisible();
  });

  test("a save that completes after its screen was left closes no other screen", async () => {
    const phone = await createSignedInPhone();
    phone.api.setRoute(
      "PATCH /v1/me",
      () => new Promise((resolve) => setTimeout(() => resolve(buildUser()), 5_000)),
    );
    await renderApp(phone, "/account/topics");
    await pressControl("Save");
    await pressControl("Back");
    act(() => router.navigate("/lessons/lesson-1"));

    await advanceTime(6_000);

    expect(screen.getByLabelText("Play")).toBeVisible();
  });
});
