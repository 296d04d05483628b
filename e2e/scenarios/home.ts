import type { Scenarios } from "../support/scenarios";

async function launchWithLessonStatus({ api, app }, status) {
  const account = await api.createAccount();
  const lesson = { ...(await api.getDailyLesson(account)), status };
  const home = await api.sendRequest("GET /v1/home", account);
  await app.stubResponse("/v1/home", { ...home, lesson });
  await app.stubResponse("/v1/lessons/daily", lesson);
  await app.launch(account);
}

export const scenarios: Scenarios = {
  async ready({ api, app, capture }) {
    await app.launch(await api.signInAs("free"));
    await app.getButton("home.startLesson").waitFor();
    await capture("home-ready");

    await app.getButton("common.streak", { count: 6 }).click();
    await app.getText("streak.rule").waitFor();
    await capture("home-streak");
  },

  async completed({ api, app, capture }) {
    const account = await api.createAccount();
    await api.completeDailyLesson(account, { daysAgo: 1 });
    await api.completeDailyLesson(account);
    await app.launch(account);
    await app.getText("home.comeBackTitle").waitFor();
    await capture("home-completed");
  },

  async generating({ api, app, capture }) {
    await launchWithLessonStatus({ api, app }, "generating");
    await app.getText("home.generatingTitle").waitFor();
    await capture("home-generating");

    await app.setOnline(false);
    await app.getText("home.offlineMessage").waitFor();
    await capture("home-offline");
  },

  async failed({ api, app, capture }) {
    await launchWithLessonStatus({ api, app }, "failed");
    await app.getText("home.failedTitle").waitFor();
    await capture("home-failed");
  },

  async "no cache"({ api, app, capture }) {
    await app.stallResponse("/v1/home");
    await app.launch(await api.createAccount());
    await app.getControl("progressbar", "common.loading").waitFor();
    await capture("home-loading");

    await app.stubResponse("/v1/home", { code: "internal_error" }, 500);
    await app.openPath();
    await app.getText("common.errorTitle").waitFor();
    await capture("home-error");
  },
};
