import { createEmail, getField, getLinkPath, waitForMail } from "./support/accounts";
import { PASSWORD } from "./support/api-client";
import { expect, test } from "./support/fixtures";

test("a new user signs up with a password, picks a topic and a time, and reaches Home", async ({
  api,
  app,
}) => {
  const email = createEmail();
  await app.launch();
  await app.getButton("welcome.signUpOrSignIn").click();
  await getField(app, "auth.email").fill(` ${email.toUpperCase()}`);
  await app.getButton("auth.usePassword").click();
  await getField(app, "auth.newPassword").fill(PASSWORD);
  await app.getButton("auth.createAccount").click();

  await app.getControl("checkbox", "topics.space").click();
  await app.getRow("settings.reminder").click();
  await getField(app, "settings.reminderTime").fill("19:30");
  await app.getButton("common.done").click();
  await app.getButton("common.continue").click();
  await app.getButton("onboarding.remindMe").click();

  await expect(app.getControl("tab", "common.tabs.home")).toBeVisible();
  const { user } = await api.sendRequest("POST /v1/auth/sign-in", null, {
    email,
    password: PASSWORD,
  });
  expect(user).toMatchObject({ topic_keys: ["space"], reminder_time: "19:30" });
});

test("a forgotten password is replaced with the mailed code", async ({ api, app }) => {
  const { email } = (await api.createAccount()).user;
  await app.launch(null, `/forgot-password?email=${email}`);
  await app.getButton("auth.sendCode").click();
  await getField(app, "auth.code").fill((await waitForMail(api, email, 2)).code);

  await getField(app, "auth.newPassword").fill("a new password");
  await app.getButton("auth.savePassword").click();

  await expect(app.getText("auth.passwordSaved")).toBeVisible();
  const session = await api.sendRequest("POST /v1/auth/sign-in", null, {
    email,
    password: "a new password",
  });
  expect(session.user.is_email_verified).toBe(true);
});

test("the verification link on the signed-in phone keeps the password", async ({
  api,
  app,
}) => {
  const account = await api.createAccount();

  await app.launch(account, getLinkPath(await waitForMail(api, account.user.email)));
  await app.getButton("common.continue").click();

  await expect(app.getControl("tab", "common.tabs.home")).toBeVisible();
  expect(await api.sendRequest("GET /v1/me", account)).toMatchObject({
    is_email_verified: true,
    has_password: true,
  });
});

test("deleting the account from Settings returns to Welcome", async ({ api, app }) => {
  const account = await api.createAccount();
  await app.launch(account, "/settings");

  await app.getButton("settings.deleteAccount").click();
  await app.getButton("settings.deletion.start").click();
  await app.getButton("settings.deletion.confirm").click();

  await expect(app.getText("settings.deletion.done")).toBeVisible();
  await expect(api.sendRequest("GET /v1/me", account)).rejects.toThrow("401");
});
