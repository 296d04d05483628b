import { randomUUID } from "node:crypto";

import testLogins from "@/dev/test-logins.json";

export const PASSWORD = "correct horse battery";

const DAY_MS = 24 * 60 * 60 * 1000;

export type Account = { session_token: string; user };

/** Arranges server state over HTTP, as another phone would. */
export class ApiClient {
  constructor(
    readonly url: string,
    private readonly profileDefaults: { language: string; text_size: string },
  ) {}

  /** `route` is such as "GET /v1/home". Throws on an error status. */
  async sendRequest(route: string, account?: Account | null, body?: unknown) {
    const [method, path] = route.split(" ");
    const response = await fetch(this.url + path, {
      method,
      body: body === undefined ? undefined : JSON.stringify(body),
      headers: {
        "Content-Type": "application/json",
        ...(account && { Authorization: `Bearer ${account.session_token}` }),
      },
    });
    if (!response.ok) {
      throw new Error(`${route} answered ${response.status}: ${await response.text()}`);
    }
    return response.status === 204 ? null : response.json();
  }

  async updateProfile(account: Account, profile): Promise<Account> {
    return { ...account, user: await this.sendRequest("PATCH /v1/me", account, profile) };
  }

  /** Creates an account that learns history. Pass `topic_keys: null` for one with no topics. */
  async createAccount({ isPremium = false, ...profile } = {}) {
    const email = `${randomUUID().slice(0, 8)}@example.com`;
    const account = await this.sendRequest("POST /v1/auth/sign-up", null, {
      email,
      password: PASSWORD,
      language: this.profileDefaults.language,
      timezone: "UTC",
    });
    if (isPremium) {
      await this.sendRequest("PUT /dev/entitlement", null, { email, is_premium: true });
    }
    return this.updateProfile(account, {
      ...this.profileDefaults,
      topic_keys: ["history"],
      ...profile,
    });
  }

  /** Signs in to a seeded login. Other tests share it, so only read with it. */
  async signInAs(login: keyof typeof testLogins) {
    const { email, password } = testLogins[login];
    const account = await this.sendRequest("POST /v1/auth/sign-in", null, {
      email,
      password,
    });
    return this.updateProfile(account, { ...this.profileDefaults, timezone: "UTC" });
  }

  setClock(currentTime: Date) {
    return this.sendRequest("PUT /dev/clock", null, { current_time: currentTime });
  }

  runJobs() {
    return this.sendRequest("POST /dev/jobs/run");
  }

  async getDailyLesson(account: Account) {
    const lesson = await this.sendRequest("POST /v1/lessons/daily", account);
    if (lesson.status === "ready") {
      return lesson;
    }
    await this.runJobs();
    return this.sendRequest(`GET /v1/lessons/${lesson.id}`, account);
  }

  async completeDailyLesson(account: Account, { wrongCount = 0, daysAgo = 0 } = {}) {
    const completedAt = new Date(Date.now() - daysAgo * DAY_MS);
    await this.setClock(completedAt);
    const lesson = await this.getDailyLesson(account);
    await this.sendRequest("POST /v1/attempts", account, {
      id: randomUUID(),
      lesson_id: lesson.id,
      answers: lesson.questions.map(
        ({ correct_index }, index) => (correct_index + (index < wrongCount ? 1 : 0)) % 4,
      ),
      completed_at: completedAt,
      timezone: "UTC",
    });
    await this.setClock(new Date());
    return lesson;
  }
}
