import { createSelector } from "@reduxjs/toolkit";

import type { RootState } from "@/store";
import type { ReviewResponse } from "@/store/api/generated";
import { selectHomeView } from "@/store/home-selectors";
import type { ReviewAnswer } from "@/store/slices/review-answers";

/** Today's cached review, with the answers given on this phone filled in. */
export const selectTodaysReview = createSelector(
  [
    (state: RootState) => state.review.latest,
    (state: RootState) => state.reviewAnswers.answers,
    (state: RootState) => selectHomeView(state)?.today,
    (state: RootState) => state.session.user?.id,
  ],
  (review, answers, today, userId): ReviewResponse | null => {
    if (!review || review.local_date !== today) {
      return null;
    }
    const requests = answers
      .filter((answer) => answer.userId === userId)
      .map(({ request }) => request)
      .filter(({ local_date }) => local_date === today);
    const questions = review.questions.map((question) => {
      const request = requests.find(({ question_id }) => question_id === question.id);
      return { ...question, answer: question.answer ?? request?.answer ?? null };
    });
    return { ...review, questions };
  },
);

/** The signed-in account's oldest unsent answer. */
export function selectNextUnsentAnswer(state: RootState): ReviewAnswer | undefined {
  return state.reviewAnswers.answers.find(
    ({ userId, isSent }) => !isSent && userId === state.session.user?.id,
  );
}
