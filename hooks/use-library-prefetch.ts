import { useCallback } from "react";
import { shallowEqual } from "react-redux";

import { useAppDispatch, useAppSelector } from "@/hooks/redux";
import { useRetryingTask } from "@/hooks/use-retrying-task";
import { dailyLoopApi } from "@/store/api/daily-loop";
import { useGetLibraryPageQuery } from "@/store/api/library";
import { selectUnsavedLessonIds } from "@/store/library-selectors";

/** Keeps the Library's newest lessons on the phone. `useLessonPrefetch` adds their audio. */
export function useLibraryPrefetch(): void {
  const dispatch = useAppDispatch();
  const hasHome = useAppSelector((state) => state.cache.home !== null);
  useGetLibraryPageQuery({}, { skip: !hasHome });

  const lessonIds = useAppSelector(selectUnsavedLessonIds, shallowEqual);
  const fetchLessons = useCallback(() => {
    for (const id of lessonIds) {
      void dispatch(
        dailyLoopApi.endpoints.getLesson.initiate(id, {
          subscribe: false,
          forceRefetch: true,
        }),
      );
    }
  }, [dispatch, lessonIds]);
  useRetryingTask(lessonIds.length > 0, fetchLessons);
}
