import { buildProgress } from "../../tests/support/league-fixtures";
import type { Scenarios } from "../support/scenarios";

const EXTREME_PROGRESS = {
  "one-lesson": buildProgress([1], [0, 0, 0, 0, 0, 0, 0, 1]),
  "five-topics": buildProgress(),
  "2000-lessons": buildProgress(
    [620, 410, 290, 210, 160, 120, 80, 55, 30, 16, 8, 1],
    [88, 120, 147, 64, 101, 133, 140, 62],
  ),
};

async function reloadProgress(app) {
  await app.openTab("home");
  await app.openTab("progress");
}

function scrollToMap(app) {
  return app.getText("progress.mapTitle").evaluate((title) => title.scrollIntoView());
}

export const scenarios: Scenarios = {
  async history({ api, app, capture }) {
    const account = await api.signInAs("free");
    const [topic] = (await api.sendRequest("GET /v1/progress", account)).topics;
    await app.launch(account, "/progress");
    const bubble = app.page
      .getByRole("button", { name: app.translate(`topics.${topic.topic_key}` as never) })
      .first();
    await bubble.waitFor();
    await capture("progress");

    await scrollToMap(app);
    await capture("progress-map");

    await bubble.click();
    await app.page.getByRole("dialog").getByRole("button").nth(1).waitFor();
    await capture("progress-subtopics");
    await app.getButton("common.close").click();

    await app.setOnline(false);
    await app.openPath("/progress");
    await app.getText("progress.offlineNotice").waitFor();
    await capture("progress-offline");

    await bubble.click();
    await app.getText("common.offlineTitle").waitFor();
    await capture("progress-subtopics-offline");
  },

  async sizes({ api, app, capture }) {
    await app.launch(await api.createAccount(), "/progress");
    await app.getText("progress.emptyTitle").waitFor();
    await capture("progress-first-day");

    for (const [name, progress] of Object.entries(EXTREME_PROGRESS)) {
      await app.stubResponse("/v1/progress", progress);
      await reloadProgress(app);
      const lessons = app.translate("progress.lessons", {
        count: progress.topics[0].lesson_count,
      });
      await app.page.getByRole("button", { name: lessons }).first().waitFor();
      await scrollToMap(app);
      await capture(`progress-${name}`);
    }
  },

  async "no data"({ api, app, capture }) {
    await app.stallResponse("/v1/progress");
    await app.launch(await api.createAccount(), "/progress");
    await app.getControl("progressbar", "common.loading").waitFor();
    await capture("progress-loading");

    await app.setOnline(false);
    await app.openPath("/progress");
    await app.getText("progress.offlineMessage").waitFor();
    await capture("progress-unavailable");
  },
};
