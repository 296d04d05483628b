import type { Scenarios } from "../support/scenarios";

const EXTRA_LESSON_PATH = "/v1/lessons/extra";

export const scenarios: Scenarios = {
  async "before the daily lesson"({ api, app, capture }) {
    await app.launch(await api.createAccount({ isPremium: true }));
    await app.getButton("home.chooseTopic").scrollIntoViewIfNeeded();
    await capture("extra-before-daily");

    await app.getButton("home.chooseTopic").click();
    await app.getText("home.topicSheetTitle").waitFor();
    await capture("extra-topics");
  },

  async "after the daily lesson"({ api, app, capture }) {
    const account = await api.createAccount({ isPremium: true });
    const lesson = await api.completeDailyLesson(account);
    for (const topicKey of ["space", "nature", "language", "science"]) {
      await api.sendRequest(`POST ${EXTRA_LESSON_PATH}`, account, {
        topic_key: topicKey,
      });
    }
    await app.launch(account);
    await app.getButton("home.newLesson").waitFor();
    await capture("extra-after-daily");

    await app.getButton("home.showAll", { total: 4 }).scrollIntoViewIfNeeded();
    await capture("extra-rows");

    await app.stubResponse(EXTRA_LESSON_PATH, {
      ...lesson,
      kind: "extra",
      status: "failed",
    });
    await app.getButton("home.newLesson").click();
    await app.getText("home.failedTitle").waitFor();
    await capture("extra-failed");

    await app.setOnline(false);
    await app.getText("home.extraOffline").waitFor();
    await capture("extra-offline");

    await app.setOnline(true);
    await app.stubResponse(
      EXTRA_LESSON_PATH,
      { code: "extra_lesson_limit_reached" },
      429,
    );
    await app.getButton("common.tryAgain").click();
    await app.getText("home.cappedMessage").waitFor();
    await capture("extra-capped");
  },

  async generating({ api, app, capture }) {
    const account = await api.createAccount({ isPremium: true });
    const lesson = await api.completeDailyLesson(account);
    await app.stubResponse(EXTRA_LESSON_PATH, {
      ...lesson,
      kind: "extra",
      status: "generating",
    });
    await app.launch(account);
    await app.getButton("home.newLesson").click();
    await app.getText("home.generatingTitle").waitFor();
    await capture("extra-generating");
  },
};
