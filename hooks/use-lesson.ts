import { skipToken } from "@reduxjs/toolkit/query";

import { useAppSelector } from "@/hooks/redux";
import { dailyLoopApi, useGetLessonQuery } from "@/store/api/daily-loop";
import type { LessonResponse } from "@/store/api/generated";
import { selectCachedLesson } from "@/store/slices/cache";

const PENDING_POLL_INTERVAL_MS = 3_000;

type LessonQuery = {
  lesson: LessonResponse | undefined;
  /** Set only when there is no `lesson` to show. */
  error: unknown;
  isFetching: boolean;
  refetch: () => void;
};

/** Returns a lesson from the cache at once, and polls while its text or audio is pending. */
export function useLesson(lessonId: string | undefined): LessonQuery {
  const argument = lessonId ?? skipToken;
  const cachedLesson = useAppSelector((state) =>
    selectCachedLesson(state, lessonId ?? ""),
  );
  const { currentData } = dailyLoopApi.endpoints.getLesson.useQueryState(argument);
  const lesson = cachedLesson ?? currentData;
  const isPending =
    lesson?.status === "generating" ||
    (lesson?.status === "ready" && lesson.audio_status === "pending");
  const { error, isFetching, refetch } = useGetLessonQuery(argument, {
    pollingInterval: isPending ? PENDING_POLL_INTERVAL_MS : 0,
    skipPollingIfUnfocused: true,
  });
  return { lesson, error: lesson ? undefined : error, isFetching, refetch };
}
