import { buildWidgetTimeline, getWidgetState } from "@/lib/widget-timeline";

import { buildStreak } from "../support/fixtures";

const MONDAY = "2027-03-08";
const streak = buildStreak({
  current: 5,
  last_completed_date: MONDAY,
  is_today_done: true,
});

test("finished on Monday, the widget is not done on Tuesday and shows 0 from Wednesday", () => {
  const timeline = buildWidgetTimeline(streak, MONDAY, "en");

  expect(
    timeline.map(({ date, state }) => [date, state.headline, state.isTodayDone]),
  ).toEqual([
    ["2027-03-08", "5", true],
    ["2027-03-09", "5", false],
    ["2027-03-10", "0", false],
    ["2027-03-11", "0", false],
  ]);
});

test("the timeline ends at 0 after travel to an earlier date", () => {
  expect(buildWidgetTimeline(streak, "2027-03-07", "en").at(-1).state.headline).toBe("0");
});

test("the widget speaks the user's language", () => {
  expect(getWidgetState(streak, MONDAY, "he")).toMatchObject({
    caption: "ימים ברצף",
    status: "הושלם להיום",
  });
});

test("the signed-out widget shows no streak", () => {
  expect(getWidgetState(null, MONDAY, "en")).toMatchObject({
    headline: "Dayleaf",
    status: "",
  });
});
