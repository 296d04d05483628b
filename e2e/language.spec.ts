import { expect, test } from "./support/fixtures";

test("acceptance 11: switching to Hebrew restarts mirrored, with Hebrew reminders", async ({
  api,
  app,
  page,
}) => {
  await app.launch(await api.createAccount({ reminder_enabled: true }), "/settings");
  await app.getRow("preferences.language").click();
  await page.getByRole("radio", { name: "עברית" }).click();

  await app.getButton("preferences.restartNow").click();

  const settingsTab = page.getByRole("tab", { name: "הגדרות", selected: true });
  await expect(settingsTab).toBeVisible();
  const homeTabBox = await page.getByRole("tab", { name: "בית" }).boundingBox();
  expect(homeTabBox.x).toBeGreaterThan((await settingsTab.boundingBox()).x);
  await page.getByRole("button", { name: "לאפשר התראות" }).click();
  await expect
    .poll(() => page.evaluate(() => window.dayleaf.services.push.reminders[0]?.body))
    .toMatch(/^\p{Script=Hebrew}/u);
});
