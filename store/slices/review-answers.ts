import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { generatedApi, type ReviewAnswerRequest } from "@/store/api/generated";
import { sessionEnded } from "@/store/session-actions";

export type ReviewAnswer = {
  userId: string;
  request: ReviewAnswerRequest;
  /** A sent answer stays for the rest of its day, as an older response can still arrive. */
  isSent: boolean;
};

type AccountAnswer = Omit<ReviewAnswer, "isSent">;

const initialState: { answers: ReviewAnswer[] } = { answers: [] };

function findAnswer(
  answers: ReviewAnswer[],
  { userId, request }: AccountAnswer,
): ReviewAnswer | undefined {
  return answers.find(
    (answer) =>
      answer.userId === userId &&
      answer.request.question_id === request.question_id &&
      answer.request.local_date === request.local_date,
  );
}

/** The answers given on this phone, oldest first. Unsent ones outlive their session. */
export const reviewAnswersSlice = createSlice({
  name: "reviewAnswers",
  initialState,
  reducers: {
    reviewAnswered(state, { payload }: PayloadAction<AccountAnswer>) {
      if (!findAnswer(state.answers, payload)) {
        state.answers.push({ ...payload, isSent: false });
      }
    },
    reviewAnswerSent(state, { payload }: PayloadAction<AccountAnswer>) {
      const answer = findAnswer(state.answers, payload);
      if (answer) {
        answer.isSent = true;
      }
    },
    reviewAnswersDeleted(state, { payload }: PayloadAction<{ userId?: string }>) {
      state.answers = state.answers.filter(({ userId }) => userId !== payload.userId);
    },
  },
  extraReducers(builder) {
    builder
      .addCase(sessionEnded, (state) => {
        state.answers = state.answers.filter(({ isSent }) => !isSent);
      })
      .addMatcher(
        generatedApi.endpoints.getReview.matchFulfilled,
        (state, { payload }) => {
          state.answers = state.answers.filter(
            ({ isSent, request }) => !isSent || request.local_date >= payload.local_date,
          );
        },
      );
  },
});

export const { reviewAnswered, reviewAnswersDeleted, reviewAnswerSent } =
  reviewAnswersSlice.actions;
