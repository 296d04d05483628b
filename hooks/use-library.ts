import { useAppSelector } from "@/hooks/redux";
import { isNetworkError } from "@/lib/api-error";
import type { LessonSummary } from "@/store/api/generated";
import { useGetLibraryInfiniteQuery, type LibraryFilter } from "@/store/api/library";
import { selectSavedLessons } from "@/store/library-selectors";

export type Library = {
  /** Undefined until the first page has loaded. */
  lessons: LessonSummary[] | undefined;
  /** `lessons` then holds only those saved on the phone. */
  isOffline: boolean;
  isFetching: boolean;
  error: unknown;
  hasNextPage: boolean;
  fetchNextPage: () => void;
  refetch: () => void;
};

export function useLibrary(filter: LibraryFilter): Library {
  const isOnline = useAppSelector((state) => state.device.isOnline);
  const savedLessons = useAppSelector(selectSavedLessons);
  const { currentData, data, error, isFetching, hasNextPage, fetchNextPage, refetch } =
    useGetLibraryInfiniteQuery(filter);
  const query = { error, isFetching, fetchNextPage, refetch };

  if (!isOnline || (!currentData && isNetworkError(error))) {
    const lessons = savedLessons.filter(
      ({ topic_key }) => !filter.search && topic_key === (filter.topicKey ?? topic_key),
    );
    return { ...query, lessons, isOffline: true, hasNextPage: false };
  }
  // The previous filter's lessons stay while the next ones load, so typing does not flicker.
  const previousLessons = isFetching ? data?.pages[0]?.lessons : undefined;
  const lessons =
    currentData?.pages.flatMap((page) => page.lessons) ??
    (previousLessons?.length ? previousLessons : undefined);
  return { ...query, lessons, isOffline: false, hasNextPage };
}
