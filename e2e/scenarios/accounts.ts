import { createEmail, getField, getLinkPath, waitForMail } from "../support/accounts";
import { PASSWORD } from "../support/api-client";
import type { Scenarios } from "../support/scenarios";

export const scenarios: Scenarios = {
  async "code and onboarding"({ api, app, capture }) {
    const email = createEmail();
    await app.launch(null, "/sign-up");
    await app.getText("auth.title").waitFor();
    await capture("auth-start");

    await getField(app, "auth.email").fill("reader@example");
    await app.getButton("auth.sendCode").click();
    await app.getText("errors.invalid_email").waitFor();
    await capture("auth-invalid-email");

    await getField(app, "auth.email").fill(email);
    await app.getButton("auth.sendCode").click();
    const { code } = await waitForMail(api, email);
    await getField(app, "auth.code").waitFor();
    await capture("auth-code");

    await getField(app, "auth.code").fill(code === "482913" ? "000000" : "482913");
    await app.getText("errors.wrong_code").waitFor();
    await capture("auth-wrong-code");

    await getField(app, "auth.code").fill(code);
    await app.getText("onboarding.topicsTitle").waitFor();
    await capture("onboarding-empty");

    for (const topicKey of ["space", "psychology", "history"] as const) {
      await app.getControl("checkbox", `topics.${topicKey}`).click();
    }
    await capture("onboarding-topics");

    await app.getButton("common.continue").click();
    await app.getText("onboarding.profileTitle").waitFor();
    await capture("onboarding-profile");
  },

  async password({ api, app, capture }) {
    const { email } = (await api.createAccount()).user;
    await app.launch(null, `/password?email=${email}`);
    await getField(app, "auth.newPassword").fill(`wrong ${PASSWORD}`);
    await capture("auth-password");

    await app.getControl("radio", "auth.existingUser").click();
    await app.getButton("auth.signIn").click();
    await app.getText("errors.invalid_credentials").waitFor();
    await capture("auth-wrong-password");

    await app.getButton("auth.forgotPassword").click();
    await app.setOnline(false);
    await app.getButton("auth.sendCode").click();
    await app.getText("errors.network_unavailable").waitFor();
    await capture("auth-forgot-password-offline");

    await app.setOnline(true);
    await app.getButton("auth.sendCode").click();
    await getField(app, "auth.code").fill((await waitForMail(api, email, 2)).code);
    await app.getText("auth.credentialsRemoved").waitFor();
    await capture("auth-new-password");
  },

  async link({ api, app, capture }) {
    const account = await api.createAccount();
    const linkPath = getLinkPath(await waitForMail(api, account.user.email));
    await app.launch(account, linkPath);
    await app.getText("auth.linkVerifiedTitle").waitFor();
    await capture("auth-link-verified");

    await app.launch(null, linkPath);
    await app.getText("auth.linkExpiredTitle").waitFor();
    await capture("auth-link-expired");
  },

  async "address change"({ api, app, capture }) {
    const otherAccount = await api.createAccount();
    await app.launch(await api.createAccount({ topic_keys: ["history"] }), "/settings");
    await app.getButton("settings.confirmEmail").click();
    await getField(app, "auth.code").waitFor();
    await capture("settings-confirm-email");

    await app.getButton("auth.changeEmail").click();
    await getField(app, "auth.email").waitFor();
    await capture("settings-email");

    await getField(app, "auth.email").fill(otherAccount.user.email);
    await app.getButton("auth.sendCode").click();
    await app.getText("errors.email_taken").waitFor();
    await capture("settings-email-taken");

    const email = createEmail();
    await getField(app, "auth.email").fill(email);
    await app.setOnline(false);
    await app.getButton("auth.sendCode").click();
    await app.getText("errors.network_unavailable").waitFor();
    await capture("settings-email-offline");

    await app.setOnline(true);
    await app.getButton("auth.sendCode").click();
    await getField(app, "auth.email").waitFor({ state: "hidden" });
    await getField(app, "auth.code").fill((await waitForMail(api, email)).code);
    await app.getButton("settings.changeName").waitFor();
  },

  async settings({ api, app, capture }) {
    await app.launch(await api.createAccount({ topic_keys: ["history", "space"] }));
    await app.getControl("tab", "common.tabs.settings").waitFor();
    await app.page.evaluate("window.dayleaf.services.push.permissionStatus = 'denied'");
    await app.openTab("settings");
    await app.getButton("settings.changeName").waitFor();
    await capture("settings");

    await app.getButton("settings.changeName").click();
    await getField(app, "settings.displayName").fill("x");
    await app.getButton("common.save").click();
    await app.getText("errors.invalid_display_name").waitFor();
    await capture("settings-name");
    await app.getButton("common.close").click();

    await app.getRow("settings.topics").click();
    await app.getText("settings.topicsMessage").waitFor();
    await capture("settings-topics");
    await app.getButton("common.back").click();

    await app.getButton("settings.enableInSystemSettings").scrollIntoViewIfNeeded();
    await capture("settings-notifications-denied");

    await app.getButton("settings.deleteAccount").scrollIntoViewIfNeeded();
    await capture("settings-account");

    await app.getButton("settings.signOut").click();
    await capture("settings-sign-out");
    await app.getButton("common.cancel").click();

    await app.getButton("settings.deleteAccount").click();
    await app.getText("settings.deletion.introduction").waitFor();
    await capture("settings-delete");

    await app.getButton("settings.deletion.start").click();
    await capture("settings-delete-confirmation");

    await app.getButton("settings.deletion.confirm").click();
    await app.getText("settings.deletion.done").waitFor();
    await capture("welcome-account-deleted");
  },
};
