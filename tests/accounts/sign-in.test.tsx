import { screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import * as deviceTime from "@/lib/device-time";

import { buildHome, buildUser } from "../support/fixtures";
import { API_URL, buildErrorResponse, MockResponse } from "../support/mock-api";
import { renderApp } from "../support/render-app";
import { createSignedInPhone, TestPhone } from "../support/test-phone";
import { pressControl, typeText } from "../support/user-actions";

const EMAIL = "reader@example.com";
const PASSWORD = "correct horse battery";
const TOPIC_PICKER_TITLE = "What are you curious about?";
const NEW_USER = buildUser({ topic_keys: [] });

function buildProof(overrides = {}) {
  return {
    session_token: "token-1",
    user: NEW_USER,
    were_credentials_removed: false,
    ...overrides,
  };
}

function createGuestPhone(routes = {}) {
  const phone = new TestPhone();
  phone.api.setRoute("POST /v1/auth/codes", new MockResponse(204));
  phone.api.setRoute("GET /v1/home", buildHome());
  Object.entries(routes).forEach(([route, handler]) =>
    phone.api.setRoute(route, handler),
  );
  return phone;
}

async function submitSignUp(phone, password = PASSWORD) {
  const { store } = await renderApp(phone, `/password?email=${EMAIL}`);
  await typeText("Choose a password", password);
  await pressControl("Create account");
  return store;
}

async function submitEmail(phone, email = EMAIL, path = "/sign-up") {
  await renderApp(phone, path);
  await typeText("Email address", email);
  await pressControl("Email me a code");
}

describe("password", () => {
  test("sign-up stores the token and opens the Topic Picker", async () => {
    const phone = createGuestPhone({ "POST /v1/auth/sign-up": buildProof() });

    await submitSignUp(phone);

    expect(phone.api.requests[0].body).toEqual({
      email: EMAIL,
      password: PASSWORD,
      language: "en",
      timezone: "UTC",
    });
    expect(phone.token).toBe("token-1");
    expect(screen.getByText(TOPIC_PICKER_TITLE)).toBeVisible();
  });

  test("a time zone that the server lacks does not block sign-up", async () => {
    const zoneSpy = jest
      .spyOn(deviceTime, "getDeviceTimeZone")
      .mockReturnValue("Etc/Unknown");
    const phone = createGuestPhone({
      "POST /v1/auth/sign-up": ({ body }) =>
        body.timezone === "UTC"
          ? buildProof()
          : buildErrorResponse(422, "invalid_timezone"),
    });

    await submitSignUp(phone);
    zoneSpy.mockRestore();

    expect(
      phone.api.getRequests("POST /v1/auth/sign-up").map(({ body }) => body.timezone),
    ).toEqual(["Etc/Unknown", "UTC"]);
    expect(phone.token).toBe("token-1");
  });

  test("a new account keeps the text size that the phone already had", async () => {
    const phone = await createSignedInPhone({ user: buildUser({ text_size: "xl" }) });
    phone.token = null;
    phone.api.setRoute("POST /v1/auth/sign-up", buildProof());

    const store = await submitSignUp(phone);

    expect(store.getState().preferences.textSize).toBe("xl");
  });

  test("a short password is refused without a request", async () => {
    const phone = createGuestPhone({ "POST /v1/auth/sign-up": buildProof() });

    await submitSignUp(phone, "1234567");

    expect(screen.getByText("A password has 8 to 128 characters.")).toBeVisible();
    expect(phone.api.requests).toEqual([]);
  });

  test("a taken address turns the form into sign-in and keeps the input", async () => {
    await submitSignUp(
      createGuestPhone({
        "POST /v1/auth/sign-up": buildErrorResponse(409, "email_taken"),
      }),
    );

    expect(screen.getByLabelText("Sign in")).toBeVisible();
    expect(screen.getByLabelText("Password")).toHaveDisplayValue(PASSWORD);
  });

  test("a network failure is explained", async () => {
    await submitSignUp(createGuestPhone());

    expect(screen.getByText(/Check your internet connection/)).toBeVisible();
  });
});

describe("code", () => {
  test("an invalid address is refused without a request", async () => {
    const phone = createGuestPhone();

    await submitEmail(phone, "reader@example");

    expect(screen.getByText(/Please check the address/)).toBeVisible();
    expect(phone.api.requests).toEqual([]);
  });

  test("a pasted, spaced code is submitted without a tap", async () => {
    const phone = createGuestPhone({ "POST /v1/auth/codes/verify": buildProof() });
    await submitEmail(phone, ` ${EMAIL}\u200e`);

    await typeText("6-digit code", "123 456 is your Dayleaf code");

    expect(phone.api.getRequests("POST /v1/auth/codes/verify")[0].body).toMatchObject({
      email: EMAIL,
      code: "123456",
    });
    expect(screen.getByText(TOPIC_PICKER_TITLE)).toBeVisible();
  });

  test("the mail limit names its wait and still lets an earlier code be entered", async () => {
    await submitEmail(
      createGuestPhone({
        "POST /v1/auth/codes": buildErrorResponse(429, "rate_limited", {
          "retry-after": "601",
        }),
      }),
    );
    expect(
      screen.getByText("Too many tries. Please try again in 11 minutes."),
    ).toBeVisible();

    await pressControl("I already have a code");

    expect(screen.getByLabelText("6-digit code")).toBeVisible();
  });

  test("a forgotten password leads from the code to a new password", async () => {
    const phone = createGuestPhone({
      "POST /v1/auth/codes/verify": buildProof(),
      "PUT /v1/auth/password": new MockResponse(204),
    });
    await submitEmail(phone, EMAIL, "/forgot-password");
    await typeText("6-digit code", "123456");

    await typeText("Choose a password", PASSWORD);
    await pressControl("Save password");

    expect(phone.api.getRequests("PUT /v1/auth/password")).toMatchObject([
      { body: { password: PASSWORD }, token: "token-1" },
    ]);
    expect(screen.getByText(/Your new password is saved/)).toBeVisible();
  });
});

describe("link", () => {
  const LINK_PATH = "/sign-in-link?token=abc";

  test("a link is used once and names the account", async () => {
    const phone = createGuestPhone({ "POST /v1/auth/links/verify": buildProof() });

    await renderApp(phone, LINK_PATH);
    expect(screen.getByText(/signed in as .reader.@example\.com/)).toBeVisible();
    await pressControl("Continue");

    expect(phone.api.getRequests("POST /v1/auth/links/verify")).toHaveLength(1);
    expect(screen.getByText(TOPIC_PICKER_TITLE)).toBeVisible();
  });

  test("a signed-in phone sends its session with the link", async () => {
    const phone = await createSignedInPhone();
    phone.api.setRoute(
      "POST /v1/auth/links/verify",
      buildErrorResponse(409, "other_account"),
    );

    await renderApp(phone, LINK_PATH);

    expect(phone.api.getRequests("POST /v1/auth/links/verify")[0].token).toBe(
      "token-user-1",
    );
    expect(screen.getByText(/for a different account/)).toBeVisible();
  });

  test("a password reset continues when its link relaunches the app", async () => {
    const phone = createGuestPhone({ "POST /v1/auth/links/verify": buildProof() });
    await submitEmail(phone, EMAIL, "/forgot-password");
    screen.unmount();

    await renderApp(phone, LINK_PATH);

    expect(screen.getByLabelText("Save password")).toBeVisible();
  });

  test("an expired link offers a new mail", async () => {
    await renderApp(
      createGuestPhone({
        "POST /v1/auth/links/verify": buildErrorResponse(410, "link_expired"),
      }),
      LINK_PATH,
    );

    await pressControl("Send a new email");

    expect(screen.getByText("Sign up or sign in")).toBeVisible();
  });

  test("removed credentials are explained, with a new password offered", async () => {
    const proof = buildProof({ were_credentials_removed: true });

    await renderApp(createGuestPhone({ "POST /v1/auth/links/verify": proof }), LINK_PATH);

    expect(screen.getByText(/we removed its old password/)).toBeVisible();
    expect(screen.getByLabelText("Save password")).toBeVisible();
  });
});

describe("platform sign-in", () => {
  async function continueWithApple(outcome) {
    const phone = createGuestPhone({ "POST /v1/auth/identities/verify": buildProof() });
    phone.services.identityProvider.outcome = outcome;
    await renderApp(phone, "/sign-up");
    await pressControl("Continue with Apple");
    return phone;
  }

  test("the credential is exchanged for a session", async () => {
    const phone = await continueWithApple("success");

    expect(phone.api.requests[0].body).toMatchObject({
      provider: "apple",
      authorization_code: "fake-authorization-code",
    });
    expect(phone.token).toBe("token-1");
  });

  test("cancelling sends nothing and shows no error", async () => {
    const phone = await continueWithApple("cancellation");

    expect(phone.api.requests).toEqual([]);
    expect(screen.queryByText(/Try again/)).toBeNull();
  });

  test("a failure suggests email instead", async () => {
    await continueWithApple("failure");

    expect(screen.getByText(/Try again, or use your email/)).toBeVisible();
  });
});

test("sign-up links to the terms and the privacy policy", async () => {
  const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  await renderApp(createGuestPhone(), "/sign-up");

  await pressControl("Terms of use");
  await pressControl("Privacy policy");

  expect(openUrl.mock.calls).toEqual([
    [`${API_URL}/terms?lang=en`],
    [`${API_URL}/privacy?lang=en`],
  ]);
});
