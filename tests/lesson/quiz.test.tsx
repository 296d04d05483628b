import { act, fireEvent, screen } from "@testing-library/react-native";
import { notificationAsync } from "expo-haptics";
import { AccessibilityInfo } from "react-native";

import { SAMPLE_LESSONS } from "@/constants/sample-lessons";

import { buildHome, buildLesson, buildStreak } from "../support/fixtures";
import { advanceTime, renderApp } from "../support/render-app";
import { createSignedInPhone, TestPhone } from "../support/test-phone";
import { pressControl } from "../support/user-actions";

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  notificationAsync: jest.fn(),
}));

const QUIZ_PATH = "/lessons/lesson-1/quiz";

/** The API has no attempts route here, so every attempt stays in the queue. */
async function openQuiz(options = {}) {
  const phone = await createSignedInPhone(options);
  return { phone, ...(await renderApp(phone, QUIZ_PATH)) };
}

/** Chooses one option per letter, and stops at the last feedback. A is always correct. */
async function answerQuestions(letters) {
  for (const [index, letter] of [...letters].entries()) {
    if (index > 0) {
      await pressControl("Next question");
    }
    await pressControl(`Option ${index + 1}${letter}`);
  }
}

async function finishQuiz(letters) {
  await answerQuestions(letters);
  await pressControl("See results");
}

beforeEach(() => jest.clearAllMocks());

describe("questions", () => {
  test("a wrong answer marks both options in words", async () => {
    await openQuiz();

    await answerQuestions("B");

    expect(screen.getByLabelText("Your answer, not correct: Option 1B")).toBeDisabled();
    expect(screen.getByLabelText("Correct answer: Option 1A")).toBeDisabled();
  });

  test.each([
    ["A", "That’s right!\nExplanation 1", "success"],
    ["B", "Not quite\nCorrect answer: \u2068Option 1A\u2069\nExplanation 1", "warning"],
  ])(
    "the feedback to option %s is announced with a haptic",
    async (letter, announcement, haptic) => {
      await openQuiz();

      await answerQuestions(letter);

      expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
        announcement,
      );
      expect(notificationAsync).toHaveBeenCalledWith(haptic);
    },
  );

  test("of two simultaneous taps only the first counts", async () => {
    const { store } = await openQuiz();
    await answerQuestions("AAA");
    await pressControl("Next question");

    act(() => {
      fireEvent.press(screen.getByLabelText("Option 4B"));
      fireEvent.press(screen.getByLabelText("Option 4A"));
    });
    await advanceTime();

    expect(screen.getByText("Not quite")).toBeVisible();
    expect(store.getState().attempts.queue).toMatchObject([
      { request: { answers: [0, 0, 0, 1] } },
    ]);
  });

  test("a relaunch resumes the quiz and keeps a wrong answer", async () => {
    const { phone, unmount } = await openQuiz();
    await answerQuestions("BAA");
    unmount();

    await renderApp(phone, "/lessons/lesson-1");
    await pressControl("Continue quiz");
    await pressControl("Option 4A");
    await pressControl("See results");

    expect(screen.getByText("3 of 4 correct")).toBeVisible();
  });

  test("the attempt counts when the quiz is left at the last feedback", async () => {
    const { store } = await openQuiz();
    await answerQuestions("AAAA");

    await pressControl("Leave quiz");

    expect(store.getState().attempts.queue).toMatchObject([{ points: 40 }]);
  });

  test("a failed save is shown, and loses no answer", async () => {
    const { phone } = await openQuiz();
    await answerQuestions("AAA");
    await pressControl("Next question");
    // redux-persist logs each failed write.
    const logError = jest.spyOn(console, "error").mockImplementation();
    const setItem = jest
      .spyOn(phone.services.storage, "setItem")
      .mockRejectedValue(new Error("ENOSPC"));
    await pressControl("Option 4A");
    expect(screen.getByText(/couldn’t save your quiz/)).toBeVisible();

    setItem.mockRestore();
    logError.mockRestore();
    await pressControl("See results");

    expect(screen.getByLabelText("Points earned: 40")).toBeVisible();
  });
});

describe("results", () => {
  test("the points and the streak are shown offline", async () => {
    const { phone } = await openQuiz();
    act(() => phone.setOnline(false));

    await finishQuiz("AAAA");

    expect(screen.getByLabelText("Points earned: 40")).toBeVisible();
    expect(screen.getByText("1-day streak")).toBeVisible();
    expect(screen.getByText(/Saved on your phone/)).toBeVisible();
  });

  test("a wrong answer forfeits the bonus", async () => {
    await openQuiz();

    await finishQuiz("ABAA");

    expect(screen.getByLabelText("Points earned: 25")).toBeVisible();
    expect(screen.queryByText("Perfect bonus")).toBeNull();
  });

  test("a retake earns zero points and says why", async () => {
    await openQuiz({ lesson: buildLesson({ can_earn_points: false }) });

    await finishQuiz("AAAA");

    expect(screen.getByLabelText("Points earned: 0")).toBeVisible();
    expect(screen.getByText(/first time only/)).toBeVisible();
  });

  test("the seventh day announces the companion's new leaf", async () => {
    const streak = buildStreak({
      current: 6,
      best: 6,
      last_completed_date: "2027-03-09",
    });
    await openQuiz({ home: buildHome({ streak }) });

    await finishQuiz("AAAA");

    expect(screen.getByText("Pip grew a new leaf!")).toBeVisible();
  });

  test("Results without an attempt opens the lesson", async () => {
    await renderApp(await createSignedInPhone(), "/lessons/lesson-1/results");
    await advanceTime();

    expect(screen.getByLabelText("Take quiz")).toBeVisible();
  });
});

describe("sample", () => {
  async function answerFirstQuestion(phone) {
    await pressControl("Take quiz");
    const storedValues = new Map(phone.storedValues);
    await pressControl(SAMPLE_LESSONS.en.questions[0].options[0]);
    return storedValues;
  }

  test("an answer stores nothing on the phone", async () => {
    const phone = new TestPhone();
    await renderApp(phone, "/sample");

    const storedValuesBefore = await answerFirstQuestion(phone);

    expect(phone.storedValues).toEqual(storedValuesBefore);
  });

  test("going back to the lesson keeps the answers", async () => {
    const phone = new TestPhone();
    await renderApp(phone, "/sample");
    await answerFirstQuestion(phone);

    await pressControl("Leave quiz");
    await pressControl("Continue quiz");

    expect(screen.getByText("Question 2 of 4")).toBeVisible();
  });
});
