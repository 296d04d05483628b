import { screen } from "@testing-library/react-native";

import { countDaysToNextLeaf } from "@/lib/streak";

import { buildHome, buildStreak } from "../support/fixtures";
import { renderApp } from "../support/render-app";
import { createSignedInPhone } from "../support/test-phone";
import { pressControl } from "../support/user-actions";

test.each([
  [0, 7],
  [6, 1],
  [7, 23],
  [100, null],
])("a streak of %i is %s days from the next leaf", (dayCount, expected) => {
  expect(countDaysToNextLeaf(dayCount)).toBe(expected);
});

test("after a missed day the streak badge opens the rule and the best streak", async () => {
  const streak = buildStreak({ current: 0, best: 12, last_completed_date: "2027-03-07" });
  await renderApp(await createSignedInPhone({ home: buildHome({ streak }) }));

  await pressControl("0-day streak");

  expect(screen.getByText(/After a day off, the count starts again/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Best streak: 12 days")).toBeOnTheScreen();
});
