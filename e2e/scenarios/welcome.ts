import type { Scenarios } from "../support/scenarios";

export const scenarios: Scenarios = {
  async preferences({ app, capture }) {
    await app.launch();
    await app.getText("welcome.tagline").waitFor();
    await capture("welcome");

    await app.getButton("preferences.textSize").click();
    await capture("welcome-text-size");
    await app.getButton("common.close").click();

    await app.page.getByRole("button").first().click();
    await capture("welcome-language");

    const isHebrew = await app.page.getByRole("radio", { name: "עברית" }).isChecked();
    await app.page.getByRole("radio", { name: isHebrew ? "English" : "עברית" }).click();
    await capture("welcome-restart");
  },

  async "expired session"({ api, app, capture }) {
    await app.launch({ ...(await api.createAccount()), session_token: "expired" });
    await app.getText("welcome.sessionExpired").waitFor();
    await capture("welcome-session-expired");
  },

  async invitation({ app, capture }) {
    await app.launch(null, "/invite/K7QM4XTP");
    await app.getText("welcome.invited").waitFor();
    await capture("welcome-invited");
  },

  async "unknown link"({ app, capture }) {
    await app.launch(null, "/unknown");
    await app.getText("common.notFoundTitle").waitFor();
    await capture("not-found");
  },
};
