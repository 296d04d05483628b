import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { buildHome, buildLesson, buildUser } from "../support/fixtures";
import { buildLeague, buildMembers, buildProgress } from "../support/league-fixtures";
import { advanceTime, renderApp } from "../support/render-app";
import { createSignedInPhone } from "../support/test-phone";
import { pressControl } from "../support/user-actions";

const USER_ID = buildUser().id;
const RESULT = { week_start: "2027-03-01", rank: 3, rank_zone: "promotion", new_tier: 2 };

async function openScreen(path, routes) {
  const phone = await createSignedInPhone();
  Object.entries(routes).forEach(([route, handler]) =>
    phone.api.setRoute(route, handler),
  );
  await renderApp(phone, path);
  return phone;
}

function openLeague(fields = {}, routes = {}) {
  return openScreen("/league", { "GET /v1/league": buildLeague(fields), ...routes });
}

async function navigateTo(path) {
  act(() => router.navigate(path));
  await advanceTime();
}

describe("League", () => {
  test("the user's row states rank, points and zone", async () => {
    await openLeague({ members: buildMembers(USER_ID, { size: 8 }) });

    expect(screen.getByLabelText("Rank 4, You, 50 points, Promotion zone")).toBeVisible();
  });

  test.each([
    [false, 1],
    [true, 0],
  ])(
    "with no group and is_completed %s, %i buttons lead to the lesson",
    async (isCompleted, buttonCount) => {
      const home = buildHome({ lesson: buildLesson({ is_completed: isCompleted }) });

      await openLeague({ members: [] }, { "GET /v1/home": home });

      expect(screen.getByText("One quiz and you’re in")).toBeVisible();
      expect(screen.queryAllByLabelText("Go to today’s lesson")).toHaveLength(
        buttonCount,
      );
    },
  );

  test("the time left follows the server's clock, not the phone's", async () => {
    await openLeague();

    expect(screen.getByText("3 days 9 hours left")).toBeVisible();
  });

  test("the league reloads when its week ends", async () => {
    const phone = await openLeague({ current_time: "2027-03-14T23:59:50Z" });
    phone.api.setRoute("GET /v1/league", buildLeague({ tier: 3 }));

    await advanceTime(20_000);
    await advanceTime();

    expect(screen.getByText("Sapling League")).toBeVisible();
  });

  test("the Friends toggle shows the friends' ranking", async () => {
    const members = [
      { user_id: "friend", display_name: "Ben", weekly_points: 90, rank: 1 },
      { user_id: USER_ID, display_name: "Ada", weekly_points: 40, rank: 2 },
    ];
    await openLeague({}, { "GET /v1/league/friends": { members } });

    fireEvent.press(screen.getByRole("radio", { name: "Friends" }));
    await advanceTime();

    expect(screen.getByLabelText("Rank 2, You, 40 points")).toBeVisible();
  });

  test("the friends' ranking reloads when the user returns to the tab", async () => {
    const member = { user_id: USER_ID, display_name: "Ada", weekly_points: 40, rank: 1 };
    const phone = await openLeague(
      {},
      { "GET /v1/league/friends": { members: [member] } },
    );
    fireEvent.press(screen.getByRole("radio", { name: "Friends" }));
    await navigateTo("/progress");
    phone.api.setRoute("GET /v1/league/friends", { members: [{ ...member, rank: 2 }] });

    await navigateTo("/league");

    expect(screen.getByLabelText("Rank 2, You, 40 points")).toBeVisible();
  });

  test("the last result closes even if the server cannot be told", async () => {
    await openLeague({ last_result: RESULT });
    expect(screen.getByText("You moved up!")).toBeOnTheScreen();

    await pressControl("Continue");

    expect(screen.queryByText("You moved up!")).toBeNull();
  });

  test("a result closed offline stays closed after a visit to another tab", async () => {
    await openLeague({ last_result: RESULT });
    await pressControl("Continue");

    await navigateTo("/progress");
    await navigateTo("/league");

    expect(screen.queryByText("You moved up!")).toBeNull();
  });

  test("an open sheet does not cover the screen that a notification opens", async () => {
    const phone = await openLeague({ members: buildMembers(USER_ID, { size: 8 }) });
    await pressControl(/^Rank 1,/);
    expect(screen.getByLabelText("Close")).toBeOnTheScreen();

    act(() => phone.services.push.emitNotification({ type: "cheer", wasOpened: true }));
    await advanceTime();

    expect(screen.queryByLabelText("Close", { includeHiddenElements: true })).toBeNull();
  });

  test("going offline keeps the ranking and says so", async () => {
    const phone = await openLeague({ members: buildMembers(USER_ID, { size: 8 }) });

    act(() => phone.setOnline(false));

    expect(screen.getByText(/ranking may be out of date/)).toBeVisible();
    expect(screen.getByText("You")).toBeVisible();
  });

  test("Home shows the rank", async () => {
    await openScreen("/", {
      "GET /v1/home": buildHome({ league_tier: 2, league_rank: 4 }),
    });

    expect(screen.getByLabelText("Sprout League: Rank 4")).toBeVisible();
  });
});

describe("Progress", () => {
  test("the first day invites a lesson", async () => {
    await openScreen("/progress", { "GET /v1/progress": buildProgress([]) });

    expect(screen.getByText("Go to today’s lesson")).toBeVisible();
  });

  test("the chart has a text equivalent", async () => {
    await openScreen("/progress", { "GET /v1/progress": buildProgress([3], [1, 2]) });

    expect(
      screen.getByLabelText("Week of Jan 18: 1 lesson. Week of Jan 25: 2 lessons."),
    ).toBeVisible();
  });

  test("a bubble lists its subtopics a page at a time", async () => {
    const subtopics = Array.from({ length: 26 }, (_, index) => ({
      lesson_id: `lesson-${index}`,
      subtopic: `Subtopic ${index}`,
      language: "en",
      completed_at: "2027-03-01T12:00:00Z",
    }));
    await openScreen("/progress", {
      "GET /v1/progress": buildProgress([26]),
      "GET /v1/progress/topics/history": { subtopics },
    });
    fireEvent(screen.getByTestId("curiosity-map"), "layout", {
      nativeEvent: { layout: { width: 315 } },
    });

    await pressControl("History, 26 lessons");
    expect(screen.getAllByText(/Subtopic/)).toHaveLength(25);
    await pressControl("Show more");

    expect(screen.getAllByText(/Subtopic/)).toHaveLength(26);
  });
});
