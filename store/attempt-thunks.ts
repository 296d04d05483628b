import * as struct from "superstruct";

import { getErrorCode, isPermanentRefusal } from "@/lib/api-error";
import { getDeviceTimeZone, getLocalDate } from "@/lib/device-time";
import { calculatePoints, countCorrectAnswers } from "@/lib/points";
import type { AppThunk, RootState } from "@/store";
import { dailyLoopApi } from "@/store/api/daily-loop";
import type { AttemptResponse, LessonResponse } from "@/store/api/generated";
import { deleteAttempt, saveAttempt, type QueuedAttempt } from "@/store/attempt-storage";
import { AttemptResponseSchema } from "@/store/schemas";
import {
  attemptAccepted,
  attemptQueued,
  attemptRefused,
  refusalsDismissed,
} from "@/store/slices/attempts";
import { selectCachedLesson } from "@/store/slices/cache";

/** One date's daily lessons earn points once, also when one superseded the other. */
function selectCanEarnPoints(state: RootState, lesson: LessonResponse): boolean {
  const hasQueuedAttempt = state.attempts.queue.some(({ request, isRefused }) => {
    const attempted = selectCachedLesson(state, request.lesson_id);
    const isSameDailySlot =
      lesson.kind === "daily" &&
      attempted?.kind === "daily" &&
      attempted.local_date === lesson.local_date;
    return !isRefused && (request.lesson_id === lesson.id || isSameDailySlot);
  });
  return lesson.can_earn_points && !hasQueuedAttempt;
}

/**
 * Turns the saved answers to `lesson` into a queued attempt, and sets `quiz.latestResult`.
 * Makes no request. Rejects, keeping the answers, if the attempt cannot be stored.
 */
export function completeQuiz(lesson: LessonResponse): AppThunk<Promise<void>> {
  return async (dispatch, getState, { storage }) => {
    const state = getState();
    const progress = state.quiz.progressByLessonId[lesson.id];
    if (
      !state.session.user ||
      !progress ||
      progress.answers.length < lesson.questions.length
    ) {
      throw new Error(
        `lesson ${lesson.id} has unanswered questions or no signed-in user.`,
      );
    }
    const completedAt = new Date();
    const correctCount = countCorrectAnswers(lesson.questions, progress.answers);
    const alreadyQueued = state.attempts.queue.find(
      ({ request }) => request.id === progress.attemptId,
    );
    const attempt: QueuedAttempt = alreadyQueued ?? {
      version: 1,
      userId: state.session.user.id,
      request: {
        id: progress.attemptId,
        lesson_id: lesson.id,
        answers: progress.answers,
        completed_at: completedAt.toISOString(),
        timezone: getDeviceTimeZone(),
      },
      localDate: getLocalDate(completedAt),
      correctCount,
      points: selectCanEarnPoints(state, lesson)
        ? calculatePoints(correctCount, lesson.questions.length).total
        : 0,
      isRefused: false,
    };
    await saveAttempt(storage, attempt);
    if (getState().session.user?.id === attempt.userId) {
      dispatch(attemptQueued(attempt));
    }
  };
}

function sendAttempt({ request }: QueuedAttempt): AppThunk<Promise<AttemptResponse>> {
  return async (dispatch, getState) => {
    const sendInZone = (timezone: string) =>
      dispatch(
        dailyLoopApi.endpoints.createAttempt.initiate(
          { ...request, timezone },
          { track: false },
        ),
      ).unwrap();
    const response = await sendInZone(request.timezone).catch((error: unknown) => {
      // A zone that the server's database lacks must not cost the attempt.
      const savedTimeZone = getState().session.user?.timezone;
      if (getErrorCode(error) === "invalid_timezone" && savedTimeZone) {
        return sendInZone(savedTimeZone);
      }
      throw error;
    });
    struct.assert(response, AttemptResponseSchema);
    return response;
  };
}

/** Sends the queue in order, and stops at the first failure that a retry may cure. */
export function syncAttempts(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { storage }) => {
    for (const attempt of getState().attempts.queue) {
      if (attempt.isRefused || getState().session.user?.id !== attempt.userId) {
        continue;
      }
      try {
        const response = await dispatch(sendAttempt(attempt));
        dispatch(attemptAccepted({ attempt, response }));
        await deleteAttempt(storage, attempt);
      } catch (error) {
        if (!isPermanentRefusal(error)) {
          return;
        }
        dispatch(attemptRefused(attempt.request.id));
        await saveAttempt(storage, { ...attempt, isRefused: true });
      }
    }
  };
}

export function dismissRefusedAttempts(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { storage }) => {
    const refusedAttempts = getState().attempts.queue.filter(
      ({ isRefused }) => isRefused,
    );
    dispatch(refusalsDismissed());
    await Promise.all(refusedAttempts.map((attempt) => deleteAttempt(storage, attempt)));
  };
}
