import type { Scenarios } from "../support/scenarios";

const LIBRARY_PATH = "/v1/library*";

export const scenarios: Scenarios = {
  async lessons({ api, app, capture }) {
    const account = await api.createAccount({
      topic_keys: ["space", "history", "nature"],
    });
    for (const daysAgo of [12, 3, 2, 1]) {
      await api.completeDailyLesson(account, { daysAgo, wrongCount: daysAgo % 3 });
    }
    const lesson = await api.getDailyLesson(account);
    const lessonRow = app.page.getByRole("button", { name: lesson.title });
    const searchField = app.getControl("textbox", "library.search");
    await app.launch(account, "/library");
    await lessonRow.waitFor();
    await capture("library");

    await app.getText("library.allTopics").click();
    const topicOption = app.getControl("radio", `topics.${lesson.topic_key}` as never);
    await topicOption.waitFor();
    await capture("library-topic-filter");

    await topicOption.click();
    await searchField.fill(lesson.title.split(" ").at(-1));
    await capture("library-search");

    await searchField.fill("xyzzy");
    await app.getText("library.noMatchTitle").waitFor();
    await capture("library-no-match");

    await app.setOnline(false);
    await app.getText("library.offlineSearch").waitFor();
    await capture("library-offline-search");

    await app.getButton("library.showSaved").click();
    await lessonRow.waitFor();
    await capture("library-offline");
  },

  async "no lessons"({ api, app, capture }) {
    await app.stallResponse(LIBRARY_PATH);
    await app.launch(await api.createAccount(), "/library");
    await app.getControl("progressbar", "common.loading").waitFor();
    await capture("library-loading");

    await app.stubResponse(LIBRARY_PATH, { code: "internal_error" }, 500);
    await app.openPath("/library");
    await app.getText("common.errorTitle").waitFor();
    await capture("library-error");

    await app.stubResponse(LIBRARY_PATH, { lessons: [], next_cursor: null });
    await app.getButton("common.tryAgain").click();
    await app.getText("library.emptyTitle").waitFor();
    await capture("library-empty");

    await app.setOnline(false);
    await app.getText("library.offlineMessage").waitFor();
    await capture("library-offline-empty");
  },

  async "failed page"({ api, app, capture }) {
    const account = await api.createAccount();
    const lesson = await api.getDailyLesson(account);
    await app.stubResponse(LIBRARY_PATH, { lessons: [lesson], next_cursor: lesson.id });
    await app.stubResponse(`${LIBRARY_PATH}cursor=*`, { code: "internal_error" }, 500);
    await app.launch(account, "/library");
    await app.getButton("library.showMore").click();
    await app.getText("errors.unknown").scrollIntoViewIfNeeded();
    await capture("library-page-error");
  },

  async export({ api, app, capture }) {
    await app.launch(await api.createAccount(), "/settings");
    await app.getButton("library.export.title").click();
    await app.getButton("library.export.confirm").waitFor();
    await capture("export");

    await app.setOnline(false);
    await app.getButton("library.export.confirm").click();
    await app.getText("errors.network_unavailable").waitFor();
    await capture("export-offline");
  },
};
