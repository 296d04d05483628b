import { readFile } from "node:fs/promises";

import { expect, test } from "./support/fixtures";
import { finishQuiz } from "./support/quiz";
import { createAccountWithReview } from "./support/review";

test("a past lesson is found from the curiosity map and retaken for no points", async ({
  api,
  app,
  page,
}) => {
  const account = await api.createAccount();
  const lesson = await api.completeDailyLesson(account, { daysAgo: 1 });
  const todaysLesson = await api.completeDailyLesson(account);
  await app.launch(account, "/progress");

  await page.getByRole("button", { name: "History" }).first().click();
  await app.getButton("library.openTopic").click();
  await expect(page.getByRole("button", { name: todaysLesson.title })).toBeVisible();
  await app.getControl("textbox", "library.search").fill(lesson.title.toUpperCase());
  await expect(page.getByRole("button", { name: todaysLesson.title })).toBeHidden();
  await page.getByRole("button", { name: lesson.title }).click();
  await app.getButton("lesson.retakeQuiz").click();
  await finishQuiz(app, lesson.questions);

  await expect(app.getText("quiz.results.retakeNote")).toBeVisible();
});

test("a review done after an offline cold start reaches Progress on reconnect", async ({
  api,
  app,
  page,
}) => {
  const { account, questions } = await createAccountWithReview(api);
  await app.launch(account);
  await app.getButton("review.start").waitFor();
  await app.setOnline(false);
  await app.openPath();

  await app.getButton("review.start").click();
  await finishQuiz(app, questions);
  await app.getButton("common.backToHome").click();
  await app.setOnline(true);
  await app.openTab("progress");

  await expect(
    page.getByLabel(`${app.translate("review.retainedFacts")}: 3`),
  ).toBeVisible();
});

test("Download my data yields one JSON file with the account's lessons", async ({
  api,
  app,
  page,
}) => {
  const account = await api.createAccount();
  const lesson = await api.completeDailyLesson(account);
  await app.launch(account, "/settings");
  const download = page.waitForEvent("download");

  await app.getButton("library.export.title").click();
  await app.getButton("library.export.confirm").click();

  expect(JSON.parse(await readFile(await (await download).path(), "utf8"))).toMatchObject(
    {
      users: [{ email: account.user.email }],
      lessons: [{ title: lesson.title }],
    },
  );
});
