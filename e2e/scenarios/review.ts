import { chooseOption, waitForQuestion } from "../support/quiz";
import { createAccountWithReview } from "../support/review";
import type { Scenarios } from "../support/scenarios";

export const scenarios: Scenarios = {
  async session({ api, app, capture }) {
    const { account, questions } = await createAccountWithReview(api);
    await app.launch(account);
    await app.getButton("review.start").scrollIntoViewIfNeeded();
    await capture("review-offer");

    await app.getButton("review.start").click();
    await waitForQuestion(app);
    await capture("review-question");

    await chooseOption(app, questions[0], { isCorrect: false });
    await capture("review-feedback");

    for (const question of questions.slice(1)) {
      await app.getButton("quiz.nextQuestion").click();
      await chooseOption(app, question);
    }
    await app.getButton("quiz.seeResults").click();
    await app.getText("review.missedDetail").waitFor();
    await capture("review-summary");

    await app.getButton("common.backToHome").click();
    await app.openTab("progress");
    await app.getText("review.retainedFacts").waitFor();
    await capture("review-progress");
  },

  async "no questions"({ api, app, capture }) {
    await app.stallResponse("/v1/review");
    await app.launch(await api.createAccount(), "/review");
    await app.getControl("progressbar", "common.loading").waitFor();
    await capture("review-loading");

    await app.setOnline(false);
    await app.openPath("/review");
    await app.getButton("common.tryAgain").waitFor();
    await capture("review-offline");

    await app.page.unrouteAll();
    await app.setOnline(true);
    await app.getText("review.emptyTitle").waitFor();
    await capture("review-empty");
  },
};
