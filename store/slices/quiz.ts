import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { randomUUID } from "expo-crypto";

import { sessionEnded } from "@/store/session-actions";
import { attemptAccepted, attemptQueued } from "@/store/slices/attempts";

export type QuizProgress = {
  /** Fixed at the first answer, so finishing again after a crash is the same attempt. */
  attemptId: string;
  answers: number[];
};

export type QuizResult = {
  attemptId: string;
  lessonId: string;
  correctCount: number;
  questionCount: number;
  points: number;
};

export type QuizState = {
  progressByLessonId: Record<string, QuizProgress>;
  /** The phone's own score of the latest attempt, replaced by the server's on arrival. */
  latestResult: QuizResult | null;
};

type Answer = { lessonId: string; questionIndex: number; optionIndex: number };

const initialState: QuizState = { progressByLessonId: {}, latestResult: null };

export const quizSlice = createSlice({
  name: "quiz",
  initialState,
  reducers: {
    /** Records the first answer to the next open question, and ignores any other. */
    questionAnswered: {
      prepare: (answer: Answer) => ({ payload: { ...answer, attemptId: randomUUID() } }),
      reducer(state, { payload }: PayloadAction<Answer & { attemptId: string }>) {
        const { lessonId, questionIndex, optionIndex, attemptId } = payload;
        const progress = state.progressByLessonId[lessonId] ?? { attemptId, answers: [] };
        if (questionIndex === progress.answers.length) {
          progress.answers.push(optionIndex);
          state.progressByLessonId[lessonId] = progress;
        }
      },
    },
  },
  extraReducers(builder) {
    builder
      // Answers outlive an expired session. Their lesson ids open for no other account.
      .addCase(sessionEnded, ({ progressByLessonId }, { payload }) =>
        payload.reason === "signed_out"
          ? initialState
          : { ...initialState, progressByLessonId },
      )
      .addCase(attemptQueued, (state, { payload: { request, correctCount, points } }) => {
        delete state.progressByLessonId[request.lesson_id];
        state.latestResult = {
          attemptId: request.id,
          lessonId: request.lesson_id,
          questionCount: request.answers.length,
          correctCount,
          points,
        };
      })
      .addCase(attemptAccepted, (state, { payload: { attempt, response } }) => {
        if (state.latestResult?.attemptId === attempt.request.id) {
          state.latestResult.points = response.points;
          state.latestResult.correctCount = response.correct_count;
        }
      });
  },
});

export const { questionAnswered } = quizSlice.actions;
