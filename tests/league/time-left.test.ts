import { createTranslate } from "@/lib/i18n";
import { formatTimeLeft } from "@/lib/time-left";

test.each([
  ["en", (3 * 24 + 9) * 60 + 30, "3 days 9 hours"],
  ["en", 24 * 60 + 5, "1 day"],
  ["en", 61, "1 hour"],
  ["en", 59, "59 min"],
  ["he", 50 * 60, "יומיים, שעתיים"],
] as const)("in %s, %d minutes read as %s", (language, minuteCount, expected) => {
  expect(formatTimeLeft(minuteCount, createTranslate(language))).toBe(expected);
});
