import { completeQuiz } from "@/store/attempt-thunks";
import { questionAnswered } from "@/store/slices/quiz";

import { buildStreak } from "../support/fixtures";

export const ATTEMPT_RESPONSE = {
  points: 40,
  correct_count: 4,
  weekly_points: 40,
  streak: buildStreak({
    current: 1,
    best: 1,
    last_completed_date: "2027-03-10",
    is_today_done: true,
  }),
};

export function answerAllQuestions(store, lesson) {
  lesson.questions.forEach((_question, questionIndex) => {
    store.dispatch(
      questionAnswered({ lessonId: lesson.id, questionIndex, optionIndex: 0 }),
    );
  });
}

export function finishQuiz(store, lesson) {
  answerAllQuestions(store, lesson);
  return store.dispatch(completeQuiz(lesson));
}
