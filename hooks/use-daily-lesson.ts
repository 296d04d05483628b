import { useCallback, useEffect } from "react";

import { useAppDispatch, useAppSelector } from "@/hooks/redux";
import {
  useGenerationStatus,
  type GenerationStatus,
} from "@/hooks/use-generation-status";
import { useRetryingTask } from "@/hooks/use-retrying-task";
import { dailyLoopApi, useCreateDailyLessonMutation } from "@/store/api/daily-loop";
import type { HomeView } from "@/store/home-selectors";
import { selectIsActive } from "@/store/slices/device";

type DailyLesson = { status: GenerationStatus | "completed"; requestLesson: () => void };

/** Requests today's lesson when Home has none, and waits for it for at most 30 s. */
export function useDailyLesson({ lesson, today }: HomeView): DailyLesson {
  const dispatch = useAppDispatch();
  const [createDailyLesson, request] = useCreateDailyLessonMutation();
  const { status, restartTimeout } = useGenerationStatus(lesson?.status, request);
  const isActive = useAppSelector(selectIsActive);

  const requestLesson = useCallback(() => {
    restartTimeout();
    void createDailyLesson();
  }, [createDailyLesson, restartTimeout]);

  const isMissing = lesson === null || lesson.status === "generating";
  useEffect(() => {
    if (isMissing && isActive) {
      requestLesson();
    }
  }, [isMissing, isActive, today, requestLesson]);

  // Untracked, so that the offline card stays on screen while the request is pending.
  useRetryingTask(
    isMissing && status === "offline",
    useCallback(
      () =>
        dispatch(
          dailyLoopApi.endpoints.createDailyLesson.initiate(undefined, { track: false }),
        ),
      [dispatch],
    ),
  );

  return { status: lesson?.is_completed ? "completed" : status, requestLesson };
}
