import { act, screen } from "@testing-library/react-native";

import { RETRY_INTERVAL_MS } from "@/hooks/use-retrying-task";

import { buildHome, buildLesson } from "../support/fixtures";
import { buildProgress } from "../support/league-fixtures";
import { mockAudio } from "../support/mock-audio";
import { advanceTime, renderApp } from "../support/render-app";
import { createSignedInPhone } from "../support/test-phone";
import { pressControl } from "../support/user-actions";

/** Launches the app, lets it store what it prefetches, and closes it. */
async function runOnce(phone) {
  const { unmount } = await renderApp(phone);
  await advanceTime();
  await advanceTime();
  unmount();
}

describe("Progress after a launch without a network", () => {
  async function openProgressOffline(currentTime) {
    const phone = await createSignedInPhone();
    phone.api.setRoute("GET /v1/progress", buildProgress());
    await runOnce(phone);
    phone.setOnline(false);
    jest.setSystemTime(new Date(currentTime));
    await renderApp(phone, "/progress");
  }

  test("shows the last figures, although the tab was never opened", async () => {
    await openProgressOffline("2027-03-10T18:00Z");

    expect(screen.getByText("21 days")).toBeVisible();
  });

  test("ends its chart with the current week", async () => {
    await openProgressOffline("2027-03-15T08:00Z");

    expect(
      screen.getByLabelText(/Mar 8: 4 lessons\. Week of Mar 15: 0 lessons\.$/),
    ).toBeVisible();
  });
});

describe("a setting changed without a network", () => {
  async function relaunchAfterChange() {
    const phone = await createSignedInPhone();
    phone.setOnline(false);
    const { unmount } = await renderApp(phone, "/settings");
    await pressControl(/^Autoplay audio/);
    unmount();
    await renderApp(phone, "/settings");
    return phone;
  }

  test("holds across a restart", async () => {
    await relaunchAfterChange();

    expect(screen.getByLabelText(/^Autoplay audio/)).toBeChecked();
  });

  test("is saved to the account once on reconnect", async () => {
    const phone = await relaunchAfterChange();

    act(() => phone.setOnline(true));
    await advanceTime();
    await advanceTime(RETRY_INTERVAL_MS);

    expect(phone.api.getRequests("PATCH /v1/me").map(({ body }) => body)).toEqual([
      { audio_autoplay: true },
    ]);
  });
});

describe("a signal that returns without a connectivity event", () => {
  test("loads a screen that had failed", async () => {
    const phone = await createSignedInPhone();
    phone.api.isReachable = false;
    await renderApp(phone);

    phone.api.isReachable = true;
    await advanceTime(RETRY_INTERVAL_MS);
    await advanceTime();

    expect(screen.getByText("Start lesson")).toBeVisible();
  });

  test("requests today's lesson again", async () => {
    const phone = await createSignedInPhone({ home: buildHome({ lesson: null }) });
    await renderApp(phone);
    await advanceTime();

    phone.api.setRoute("POST /v1/lessons/daily", () => {
      phone.api.setRoute("GET /v1/home", buildHome());
      return buildLesson();
    });
    await advanceTime(RETRY_INTERVAL_MS);
    await advanceTime();

    expect(screen.getByText("Start lesson")).toBeVisible();
  });

  test("downloads narration whose download had failed", async () => {
    const phone = await createSignedInPhone();
    const download = jest
      .spyOn(phone.services.audioCache, "downloadAudio")
      .mockRejectedValue(new Error("The connection dropped."));
    await renderApp(phone);
    await advanceTime();

    download.mockRestore();
    await advanceTime(RETRY_INTERVAL_MS);

    expect(phone.cachedAudioUrls.size).toBe(1);
  });
});

describe("saved lessons", () => {
  async function createPhoneWithSavedLessons() {
    const lesson = buildLesson({ is_completed: true, correct_count: 4 });
    const unfinishedLesson = buildLesson({
      id: "lesson-0",
      title: "An unfinished lesson",
      created_at: "2027-03-09T03:00:00Z",
    });
    const phone = await createSignedInPhone({ lesson });
    phone.api.setRoute("GET /v1/lessons/lesson-0", unfinishedLesson);
    phone.api.setRoute("GET /v1/library", {
      lessons: [lesson, unfinishedLesson],
      next_cursor: null,
    });
    await runOnce(phone);
    return phone;
  }

  test("fill the Library while its request is unanswered", async () => {
    const phone = await createPhoneWithSavedLessons();
    phone.api.setRoute("GET /v1/library", () => new Promise(() => {}));

    await renderApp(phone, "/library");

    expect(screen.getByLabelText(/An unfinished lesson/)).toBeVisible();
  });

  test("give Home an unfinished lesson on a new day without a network", async () => {
    const phone = await createPhoneWithSavedLessons();
    phone.setOnline(false);
    jest.setSystemTime(new Date("2027-03-11T08:00Z"));

    await renderApp(phone);

    expect(screen.getByLabelText(/An unfinished lesson/)).toBeVisible();
  });

  test("without downloaded narration offer the phone's voice at once", async () => {
    const phone = await createPhoneWithSavedLessons();
    phone.setOnline(false);
    phone.cachedAudioUrls.clear();
    const canLoad = jest.replaceProperty(mockAudio, "canLoad", false);

    await renderApp(phone, "/lessons/lesson-1");
    canLoad.restore();

    expect(screen.getByLabelText("Use my phone’s voice")).toBeVisible();
  });
});
