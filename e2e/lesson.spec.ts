import sampleLesson from "@/assets/sample-lesson/en.json";

import { expect, test } from "./support/fixtures";
import { finishQuiz } from "./support/quiz";

async function completeLessonInApp({ api, app }, account) {
  const lesson = await api.getDailyLesson(account);
  await app.launch(account);
  await app.getButton("home.startLesson").click();
  await app.getButton("lesson.takeQuiz").click();
  await finishQuiz(app, lesson.questions);
}

async function createAccountWithHistory(api, daysAgoValues) {
  const account = await api.createAccount();
  for (const daysAgo of daysAgoValues) {
    await api.completeDailyLesson(account, { daysAgo });
  }
  return account;
}

async function expectAudioToPlay(app) {
  await app.getButton("lesson.audio.play").click();
  await expect(app.getControl("slider", "lesson.audio.position")).toHaveAttribute(
    "aria-valuetext",
    /^0:0[1-9] of [1-9]:\d\d$/,
  );
}

test("acceptance 1: a guest finishes the sample lesson and is asked to sign up, with no account created", async ({
  api,
  app,
  page,
}) => {
  const apiRequests = [];
  page.on("request", (request) => {
    if (request.url().startsWith(api.url) && request.method() !== "GET") {
      apiRequests.push(request.url());
    }
  });
  await app.launch();

  await page.getByRole("button", { name: "Try a lesson" }).click();
  await expect(page.getByRole("heading", { name: sampleLesson.title })).toBeVisible();
  await expectAudioToPlay(app);
  await app.getButton("lesson.takeQuiz").click();
  await finishQuiz(app, sampleLesson.questions);

  await expect(page.getByText("4 of 4 correct")).toBeVisible();
  await expect(page.getByRole("button", { name: "Sign up free" })).toBeVisible();
  expect(apiRequests).toEqual([]);
});

test("acceptance 3: a history learner's daily lesson is ready, with playable audio", async ({
  api,
  app,
  page,
}) => {
  await app.launch(await api.createAccount({ topic_keys: ["history"] }));

  await page.getByRole("button", { name: "Start lesson" }).click();
  await api.runJobs();

  await expect(app.getText("topics.history")).toBeVisible();
  await expectAudioToPlay(app);
});

test("acceptance 7: four correct answers earn 40 points, and the week's points rise by 40", async ({
  api,
  app,
  page,
}) => {
  const account = await api.createAccount();

  await completeLessonInApp({ api, app }, account);

  await expect(page.getByLabel("Points earned: 40")).toBeVisible();
  await app.getButton("common.backToHome").click();
  await expect(page.getByText("40 pts")).toBeVisible();
  await expect
    .poll(() => api.sendRequest("GET /v1/home", account))
    .toMatchObject({ weekly_points: 40 });
});

test("acceptance 8: a streak of 3 that ended yesterday becomes 4", async ({
  api,
  app,
  page,
}) => {
  const account = await createAccountWithHistory(api, [3, 2, 1]);

  await completeLessonInApp({ api, app }, account);

  await expect(page.getByText("4-day streak")).toBeVisible();
  await expect
    .poll(() => api.sendRequest("GET /v1/home", account))
    .toMatchObject({ streak: { current: 4, best: 4 } });
});

test("acceptance 9: after a three-day gap the streak is 1 and the best is unchanged", async ({
  api,
  app,
  page,
}) => {
  const account = await createAccountWithHistory(api, [4, 3]);

  await completeLessonInApp({ api, app }, account);

  await expect(page.getByText("1-day streak")).toBeVisible();
  await expect
    .poll(() => api.sendRequest("GET /v1/home", account))
    .toMatchObject({ streak: { current: 1, best: 2 } });
});

test("a tap on the timeline seeks to that point", async ({ app }) => {
  await app.launch(null, "/sample");
  await expect(app.getButton("lesson.audio.play")).toBeEnabled();
  const timeline = app.getControl("slider", "lesson.audio.position");

  await timeline.tap();

  const valueText = await timeline.getAttribute("aria-valuetext");
  const [position, duration] = [...valueText.matchAll(/(\d+):(\d+)/g)].map(
    ([, minutes, seconds]) => Number(minutes) * 60 + Number(seconds),
  );
  expect(position / duration).toBeCloseTo(0.5, 1);
});

test.describe("at 320 pt in Extra Large German", () => {
  test.use({ language: "de", textSize: "xl", viewport: { width: 320, height: 568 } });

  test("90-character options wrap, and the next button stays on screen", async ({
    api,
    app,
    page,
  }) => {
    const account = await api.createAccount();
    const lesson = await api.getDailyLesson(account);
    const options = [1, 2, 3, 4].map(
      (number) =>
        `Weil ${number} Entwässerungsgräben das Niederschlagswasser zuverlässig von der Fahrbahn wegleiteten`,
    );
    const questions = lesson.questions.map((question) => ({ ...question, options }));
    await app.stubResponse(`/v1/lessons/${lesson.id}`, { ...lesson, questions });
    await app.launch(account, `/lessons/${lesson.id}/quiz`);

    await page.getByText(options[3]).click();

    const { x, width } = await page.getByText(options[3]).boundingBox();
    expect(x + width).toBeLessThanOrEqual(320);
    await expect(app.getButton("quiz.nextQuestion")).toBeInViewport({ ratio: 1 });
  });
});
