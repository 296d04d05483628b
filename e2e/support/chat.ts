import type { ApiClient } from "./api-client";
import type { AppDriver } from "./app-driver";

type Drivers = { api: ApiClient; app: AppDriver };

/** Opens a new Premium user's chat from the lesson, and stops at the consent screen. */
export async function openConsent({ api, app }: Drivers) {
  const account = await api.createAccount({ isPremium: true });
  const lesson = await api.getDailyLesson(account);
  await app.launch(account, `/lessons/${lesson.id}`);
  await app.getButton("chat.title").click();
  await app.getButton("chat.agree").waitFor();
  return { account, lesson };
}

export async function openChat({ api, app }: Drivers) {
  const context = await openConsent({ api, app });
  await app.getButton("chat.agree").click();
  return context;
}

export async function askQuestion(app: AppDriver, text: string) {
  await app.getControl("textbox", "chat.questionLabel").fill(text);
  await app.getButton("chat.send").click();
}
