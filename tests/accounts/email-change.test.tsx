import { screen } from "@testing-library/react-native";

import { buildUser } from "../support/fixtures";
import { buildErrorResponse, MockResponse } from "../support/mock-api";
import { renderApp } from "../support/render-app";
import { createSignedInPhone } from "../support/test-phone";
import { pressButton, typeText } from "../support/user-actions";

const NEW_EMAIL = "corrected@example.com";
const ROUTE = "PUT /v1/auth/email";

async function openCodeForm({ isVerified = false } = {}) {
  const user = buildUser({ email: "typo@example.com", is_email_verified: isVerified });
  const phone = await createSignedInPhone({ user });
  phone.api.setRoute("POST /v1/auth/codes", new MockResponse(204));
  phone.api.setRoute(ROUTE, { ...user, email: NEW_EMAIL });
  await renderApp(phone, "/account/confirm-email");
  return phone;
}

async function submitEmail(email = NEW_EMAIL) {
  await pressButton("Change the address");
  await typeText("Email address", email);
  await pressButton("Email me a code");
}

test("a verified address cannot be changed", async () => {
  await openCodeForm({ isVerified: true });

  expect(screen.getByLabelText("6-digit code")).toBeVisible();
  expect(screen.queryByLabelText("Change the address")).toBeNull();
});

test("the sheet starts with the current address", async () => {
  await openCodeForm();

  await pressButton("Change the address");

  expect(screen.getByLabelText("Email address")).toHaveDisplayValue("typo@example.com");
});

test("a change returns to an empty code form for the new address", async () => {
  await openCodeForm();
  await typeText("6-digit code", "123");

  await submitEmail();

  expect(screen.queryByLabelText("Email address")).toBeNull();
  expect(screen.getByText(/corrected/)).toBeVisible();
  expect(screen.getByLabelText("6-digit code")).toHaveDisplayValue("");
});

test("a change requests no second mail", async () => {
  const phone = await openCodeForm();

  await submitEmail(` ${NEW_EMAIL} `);

  expect(phone.api.getRequests(ROUTE)).toMatchObject([{ body: { email: NEW_EMAIL } }]);
  expect(phone.api.getRequests("POST /v1/auth/codes")).toHaveLength(1);
});

test.each([
  [409, "email_taken", /already has an account/],
  [409, "email_already_verified", /already confirmed/],
  [429, "rate_limited", /Too many tries/],
])("%i %s is explained, and the typed address is kept", async (status, code, message) => {
  const phone = await openCodeForm();
  phone.api.setRoute(ROUTE, buildErrorResponse(status, code));

  await submitEmail();

  expect(screen.getByText(message)).toBeVisible();
  expect(screen.getByLabelText("Email address")).toHaveDisplayValue(NEW_EMAIL);
});

test("offline, the sheet says so and keeps the typed address", async () => {
  const phone = await openCodeForm();
  phone.api.isReachable = false;

  await submitEmail();

  expect(screen.getByText(/Check your internet connection/)).toBeVisible();
  expect(screen.getByLabelText("Email address")).toHaveDisplayValue(NEW_EMAIL);
});
