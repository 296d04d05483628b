import { waitForQuestion } from "../support/quiz";
import type { Scenarios } from "../support/scenarios";

export const scenarios: Scenarios = {
  async problem({ api, app, capture }) {
    const account = await api.createAccount({ isPremium: true });
    const lesson = await api.getDailyLesson(account);
    await api.sendRequest(`POST /v1/lessons/${lesson.id}/messages`, account, {
      text: lesson.questions[0].prompt,
    });
    await app.launch(account, `/lessons/${lesson.id}`);
    await app.getButton("reports.reportProblem").click();
    await app.getControl("radio", "reports.reasons.incorrect").click();
    await capture("report-lesson");

    await app.setOnline(false);
    await app.getButton("reports.send").click();
    await app.getText("errors.network_unavailable").scrollIntoViewIfNeeded();
    await capture("report-offline");

    await app.setOnline(true);
    await app.getButton("reports.send").click();
    await app.getText("reports.problemReported").waitFor();
    await capture("report-sent");

    await app.getButton("common.done").click();
    await app.getButton("lesson.takeQuiz").click();
    await waitForQuestion(app);
    await app.getButton("reports.reportProblem").click();
    await app.getText("reports.titles.question").waitFor();
    await capture("report-question");

    await app.openPath(`/lessons/${lesson.id}/ask`);
    await app.getButton("chat.agree").click();
    await app.getButton("reports.reportProblem").scrollIntoViewIfNeeded();
    await capture("report-reply-button");

    await app.getButton("reports.reportProblem").click();
    await app.getText("reports.titles.reply").waitFor();
    await capture("report-reply");
  },
};
