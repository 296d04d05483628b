import { useCallback, useEffect, useState } from "react";

import { useAppSelector } from "@/hooks/redux";
import { isNetworkError } from "@/lib/api-error";
import { useCreateDailyLessonMutation, useGetHomeQuery } from "@/store/api/daily-loop";
import type { HomeView } from "@/store/home-selectors";

const GENERATION_TIMEOUT_MS = 30_000;
const GENERATION_POLL_INTERVAL_MS = 2_000;

export type DailyLessonStatus =
  "generating" | "failed" | "offline" | "ready" | "completed";

type DailyLesson = { status: DailyLessonStatus; requestLesson: () => void };

/** Requests today's lesson when Home has none, and waits for it for at most 30 s. */
export function useDailyLesson({ lesson, today }: HomeView): DailyLesson {
  const [createDailyLesson, { error, isLoading }] = useCreateDailyLessonMutation();
  const isOnline = useAppSelector((state) => state.device.isOnline);
  const isForeground = useAppSelector((state) => state.device.isForeground);
  const [hasTimedOut, setHasTimedOut] = useState(false);

  const requestLesson = useCallback(() => {
    setHasTimedOut(false);
    void createDailyLesson();
  }, [createDailyLesson]);

  const isMissing = lesson === null || lesson.status === "generating";
  useEffect(() => {
    if (isMissing && isOnline && isForeground) {
      requestLesson();
    }
  }, [isMissing, isOnline, isForeground, today, requestLesson]);

  function getStatus(): DailyLessonStatus {
    if (lesson?.status === "ready") {
      return lesson.is_completed ? "completed" : "ready";
    }
    if (isLoading) {
      return "generating";
    }
    if (!isOnline || isNetworkError(error)) {
      return "offline";
    }
    return error || hasTimedOut || lesson?.status === "failed" ? "failed" : "generating";
  }

  const status = getStatus();
  const isGenerating = status === "generating";

  useGetHomeQuery(undefined, {
    pollingInterval: isGenerating ? GENERATION_POLL_INTERVAL_MS : 0,
    skipPollingIfUnfocused: true,
  });

  useEffect(() => {
    if (isGenerating) {
      const timer = setTimeout(() => setHasTimedOut(true), GENERATION_TIMEOUT_MS);
      return () => clearTimeout(timer);
    }
  }, [isGenerating]);

  return { status, requestLesson };
}
