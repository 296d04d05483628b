import { expect, test } from "./support/fixtures";
import { finishQuiz } from "./support/quiz";

/** Opens Home once online, then starts the app again with no network. */
async function restartOffline({ api, app }) {
  const account = await api.createAccount();
  const lesson = await api.getDailyLesson(account);
  await api.runJobs();
  await app.launch(account);
  await expect
    .poll(() =>
      app.page.evaluate(
        async () => (await (await caches.open("narration")).keys()).length,
      ),
    )
    .toBe(1);
  await app.setOnline(false);
  await app.openPath();
  await app.getButton("home.startLesson").click();
  return { account, lesson };
}

test("acceptance 10: a quiz finished offline syncs on reconnect", async ({
  api,
  app,
}) => {
  const { account, lesson } = await restartOffline({ api, app });
  await app.getButton("lesson.takeQuiz").click();
  await finishQuiz(app, lesson.questions);
  await expect(app.getText("common.streak", { count: 1 })).toBeVisible();
  await app.getButton("common.backToHome").click();
  await expect(app.getText("home.unsentAttempts")).toBeVisible();

  await app.setOnline(true);

  await expect(app.getText("home.unsentAttempts")).toBeHidden();
  expect(await api.sendRequest("GET /v1/home", account)).toMatchObject({
    weekly_points: 40,
    streak: { current: 1 },
  });
});

test("the narration plays after a cold start without a network", async ({ api, app }) => {
  await restartOffline({ api, app });

  await app.getButton("lesson.audio.play").click();

  await expect(app.page.getByText(/^0:0[1-9]$/)).toBeVisible();
});
