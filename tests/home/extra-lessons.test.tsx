import { screen } from "@testing-library/react-native";

import { buildHome, buildLesson } from "../support/fixtures";
import { buildErrorResponse } from "../support/mock-api";
import { advanceTime, renderApp } from "../support/render-app";
import { createSignedInPhone } from "../support/test-phone";
import { pressButton } from "../support/user-actions";

const POST_EXTRA = "POST /v1/lessons/extra";

function buildExtraLesson(overrides = {}) {
  return buildLesson({ kind: "extra", title: "Black holes", ...overrides });
}

function buildExtraLessons(count) {
  return Array.from({ length: count }, (_, index) =>
    buildExtraLesson({ id: `extra-${index}`, title: `Extra ${index}` }),
  );
}

function setExtraLessons(phone, lessons) {
  phone.api.setRoute(
    "GET /v1/home",
    buildHome({ is_premium: true, extra_lessons: lessons }),
  );
  for (const lesson of lessons) {
    phone.api.setRoute(`GET /v1/lessons/${lesson.id}`, lesson);
  }
}

/** The API creates each requested lesson with `status`. */
async function createPremiumPhone({ status = "ready", lessons = [] } = {}) {
  const phone = await createSignedInPhone();
  setExtraLessons(phone, lessons);
  phone.api.setRoute("GET /v1/premium", {
    max_extra_lessons_per_day: 20,
    max_questions_per_lesson: 20,
    purchasable_stores: [],
    subscription: null,
  });
  phone.api.setRoute(POST_EXTRA, ({ body }) => {
    const lesson = buildExtraLesson({ id: body.id, status });
    setExtraLessons(phone, [lesson]);
    return lesson;
  });
  return phone;
}

test("a chosen topic is sent with the request", async () => {
  const phone = await createPremiumPhone();
  await renderApp(phone);

  await pressButton("Choose a topic");
  await pressButton("Space");

  expect(phone.api.getRequests(POST_EXTRA)).toMatchObject([
    { body: { topic_key: "space" } },
  ]);
});

test("a generating lesson opens when it becomes ready", async () => {
  const phone = await createPremiumPhone({ status: "generating" });
  await renderApp(phone);
  await pressButton("New lesson");
  expect(screen.getByText("Getting your lesson ready")).toBeVisible();

  const [{ body }] = phone.api.getRequests(POST_EXTRA);
  setExtraLessons(phone, [buildExtraLesson({ id: body.id })]);
  await advanceTime(2_000);
  await advanceTime();

  expect(screen.getByRole("heading", { name: "Black holes" })).toBeVisible();
});

test("a retry after the timeout asks for the same lesson", async () => {
  const phone = await createPremiumPhone({ status: "generating" });
  await renderApp(phone);
  await pressButton("New lesson");
  await advanceTime(30_000);

  await pressButton("Try again");

  const [first, second] = phone.api.getRequests(POST_EXTRA);
  expect(second.body).toEqual(first.body);
  expect(screen.getByText("Getting your lesson ready")).toBeVisible();
});

test("an extra lesson opens offline after a restart", async () => {
  const phone = await createPremiumPhone();
  const { unmount } = await renderApp(phone);
  await pressButton("New lesson");
  unmount();
  phone.setOnline(false);
  await renderApp(phone);

  await pressButton("Black holes, Open lesson");

  expect(screen.getByRole("heading", { name: "Black holes" })).toBeVisible();
});

test("a 429 shows the daily cap", async () => {
  const phone = await createPremiumPhone();
  phone.api.setRoute(POST_EXTRA, buildErrorResponse(429, "extra_lesson_limit_reached"));
  await renderApp(phone);

  await pressButton("New lesson");

  expect(screen.getByText(/all of today’s extra lessons/)).toBeVisible();
});

test("the twentieth lesson replaces the button with the daily cap", async () => {
  await renderApp(await createPremiumPhone({ lessons: buildExtraLessons(20) }));

  expect(screen.getByText(/all of today’s extra lessons/)).toBeVisible();
  expect(screen.queryByText("New lesson")).toBeNull();
});

test("a 403 leads to Premium", async () => {
  const phone = await createPremiumPhone();
  phone.api.setRoute(POST_EXTRA, buildErrorResponse(403, "premium_required"));
  await renderApp(phone);

  await pressButton("New lesson");

  expect(screen.getByText("Dayleaf Premium")).toBeOnTheScreen();
});

test("only the three newest lessons are listed until Show all is pressed", async () => {
  await renderApp(await createPremiumPhone({ lessons: buildExtraLessons(5) }));
  expect(screen.getAllByText(/Extra \d/)).toHaveLength(3);

  await pressButton("Show all 5");

  expect(screen.getAllByText(/Extra \d/)).toHaveLength(5);
});
