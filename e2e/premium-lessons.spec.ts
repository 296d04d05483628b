import { askQuestion, openChat } from "./support/chat";
import { expect, test } from "./support/fixtures";

test("acceptance 5: New lesson gives a Premium user a second lesson of kind extra", async ({
  api,
  app,
}) => {
  const account = await api.createAccount({ isPremium: true });
  const dailyLesson = await api.getDailyLesson(account);
  await app.launch(account);

  await app.getButton("home.newLesson").click();

  await expect(app.getButton("lesson.takeQuiz")).toBeVisible();
  const home = await api.sendRequest("GET /v1/home", account);
  expect(home.extra_lessons).toMatchObject([{ kind: "extra", status: "ready" }]);
  const { title } = home.extra_lessons[0];
  expect(title).not.toBe(dailyLesson.title);
  await expect(app.page.getByRole("heading", { name: title })).toBeVisible();
});

test("acceptance 6: a free user has no Ask button, and the Ask route leads to Premium", async ({
  api,
  app,
}) => {
  const account = await api.createAccount();
  const lesson = await api.getDailyLesson(account);
  await app.launch(account, `/lessons/${lesson.id}`);
  await expect(app.getButton("lesson.takeQuiz")).toBeVisible();
  await expect(app.getButton("chat.title")).toHaveCount(0);

  await app.openPath(`/lessons/${lesson.id}/ask`);

  await expect(app.page).toHaveURL(/\/premium$/);
  await expect(app.getText("premium.benefits.chatTitle")).toBeVisible();
});

test("a question's reply is still there after a restart", async ({ api, app }) => {
  const { account, lesson } = await openChat({ api, app });
  await askQuestion(app, "Why did it happen?");
  await expect(app.getText("chat.questionsLeft", { count: 19 })).toBeVisible();

  await app.openPath(`/lessons/${lesson.id}/ask`);

  const chat = await api.sendRequest(`GET /v1/lessons/${lesson.id}/messages`, account);
  await expect(
    app.page.getByText(chat.messages[1].text, { exact: true }),
  ).toBeInViewport();
});
