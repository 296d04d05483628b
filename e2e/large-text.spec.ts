import { getField } from "./support/accounts";
import { expect, test } from "./support/fixtures";

test.use({ language: "de", textSize: "xl", viewport: { width: 320, height: 640 } });

test("an error below the fold scrolls into view", async ({ app }) => {
  await app.launch(null, "/forgot-password");
  await getField(app, "auth.email").fill("reader@example.com");
  await app.setOnline(false);

  await getField(app, "auth.email").press("Enter");

  await expect(app.getText("errors.network_unavailable")).toBeInViewport({ ratio: 1 });
});

test("a question offers its hidden options until the last one is in view", async ({
  app,
  page,
}) => {
  await app.launch(null, "/sample/quiz");
  const moreButton = app.getButton("quiz.moreBelow");
  await moreButton.waitFor();

  await expect(async () => {
    await moreButton.dispatchEvent("click");
    await expect(app.getText("quiz.hint")).toBeVisible({ timeout: 500 });
  }).toPass();

  await expect(page.getByTestId("answer-option").last()).toBeInViewport({ ratio: 0.5 });
});
