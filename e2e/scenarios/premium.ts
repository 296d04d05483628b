import { setFakeStoreMode } from "../support/fake-store";
import { finishQuiz } from "../support/quiz";
import type { Scenarios } from "../support/scenarios";

const FAILURES = [
  ["cancel", "cancelled"],
  ["fail", "refused"],
  ["pending", "pending"],
] as const;

const UNPAID_SUBSCRIPTION = {
  product_id: "dayleaf_premium_monthly",
  expires_at: "2027-03-24T12:00:00Z",
  renewal_status: "payment_failed",
};

async function hideFakeStorePanel(app) {
  await app.page.addStyleTag({
    content: "[data-testid=fake-store-panel] { opacity: 0 }",
  });
}

async function openSheet(app, account) {
  await app.launch(account, "/premium");
  await hideFakeStorePanel(app);
}

async function openSheetWithStatus({ api, app }, overrides) {
  const account = await api.createAccount();
  const status = await api.sendRequest("GET /v1/premium", account);
  await app.stubResponse("/v1/premium", { ...status, ...overrides });
  await openSheet(app, account);
}

export const scenarios: Scenarios = {
  async purchase({ api, app, capture }) {
    await openSheet(app, await api.createAccount());
    await app.getButton("premium.purchase").waitFor();
    await capture("premium-plans");

    await setFakeStoreMode(app, "unreachable");
    await app.getButton("premium.purchase").click();
    await app.getText("premium.outcomes.unreachable").waitFor();
    await capture("premium-store-unreachable");

    await setFakeStoreMode(app, "succeed");
    await app.stubResponse("/v1/purchases", { code: "store_unavailable" }, 503);
    await app.getButton("common.tryAgain").click();
    await app.getText("premium.outcomes.unconfirmed").waitFor();
    await capture("premium-unconfirmed");

    await app.page.unrouteAll();
    await app.getButton("common.tryAgain").click();
    await app.getText("premium.subscription.title").waitFor();
    await capture("premium-subscribed");
  },

  async failures({ api, app, capture }) {
    await openSheet(app, await api.createAccount());
    for (const [mode, outcome] of FAILURES) {
      await setFakeStoreMode(app, mode);
      await app.getButton("premium.purchase").click();
      await app.getText(`premium.outcomes.${outcome}`).waitFor();
      await capture(`premium-${outcome}`);
    }
  },

  async unavailable({ api, app, capture }) {
    await openSheetWithStatus({ api, app }, { purchasable_stores: [] });
    await app.getText("premium.unavailable").waitFor();
    await capture("premium-unavailable");
  },

  async "payment failed in the other store"({ api, app, capture }) {
    const subscription = { ...UNPAID_SUBSCRIPTION, source: "android" };
    await openSheetWithStatus({ api, app }, { subscription });
    await app.getText("premium.subscription.otherStore").waitFor();
    await capture("premium-payment-failed");
  },

  async "payment failed on Home"({ api, app, capture }) {
    const account = await api.createAccount({ isPremium: true });
    const status = await api.sendRequest("GET /v1/premium", account);
    const subscription = { ...UNPAID_SUBSCRIPTION, source: "ios" };
    await app.stubResponse("/v1/premium", { ...status, subscription });
    await app.launch(account);
    await app.getText("premium.paymentProblem.message").waitFor();
    await capture("home-payment-failed");

    await app.getButton("premium.paymentProblem.action").click();
    await hideFakeStorePanel(app);
    await app.getButton("premium.manage").waitFor();
    await capture("premium-update-payment");
  },

  async "lesson and results"({ api, app, capture }) {
    const account = await api.createAccount({ isPremium: true });
    const { id, questions } = await api.getDailyLesson(account);
    await app.launch(account, `/lessons/${id}`);
    await app.getButton("chat.title").scrollIntoViewIfNeeded();
    await capture("lesson-premium");

    await app.getButton("lesson.takeQuiz").click();
    await finishQuiz(app, questions);
    await app.getText("quiz.results.perfect").waitFor();
    await capture("results-premium");
  },

  async "no status"({ api, app, capture }) {
    const account = await api.createAccount();
    await app.stallResponse("/v1/premium");
    await openSheet(app, account);
    await app.getText("premium.title").waitFor();
    await capture("premium-loading");

    await app.stubResponse("/v1/premium", "Bad Gateway", 502);
    await openSheet(app, account);
    await app.getText("common.offlineTitle").waitFor();
    await capture("premium-offline");
  },
};
