import { expect, test } from "./support/fixtures";

test("acceptance 4: a free user who finished today's lesson is told to come back tomorrow", async ({
  api,
  app,
  page,
}) => {
  const account = await api.createAccount();
  await api.completeDailyLesson(account);

  await app.launch(account);

  await expect(page.getByText("Come back tomorrow")).toBeVisible();
  await expect(page.getByRole("button", { name: "New lesson" })).toHaveCount(0);
});
