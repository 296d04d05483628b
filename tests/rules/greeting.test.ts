import { getDayPeriod, getGreetingKind } from "@/lib/greeting";

import { buildStreak } from "../support/fixtures";

test.each([
  [4, "evening"],
  [5, "morning"],
  [12, "afternoon"],
  [18, "evening"],
])("hour %i is in the %s", (hour, expected) => {
  expect(getDayPeriod(hour)).toBe(expected);
});

test("a learner with no completed day is introduced to the companion", () => {
  expect(getGreetingKind(buildStreak(), "morning")).toBe("first");
});

test.each([
  [0, "morning", "returning"],
  [1, "morning", "secondDay"],
  [3, "morning", "streak"],
  [3, "evening", "evening"],
  [29, "evening", "nextLeaf"],
])("a streak of %i in the %s gets the %s greeting", (current, period, expected) => {
  const streak = buildStreak({ current, last_completed_date: "2027-03-09" });

  expect(getGreetingKind(streak, period)).toBe(expected);
});
