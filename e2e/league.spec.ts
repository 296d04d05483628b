import { expect, test } from "./support/fixtures";
import { finishQuiz } from "./support/quiz";

function getOwnRow(app, points: number) {
  return app.page.getByLabel(new RegExp(`^Rank \\d+, You, ${points} points`));
}

async function openQuiz({ api, app }) {
  const account = await api.createAccount();
  const lesson = await api.getDailyLesson(account);
  await app.launch(account);
  await app.getButton("home.startLesson").click();
  await app.getButton("lesson.takeQuiz").click();
  return lesson;
}

test("acceptance 7: a perfect quiz puts 40 points in the league", async ({
  api,
  app,
}) => {
  const lesson = await openQuiz({ api, app });

  await finishQuiz(app, lesson.questions);
  await app.getButton("common.backToHome").click();
  await app.openTab("league");

  await expect(getOwnRow(app, 40)).toBeVisible();
});

test("acceptance 10: points earned offline appear in the league on reconnect", async ({
  api,
  app,
}) => {
  const lesson = await openQuiz({ api, app });
  await app.setOnline(false);
  await finishQuiz(app, lesson.questions);
  await app.getButton("common.backToHome").click();
  await app.openTab("league");
  await expect(app.getText("league.offlineMessage")).toBeVisible();

  await app.setOnline(true);

  await expect(getOwnRow(app, 40)).toBeVisible();
});

test("a user leaves the league in Settings and rejoins with their points", async ({
  api,
  app,
  page,
}) => {
  const account = await api.createAccount();
  await api.completeDailyLesson(account);
  await app.launch(account, "/settings");

  await page.getByRole("switch", { name: "Weekly league" }).click();
  await app.openTab("league");
  await app.getButton("league.rejoin").click();

  await expect(getOwnRow(app, 40)).toBeVisible();
});

test("last week's result is shown once", async ({ api, app }) => {
  const account = await api.createAccount();
  await api.completeDailyLesson(account, { daysAgo: 21 });
  await app.launch(account, "/league");
  await expect(app.getText("league.resultTitles.promotion")).toBeVisible();

  await app.getButton("common.continue").click();

  await expect
    .poll(async () => (await api.sendRequest("GET /v1/league", account)).last_result)
    .toBeNull();
});
