import { useCallback, useEffect, useState } from "react";

import { useAppSelector } from "@/hooks/redux";
import { isNetworkError } from "@/lib/api-error";
import { useGetHomeQuery } from "@/store/api/daily-loop";
import type { LessonStatus } from "@/store/api/generated";

const GENERATION_TIMEOUT_MS = 30_000;
const GENERATION_POLL_INTERVAL_MS = 2_000;

export type GenerationStatus = LessonStatus | "offline";

type Generation = { status: GenerationStatus; restartTimeout: () => void };

/** Polls Home while a requested lesson is generating, and reports a failure after 30 s. */
export function useGenerationStatus(
  lessonStatus: LessonStatus | undefined,
  request: { isLoading: boolean; error?: unknown },
): Generation {
  const isOnline = useAppSelector((state) => state.device.isOnline);
  const [hasTimedOut, setHasTimedOut] = useState(false);

  function getStatus(): GenerationStatus {
    if (lessonStatus === "ready") {
      return "ready";
    }
    if (request.isLoading) {
      return "generating";
    }
    if (!isOnline || isNetworkError(request.error)) {
      return "offline";
    }
    return request.error || hasTimedOut || lessonStatus === "failed"
      ? "failed"
      : "generating";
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

  return { status, restartTimeout: useCallback(() => setHasTimedOut(false), []) };
}
