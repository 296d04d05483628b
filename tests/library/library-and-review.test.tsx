import { act, fireEvent, screen } from "@testing-library/react-native";

import { flushPersistedState } from "@/store/persistence";
import { forgetDeletedAccount, signOut, startSession } from "@/store/session-thunks";

import { buildHome, buildLesson, buildUser } from "../support/fixtures";
import { buildErrorResponse, MockResponse } from "../support/mock-api";
import { advanceTime, renderApp } from "../support/render-app";
import { createSignedInPhone } from "../support/test-phone";
import { pressButton } from "../support/user-actions";

const ANSWER_ROUTE = "POST /v1/review/answers";
const RETRY_INTERVAL_MS = 30_000;

/** Launches the app online, closes it, and launches it again offline at `path`. */
async function relaunchOffline(phone, path) {
  const { unmount } = await renderApp(phone);
  await advanceTime();
  await advanceTime();
  unmount();
  phone.setOnline(false);
  return renderApp(phone, path);
}

describe("Library", () => {
  const LESSONS = [9, 8, 7, 6, 5, 4, 3, 2].map((day) =>
    buildLesson({
      id: `past-${day}`,
      title: `Lesson of day ${day}`,
      created_at: `2027-03-0${day}T03:00:00Z`,
      audio_url: `/audio/past-${day}.mp3`,
    }),
  );

  async function createPhoneWithLibrary() {
    const phone = await createSignedInPhone();
    phone.api.setRoute("GET /v1/library", { lessons: LESSONS, next_cursor: null });
    for (const lesson of LESSONS) {
      phone.api.setRoute(`GET /v1/lessons/${lesson.id}`, lesson);
    }
    return phone;
  }

  test("a new phone has the last seven lessons and their audio offline", async () => {
    const phone = await createPhoneWithLibrary();

    await relaunchOffline(phone, "/library");

    expect(screen.getAllByRole("button", { name: /Lesson of day/ })).toHaveLength(7);
    expect([...phone.cachedAudioUrls].filter((url) => url.includes("past"))).toHaveLength(
      7,
    );
  });

  test("typing sends one search, within the topic of the link", async () => {
    const phone = await createPhoneWithLibrary();
    await renderApp(phone, "/library?topic=space");

    for (const text of ["m", "mo", "moon "]) {
      fireEvent.changeText(screen.getByLabelText("Search lessons"), text);
      await advanceTime();
    }
    await advanceTime(300);
    await advanceTime();

    const searches = phone.api
      .getRequests("GET /v1/library")
      .filter(({ params }) => params.search);
    expect(searches).toMatchObject([{ params: { search: "moon", topic_key: "space" } }]);
  });

  test("the next page is appended", async () => {
    const phone = await createSignedInPhone();
    phone.api.setRoute("GET /v1/library", ({ params }) =>
      params.cursor
        ? { lessons: [LESSONS[1]], next_cursor: null }
        : { lessons: [LESSONS[0]], next_cursor: LESSONS[0].id },
    );
    await renderApp(phone, "/library");

    await pressButton("Show older lessons");

    expect(screen.getAllByRole("button", { name: /Lesson of day/ })).toHaveLength(2);
  });
});

describe("Review", () => {
  async function createPhoneWithReview({
    isLessonDone = true,
    date = "2027-03-10",
  } = {}) {
    const lesson = buildLesson({ is_completed: isLessonDone });
    const phone = await createSignedInPhone({ lesson, home: buildHome({ lesson }) });
    const questions = lesson.questions.slice(0, 3).map((question) => ({
      ...question,
      lesson_title: "Tea",
      language: "en",
      answer: null,
    }));
    phone.api.setRoute("GET /v1/review", { local_date: date, questions });
    phone.api.setRoute(ANSWER_ROUTE, new MockResponse(204));
    return phone;
  }

  async function answerOffline(phone) {
    const app = await relaunchOffline(phone, "/review");
    await pressButton(/Option 1B/);
    await act(() => app.store.dispatch(flushPersistedState()));
    return app;
  }

  async function switchAccount(store, id) {
    await act(() => store.dispatch(signOut()));
    await act(() =>
      store.dispatch(
        startSession({ session_token: `token-${id}`, user: buildUser({ id }) }),
      ),
    );
  }

  test.each([
    ["before today's lesson is done", { isLessonDone: false }],
    ["with yesterday's questions", { date: "2027-03-09" }],
  ])("is not offered %s", async (_name, options) => {
    await renderApp(await createPhoneWithReview(options));
    await advanceTime();

    expect(screen.queryByText("Quick review")).toBeNull();
  });

  test("resumes after an offline restart at the first unanswered question", async () => {
    const phone = await createPhoneWithReview();
    (await answerOffline(phone)).unmount();

    await renderApp(phone);
    await pressButton("Continue review");

    expect(screen.getByText(/Prompt 2/)).toBeVisible();
  });

  test("an offline answer waits for its own account", async () => {
    const phone = await createPhoneWithReview();
    const { store } = await answerOffline(phone);

    await switchAccount(store, "user-2");
    act(() => phone.setOnline(true));
    await advanceTime();
    await switchAccount(store, "user-1");
    await advanceTime();

    expect(phone.api.getRequests(ANSWER_ROUTE)).toMatchObject([
      {
        token: "token-user-1",
        body: { question_id: "question-1", local_date: "2027-03-10", answer: 1 },
      },
    ]);
  });

  test.each([
    ["retried after a server error", buildErrorResponse(503, "service_unavailable"), 2],
    ["retried after a captive portal's page", new MockResponse(200, "<html>"), 2],
    ["dropped after a permanent refusal", buildErrorResponse(404, "not_found"), 1],
  ])("an answer is %s", async (_name, response, expectedRequestCount) => {
    const phone = await createPhoneWithReview();
    phone.api.setRoute(ANSWER_ROUTE, response);
    await renderApp(phone, "/review");
    await advanceTime();

    await pressButton(/Option 1A/);
    await advanceTime(RETRY_INTERVAL_MS);

    expect(phone.api.getRequests(ANSWER_ROUTE)).toHaveLength(expectedRequestCount);
  });

  test("deleting the account deletes its unsent answers", async () => {
    const { store } = await answerOffline(await createPhoneWithReview());

    await act(() => store.dispatch(forgetDeletedAccount()));

    expect(store.getState().reviewAnswers.answers).toEqual([]);
  });

  test("a report names the question on screen", async () => {
    const phone = await createPhoneWithReview();
    phone.api.setRoute("POST /v1/reports", new MockResponse(204));
    await renderApp(phone, "/review");
    await advanceTime();

    await pressButton("Report a problem");
    fireEvent.press(screen.getByRole("radio", { name: "It’s hard to understand" }));
    await pressButton("Send report");

    expect(phone.api.getRequests("POST /v1/reports")).toMatchObject([
      { body: { target_type: "question", target_id: "question-1", reason: "unclear" } },
    ]);
  });
});
