import { isMp3Header } from "@/services/audio-cache";
import { dailyLoopApi } from "@/store/api/daily-loop";
import { selectHomeView } from "@/store/home-selectors";
import { flushPersistedState } from "@/store/persistence";
import { startSession } from "@/store/session-thunks";
import { selectUnsentAttemptCount } from "@/store/slices/attempts";

import { buildHome, buildLesson, buildStreak, buildUser } from "../support/fixtures";
import { MockResponse } from "../support/mock-api";
import { createSignedInPhone, TestPhone } from "../support/test-phone";
import { finishQuiz } from "./attempt-helpers";

const { getHome, getLesson } = dailyLoopApi.endpoints;

test.each([
  ["is not JSON", "{broken"],
  ["has the wrong shape", JSON.stringify({ home: "7", lessons: '"none"' })],
])("a cache that %s is dropped, and the queue is kept", async (_name, storedValue) => {
  const phone = await createSignedInPhone();
  const firstStore = await phone.launchStore();
  await finishQuiz(firstStore, buildLesson());
  await firstStore.dispatch(flushPersistedState());
  phone.storedValues.set("persist:cache", storedValue);
  // redux-persist logs the parse error outside production.
  jest.spyOn(console, "log").mockImplementationOnce(() => {});

  const state = (await phone.launchStore()).getState();

  expect(state.cache).toMatchObject({ home: null, lessons: [] });
  expect(selectUnsentAttemptCount(state)).toBe(1);
});

test("the session token is never written to the persisted state", async () => {
  const phone = await createSignedInPhone();

  expect([...phone.storedValues.values()].join()).not.toContain(phone.token);
});

test("a token left in the keychain by an earlier install signs nobody in", async () => {
  const phone = new TestPhone();
  phone.token = "old-token";

  const store = await phone.launchStore();

  expect(store.getState().session).toMatchObject({ user: null, token: null });
  expect(phone.token).toBeNull();
});

test("a captive portal's page is not cached as a lesson", async () => {
  const phone = await createSignedInPhone();
  phone.api.setRoute("GET /v1/lessons/lesson-1", new MockResponse(200, "<html></html>"));
  const store = await phone.launchStore();

  await store.dispatch(getLesson.initiate("lesson-1"));

  expect(store.getState().cache.lessons).toEqual([]);
});

test.each([
  ["an ID3 tag", [0x49, 0x44, 0x33], true],
  ["an MPEG frame", [0xff, 0xf3, 0x44], true],
  ["a captive portal's page", [...Buffer.from("<html>")], false],
  ["an empty file", [], false],
])("isMp3Header classifies %s", (_name, bytes, expected) => {
  expect(isMp3Header(Uint8Array.from(bytes))).toBe(expected);
});

test("the lesson cache keeps the newest 28 lessons", async () => {
  const phone = await createSignedInPhone();
  const store = await phone.launchStore();

  for (let day = 30; day >= 1; day--) {
    const id = `lesson-${day}`;
    const createdAt = new Date(2027, 0, day).toISOString();
    phone.api.setRoute(
      `GET /v1/lessons/${id}`,
      buildLesson({ id, created_at: createdAt }),
    );
    await store.dispatch(getLesson.initiate(id));
  }

  const ids = store.getState().cache.lessons.map(({ id }) => id);
  expect([ids.length, ids[0], ids.at(-1)]).toEqual([28, "lesson-30", "lesson-3"]);
});

test("a reply that arrives after an account switch is discarded", async () => {
  const phone = await createSignedInPhone();
  const store = await phone.launchStore();
  phone.api.setRoute("GET /v1/home", async () => {
    await store.dispatch(
      startSession({ session_token: "b", user: buildUser({ id: "user-2" }) }),
    );
    return buildHome();
  });

  await store.dispatch(getHome.initiate());

  expect(store.getState().cache.home).toBeNull();
});

describe("a cached Home", () => {
  async function reopenAt(currentTime, home) {
    const phone = await createSignedInPhone({ home });
    const store = await phone.launchStore();
    await store.dispatch(getHome.initiate());
    await store.dispatch(flushPersistedState());
    jest.setSystemTime(new Date(currentTime));
    return selectHomeView((await phone.launchStore()).getState());
  }

  const completedHome = buildHome({
    weekly_points: 120,
    league_rank: 4,
    streak: buildStreak({
      current: 3,
      last_completed_date: "2027-03-10",
      is_today_done: true,
    }),
  });

  test("shows the next day as not done", async () => {
    expect(await reopenAt("2027-03-11T08:00Z", completedHome)).toMatchObject({
      lesson: null,
      streak: { current: 3, is_today_done: false },
    });
  });

  test("starts the next week at no points and no rank", async () => {
    expect(await reopenAt("2027-03-15T08:00Z", completedHome)).toMatchObject({
      weeklyPoints: 0,
      leagueRank: null,
    });
  });

  test("stays done after travel to an earlier date", async () => {
    expect((await reopenAt("2027-03-09T20:00Z", completedHome)).streak).toMatchObject({
      current: 3,
      is_today_done: true,
    });
  });
});
