import { approvePendingPurchase, setFakeStoreMode } from "./support/fake-store";
import { expect, test } from "./support/fixtures";

test("buying from Home's link makes the account Premium on the server", async ({
  api,
  app,
}) => {
  const account = await api.createAccount();
  await api.completeDailyLesson(account);
  await app.launch(account);

  await app.getButton("home.seePremium").click();
  await app.getButton("premium.purchase").click();
  await app.getButton("common.done").click();

  await expect(app.getButton("home.seePremium")).toBeHidden();
  expect(await api.sendRequest("GET /v1/premium", account)).toMatchObject({
    subscription: { product_id: "dayleaf_premium_yearly" },
  });
});

test("a pending purchase becomes Premium once it is approved", async ({ api, app }) => {
  await app.launch(await api.createAccount(), "/premium");
  await setFakeStoreMode(app, "pending");
  await app.getButton("premium.purchase").click();
  await expect(app.getText("premium.outcomes.pending")).toBeVisible();

  await approvePendingPurchase(app);

  await expect(app.getText("premium.subscription.title")).toBeVisible();
});
