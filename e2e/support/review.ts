import type { ApiClient } from "./api-client";

/** Returns an account that has done today's lesson, and the three questions of its review. */
export async function createAccountWithReview(api: ApiClient) {
  const account = await api.createAccount();
  await api.completeDailyLesson(account, { daysAgo: 1, wrongCount: 1 });
  await api.completeDailyLesson(account);
  const { questions } = await api.sendRequest("GET /v1/review", account);
  return { account, questions };
}
