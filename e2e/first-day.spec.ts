import sampleLesson from "@/assets/sample-lesson/en.json";

import { createEmail, getField } from "./support/accounts";
import { PASSWORD } from "./support/api-client";
import { expect, test } from "./support/fixtures";
import { finishQuiz } from "./support/quiz";

test("a new user goes from the sample lesson to 40 points and a streak of 1", async ({
  api,
  app,
  page,
}) => {
  const credentials = { email: createEmail(), password: PASSWORD };
  await app.launch();
  await app.getButton("welcome.tryLesson").click();
  await app.getButton("lesson.takeQuiz").click();
  await finishQuiz(app, sampleLesson.questions);

  await app.getButton("quiz.signUpPrompt.signUp").click();
  await getField(app, "auth.email").fill(credentials.email);
  await app.getButton("auth.usePassword").click();
  await getField(app, "auth.newPassword").fill(credentials.password);
  await app.getButton("auth.createAccount").click();
  await app.getControl("checkbox", "topics.history").click();
  await app.getButton("common.continue").click();
  await app.getButton("onboarding.remindMe").click();

  await app.getButton("home.startLesson").click();
  await api.runJobs();
  await app.getButton("lesson.audio.play").click();
  await expect(page.getByText(/^0:0[1-9]$/)).toBeVisible();

  const account = await api.sendRequest("POST /v1/auth/sign-in", null, credentials);
  await app.getButton("lesson.takeQuiz").click();
  await finishQuiz(app, (await api.getDailyLesson(account)).questions);

  await expect(app.getText("quiz.results.pointsEarned").locator("..")).toContainText(
    "40",
  );
  await expect(app.getText("common.streak", { count: 1 })).toBeVisible();
});
