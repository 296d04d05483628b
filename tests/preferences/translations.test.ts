import { formatLocalDate } from "@/lib/format";
import { createTranslate } from "@/lib/i18n";
import { resolveLanguage } from "@/lib/languages";
import { findTranslationErrors } from "@/scripts/translation-errors";

test.each([
  [["iw-IL"], "he"],
  [["pt-BR"], "pt"],
  [["ru", "he"], "he"],
  [["ar"], "en"],
])("device locales %j resolve to %s", (localeTags, expected) => {
  expect(resolveLanguage(localeTags)).toBe(expected);
});

test.each([
  ["he", "common.days", 1, "יום אחד"],
  ["he", "common.days", 2, "יומיים"],
  ["he", "common.days", 3, "3 ימים"],
  ["fr", "common.points", 0, "0 point"],
  ["pt", "common.points", 0, "0 pontos"],
  ["pt", "common.points", 1, "1 ponto"],
  ["de", "common.points", 1200, "1.200 Punkte"],
  ["es", "common.points", 1_000_000, "1.000.000 puntos"],
])("%s %s with a count of %i reads %s", (language, key, count, expected) => {
  expect(createTranslate(language)(key, { count })).toBe(expected);
});

test("a placeholder inside a value stays text", () => {
  const text = createTranslate("en")("common.score", {
    correct: "%{total} $&",
    total: 4,
  });

  expect(text).toBe("%{total} $& of 4 correct");
});

test("a date is written in the given language", () => {
  expect(formatLocalDate("2027-03-10", "de", { day: "numeric", month: "long" })).toBe(
    "10. März",
  );
});

describe("findTranslationErrors", () => {
  function checkGerman(de, sourceText = 'translate("home.title")') {
    const en = { home: { title: "Hello %{name}" } };
    return findTranslationErrors({
      translations: { en, de },
      sourceText,
      serverErrorCodes: [],
    });
  }

  test("accepts a key that a template names", () => {
    expect(checkGerman({ home: { title: "Hallo %{name}" } }, "`home.${name}`")).toEqual(
      [],
    );
  });

  test("reports a missing key", () => {
    expect(checkGerman({})).toEqual(["de: home.title is missing"]);
  });

  test("reports an unused key", () => {
    expect(checkGerman({ home: { title: "Hallo %{name}" } }, "")).toEqual([
      "en: home.title is unused",
    ]);
  });

  test("reports a mismatched placeholder", () => {
    expect(checkGerman({ home: { title: "Hallo %{nom}" } })).toEqual([
      'de: home.title must have the placeholders [%{name}] in its "other" form',
    ]);
  });
});
