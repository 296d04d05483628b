import { fireEvent, screen } from "@testing-library/react-native";

import { buildHome, buildLesson, buildStreak } from "../support/fixtures";
import { buildErrorResponse } from "../support/mock-api";
import { advanceTime, renderApp } from "../support/render-app";
import { createSignedInPhone } from "../support/test-phone";

const GENERATING_LESSON = buildLesson({ status: "generating", title: "" });

async function createPhoneWithGeneratingLesson() {
  const phone = await createSignedInPhone({ lesson: GENERATING_LESSON });
  phone.api.setRoute("POST /v1/lessons/daily", GENERATING_LESSON);
  return phone;
}

test("a ready lesson is shown with its title", async () => {
  await renderApp(await createSignedInPhone());

  expect(screen.getByText("Why Roman roads still stand")).toBeVisible();
});

test("the greeting names the streak and today's topic", async () => {
  const streak = buildStreak({ current: 3, best: 3, last_completed_date: "2027-03-09" });

  await renderApp(await createSignedInPhone({ home: buildHome({ streak }) }));

  expect(
    screen.getByText("3 days in a row! Today we travel back in time."),
  ).toBeVisible();
});

test("a missing lesson is requested once", async () => {
  const phone = await createSignedInPhone({ home: buildHome({ lesson: null }) });
  phone.api.setRoute("POST /v1/lessons/daily", () => {
    phone.api.setRoute("GET /v1/home", buildHome());
    return buildLesson();
  });

  await renderApp(phone);
  await advanceTime();

  expect(screen.getByText("Start lesson")).toBeVisible();
  expect(phone.api.getRequests("POST /v1/lessons/daily")).toHaveLength(1);
});

test("a generating lesson appears when it becomes ready", async () => {
  const phone = await createPhoneWithGeneratingLesson();
  await renderApp(phone);
  expect(screen.getByText("Getting your lesson ready")).toBeVisible();

  phone.api.setRoute("GET /v1/home", buildHome());
  await advanceTime(5_000);

  expect(screen.getByText("Start lesson")).toBeVisible();
});

test("generation that lasts 30 s offers another try", async () => {
  await renderApp(await createPhoneWithGeneratingLesson());

  await advanceTime(31_000);
  fireEvent.press(screen.getByRole("button", { name: "Try again" }));
  await advanceTime();

  expect(screen.getByText("Getting your lesson ready")).toBeVisible();
});

test("an off-topic lesson says so", async () => {
  const lesson = buildLesson({ is_off_topic: true });

  await renderApp(await createSignedInPhone({ lesson }));

  expect(screen.getByText(/Nothing new was ready in your topics/)).toBeVisible();
});

test("Home moves to the new day while the app stays open across midnight", async () => {
  jest.setSystemTime(new Date("2027-03-10T23:59:50Z"));
  const lesson = buildLesson({ is_completed: true, correct_count: 4 });
  const phone = await createSignedInPhone({ lesson });
  await renderApp(phone);
  expect(screen.getByText("Come back tomorrow")).toBeVisible();

  const nextLesson = buildLesson({ id: "lesson-2", title: "The next lesson" });
  phone.api.setRoute(
    "GET /v1/home",
    buildHome({ local_date: "2027-03-11", lesson: nextLesson }),
  );
  await advanceTime(20_000);
  await advanceTime();

  expect(screen.getByText("The next lesson")).toBeVisible();
});

test("a 401 signs the user out and says why", async () => {
  const phone = await createSignedInPhone();
  phone.api.setRoute("GET /v1/home", buildErrorResponse(401, "unauthenticated"));

  await renderApp(phone);

  expect(screen.getByText(/You were signed out/)).toBeVisible();
  expect(phone.token).toBeNull();
});
