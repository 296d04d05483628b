import { act, screen } from "@testing-library/react-native";

import { finishQuiz } from "../offline/attempt-helpers";
import { buildLesson, buildUser } from "../support/fixtures";
import { buildErrorResponse, MockResponse } from "../support/mock-api";
import { renderApp } from "../support/render-app";
import { createSignedInPhone } from "../support/test-phone";
import { pressControl, typeText } from "../support/user-actions";

async function openScreen(path, { permissionStatus = "granted", ...userFields } = {}) {
  const phone = await createSignedInPhone({ user: buildUser(userFields) });
  phone.services.push.permissionStatus = permissionStatus;
  const { store } = await renderApp(phone, path);
  return { phone, store };
}

function getProfileChanges(phone) {
  return phone.api.getRequests("PATCH /v1/me").map(({ body }) => body);
}

describe("Topic Picker", () => {
  function openTopicPicker() {
    return openScreen("/onboarding", {
      topic_keys: [],
      permissionStatus: "undetermined",
    });
  }

  async function openLastStep() {
    const opened = await openTopicPicker();
    await pressControl("History");
    await pressControl("Continue");
    return opened;
  }

  test("acceptance 2: Continue is disabled with no topic and enabled with one", async () => {
    await openTopicPicker();
    expect(screen.getByLabelText("Continue")).toBeDisabled();

    await pressControl("History");

    expect(screen.getByLabelText("Continue")).toBeEnabled();
  });

  test("topics, name and reminder are saved together, and Home opens", async () => {
    const { phone } = await openLastStep();

    await typeText("Display name", "Maple");
    await pressControl("Remind me and start");

    expect(getProfileChanges(phone)).toEqual([
      {
        topic_keys: ["history"],
        display_name: "Maple",
        reminder_time: "08:00",
        reminder_enabled: true,
      },
    ]);
    expect(screen.getByText("Start lesson")).toBeVisible();
  });

  test("the system asks for permission only after the explanation", async () => {
    const { phone } = await openLastStep();
    expect(screen.getByText("Your phone will ask for permission next.")).toBeVisible();
    expect(phone.services.push.permissionStatus).toBe("undetermined");

    await pressControl("Remind me and start");

    expect(phone.services.push.permissionStatus).toBe("granted");
  });

  test("declining the reminder never shows the system's prompt", async () => {
    const { phone } = await openLastStep();

    await pressControl("Start without a reminder");

    expect(getProfileChanges(phone)).toMatchObject([{ reminder_enabled: false }]);
    expect(phone.services.push.permissionStatus).toBe("undetermined");
  });

  test("a refused name is explained at its field and kept", async () => {
    const { phone } = await openLastStep();
    phone.api.setRoute("PATCH /v1/me", buildErrorResponse(422, "invalid_display_name"));

    await typeText("Display name", "M");
    await pressControl("Start without a reminder");

    expect(screen.getByText(/Use 2 to 24 characters/)).toBeVisible();
    expect(screen.getByLabelText("Display name")).toHaveDisplayValue("M");
  });
});

describe("Settings", () => {
  test("changed topics are listed after saving", async () => {
    await openScreen("/settings");
    await pressControl(/^Topics/);

    await pressControl("Space");
    await pressControl("Save");

    expect(screen.getByText("History, Space")).toBeVisible();
  });

  test("a switch that cannot be saved returns to its value and says why", async () => {
    const { phone } = await openScreen("/settings");
    phone.api.isReachable = false;

    await pressControl(/^Weekly league/);

    expect(screen.getByLabelText(/^Weekly league/)).toBeChecked();
    expect(screen.getByText(/Check your internet connection/)).toBeVisible();
  });

  test("denied permission shows a hint that opens the system settings", async () => {
    const { phone } = await openScreen("/settings", { permissionStatus: "denied" });

    await pressControl("Enable in system settings");

    expect(phone.services.push.calls).toContain("openSystemSettings");
  });

  test("turning the reminder on asks for permission", async () => {
    const { phone } = await openScreen("/settings", {
      permissionStatus: "undetermined",
      reminder_enabled: false,
    });

    await pressControl(/^Daily reminder/);

    expect(getProfileChanges(phone)).toEqual([{ reminder_enabled: true }]);
    expect(phone.services.push.permissionStatus).toBe("granted");
  });

  test("confirming the address removes the notice", async () => {
    const { phone } = await openScreen("/settings", { is_email_verified: false });
    phone.api.setRoute("POST /v1/auth/codes", new MockResponse(204));
    phone.api.setRoute("POST /v1/auth/codes/verify", {
      session_token: phone.token,
      user: buildUser(),
      were_credentials_removed: false,
    });

    await pressControl("Confirm your email");
    await typeText("6-digit code", "123456");

    expect(phone.api.getRequests("POST /v1/auth/codes")).toHaveLength(1);
    expect(screen.getByLabelText("Change name")).toBeVisible();
    expect(screen.queryByLabelText("Confirm your email")).toBeNull();
  });

  test("signing out with an unsent attempt warns first", async () => {
    const { phone, store } = await openScreen("/settings");
    await act(() => finishQuiz(store, buildLesson()));

    await pressControl("Sign out");

    expect(screen.getByText(/^1 finished quiz hasn’t been sent yet/)).toBeVisible();
    expect(phone.token).not.toBeNull();
  });
});

describe("account deletion", () => {
  async function confirmDeletion(response) {
    const { phone } = await openScreen("/account/delete");
    phone.api.setRoute("DELETE /v1/me", response);
    await pressControl("Delete my account");
    await pressControl("Yes, delete it");
    return phone;
  }

  test("a confirmed deletion signs out and says so", async () => {
    const phone = await confirmDeletion(new MockResponse(204));

    expect(phone.token).toBeNull();
    expect(screen.getByText(/Your account is deleted/)).toBeVisible();
  });

  test("a failed deletion keeps the session and shows the error", async () => {
    const phone = await confirmDeletion(buildErrorResponse(503, "service_unavailable"));

    expect(phone.token).not.toBeNull();
    expect(screen.getByText(/Please try again/)).toBeVisible();
  });
});
