import { dailyLoopApi } from "@/store/api/daily-loop";
import {
  completeQuiz,
  dismissRefusedAttempts,
  syncAttempts,
} from "@/store/attempt-thunks";
import { selectHomeView } from "@/store/home-selectors";
import { flushPersistedState } from "@/store/persistence";
import { forgetDeletedAccount, startSession } from "@/store/session-thunks";
import {
  selectRefusedAttemptCount,
  selectUnsentAttemptCount,
} from "@/store/slices/attempts";

import { buildHome, buildLesson, buildUser } from "../support/fixtures";
import { buildErrorResponse, MockResponse } from "../support/mock-api";
import { createSignedInPhone } from "../support/test-phone";
import { answerAllQuestions, ATTEMPT_RESPONSE, finishQuiz } from "./attempt-helpers";

const ROUTE = "POST /v1/attempts";
const lesson = buildLesson();

function fetchHome(store) {
  return store.dispatch(
    dailyLoopApi.endpoints.getHome.initiate(undefined, {
      forceRefetch: true,
      subscribe: false,
    }),
  );
}

async function queueAttempt() {
  const phone = await createSignedInPhone();
  const store = await phone.launchStore();
  await fetchHome(store);
  await finishQuiz(store, lesson);
  await store.dispatch(flushPersistedState());
  return { phone, store };
}

test("an unsent attempt counts on Home", async () => {
  const { store } = await queueAttempt();

  expect(selectHomeView(store.getState())).toMatchObject({
    weeklyPoints: 40,
    streak: { current: 1, is_today_done: true },
    lesson: { is_completed: true, correct_count: 4 },
  });
});

test("an offline retake earns no points", async () => {
  const { store } = await queueAttempt();

  await finishQuiz(store, lesson);

  expect(store.getState().quiz.latestResult.points).toBe(0);
});

test("an accepted attempt leaves the stored queue", async () => {
  const { phone, store } = await queueAttempt();
  phone.api.setRoute(ROUTE, ATTEMPT_RESPONSE);

  await store.dispatch(syncAttempts());

  expect(selectUnsentAttemptCount((await phone.launchStore()).getState())).toBe(0);
});

test("an attempt whose reply was lost is counted once on Home", async () => {
  const { phone, store } = await queueAttempt();
  const completedLesson = buildLesson({ is_completed: true, correct_count: 4 });
  phone.api.setRoute(
    "GET /v1/home",
    buildHome({ lesson: completedLesson, weekly_points: 40 }),
  );

  await fetchHome(store);

  expect(selectHomeView(store.getState()).weeklyPoints).toBe(40);
});

test.each([
  ["a captive portal's page", new MockResponse(200, "<html>Log in</html>")],
  ["a captive portal's 401", new MockResponse(401, "<html>Log in</html>")],
  ["a proxy's 404", new MockResponse(404, "<html>Not found</html>")],
  ["foreign JSON", { status: "blocked" }],
  ["a server error", buildErrorResponse(500, "internal_error")],
  ["a rate limit", buildErrorResponse(429, "rate_limited")],
])("the queue is kept after %s", async (_name, response) => {
  const { phone, store } = await queueAttempt();
  phone.api.setRoute(ROUTE, response);

  await store.dispatch(syncAttempts());

  expect(selectUnsentAttemptCount(store.getState())).toBe(1);
});

test("a permanent refusal is reported until it is dismissed", async () => {
  const { phone, store } = await queueAttempt();
  phone.api.setRoute(ROUTE, buildErrorResponse(404, "not_found"));
  await store.dispatch(syncAttempts());

  const relaunchedStore = await phone.launchStore();
  expect(selectRefusedAttemptCount(relaunchedStore.getState())).toBe(1);

  await relaunchedStore.dispatch(dismissRefusedAttempts());
  expect(selectRefusedAttemptCount((await phone.launchStore()).getState())).toBe(0);
});

test("an attempt in a zone that the server lacks is sent in the saved zone", async () => {
  const phone = await createSignedInPhone({
    user: buildUser({ timezone: "Europe/Kyiv" }),
  });
  const store = await phone.launchStore();
  await finishQuiz(store, lesson);
  phone.api.setRoute(ROUTE, ({ body }) =>
    body.timezone === "Europe/Kyiv"
      ? ATTEMPT_RESPONSE
      : buildErrorResponse(422, "invalid_timezone"),
  );

  await store.dispatch(syncAttempts());

  expect(store.getState().attempts.queue).toEqual([]);
});

test("the answers are kept when the attempt cannot be stored", async () => {
  const phone = await createSignedInPhone();
  const store = await phone.launchStore();
  answerAllQuestions(store, lesson);
  await store.dispatch(flushPersistedState());
  jest
    .spyOn(phone.services.storage, "setItem")
    .mockRejectedValueOnce(new Error("disk full"));

  await expect(store.dispatch(completeQuiz(lesson))).rejects.toThrow("disk full");

  expect(store.getState().quiz.progressByLessonId[lesson.id].answers).toHaveLength(4);
});

test("an unfinished quiz's answers survive a 401 and a restart", async () => {
  const phone = await createSignedInPhone();
  const store = await phone.launchStore();
  answerAllQuestions(store, lesson);
  phone.api.setRoute("GET /v1/home", buildErrorResponse(401, "unauthenticated"));

  await fetchHome(store);
  await store.dispatch(flushPersistedState());

  const { quiz } = (await phone.launchStore()).getState();
  expect(quiz.progressByLessonId[lesson.id].answers).toHaveLength(4);
});

describe("after a 401 and another account's sign-in", () => {
  async function switchAccount() {
    const { phone, store } = await queueAttempt();
    phone.api.setRoute(ROUTE, buildErrorResponse(401, "unauthenticated"));
    await store.dispatch(syncAttempts());
    phone.api.setRoute(ROUTE, ATTEMPT_RESPONSE);
    phone.api.requests.length = 0;
    await store.dispatch(
      startSession({ session_token: "b", user: buildUser({ id: "user-2" }) }),
    );
    await store.dispatch(syncAttempts());
    return { phone, store };
  }

  test("the other account gains and sees nothing", async () => {
    const { phone, store } = await switchAccount();

    expect(phone.api.getRequests(ROUTE)).toEqual([]);
    expect(store.getState()).toMatchObject({
      attempts: { queue: [] },
      cache: { home: null, lessons: [] },
      quiz: { latestResult: null },
    });
  });

  test("the attempt syncs when its account returns", async () => {
    const { phone, store } = await switchAccount();

    await store.dispatch(startSession({ session_token: "a", user: buildUser() }));
    await store.dispatch(syncAttempts());

    expect(phone.api.getRequests(ROUTE)).toMatchObject([{ token: "a" }]);
  });
});

test("deleting the account deletes its unsent attempts", async () => {
  const { phone, store } = await queueAttempt();

  await store.dispatch(forgetDeletedAccount());

  expect(
    [...phone.storedValues.keys()].filter((key) => key.startsWith("attempt:")),
  ).toEqual([]);
});
