import { screen } from "@testing-library/react-native";

import { buildUser } from "../support/fixtures";
import { MockResponse } from "../support/mock-api";
import { renderApp } from "../support/render-app";
import { createSignedInPhone, TestPhone } from "../support/test-phone";
import { pressControl, typeText } from "../support/user-actions";

test("the code screen returns to the typed address, for correcting it", async () => {
  const phone = new TestPhone();
  phone.api.setRoute("POST /v1/auth/codes", new MockResponse(204));
  await renderApp(phone, "/sign-up");
  await typeText("Email address", "reader@exampel.com");
  await pressControl("Email me a code");

  await pressControl("Change the address");

  expect(screen.getByDisplayValue("reader@exampel.com")).toBeVisible();
});

test("a typed name survives going back to the topics", async () => {
  await renderApp(await createSignedInPhone({ user: buildUser({ topic_keys: [] }) }));
  await pressControl("History");
  await pressControl("Continue");
  await typeText("Display name", "Stargazer");

  await pressControl("Back");
  await pressControl("Continue");

  expect(screen.getByDisplayValue("Stargazer")).toBeVisible();
});

test("Welcome tells a guest what to do with an invitation", async () => {
  await renderApp(new TestPhone(), "/invite/ABCD2345");

  expect(screen.getByText(/A friend invited you/)).toBeVisible();
});
