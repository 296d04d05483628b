import { askQuestion, openChat, openConsent } from "../support/chat";
import type { Scenarios } from "../support/scenarios";

export const scenarios: Scenarios = {
  async conversation({ api, app, capture }) {
    const { lesson } = await openConsent({ api, app });
    const messagesPath = `/v1/lessons/${lesson.id}/messages`;
    await capture("chat-consent");

    await app.getButton("chat.agree").click();
    await app.getText("chat.introTitle").waitFor();
    await capture("chat-empty");

    await app.getButton("chat.suggestions.simpler").click();
    await app.getText("chat.questionsLeft", { count: 19 }).waitFor();
    await capture("chat-answered");

    await askQuestion(app, "I feel hopeless");
    await app.getButton("chat.findHelpline").waitFor();
    await capture("chat-distress");

    await askQuestion(app, "What dose should I take?");
    await app.getText("chat.notCounted").waitFor();
    await capture("chat-declined");

    await app.getControl("textbox", "chat.questionLabel").fill(lesson.body.slice(0, 520));
    await app.getText("chat.tooLong", { max: 500 }).waitFor();
    await capture("chat-too-long");

    await app.stubResponse(messagesPath, { code: "companion_unavailable" }, 503);
    await askQuestion(app, lesson.questions[0].prompt);
    await app.getText("errors.companion_unavailable").waitFor();
    await capture("chat-failed");

    await app.setOnline(false);
    await app.getText("chat.offline").waitFor();
    await capture("chat-offline");

    await app.setOnline(true);
    await app.stallResponse(messagesPath);
    await app.getButton("chat.send").click();
    await app.getText("chat.thinking").waitFor();
    await capture("chat-thinking");
  },

  async "no history"({ api, app, capture }) {
    const { lesson } = await openChat({ api, app });
    const messagesPath = `/v1/lessons/${lesson.id}/messages`;
    await app.getText("chat.introTitle").waitFor();

    await app.stallResponse(messagesPath);
    await app.openPath(`/lessons/${lesson.id}/ask`);
    await app.getButton("chat.about").waitFor();
    await capture("chat-loading");

    await app.stubResponse(messagesPath, { code: "internal_error" }, 500);
    await app.openPath(`/lessons/${lesson.id}/ask`);
    await app.getText("common.errorTitle").waitFor();
    await capture("chat-error");

    await app.setOnline(false);
    await app.getButton("common.tryAgain").click();
    await app.getText("chat.offline").waitFor();
    await capture("chat-unavailable");
  },

  async cap({ api, app, capture }) {
    const { account, lesson } = await openChat({ api, app });
    const messagesPath = `/v1/lessons/${lesson.id}/messages`;
    for (let index = 0; index < 20; index += 1) {
      const { prompt } = lesson.questions[index % lesson.questions.length];
      await api.sendRequest(`POST ${messagesPath}`, account, { text: prompt });
    }
    await app.openPath(`/lessons/${lesson.id}/ask`);
    await app.getButton("chat.backToLesson").waitFor();
    await capture("chat-capped");

    await app.getButton("chat.about").click();
    await app.getButton("chat.withdrawConsent").waitFor();
    await capture("chat-about");
  },
};
