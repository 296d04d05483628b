import { useIsFocused } from "@react-navigation/native";
import { randomUUID } from "expo-crypto";
import { useRouter } from "expo-router";
import { useEffect } from "react";

import {
  useGenerationStatus,
  type GenerationStatus,
} from "@/hooks/use-generation-status";
import { getErrorCode } from "@/lib/api-error";
import { useCreateExtraLessonMutation } from "@/store/api/extra-lessons";
import type { ExtraLessonRequest, TopicKey } from "@/store/api/generated";
import { premiumApi } from "@/store/api/premium";
import type { HomeView } from "@/store/home-selectors";

type ExtraLesson = {
  /** `ready` also while no lesson is requested; `requesting` until the first response. */
  status: GenerationStatus | "requesting" | "capped";
  requestLesson: (topicKey: TopicKey | null) => void;
  retryRequest: () => void;
  cancelRequest: () => void;
};

/** Requests an extra lesson, and opens it if the user is still on Home when it is ready. */
export function useExtraLesson({ extraLessons }: HomeView): ExtraLesson {
  const router = useRouter();
  const isFocused = useIsFocused();
  const [createExtraLesson, mutation] = useCreateExtraLessonMutation();
  const { originalArgs: request, data, error, isLoading, reset } = mutation;
  const maxLessonCount =
    premiumApi.useGetPremiumStatusQuery().data?.max_extra_lessons_per_day;

  const lesson = extraLessons.find(({ id }) => id === request?.id) ?? data;
  const { status, restartTimeout } = useGenerationStatus(
    request ? lesson?.status : "ready",
    mutation,
  );
  const errorCode = getErrorCode(error);
  const readyLessonId = lesson?.status === "ready" ? lesson.id : null;
  const destination =
    errorCode === "premium_required"
      ? "/premium"
      : readyLessonId && (`/lessons/${readyLessonId}` as const);

  useEffect(() => {
    if (destination) {
      reset();
      if (isFocused) {
        router.navigate(destination);
      }
    }
  }, [destination, isFocused, reset, router]);

  function sendRequest(body: ExtraLessonRequest): void {
    restartTimeout();
    void createExtraLesson(body);
  }

  function getStatus(): ExtraLesson["status"] {
    const lessonCount = extraLessons.filter((item) => item.status !== "failed").length;
    const isCapped = maxLessonCount !== undefined && lessonCount >= maxLessonCount;
    if (errorCode === "extra_lesson_limit_reached" || (isCapped && !request)) {
      return "capped";
    }
    return isLoading && !lesson ? "requesting" : status;
  }

  return {
    status: getStatus(),
    // The id makes a retry return the same lesson instead of a second one.
    requestLesson: (topicKey) => sendRequest({ id: randomUUID(), topic_key: topicKey }),
    retryRequest: () => request && sendRequest(request),
    cancelRequest: reset,
  };
}
