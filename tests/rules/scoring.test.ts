import { calculatePoints } from "@/lib/points";
import { calculateStreak, projectStreak } from "@/lib/streak";
import scoringCases from "@/server/tests/scoring-cases.json";

import { buildStreak } from "../support/fixtures";

test.each(scoringCases.points)(
  "$correct_count of $question_count correct earns $points points",
  ({ correct_count, question_count, points }) => {
    expect(calculatePoints(correct_count, question_count).total).toBe(points);
  },
);

test.each(scoringCases.streaks)(
  "streak: $name",
  ({ completed_dates, today, expected }) => {
    expect(calculateStreak(completed_dates, today)).toEqual(expected);
  },
);

describe("projectStreak", () => {
  const streak = buildStreak({
    current: 40,
    best: 55,
    last_completed_date: "2027-03-09",
  });

  test("extends a streak that is longer than the known dates", () => {
    expect(projectStreak(streak, ["2027-03-10"], "2027-03-10").current).toBe(41);
  });

  test("shows 0 once a day is missed", () => {
    expect(projectStreak(streak, [], "2027-03-11").current).toBe(0);
  });

  test("keeps the best streak after a reset", () => {
    expect(projectStreak(streak, ["2027-03-12"], "2027-03-12")).toMatchObject({
      current: 1,
      best: 55,
    });
  });
});
