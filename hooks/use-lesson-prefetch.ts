import { useEffect } from "react";
import { shallowEqual } from "react-redux";

import { useAppSelector } from "@/hooks/redux";
import { useLesson } from "@/hooks/use-lesson";
import { RETRY_INTERVAL_MS } from "@/hooks/use-retrying-task";
import { useServices } from "@/hooks/use-services";
import { selectIsActive } from "@/store/slices/device";

/** About 0.6 MB each. */
const MAX_CACHED_AUDIO_COUNT = 10;

/** Downloads today's lesson as soon as Home names it, and the newest lessons' audio. */
export function useLessonPrefetch(): void {
  const { apiUrl, audioCache } = useServices();
  const isActive = useAppSelector(selectIsActive);
  const summary = useAppSelector((state) => state.cache.home?.lesson);
  useLesson(summary?.status === "ready" ? summary.id : undefined);

  const audioUrls = useAppSelector(
    (state) =>
      state.cache.lessons
        .filter(({ id }, index) => index < MAX_CACHED_AUDIO_COUNT || id === summary?.id)
        .flatMap(({ audio_url }) => (audio_url ? [apiUrl + audio_url] : [])),
    shallowEqual,
  );

  useEffect(() => {
    let isCancelled = !isActive;
    async function downloadAudioFiles(): Promise<void> {
      await audioCache.retainAudio(audioUrls);
      for (const url of audioUrls) {
        if (!isCancelled) {
          // A file streams until a later run has downloaded it.
          await audioCache.downloadAudio(url).catch(() => undefined);
        }
      }
    }
    void downloadAudioFiles();
    const timer = isActive
      ? setInterval(downloadAudioFiles, RETRY_INTERVAL_MS)
      : undefined;
    return () => {
      isCancelled = true;
      clearInterval(timer);
    };
  }, [audioCache, audioUrls, isActive]);
}
